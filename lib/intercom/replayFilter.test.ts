import { createReplayFilter } from "./replayFilter";

test.each([
  ["a repeated counter is a replay", "sender", 1000, true],
  ["a counter behind the window is a replay", "sender", 744, true],
  ["a reordered counter inside the window is accepted", "sender", 745, false],
  ["another sender's equal counter is accepted", "other", 1000, false],
])("%s", (_, senderId, counter, expected) => {
  const filter = createReplayFilter();
  filter.recordCounter("sender", 1000);
  expect(filter.isReplay(senderId, counter)).toBe(expected);
});

test("beyond 256 senders, the least recently heard one is evicted", () => {
  const filter = createReplayFilter();
  for (let index = 0; index < 256; index++) filter.recordCounter(`sender-${index}`, 1);
  filter.recordCounter("sender-0", 2);
  filter.recordCounter("sender-256", 1);
  expect([filter.isReplay("sender-0", 1), filter.isReplay("sender-1", 1)]).toEqual([true, false]);
});
