import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createFakeRadioNetwork } from "@/test/fakes/fakeRadioNetwork";
import { createGroup, ROOM_CODE } from "@/test/intercom";
import { advanceNetwork, renderLobbies } from "@/test/intercomApp";
import { fillFields, pressControl } from "@/test/renderApp";

async function joinByCode(network) {
  await fillFields({ "Room code": ROOM_CODE });
  await pressControl("Continue");
  await advanceNetwork(network, 5000);
}

/** Opens the Tour Room as "Tiger", in a room that "Phone 0" hosts. */
async function renderTourRoom() {
  const { network } = await createGroup({ phoneCount: 1 });
  const [phone] = await renderLobbies(network, ["Tiger"]);
  await joinByCode(network);
  return { ...phone, network };
}

describe("Lobby", () => {
  test("cancelling a search turns the radios off", async () => {
    const network = createFakeRadioNetwork();
    const [{ device }] = await renderLobbies(network, ["Tiger"]);
    await joinByCode(network);

    await pressControl("Cancel");

    expect(device.isSessionActive()).toBe(false);
  });

  test("a denied microphone is explained and opens no room", async () => {
    const [{ device }] = await renderLobbies(createFakeRadioNetwork(), ["Tiger"], ["microphone"]);

    await pressControl("Create room");
    await pressControl("Continue");

    expect(screen.getByText("Microphone access is off")).toBeOnTheScreen();
    expect(device.isSessionActive()).toBe(false);
  });

  test("other riders see a changed rider name", async () => {
    const { network, phones } = await createGroup({ phoneCount: 1 });
    await renderLobbies(network, ["Tiger"]);

    await pressControl(/^Change rider name/);
    await fillFields({ "Rider name": "Ténéré" });
    await pressControl("Save name");
    await joinByCode(network);

    expect(phones[0].findMember("Ténéré")).toBeDefined();
  });
});

describe("Tour Room", () => {
  test("in tap mode, each tap toggles the microphone", async () => {
    const { device } = await renderTourRoom();
    await pressControl("Switch to tap to talk");

    await pressControl("Tap to talk");
    expect(device.isTransmitting).toBe(true);
    await pressControl("Tap to stop");
    expect(device.isTransmitting).toBe(false);
  });

  test("locking the phone during a hold stops the microphone", async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { device } = await renderTourRoom();
    fireEvent(screen.getByRole("button", { name: "Hold to talk" }), "pressIn");
    expect(device.isTransmitting).toBe(true);

    for (const [, listener] of [...jest.mocked(AppState.addEventListener).mock.calls]) {
      act(() => void listener("background"));
    }

    expect(device.isTransmitting).toBe(false);
  });

  test("a rider who is lost and returns is announced", async () => {
    const { network, services } = await renderTourRoom();

    network.setInRange("Tiger", "Phone 0", false);
    await advanceNetwork(network, 11_000);
    network.setInRange("Tiger", "Phone 0", true);
    await advanceNetwork(network, 5000);

    expect(services.speech.spokenTexts).toEqual(["Phone 0 is out of range", "Phone 0 is back"]);
  });

  test("hiding the screen keeps the room open", async () => {
    await renderTourRoom();
    await pressControl("Hide room");
    expect(screen.getByRole("tab", { name: "Intercom, Tour room open" })).toBeOnTheScreen();
  });

  test("Leave returns to the Lobby", async () => {
    await renderTourRoom();
    await pressControl("Leave");
    await pressControl("Leave room");
    expect(screen.getByRole("button", { name: "Create room" })).toBeOnTheScreen();
  });
});
