import { createGroup, TOPOLOGIES } from "@/test/intercom";

const getTalkStatus = ({ transport }) => transport.getState().room.talkStatus;

test("two talkers are both played", async () => {
  const { phones, transmitBurst } = await createGroup({ phoneCount: 3 });
  transmitBurst(phones.slice(0, 2), 10 * 64);
  expect(phones[2].listPlayedFrames()).toHaveLength(20);
});

test("a third talker finds the channel busy", async () => {
  const { network, phones } = await createGroup({ phoneCount: 3 });
  for (const { transport } of phones) {
    transport.startTalking();
    network.advanceTime(200);
  }
  expect(phones.map(getTalkStatus)).toEqual(["talking", "talking", "busy"]);
});

test("of three simultaneous talkers, the highest member id yields", async () => {
  const { network, phones } = await createGroup({ phoneCount: 3 });
  const getId = (phone) => phone.findMember(phone.name).id;
  phones.sort((first, second) => (getId(first) < getId(second) ? -1 : 1));

  for (const { transport } of phones) transport.startTalking();
  network.advanceTime(300);

  expect(phones.map(getTalkStatus)).toEqual(["talking", "talking", "busy"]);
});

test("consecutive bursts are played completely", async () => {
  const { network, phones, transmitBurst } = await createGroup({ phoneCount: 2 });
  phones[0].transport.startTalking();
  network.advanceTime(500);
  phones[0].transport.stopTalking();
  network.advanceTime(100);

  transmitBurst([phones[0]], 500);

  expect(phones[1].listPlayedFrames()).toEqual(phones[0].listCapturedFrames());
});

test("voice crosses links with the smallest Bluetooth payload", async () => {
  const conditions = { bluetoothPayloadBytes: 20 };
  const { phones, transmitBurst } = await createGroup({ phoneCount: 2, conditions });
  transmitBurst([phones[0]], 500);
  expect(phones[1].listPlayedFrames()).toEqual(phones[0].listCapturedFrames());
});

test("a muted phone relays without playing", async () => {
  const group = await createGroup({ phoneCount: 3, topology: TOPOLOGIES.chain });
  group.phones[1].transport.setMuted(true);

  group.transmitBurst([group.phones[0]], 10 * 64);

  expect(group.phones.map((phone) => phone.listPlayedFrames().length)).toEqual([0, 0, 10]);
});

test("replayed voice is not relayed", async () => {
  const { network, phones, transmitBurst } = await createGroup({
    phoneCount: 3,
    topology: TOPOLOGIES.chain,
  });
  const datagrams = [];
  network.datagramListeners.add((bytes, _, isVoice) => isVoice && datagrams.push(bytes));
  transmitBurst([phones[0]], 500);
  const [linkId] = network.links.keys();

  for (const bytes of datagrams.splice(0)) {
    phones[1].device.emitEvent({ type: "datagram", linkId, bytes });
  }

  expect(datagrams).toEqual([]);
});

test("a burst ends by timeout when its talker leaves range", async () => {
  const { network, phones, setTopology } = await createGroup({ phoneCount: 2 });
  phones[0].transport.startTalking();
  network.advanceTime(1000);
  expect(phones[1].device.openStreamIds.size).toBe(1);

  setTopology(() => false);
  network.advanceTime(1200);

  expect(phones[1].device.openStreamIds.size).toBe(0);
});

test("a frame that is encoded after the release is not sent", async () => {
  const { network, phones } = await createGroup({ phoneCount: 2 });
  phones[0].transport.startTalking();
  phones[0].transport.stopTalking();

  phones[0].device.emitEvent({ type: "encodedFrame", bytes: Uint8Array.of(1) });
  network.advanceTime(2000);

  expect(phones[1].listPlayedFrames()).toEqual([]);
});

test("a transmission ends if the microphone delivers no frames", async () => {
  const { network, phones } = await createGroup({ phoneCount: 1 });
  phones[0].transport.startTalking();

  phones[0].device.isTransmitting = false;
  network.advanceTime(3100);

  expect(getTalkStatus(phones[0])).toBe("captureFailed");
});

test.each([
  ["on release", ({ transport }) => transport.stopTalking()],
  ["on leaving", ({ transport }) => transport.leaveRoom()],
  ["on a headset button press", ({ device }) => device.emitEvent({ type: "talkButton" })],
  [
    "on a call",
    ({ device }) => device.emitEvent({ type: "audioInterrupted", isInterrupted: true }),
  ],
  ["after 60 s", (_, network) => network.advanceTime(1100)],
])("the microphone stops %s", async (_, endTransmission) => {
  const { network, phones } = await createGroup({ phoneCount: 1 });
  phones[0].transport.startTalking();
  network.advanceTime(59_000);
  expect(phones[0].device.isTransmitting).toBe(true);

  endTransmission(phones[0], network);

  expect(phones[0].device.isTransmitting).toBe(false);
});

test.each([
  ["starts a transmission", [], true],
  ["does nothing during a call", [true], false],
  ["works again after a call", [true, false], true],
])("the headset button %s", async (_, interruptions, expected) => {
  const [{ device }] = (await createGroup({ phoneCount: 1 })).phones;
  for (const isInterrupted of interruptions) {
    device.emitEvent({ type: "audioInterrupted", isInterrupted });
  }

  device.emitEvent({ type: "talkButton" });

  expect(device.isTransmitting).toBe(expected);
});

test("the play command of a headset that has just connected does not open the microphone", async () => {
  const [{ device }] = (await createGroup({ phoneCount: 1 })).phones;
  for (const routeIds of [["speaker"], ["speaker", "helmet"]]) {
    device.emitEvent({
      type: "audioRoutesChanged",
      routes: routeIds.map((id) => ({ id })),
      activeRouteId: routeIds.at(-1),
    });
  }

  device.emitEvent({ type: "talkButton" });

  expect(device.isTransmitting).toBe(false);
});
