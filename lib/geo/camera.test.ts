import { createPath } from "@/test/drives";

import {
  fitCamera,
  getMetresPerDp,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from "./camera";

const SIZE = { width: 400, height: 400 };
const fitViewport = (points) => ({ ...fitCamera(points, 100, SIZE), ...SIZE });

test("4 km fitted into 400 dp gives 10 m per dp", () => {
  expect(getMetresPerDp(fitViewport(createPath([0, 0], [4000, 0])))).toBeCloseTo(10, 2);
});

test("points across the antimeridian are fitted the short way", () => {
  const points = [179.9, -179.9].map((longitude) => ({ latitude: -16.8, longitude }));
  const viewport = fitViewport(points);
  expect(points.map((point) => projectToScreen(viewport, point).x)).toEqual([
    expect.closeTo(0),
    expect.closeTo(400),
  ]);
});

test("zooming keeps the pivot still", () => {
  const viewport = fitViewport(createPath([0, 0], [4000, 0]));
  const pivot = unprojectFromScreen(viewport, { x: 300, y: 150 });
  const zoomedViewport = { ...SIZE, ...zoomCamera(viewport, 3, { x: 100, y: -50 }) };
  expect(projectToScreen(zoomedViewport, pivot)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(150),
  });
});
