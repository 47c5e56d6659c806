import { createGroup } from "@/test/intercom";

import { deriveWifiCredentials, selectWifiRole } from "./wifi";

function listVoiceLinkKinds({ network, phones, transmitBurst }) {
  const kinds = new Set();
  network.datagramListeners.add((_, kind, isVoice) => isVoice && kinds.add(kind));
  transmitBurst([phones[0]], 500);
  return [...kinds];
}

test.each([
  ["two Android phones", "wifi", ["direct", "direct"]],
  ["two iPhones", "wifi", ["peerToPeer", "peerToPeer"]],
  ["an Android phone and an iPhone", "bluetooth", ["direct", "peerToPeer"]],
])("voice between %s uses %s", async (_, expectedKind, wifiKinds) => {
  const group = await createGroup({ phoneCount: 2, wifiKinds });
  expect(listVoiceLinkKinds(group)).toEqual([expectedKind]);
});

test("voice falls back to Bluetooth when Wi-Fi stops answering", async () => {
  const group = await createGroup({ phoneCount: 2, wifiKinds: ["direct", "direct"] });
  group.network.setInRange("Phone 0", "Phone 1", false, ["wifi"]);
  group.network.advanceTime(1300);
  expect(listVoiceLinkKinds(group)).toEqual(["bluetooth"]);
});

test.each([
  ["the earliest admitted Android phone owns the group", "a", [], "owner"],
  ["a later Android phone is a client", "b", [], "client"],
  ["the next Android phone takes over from a lost owner", "b", ["a"], "owner"],
  ["an isolated client keeps searching", "b", ["a", "c"], "client"],
])("%s", (_, selfId, lostIds, expectedRole) => {
  const androidPhones = ["a", "b", "c"].map((id) => ({ id, wifiKind: "direct" }));
  const role = selectWifiRole({
    self: { id: selfId, wifiKind: "direct" },
    members: [{ id: "host", wifiKind: "peerToPeer" }, ...androidPhones],
    wifiNeighborIds: [],
    isLost: (id) => lostIds.includes(id),
  });
  expect(role).toBe(expectedRole);
});

test("the credentials have the form that Wi-Fi Direct requires", () => {
  expect(deriveWifiCredentials(new Uint8Array(32))).toMatchObject({
    networkName: expect.stringMatching(/^DIRECT-[a-z0-9]{2}.{0,23}$/),
    passphrase: expect.stringMatching(/^[ -~]{8,63}$/),
  });
});
