import { fireEvent, screen } from "@testing-library/react-native";

import { QrCode } from "@/components/ui/intercom/QrCode";

import { createFakeRadioNetwork } from "../fakes/fakeRadioNetwork";
import { advanceNetwork, renderLobbies } from "../intercomApp";
import { fillFields, pressControl } from "../renderApp";

test("acceptance check 8: B scans A's QR code, both list two members, and B hears A", async () => {
  const network = createFakeRadioNetwork();
  const [phoneA, phoneB] = await renderLobbies(network, ["Tiger", "Vespa"]);

  await pressControl("Create room", phoneA.app);
  await pressControl("Continue", phoneA.app);
  const qrText = phoneA.app.UNSAFE_getAllByType(QrCode).at(-1).props.text;
  await pressControl("Scan QR code", phoneB.app);
  await pressControl("Continue", phoneB.app);
  await fillFields({ "QR scanner": qrText }, phoneB.app);
  await pressControl("Continue", phoneB.app);
  await advanceNetwork(network, 5000);

  for (const { app } of [phoneA, phoneB]) expect(app.getByText("2 of 8 riders")).toBeTruthy();
  expect(phoneA.app.getByLabelText("Vespa · Bluetooth")).toBeTruthy();
  expect(phoneB.app.getByLabelText("Tiger · Host · Bluetooth")).toBeTruthy();

  fireEvent(phoneA.app.getByRole("button", { name: "Hold to talk" }), "pressIn");
  await advanceNetwork(network, 16 * 64);
  expect(phoneB.app.getByLabelText("Tiger · Host · Talking…")).toBeTruthy();
  fireEvent(phoneA.app.getByRole("button", { name: "Release to stop" }), "pressOut");
  await advanceNetwork(network, 1000);

  expect(phoneB.listPlayedFrames()).toHaveLength(16);
  expect(phoneB.listPlayedFrames()).toEqual(phoneA.listCapturedFrames());
});

test("acceptance check 9: code 000000 with no host shows Room not found after 20 s", async () => {
  const network = createFakeRadioNetwork();
  await renderLobbies(network, ["Tiger"]);
  await fillFields({ "Room code": "000000" });
  await pressControl("Continue");

  await advanceNetwork(network, 19_900);
  expect(screen.getByText("Looking for room 000 000")).toBeOnTheScreen();
  await advanceNetwork(network, 200);
  expect(screen.getByText("Room not found")).toBeOnTheScreen();
});
