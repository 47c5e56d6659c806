import {
  advanceUntil,
  createGroup,
  createPhone,
  isGroupConnected,
  TOPOLOGIES,
} from "@/test/intercom";

describe.each([1, 2])("eight phones with seed %i", (seed) => {
  test("in a 7-hop chain, every frame is played once and in order", async () => {
    const { phones, transmitBurst } = await createGroup({ seed, topology: TOPOLOGIES.chain });
    const [talker, ...listeners] = phones;

    transmitBurst([talker], 32 * 64);

    expect(talker.listCapturedFrames()).toHaveLength(32);
    for (const listener of listeners) {
      expect(listener.listPlayedFrames()).toEqual(talker.listCapturedFrames());
    }
  });

  test("in a 7-hop chain, playback starts within 600 ms of the press", async () => {
    const group = await createGroup({ seed, topology: TOPOLOGIES.chain });
    const pressTimeMs = group.network.getNowMs();

    group.transmitBurst([group.phones[0]], 1000);

    expect(group.phones[7].device.playedFrames[0].timeMs - pressTimeMs).toBeLessThan(600);
  });

  test("in a ring with 10% loss per link, each listener plays at least 97%", async () => {
    const conditions = { lossRate: 0.1 };
    const group = await createGroup({ seed, conditions, topology: TOPOLOGIES.ring });
    const [talker, ...listeners] = group.phones;

    group.transmitBurst([talker], 200 * 64);

    for (const listener of listeners) {
      const audibleFrames = listener.listPlayedFrames().filter((frame) => frame.length > 0);
      expect(audibleFrames.length / 200).toBeGreaterThanOrEqual(0.97);
    }
  });

  test.each(["chain", "complete"])("a split %s group is whole within 5 s", async (name) => {
    const topology = TOPOLOGIES[name];
    const { network, phones, setTopology } = await createGroup({ seed, topology });
    setTopology((first, second) => topology(first, second) && (second < 4 || first >= 4));
    network.advanceTime(12_000);
    expect(phones[0].findMember("Phone 7").signal).toBe("lost");

    setTopology(topology);

    expect(advanceUntil(network, () => isGroupConnected(phones), 20_000)).toBeLessThan(5000);
  });

  test("the room survives its host leaving, and admits another rider", async () => {
    const { network, phones } = await createGroup({ seed });
    const [host, ...members] = phones;
    const joiner = createPhone(network, "Joiner");

    host.transport.leaveRoom();
    await joiner.joinRoom();
    network.advanceTime(8000);

    expect(isGroupConnected([...members, joiner])).toBe(true);
  });

  test("eleven concurrent joins never exceed eight members", async () => {
    const { network } = await createGroup({ seed, phoneCount: 1 });
    const joiners = Array.from({ length: 11 }, (_, index) => createPhone(network, `J${index}`));
    const listStates = () => joiners.map(({ transport }) => transport.getState());

    await Promise.all(joiners.map((joiner) => joiner.joinRoom()));
    advanceUntil(network, () => listStates().every(({ status }) => status !== "searching"), 21_000);

    // A joiner that had been admitted in excess would end as "replaced".
    const outcomes = listStates().map((state) => state.failure ?? state.status);
    expect(outcomes.sort()).toEqual([...Array(7).fill("open"), ...Array(4).fill("roomFull")]);
  });
});
