import { FRAME_DURATION_MS, JOIN_TIMEOUT_MS } from "@/lib/intercom/limits";
import { createIntercomTransport } from "@/lib/intercom/transport";
import type { WifiKind } from "@/services/intercomDevice";

import { createFakeIntercomDevice } from "./fakes/fakeIntercomDevice";
import { createFakeRadioNetwork, type FakeRadioNetwork } from "./fakes/fakeRadioNetwork";

export const ROOM_CODE = "048291";

const SETTLE_DURATION_MS = 8000;
const NOTIFICATION_TEXTS = { title: "", message: "", startTalkingLabel: "", stopTalkingLabel: "" };

/** Whether the phones at two indices are in range of each other. `first` is the lower index. */
type Topology = (first: number, second: number) => boolean;

export const TOPOLOGIES = {
  complete: () => true,
  chain: (first, second) => second - first === 1,
  /** A ring of eight in which opposite phones are also linked. */
  ring: (first, second) => [1, 4, 7].includes(second - first),
} satisfies Record<string, Topology>;

export type SimulatedPhone = ReturnType<typeof createPhone>;

/** The real protocol on fake radios and audio. */
export function createPhone(network: FakeRadioNetwork, name: string, wifiKind?: WifiKind) {
  const device = createFakeIntercomDevice(network, name, wifiKind);
  const transport = createIntercomTransport(device);
  const options = { riderName: name, notificationTexts: NOTIFICATION_TEXTS };
  return {
    name,
    device,
    transport,
    createRoom: (code = ROOM_CODE) => transport.createRoom(code, options),
    joinRoom: (code = ROOM_CODE) => transport.joinRoom(code, options),
    findMember: (memberName: string) =>
      transport.getMembers().find((member) => member.name === memberName),
    listCapturedFrames: () => device.capturedFrames.map(({ frame }) => frame),
    listPlayedFrames: () => device.playedFrames.map(({ frame }) => frame),
  };
}

/** Advances `network` until `isDone` and returns the elapsed time. Throws after `timeoutMs`. */
export function advanceUntil(network: FakeRadioNetwork, isDone: () => boolean, timeoutMs: number) {
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += FRAME_DURATION_MS) {
    if (isDone()) return elapsedMs;
    network.advanceTime(FRAME_DURATION_MS);
  }
  throw new Error(`The condition is still false after ${timeoutMs} ms`);
}

interface GroupOptions {
  phoneCount?: number;
  seed?: number;
  topology?: Topology;
  wifiKinds?: WifiKind[];
  conditions?: Partial<FakeRadioNetwork["conditions"]>;
}

/** A settled room of "Phone 0", which is the host, to "Phone N". */
export async function createGroup(options: GroupOptions = {}) {
  const { phoneCount = 8, seed, topology = TOPOLOGIES.complete, wifiKinds = [] } = options;
  const network = createFakeRadioNetwork(seed);
  Object.assign(network.conditions, options.conditions);
  const phones = Array.from({ length: phoneCount }, (_, index) =>
    createPhone(network, `Phone ${index}`, wifiKinds[index]),
  );

  function setTopology(isInRange: Topology): void {
    for (let second = 1; second < phoneCount; second++) {
      for (let first = 0; first < second; first++) {
        network.setInRange(`Phone ${first}`, `Phone ${second}`, isInRange(first, second));
      }
    }
  }

  /** Transmits from all `talkers` for `durationMs`, then lets playback finish. */
  function transmitBurst(talkers: SimulatedPhone[], durationMs: number): void {
    for (const { transport } of talkers) transport.startTalking();
    network.advanceTime(durationMs);
    for (const { transport } of talkers) transport.stopTalking();
    network.advanceTime(2000);
  }

  setTopology(topology);
  for (const phone of phones) {
    await (phone === phones[0] ? phone.createRoom() : phone.joinRoom());
    advanceUntil(network, () => phone.transport.getState().status === "open", JOIN_TIMEOUT_MS);
  }
  network.advanceTime(SETTLE_DURATION_MS);
  return { network, phones, setTopology, transmitBurst };
}

/** Whether each of `phones` lists exactly all of them, and currently hears them. */
export function isGroupConnected(phones: SimulatedPhone[]): boolean {
  return phones.every(({ transport }) => {
    const members = transport.getMembers();
    return (
      members.length === phones.length &&
      members.every(({ signal }) => !["connecting", "weak", "lost"].includes(signal))
    );
  });
}
