import { createRandom } from "@/dev/sample/random";
import type { DeviceEvent, LinkKind, WifiConfig, WifiKind } from "@/services/intercomDevice";

const CONNECT_DELAY_MS = 300;
const WIFI_PAYLOAD_BYTES = 1200;
const LINK_KINDS: LinkKind[] = ["bluetooth", "wifi"];

export interface Radio {
  id: string;
  wifiKind: WifiKind;
  wifiConfig: WifiConfig | null;
  emitEvent(event: DeviceEvent): void;
}

interface FakeLink {
  kind: LinkKind;
  ends: [Radio, Radio];
}

export type FakeRadioNetwork = ReturnType<typeof createFakeRadioNetwork>;

/** A deterministic radio medium on a virtual clock. Radios are in range unless told otherwise. */
export function createFakeRadioNetwork(seed = 1) {
  const getRandom = createRandom(seed);
  const conditions = { latencyMs: 20, lossRate: 0, bluetoothPayloadBytes: 182 };
  const radios = new Map<string, Radio>();
  const links = new Map<string, FakeLink>();
  const blockedPaths = new Set<string>();
  const tasksByTimeMs = new Map<number, (() => void)[]>();
  const datagramListeners = new Set<
    (bytes: Uint8Array, kind: LinkKind, isVoice: boolean) => void
  >();
  let nowMs = 0;
  let openedLinkCount = 0;

  const getPathKey = (kind: LinkKind, ...radioIds: string[]) => [kind, ...radioIds.sort()].join();

  function scheduleTask(delayMs: number, task: () => void): void {
    const timeMs = nowMs + Math.max(Math.round(delayMs), 1);
    tasksByTimeMs.set(timeMs, [...(tasksByTimeMs.get(timeMs) ?? []), task]);
  }

  function isUsable({ kind, ends: [first, second] }: FakeLink): boolean {
    const isOn = radios.get(first.id) === first && radios.get(second.id) === second;
    return isOn && first !== second && !blockedPaths.has(getPathKey(kind, first.id, second.id));
  }

  function openLink(link: FakeLink): void {
    if (!isUsable(link)) return;
    const { kind, ends } = link;
    const isBluetooth = kind === "bluetooth";
    const linkId = `link-${++openedLinkCount}`;
    const maxPayloadBytes = isBluetooth ? conditions.bluetoothPayloadBytes : WIFI_PAYLOAD_BYTES;
    const event = { type: "linkOpened", linkId, kind, maxPayloadBytes } as const;
    links.set(linkId, link);
    ends[0].emitEvent({ ...event, peerId: isBluetooth ? ends[1].id : undefined });
    ends[1].emitEvent(event);
  }

  /** Like UDP, a Wi-Fi link ends without an event. */
  function closeLink(linkId: string): void {
    const link = links.get(linkId);
    links.delete(linkId);
    if (link?.kind !== "bluetooth") return;
    for (const radio of link.ends) {
      scheduleTask(conditions.latencyMs, () => radio.emitEvent({ type: "linkClosed", linkId }));
    }
  }

  function closeUnusableLinks(): void {
    for (const [linkId, link] of links) if (!isUsable(link)) closeLink(linkId);
  }

  function canOpenWifiLink(client: Radio, peer: Radio): boolean {
    const acceptingRoles = peer.wifiKind === "peerToPeer" ? ["owner", "client"] : ["owner"];
    return (
      client.wifiConfig?.role === "client" &&
      client.wifiKind === peer.wifiKind &&
      client.wifiConfig.passphrase === peer.wifiConfig?.passphrase &&
      acceptingRoles.includes(peer.wifiConfig.role) &&
      !Array.from(links.values()).some(
        ({ kind, ends }) => kind === "wifi" && ends.includes(client) && ends.includes(peer),
      )
    );
  }

  return {
    conditions,
    links,
    datagramListeners,
    getRandom,
    scheduleTask,
    closeLink,
    getNowMs: () => nowMs,
    addRadio: (radio: Radio) => void radios.set(radio.id, radio),

    removeRadio(radioId: string): void {
      radios.delete(radioId);
      closeUnusableLinks();
    },

    setInRange(firstId: string, secondId: string, isInRange: boolean, kinds = LINK_KINDS): void {
      for (const kind of kinds) {
        if (isInRange) blockedPaths.delete(getPathKey(kind, firstId, secondId));
        else blockedPaths.add(getPathKey(kind, firstId, secondId));
      }
      closeUnusableLinks();
    },

    scanPeers(radio: Radio): void {
      for (const peer of radios.values()) {
        if (isUsable({ kind: "bluetooth", ends: [radio, peer] })) {
          radio.emitEvent({ type: "peerDiscovered", peerId: peer.id });
        }
        if (canOpenWifiLink(radio, peer)) openLink({ kind: "wifi", ends: [radio, peer] });
      }
    },

    connectPeer(radioId: string, peerId: string): void {
      const radio = radios.get(radioId);
      const peer = radios.get(peerId);
      if (!radio || !peer) return;
      scheduleTask(CONNECT_DELAY_MS, () => openLink({ kind: "bluetooth", ends: [radio, peer] }));
    },

    sendDatagram(senderId: string, linkId: string, bytes: Uint8Array, isVoice: boolean): void {
      const link = links.get(linkId);
      if (!link) return;
      if (link.kind === "bluetooth" && bytes.length > conditions.bluetoothPayloadBytes) {
        throw new RangeError(`A datagram of ${bytes.length} bytes exceeds maxPayloadBytes`);
      }
      for (const listener of datagramListeners) listener(bytes, link.kind, isVoice);
      if (getRandom() < conditions.lossRate) return;
      const receiver = link.ends[0].id === senderId ? link.ends[1] : link.ends[0];
      scheduleTask(conditions.latencyMs, () =>
        receiver.emitEvent({ type: "datagram", linkId, bytes }),
      );
    },

    advanceTime(durationMs: number): void {
      const endMs = nowMs + durationMs;
      while (nowMs < endMs) {
        tasksByTimeMs.get(++nowMs)?.forEach((task) => task());
        tasksByTimeMs.delete(nowMs);
      }
    },
  };
}
