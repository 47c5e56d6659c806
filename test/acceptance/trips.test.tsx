import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestContext } from "../context";
import { createPath, createPoint, formatGpx, formatGpxTrack } from "../drives";
import { addFillUps, addVehicle } from "../records";
import { fillFields, flushUpdates, pressControl, renderApp } from "../renderApp";
import { addTrip, recordDrive, simulateDrive, startRecording } from "../tripRecords";

const THREE_KM = createPath([0, 0], [0, 3000]);

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

async function openRecorder() {
  await renderApp(context);
  await pressControl("Trips");
  await pressControl("Start a trip");
}

async function openMileageClaim() {
  const app = await renderApp(context);
  await pressControl("Trips");
  await pressControl("Mileage claim");
  return app;
}

async function drivePath(path) {
  await act(() => context.location.emitFixes(simulateDrive(context, path)));
  await flushUpdates();
}

test("acceptance check 7: offline, a trip saves its distance and the weather card shows cached data", async () => {
  context.location.state.permission = "granted";
  context.location.state.position = THREE_KM[0];
  const onlineApp = await renderApp(context);
  await screen.findByText(/typical for January/);
  onlineApp.unmount();
  context.weatherSource.state.behavior = "failing";

  await openRecorder();
  await pressControl("Start recording");
  await drivePath(THREE_KM);
  await pressControl("Stop and save");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: /Business trip/ })).toHaveTextContent(/3\.0km/);

  await pressControl("Garage");

  expect(screen.getByText("Frost · 2°C typical for January")).toBeOnTheScreen();
  expect(screen.getByText("Last updated 8 Jan")).toBeOnTheScreen();
});

test("the live panel estimates the cost", async () => {
  await addFillUps(context, vehicleId, [{ odometerKm: 10_000 }, { odometerKm: 10_500 }]);
  await openRecorder();
  await pressControl("Start recording");
  await drivePath(THREE_KM);

  expect(screen.getByText("€0.36")).toBeOnTheScreen();
});

test("with location denied, the trip saves with a typed distance", async () => {
  context.location.state.permission = "denied";
  await openRecorder();
  await pressControl("Start without location");
  context.clock.advanceTime(60_000);
  await pressControl("Stop and save");
  await fillFields({ Distance: "18,4" });
  await pressControl("Save trip");

  expect(screen.getByRole("button", { name: /Business trip/ })).toHaveTextContent(/18\.4km/);
});

test("after the app was killed, the open trip can be resumed", async () => {
  await startRecording(context, vehicleId);
  await recordDrive(context, THREE_KM);
  context.clock.advanceTime(3_600_000);

  await renderApp(context);
  await pressControl(/Trip paused/);
  await pressControl("Resume");
  await drivePath(createPath([0, 5000], [0, 6000]));

  expect(screen.getByText("4.0")).toBeOnTheScreen();
});

test("without a planner, a destination has its distance and direction", async () => {
  await openRecorder();
  fireEvent(screen.getByLabelText(/^Map of/), "press", createPoint(2000, 3000));
  await pressControl("Start recording");
  await drivePath(THREE_KM);

  expect(screen.getByText("2 km east")).toBeOnTheScreen();
});

test("a picked GPX route shows the next turn", async () => {
  await context.filePicker.setNextFile(
    "tour.gpx",
    formatGpx(formatGpxTrack(createPath([0, 0], [0, 3350], [900, 3350]))),
  );
  await openRecorder();
  await pressControl(/Add a destination/);
  await pressControl(/Follow a GPX route/);
  await pressControl("Start recording");
  await drivePath(THREE_KM);

  expect(screen.getByText("350 m")).toBeOnTheScreen();
  expect(screen.getByText("Turn right")).toBeOnTheScreen();
});

test("a recorded trip is shared as GPX", async () => {
  await openRecorder();
  await pressControl("Start recording");
  await drivePath(THREE_KM);
  await pressControl("Stop and save");
  await pressControl("Export GPX");

  const bytes = await context.fileStore.readBytes(context.sharing.sharedFiles[0].uri);
  expect(new TextDecoder().decode(bytes)).toContain('<trkpt lat="53.33000" lon="-6.31000">');
});

test("the mileage rate is remembered after a restart", async () => {
  await addTrip(context, vehicleId, { distanceKm: 100 });
  const app = await openMileageClaim();
  await pressControl("Set your rate");
  await fillFields({ Rate: "0,45" });
  await pressControl("Save rate");
  app.unmount();

  await openMileageClaim();

  expect(screen.getByText("€45.00")).toBeOnTheScreen();
});

test("a regular trip is repeated in one tap", async () => {
  for (const date of ["2027-01-04T08:00:00", "2027-01-05T08:00:00"]) {
    await addTrip(context, vehicleId, { origin: "Home", destination: "Office", date });
  }
  await renderApp(context);
  await pressControl("Trips");
  await pressControl("Log Home to Office again today");

  expect(screen.getByText("8 Jan · Business")).toBeOnTheScreen();
});
