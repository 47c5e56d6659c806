import { type AppDriver, test } from "../fixtures";

async function openLobby(app: AppDriver, query = "") {
  await app.openApp(query);
  await app.pressControl("Intercom");
}

async function createRoom(app: AppDriver) {
  await app.pressControl("Create room");
  await app.pressControl("Continue");
}

test("hosting a room", async ({ app, page }) => {
  await openLobby(app);
  await createRoom(app);
  await app.expectText("Waiting for riders");
  await app.captureState("intercom-room-alone");
  await app.expectText(/^Via /);
  await app.findControl("Hold to talk").last().hover();
  await page.mouse.down();
  await app.expectText("Release to stop");
  await app.captureState("intercom-room-talking");
  await page.mouse.up();

  await app.pressControl("Switch to tap to talk");
  await app.expectText("Lost · retrying");
  await app.captureState("intercom-room");
  await page.getByText("Talking…").nth(1).waitFor();
  await app.pressControl("Tap to talk");
  await app.expectText("Channel busy");
  await app.captureState("intercom-room-busy");
});

test("joining by QR code", async ({ app }) => {
  await openLobby(app);
  await app.pressControl("Scan QR code");
  await app.pressControl("Continue");
  await app.captureState("intercom-scanner");
  await app.pressControl("Show a menu");
  await app.expectText("That's not a Brim room");
  await app.captureState("intercom-scanner-foreign");
  await app.pressControl("Show a room");
  await app.captureState("intercom-permissions");
  await app.pressControl("Continue");
  await app.expectText("8 of 8 riders");
  await app.pressControl("Helmet headset");
  await app.captureState("intercom-routes");
  await app.pressControl("Speaker");
  await app.pressControl("Mute");
  await app.captureState("intercom-room-full-muted");
  await app.pressControl(/Enlarge the QR code$/);
  await app.captureState("intercom-invite");
  await app.pressControl("Done");

  await app.pressControl("Hide room");
  await app.captureState("intercom-lobby-open");
  await app.pressControl("Garage");
  await app.captureState("intercom-garage-banner");
  await app.pressControl(/^Tour room open/);
  await app.pressControl("Leave");
  await app.captureState("intercom-leave");
  await app.pressControl("Leave room");
  await app.expectText("Join a room");
});

test("searches that fail", async ({ app }) => {
  await openLobby(app);
  await app.captureState("intercom-lobby");
  await app.pressControl(/^Change rider name/);
  await app.captureState("intercom-name");
  await app.pressControl("Save name");

  await app.fillFields({ "Room code": "000000" });
  await app.pressControl("Continue");
  await app.expectText("15 s left");
  await app.captureState("intercom-searching");
  await app.expectText("Room not found");
  await app.captureState("intercom-not-found");
  await app.fillFields({ "Room code": "888 888" });
  await app.expectText("Room is full");
  await app.captureState("intercom-full");
});

test("intercom permissions denied", async ({ app }) => {
  await openLobby(app, "scenario=denied");
  await createRoom(app);
  await app.expectText("Nearby devices access is off");
  await app.captureState("intercom-denied-nearby");
  await app.pressControl("Scan QR code");
  await app.pressControl("Continue");
  await app.expectText("Camera access is off");
  await app.captureState("intercom-denied-camera");
});

test("Bluetooth off", async ({ app }) => {
  await openLobby(app, "intercom=bluetoothOff");
  await createRoom(app);
  await app.expectText("Bluetooth is off");
  await app.captureState("intercom-bluetooth-off");
});

test("a call during a ride", async ({ app }) => {
  await openLobby(app, "intercom=call");
  await createRoom(app);
  await app.expectText("Audio paused");
  await app.captureState("intercom-room-call");
});
