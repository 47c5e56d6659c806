import { FULL_REGION, moveCorner, rotateRegion } from "./scanRegion";

const TOP_LEFT = { horizontalEdge: "top", verticalEdge: "left" } as const;

test("a corner stays inside the photo", () => {
  expect(moveCorner(FULL_REGION, TOP_LEFT, { x: -1, y: -1 })).toEqual(FULL_REGION);
});

test("a corner stops before the opposite one", () => {
  expect(moveCorner(FULL_REGION, TOP_LEFT, { x: 2, y: 2 })).toMatchObject({
    left: 0.88,
    top: 0.88,
  });
});

test("a rotation moves a selected left strip to the top", () => {
  expect(rotateRegion({ ...FULL_REGION, right: 0.25 })).toEqual({
    ...FULL_REGION,
    quarterTurnCount: 1,
    bottom: 0.25,
  });
});
