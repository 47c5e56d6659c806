import fc from "fast-check";

import { createFakeRadioNetwork } from "@/test/fakes/fakeRadioNetwork";
import { createGroup, createPhone, isGroupConnected, ROOM_CODE } from "@/test/intercom";

async function searchForRoom(network, name, code, durationMs) {
  const phone = createPhone(network, name);
  await phone.joinRoom(code);
  network.advanceTime(durationMs);
  return phone;
}

async function createRoomAfterTenWrongCodes() {
  const { network } = await createGroup({ phoneCount: 1 });
  for (let index = 0; index < 10; index++) {
    const phone = await searchForRoom(network, `Wrong ${index}`, `99999${index}`, 2500);
    phone.transport.leaveRoom();
  }
  return network;
}

test("a wrong code finds no room next to a host", async () => {
  const { network } = await createGroup({ phoneCount: 1 });
  const joiner = await searchForRoom(network, "Joiner", "048292", 20_100);
  expect(joiner.transport.getState()).toEqual({ status: "idle", failure: "roomNotFound" });
});

test("a failed search turns the radios off", async () => {
  const joiner = await searchForRoom(createFakeRadioNetwork(), "Joiner", ROOM_CODE, 20_100);
  expect(joiner.device.isSessionActive()).toBe(false);
});

test("a member answers no further attempt after ten wrong codes", async () => {
  const network = await createRoomAfterTenWrongCodes();
  const joiner = await searchForRoom(network, "Joiner", ROOM_CODE, 10_000);
  expect(joiner.transport.getState().status).toBe("searching");
});

test("a member answers again one minute after ten wrong codes", async () => {
  const network = await createRoomAfterTenWrongCodes();
  network.advanceTime(60_000);
  const joiner = await searchForRoom(network, "Joiner", ROOM_CODE, 3000);
  expect(joiner.transport.getState().status).toBe("open");
});

test("a joiner finds its room next to another one", async () => {
  const { network } = await createGroup({ phoneCount: 4 });
  const host = createPhone(network, "Host");
  await host.createRoom("111111");

  const joiner = await searchForRoom(network, "Joiner", "111111", 10_000);

  expect(isGroupConnected([host, joiner])).toBe(true);
});

test("no datagram contains the code or a rider's name", async () => {
  const { network } = await createGroup({ phoneCount: 1 });
  const datagrams = [];
  network.datagramListeners.add((bytes) => datagrams.push(bytes));

  const joiner = await searchForRoom(network, "Joiner", ROOM_CODE, 5000);

  expect(joiner.transport.getMembers()).toHaveLength(2);
  expect(Buffer.concat(datagrams).toString("latin1")).not.toMatch(/048291|Joiner|Phone/);
});

test("malformed datagrams do not disturb a room", async () => {
  const { network, phones } = await createGroup({ phoneCount: 2 });
  const [linkId] = network.links.keys();
  const typeValues = fc.oneof(fc.nat(8), fc.integer({ min: 0x80, max: 0x84 }));
  const bodies = fc.oneof(fc.uint8Array(), fc.uint8Array({ minLength: 48, maxLength: 48 }));
  const framedDatagrams = fc
    .tuple(typeValues, bodies)
    .map(([typeValue, body]) => Uint8Array.of(0, 0, 1, 1, typeValue, ...body));

  for (const bytes of fc.sample(fc.oneof(fc.uint8Array(), framedDatagrams), 2000)) {
    phones[0].device.emitEvent({ type: "datagram", linkId, bytes });
  }
  network.advanceTime(12_000);

  expect(isGroupConnected(phones)).toBe(true);
});

test("a room can be created immediately after leaving one", async () => {
  const { network, phones } = await createGroup({ phoneCount: 1 });

  phones[0].transport.leaveRoom();
  await phones[0].createRoom("222222");
  const joiner = await searchForRoom(network, "Joiner", "222222", 5000);

  expect(isGroupConnected([phones[0], joiner])).toBe(true);
});

test("a session that fails to start can be started again", async () => {
  const phone = createPhone(createFakeRadioNetwork(), "Host");
  jest.spyOn(phone.device, "startSession").mockRejectedValueOnce(new Error("No audio"));

  await expect(phone.createRoom()).rejects.toThrow("No audio");
  await phone.createRoom();

  expect(phone.transport.getState().status).toBe("open");
});
