import { findOpenTrip } from "@/db/openTrip";
import { fakeRoutePlanner } from "@/dev/fakeRoutePlanner";
import { COMMUTE_PATH } from "@/dev/sample/town";
import { createTestContext } from "@/test/context";
import { createDrive, createPath, formatGpx, formatGpxTrack } from "@/test/drives";
import { addVehicle } from "@/test/records";
import { simulateDrive, startRecording } from "@/test/tripRecords";

import { readRouteFile } from "./gpxFiles";
import { createFixHandler } from "./tripGuidance";

const CORNER = createPath([0, 0], [0, 1010], [1000, 1010]);

async function startOnRoute(path, settings = {}) {
  const context = await createTestContext({ settings });
  const file = await context.filePicker.setNextFile(
    "tour.gpx",
    formatGpx(formatGpxTrack(createDrive(path, 0, 10))),
  );
  await startRecording(context, await addVehicle(context), {
    route: await readRouteFile(context, file),
  });
  return context;
}

/** Each call has a new handler, as after a restart of the app. */
async function driveWithGuidance(context, path) {
  const handleFixes = createFixHandler();
  for (const fix of simulateDrive(context, path)) await handleFixes(context, [fix]);
}

test("each cue is spoken once", async () => {
  const context = await startOnRoute(CORNER);
  await driveWithGuidance(context, CORNER);
  expect(context.speech.spokenTexts).toEqual([
    "In 600 metres: Turn right",
    "Turn right",
    "In 600 metres: Arrive at your destination",
    "You have arrived",
  ]);
});

test("cues use the distance unit", async () => {
  const context = await startOnRoute(CORNER, { distanceUnit: "mi" });
  await driveWithGuidance(context, CORNER);
  expect(context.speech.spokenTexts[0]).toBe("In 0.4 miles: Turn right");
});

test("muted guidance is silent", async () => {
  const context = await startOnRoute(CORNER, { isGuidanceMuted: true });
  await driveWithGuidance(context, CORNER);
  expect(context.speech.spokenTexts).toEqual([]);
});

test("leaving the route is announced once", async () => {
  const context = await startOnRoute(CORNER);
  await driveWithGuidance(context, createPath([0, 0], [0, 200], [-900, 200]));
  expect(context.speech.spokenTexts).toEqual(["You have left the route"]);
});

test("the position on a second lap survives a restart", async () => {
  const lap = createPath([0, 0], [0, 400], [400, 400], [400, 0], [0, 0]);
  const context = await startOnRoute([...lap, ...lap]);
  await driveWithGuidance(context, lap);
  await driveWithGuidance(context, createPath([0, 0], [0, 200]));
  expect(findOpenTrip(context.database).progress.offsetM).toBeCloseTo(1800, 0);
});

test("a trip started without a position is planned from its first fix", async () => {
  const context = { ...(await createTestContext()), routePlanner: fakeRoutePlanner };
  await startRecording(context, await addVehicle(context), {
    target: { ...COMMUTE_PATH.at(-1), name: null },
  });
  await driveWithGuidance(context, COMMUTE_PATH.slice(0, 14));
  expect(context.speech.spokenTexts).toContain("Turn right onto Mill Road");
});

test("a route file over the limit is refused unread", async () => {
  const file = { uri: "memory://missing", name: "tour.gpx", sizeBytes: 10_000_001 };
  await expect(readRouteFile(await createTestContext(), file)).rejects.toThrow(/10 MB limit/);
});
