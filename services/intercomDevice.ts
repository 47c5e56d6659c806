export type LinkKind = "bluetooth" | "wifi";

/** "direct" is Android's Wi-Fi Direct and "peerToPeer" is Apple's. They do not interoperate. */
export type WifiKind = "none" | "direct" | "peerToPeer";

/** Android 11 and earlier scan for Bluetooth peers only while Location is switched on. */
export type RadioStatus = "ready" | "bluetoothOff" | "locationOff" | "unsupported";

export interface AudioRoute {
  id: string;
  kind: "speaker" | "wired" | "bluetooth";
  /** The accessory's own name, which can be empty. */
  name: string;
}

export interface WifiConfig {
  /** An owner accepts links. A client searches for owners, and on iOS accepts links as well. */
  role: "none" | "owner" | "client";
  networkName: string;
  passphrase: string;
  serviceTag: string;
}

/** The translated texts of Android's foreground service notification. */
export interface NotificationTexts {
  title: string;
  message: string;
  startTalkingLabel: string;
  stopTalkingLabel: string;
}

export interface LinkDescription {
  linkId: string;
  kind: LinkKind;
  maxPayloadBytes: number;
  /** Present only on a link that this phone opened with `connectPeer`. */
  peerId?: string;
}

export type DeviceEvent =
  /** Every 64 ms, also with the screen off. `timeMs` is monotonic and counts from `startSession`. */
  | { type: "tick"; timeMs: number }
  /** Repeated for as long as the peer is in Bluetooth range. */
  | { type: "peerDiscovered"; peerId: string }
  | ({ type: "linkOpened" } & LinkDescription)
  | { type: "linkClosed"; linkId: string }
  | { type: "datagram"; linkId: string; bytes: Uint8Array }
  | { type: "encodedFrame"; bytes: Uint8Array }
  | { type: "audioRoutesChanged"; routes: AudioRoute[]; activeRouteId: string }
  | { type: "audioInterrupted"; isInterrupted: boolean }
  | { type: "bluetoothChanged"; isEnabled: boolean }
  | { type: "talkButton" }
  | { type: "error"; message: string };

/** The radios and audio under the intercom protocol. PCM audio never crosses this interface. */
export interface IntercomDevice {
  getWifiKind(): WifiKind;
  getRadioStatus(): Promise<RadioStatus>;
  /** Must be cryptographically secure. */
  generateRandomBytes(byteCount: number): Uint8Array;
  setEventListener(listener: (event: DeviceEvent) => void): void;
  /** Starts ticks, advertising, scanning and audio. The app must be in the foreground. */
  startSession(texts: NotificationTexts): Promise<void>;
  stopSession(): void;
  /** A failed attempt produces no event. */
  connectPeer(peerId: string): void;
  closeLink(linkId: string): void;
  configureWifi(config: WifiConfig): void;
  /** Unreliable. With `isVoice`, a datagram that has been queued for 300 ms is discarded. */
  sendDatagram(linkId: string, bytes: Uint8Array, isVoice: boolean): void;
  setTransmissionEnabled(isEnabled: boolean): void;
  /** An empty `frame` plays as 64 ms of silence. */
  enqueueFrame(streamId: string, frame: Uint8Array): void;
  /** Releases the stream's decoder. Queued frames still play. */
  endStream(streamId: string): void;
  setAudioRoute(routeId: string): void;
}
