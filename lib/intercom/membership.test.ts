import { createGroup, createPhone, isGroupConnected, TOPOLOGIES } from "@/test/intercom";

import { getDisplayNames } from "./roster";

const getHostName = ({ transport }) => transport.getMembers().find(({ isHost }) => isHost).name;

/** A full room in which "Joiner" has taken the slot of the lost "Phone 7". */
async function createGroupWithReplacedMember() {
  const group = await createGroup();
  const joiner = createPhone(group.network, "Joiner");
  group.setTopology((_, second) => second !== 7);
  group.network.setInRange("Joiner", "Phone 7", false);
  group.network.advanceTime(11_000);
  await joiner.joinRoom();
  group.network.advanceTime(6000);
  return { ...group, joiner };
}

test("a member is lost after 10 s without a packet, and not before", async () => {
  const { network, phones, setTopology } = await createGroup({ phoneCount: 2 });
  phones[1].transport.startTalking();
  network.advanceTime(500);
  setTopology(() => false);

  network.advanceTime(9800);
  expect(phones[0].findMember("Phone 1").signal).toBe("weak");
  network.advanceTime(400);
  expect(phones[0].findMember("Phone 1").signal).toBe("lost");
});

test("a member out of direct range names its relay", async () => {
  const { phones } = await createGroup({ phoneCount: 3, topology: TOPOLOGIES.chain });
  expect(phones[0].findMember("Phone 2")).toMatchObject({
    signal: "relayed",
    relayName: "Phone 1",
  });
});

test("a member that leaves disappears at once", async () => {
  const { network, phones } = await createGroup({ phoneCount: 3 });
  phones[2].transport.leaveRoom();
  network.advanceTime(200);
  expect(phones[1].findMember("Phone 2")).toBeUndefined();
});

test("leaving turns the radios off", async () => {
  const { network, phones } = await createGroup({ phoneCount: 2 });
  phones[1].transport.leaveRoom();
  network.advanceTime(300);
  expect(phones[1].device.isSessionActive()).toBe(false);
});

test("the earliest admitted member takes over from a lost host", async () => {
  const { network, phones, setTopology } = await createGroup({ phoneCount: 3 });
  setTopology((first) => first !== 0);
  network.advanceTime(11_000);
  expect(phones.slice(1).map(getHostName)).toEqual(["Phone 1", "Phone 1"]);
});

test("a joiner takes the slot of a lost member in a full room", async () => {
  const { phones, joiner } = await createGroupWithReplacedMember();
  expect(isGroupConnected([...phones.slice(0, 7), joiner])).toBe(true);
});

test("a member whose slot was taken is told so when it returns", async () => {
  const { network, phones, setTopology } = await createGroupWithReplacedMember();
  setTopology(TOPOLOGIES.complete);
  network.advanceTime(6000);
  expect(phones[7].transport.getState()).toEqual({ status: "idle", failure: "replaced" });
});

test("riders who joined different parts of a split group all stay when it merges", async () => {
  const { network, phones, setTopology } = await createGroup({ phoneCount: 2 });
  const joiners = [createPhone(network, "Joiner 0"), createPhone(network, "Joiner 1")];
  setTopology(() => false);
  network.setInRange("Joiner 0", "Phone 1", false);
  network.setInRange("Joiner 1", "Phone 0", false);
  network.setInRange("Joiner 0", "Joiner 1", false);
  network.advanceTime(11_000);
  await Promise.all(joiners.map((joiner) => joiner.joinRoom()));
  network.advanceTime(5000);

  setTopology(TOPOLOGIES.complete);
  network.advanceTime(8000);

  expect(isGroupConnected([...phones, ...joiners])).toBe(true);
});

test("a settled group keeps one Bluetooth link slot free on every phone", async () => {
  const { network, phones } = await createGroup();
  network.advanceTime(10_000);

  const radioIds = [...network.links.values()].flatMap(({ ends }) => ends.map(({ id }) => id));
  const linkCounts = phones.map(({ name }) => radioIds.filter((id) => id === name).length);
  expect(Math.max(...linkCounts)).toBe(3);
});

test("equal names are numbered", () => {
  const members = ["Rider", "Tiger", "Rider"].map((name, index) => ({ id: `${index}`, name }));
  expect([...getDisplayNames(members).values()]).toEqual(["Rider", "Tiger", "Rider 2"]);
});
