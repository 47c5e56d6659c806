import { FRAME_DURATION_MS } from "@/lib/intercom/limits";
import type {
  AudioRoute,
  DeviceEvent,
  IntercomDevice,
  RadioStatus,
  WifiKind,
} from "@/services/intercomDevice";

import type { FakeRadioNetwork, Radio } from "./fakeRadioNetwork";

const SCAN_INTERVAL_MS = 1000;
const FRAME_BYTES = 128;
const AUDIO_ROUTES: AudioRoute[] = [
  { id: "helmet", kind: "bluetooth", name: "Helmet headset" },
  { id: "wired", kind: "wired", name: "" },
  { id: "speaker", kind: "speaker", name: "" },
];

interface FrameRecord {
  frame: Uint8Array;
  timeMs: number;
}

interface FakeIntercomDevice extends IntercomDevice {
  radioStatus: RadioStatus;
  isTransmitting: boolean;
  capturedFrames: FrameRecord[];
  playedFrames: (FrameRecord & { streamId: string })[];
  openStreamIds: Set<string>;
  isSessionActive(): boolean;
  emitEvent(event: DeviceEvent): void;
}

/** One phone's radios and audio. Its microphone produces random frames, and playback records them. */
export function createFakeIntercomDevice(
  network: FakeRadioNetwork,
  id: string,
  wifiKind: WifiKind = "none",
): FakeIntercomDevice {
  let activeRadio: Radio | null = null;

  /** Repeats `task` while `radio` is active. The phase is random, as it is between phones. */
  function repeatTask(radio: Radio, intervalMs: number, task: () => void): void {
    network.scheduleTask(network.getRandom(1, intervalMs), function runTask() {
      if (activeRadio !== radio) return;
      network.scheduleTask(intervalMs, runTask);
      task();
    });
  }

  function captureFrame(): void {
    if (!device.isTransmitting) return;
    const frame = device.generateRandomBytes(FRAME_BYTES);
    device.capturedFrames.push({ frame, timeMs: network.getNowMs() });
    device.emitEvent({ type: "encodedFrame", bytes: frame });
  }

  const device: FakeIntercomDevice = {
    radioStatus: "ready",
    isTransmitting: false,
    capturedFrames: [],
    playedFrames: [],
    openStreamIds: new Set(),
    isSessionActive: () => activeRadio !== null,
    emitEvent() {},

    getWifiKind: () => wifiKind,
    getRadioStatus: async () => device.radioStatus,
    generateRandomBytes: (length) => Uint8Array.from({ length }, () => network.getRandom(0, 256)),
    setEventListener(listener) {
      device.emitEvent = listener;
    },

    async startSession() {
      const startMs = network.getNowMs();
      const radio: Radio = {
        id,
        wifiKind,
        wifiConfig: null,
        emitEvent: (event) => activeRadio === radio && device.emitEvent(event),
      };
      activeRadio = radio;
      network.addRadio(radio);
      repeatTask(radio, SCAN_INTERVAL_MS, () => network.scanPeers(radio));
      repeatTask(radio, FRAME_DURATION_MS, captureFrame);
      repeatTask(radio, FRAME_DURATION_MS, () =>
        device.emitEvent({ type: "tick", timeMs: network.getNowMs() - startMs }),
      );
      device.setAudioRoute("helmet");
    },

    stopSession() {
      activeRadio = null;
      device.isTransmitting = false;
      network.removeRadio(id);
    },

    connectPeer: (peerId) => network.connectPeer(id, peerId),
    closeLink: network.closeLink,
    sendDatagram: (linkId, bytes, isVoice) => network.sendDatagram(id, linkId, bytes, isVoice),
    configureWifi(config) {
      if (activeRadio) activeRadio.wifiConfig = config;
    },

    setTransmissionEnabled(isEnabled) {
      device.isTransmitting = isEnabled;
    },
    enqueueFrame(streamId, frame) {
      device.openStreamIds.add(streamId);
      device.playedFrames.push({ streamId, frame, timeMs: network.getNowMs() });
    },
    endStream: (streamId) => void device.openStreamIds.delete(streamId),
    setAudioRoute: (activeRouteId) =>
      device.emitEvent({ type: "audioRoutesChanged", routes: AUDIO_ROUTES, activeRouteId }),
  };
  return device;
}
