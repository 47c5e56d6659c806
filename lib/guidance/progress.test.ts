import { createDrive, createPath } from "@/test/drives";

import { deriveTurns } from "./deriveTurns";
import { advanceProgress, findNextStep, INITIAL_PROGRESS } from "./progress";
import { measurePoints } from "./route";

const CORNER = createPath([0, 0], [0, 1000], [1000, 1000]);
const OUT_AND_BACK = createPath([0, 0], [0, 2000], [0, 0]);
const LOOP = createPath([0, 0], [0, 1000], [1000, 1000], [1000, 0], [0, 0]);
const TWO_LAPS = [...LOOP, ...LOOP];
const FIGURE_EIGHT = createPath([0, 0], [0, 2000], [1000, 2000], [1000, 1000], [-1000, 1000]);

function createRoute(path, isSparse = false) {
  const points = measurePoints(path);
  return { name: null, isSparse, points, steps: deriveTurns(points) };
}

function listProgress(route, drivenPath) {
  let progress = INITIAL_PROGRESS;
  return createDrive(drivenPath).map((fix) => (progress = advanceProgress(route, progress, fix)));
}

const getProgress = (routePath, ...offsetsM) =>
  listProgress(createRoute(routePath), createPath(...offsetsM)).at(-1);

test("the next step is the first turn ahead", () => {
  const { offsetM } = getProgress(CORNER, [0, 0], [0, 660]);
  expect(findNextStep(createRoute(CORNER), offsetM)).toMatchObject({
    step: { maneuver: "right" },
    distanceM: expect.closeTo(340, 0),
  });
});

describe.each(Object.entries({ OUT_AND_BACK, LOOP, TWO_LAPS, FIGURE_EIGHT }))("%s", (_, path) => {
  const history = listProgress(createRoute(path), path);

  test("the offset follows the distance driven", () => {
    expect(
      Math.max(...history.map(({ offsetM }, index) => Math.abs(offsetM - index * 20))),
    ).toBeLessThan(25);
  });

  test("arrival comes within the last 60 m", () => {
    expect(history.findIndex(({ status }) => status === "arrived")).toBeGreaterThanOrEqual(
      history.length - 4,
    );
  });
});

test("a route that has not been reached is being approached", () => {
  expect(getProgress(CORNER, [-900, 0], [-300, 0]).status).toBe("approaching");
});

test("a route can be joined halfway", () => {
  expect(getProgress(CORNER, [500, 1400], [500, 1000], [700, 1000]).offsetM).toBeCloseTo(1700, 0);
});

test("a missed turn is off route", () => {
  expect(getProgress(CORNER, [0, 0], [0, 1200]).status).toBe("offRoute");
});

test("a detour rejoins the route further on", () => {
  const progress = getProgress(CORNER, [0, 0], [0, 500], [500, 500], [500, 1000], [700, 1000]);
  expect(progress).toMatchObject({ status: "onRoute", offsetM: expect.closeTo(1700, 0) });
});

test("reversing briefly does not switch to the return leg", () => {
  expect(getProgress(OUT_AND_BACK, [0, 0], [0, 500], [0, 460]).offsetM).toBeCloseTo(500, 0);
});

test("turning back early switches to the return leg", () => {
  expect(getProgress(OUT_AND_BACK, [0, 0], [0, 1000], [0, 600]).offsetM).toBeCloseTo(3400, 0);
});

test("driving on after the arrival is not off route", () => {
  expect(getProgress(CORNER, [0, 0], [0, 1000], [1400, 1000]).status).toBe("arrived");
});

test("a road may wind between the junctions of a sparse route", () => {
  const history = listProgress(
    createRoute(CORNER, true),
    createPath([0, 0], [-250, 500], [0, 1000]),
  );
  expect(new Set(history.map(({ status }) => status))).toEqual(new Set(["onRoute"]));
});
