import { createRandom } from "@/dev/sample/random";
import { createDrive, createPath, createPoint } from "@/test/drives";

import { measureDistanceKm } from "./trace";

const drive = createDrive(createPath([0, 0], [0, 4000]));
const displaceFix = (fix, index) => ({ ...fix, ...createPoint(500, index * 20) });

test("a clean drive has the length of its path", () => {
  expect(measureDistanceKm(drive)).toBeCloseTo(4, 3);
});

test.each([0, 1, null])(
  "an hour of drift while parked, at a reported speed of %p, adds nothing",
  (speedMps) => {
    const getRandom = createRandom(1);
    const fixes = Array.from({ length: 3600 }, (_, index) => ({
      ...createPoint(getRandom(-10, 10), getRandom(-10, 10)),
      timeMs: index * 1000,
      accuracyM: 5,
      speedMps,
    }));
    expect(measureDistanceKm(fixes)).toBe(0);
  },
);

test("inaccurate fixes add nothing", () => {
  const fixes = drive.map((fix, index) =>
    index % 2 === 1 ? { ...fix, ...createPoint(60, index * 20), accuracyM: 60 } : fix,
  );
  expect(measureDistanceKm(fixes)).toBeCloseTo(4, 3);
});

test.each([1, 3, 30])("a 500 m jump that lasts %p fixes adds nothing", (fixCount) => {
  const fixes = drive.map((fix, index) =>
    index >= 50 && index < 50 + fixCount ? displaceFix(fix, index) : fix,
  );
  expect(measureDistanceKm(fixes)).toBeCloseTo(4, 3);
});

test("a wrong first fix adds nothing", () => {
  expect(measureDistanceKm([displaceFix(drive[0], 0), ...drive.slice(1)])).toBeCloseTo(4, 3);
});

test("a tunnel is bridged by a straight line", () => {
  expect(measureDistanceKm([...drive.slice(0, 20), ...drive.slice(180)])).toBeCloseTo(4, 3);
});

test("a gap of over 30 minutes is not bridged", () => {
  const laterDrive = createDrive(createPath([0, 9000], [0, 10_000]), 3_600_000);
  expect(measureDistanceKm([...drive, ...laterDrive])).toBeCloseTo(5, 3);
});

test.each([0, null])(
  "a receiver that always reports a speed of %p still measures a drive",
  (speedMps) => {
    expect(measureDistanceKm(drive.map((fix) => ({ ...fix, speedMps })))).toBeGreaterThan(3.89);
  },
);

test("a crawl in traffic is measured", () => {
  expect(measureDistanceKm(createDrive(createPath([0, 0], [0, 1000]), 0, 1))).toBeCloseTo(1, 1);
});
