import { forEachSlice } from "./slices";

afterEach(() => jest.restoreAllMocks());

test("the slices cover every index once", async () => {
  const ranges = [];
  await forEachSlice(5, 2, (...range) => ranges.push(range.join("-")));
  expect(ranges).toEqual(["0-2", "2-4", "4-5"]);
});

test("a timer runs between slow slices", async () => {
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  const events = [];
  setTimeout(() => events.push("timer"), 0);

  await forEachSlice(2, 1, () => {
    nowMs += 20;
    events.push("slice");
  });

  expect(events).toEqual(["slice", "timer", "slice"]);
});
