import { FRAME_DURATION_MS, JOIN_TIMEOUT_MS } from "@/lib/intercom/limits";
import type { IntercomTransport } from "@/services/intercomTransport";
import { createFakeRadioNetwork } from "@/test/fakes/fakeRadioNetwork";
import { advanceUntil, createPhone, type SimulatedPhone } from "@/test/intercom";

export const NEARBY_ROOM_CODE = "482915";

/** The rider counts of the rooms that a search can find. */
const RIDER_COUNTS_BY_CODE: Record<string, number> = { [NEARBY_ROOM_CODE]: 7, "888888": 8 };
const GUEST_COUNT = 3;
const RIDER_NAMES = [
  "Tiger",
  "Vespa",
  "Scout",
  "Bonneville",
  "Royal Enfield Himalayan 450 Hanle Black",
  "Ténéré",
  "Monster",
  "Ninja",
];
const USER_ID = "user";
const ARRIVAL_DELAY_MS = 3000;
const SCRIPT_PERIOD_MS = 40_000;

/**
 * The real protocol on fake radios, among simulated riders who join, talk and drop out.
 *
 * @param fault "bluetoothOff", or "call" for a phone call shortly after entering a room.
 */
export function createSimulatedIntercom(fault: string | null): IntercomTransport {
  const network = createFakeRadioNetwork(Date.now());
  const { device, transport } = createPhone(network, USER_ID, "direct");
  /** Null while the user is neither in a room nor searching. */
  let activeRiders: SimulatedPhone[] | null = null;

  function setScoutInRange(isInRange: boolean): void {
    for (const id of [USER_ID, ...RIDER_NAMES]) network.setInRange("Scout", id, isInRange);
  }

  function setCallActive(isInterrupted: boolean): void {
    if (fault === "call") device.emitEvent({ type: "audioInterrupted", isInterrupted });
  }

  function runScript(riders: SimulatedPhone[]): void {
    const [tiger, vespa] = riders.map((rider) => rider.transport);
    const steps: [delayMs: number, runStep: () => void][] = [
      [3000, () => setCallActive(true)],
      [8000, () => setScoutInRange(false)],
      [16_000, () => tiger?.startTalking()],
      [23_000, () => vespa?.startTalking()],
      [28_000, () => tiger?.stopTalking()],
      [29_000, () => vespa?.stopTalking()],
      [30_000, () => setScoutInRange(true)],
      [30_000, () => setCallActive(false)],
      [SCRIPT_PERIOD_MS, () => runScript(riders)],
    ];
    for (const [delayMs, runStep] of steps) {
      network.scheduleTask(delayMs, () => activeRiders === riders && runStep());
    }
  }

  async function addRiders(code: string, isUserHost: boolean): Promise<void> {
    const riderCount = isUserHost ? GUEST_COUNT : (RIDER_COUNTS_BY_CODE[code] ?? 0);
    const riders = RIDER_NAMES.slice(0, riderCount).map((name) =>
      createPhone(network, name, name === "Tiger" ? "direct" : "none"),
    );
    activeRiders = riders;
    setScoutInRange(true);
    for (const { name } of riders) network.setInRange(USER_ID, name, false);

    // A room that the user searches for forms at once, out of the user's range.
    for (const rider of riders) {
      await (rider === riders[0] && !isUserHost ? rider.createRoom(code) : rider.joinRoom(code));
    }
    if (!isUserHost) {
      const isFormed = () => riders.every((rider) => rider.transport.getState().status === "open");
      advanceUntil(network, isFormed, JOIN_TIMEOUT_MS);
    }

    network.scheduleTask(ARRIVAL_DELAY_MS, () => {
      // Vespa stays out of direct range, and is therefore relayed.
      for (const { name } of riders) network.setInRange(USER_ID, name, name !== "Vespa");
      runScript(riders);
    });
  }

  transport.addListener(() => {
    const state = transport.getState();
    if (state.status === "idle") {
      activeRiders?.forEach((rider) => rider.device.stopSession());
      activeRiders = null;
    } else if (activeRiders === null) {
      const isUserHost = state.status === "open";
      void addRiders(isUserHost ? state.room.code : state.code, isUserHost);
    }
  });

  if (fault === "bluetoothOff") device.radioStatus = "bluetoothOff";
  setInterval(() => network.advanceTime(FRAME_DURATION_MS), FRAME_DURATION_MS);
  return transport;
}
