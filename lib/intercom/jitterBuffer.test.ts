import { createJitterBuffer } from "./jitterBuffer";

function createPlayer() {
  const buffer = createJitterBuffer();
  let nowMs = 0;
  let nextIndex = 0;

  /** Adds frames that contain their own index, and returns the indices released on the next tick. */
  function runTick(frameIndices, isBurstOpen = true) {
    for (const index of frameIndices) buffer.addFrame(index, Uint8Array.of(index), nowMs);
    nowMs += 64;
    return buffer.takeDueFrames(nowMs, isBurstOpen).map((frame) => frame[0] ?? "silence");
  }

  const drainFrames = (isBurstOpen = false) =>
    Array.from({ length: 40 }).flatMap(() => runTick([], isBurstOpen));

  /** Returns how many frames arrive before playback starts. */
  function measureDepth() {
    const firstIndex = nextIndex;
    let releasedFrames = [];
    while (releasedFrames.length === 0) releasedFrames = runTick([nextIndex++]);
    return nextIndex - firstIndex;
  }

  return { runTick, drainFrames, measureDepth };
}

test("reordered frames play in order", () => {
  const { runTick, drainFrames } = createPlayer();
  expect([...runTick([2, 0, 3, 1]), ...drainFrames()]).toEqual([0, 1, 2, 3]);
});

test("a missing frame plays as silence", () => {
  const { runTick, drainFrames } = createPlayer();
  expect([...runTick([0, 1, 3, 4]), ...drainFrames()]).toEqual([0, 1, "silence", 3, 4]);
});

test("a long gap is skipped", () => {
  const { runTick, drainFrames } = createPlayer();
  expect([...runTick([0, 1, 50, 51]), ...drainFrames()]).toEqual([0, 1, 50, 51]);
});

test("a frame that arrives after its turn is discarded", () => {
  const { runTick, drainFrames } = createPlayer();
  runTick([0, 2, 3, 4]);
  expect([...runTick([1]), ...drainFrames()]).toEqual([2, 3, 4]);
});

test("a burst shorter than the depth plays when it ends", () => {
  expect(createPlayer().runTick([0], false)).toEqual([0]);
});

test("at most 32 frames are buffered", () => {
  const { runTick, drainFrames } = createPlayer();
  expect([...runTick([...Array(100).keys()]), ...drainFrames()]).toHaveLength(32);
});

test.each([
  ["grows to 8 frames with underruns", true, [4, 5, 6, 7, 8, 8]],
  ["shrinks to 3 frames with complete bursts", false, [4, 3, 3]],
])("the depth %s", (_, isBurstOpen, expectedDepths) => {
  const { measureDepth, drainFrames } = createPlayer();
  const depths = expectedDepths.map(() => {
    const depth = measureDepth();
    drainFrames(isBurstOpen);
    return depth;
  });
  expect(depths).toEqual(expectedDepths);
});
