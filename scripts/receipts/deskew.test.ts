import { deskewImage, findSkewAngle } from "./deskew";

/** Rows of vertical strokes, tilted clockwise by `angle` radians. */
function drawTiltedRows(angle) {
  const size = 300;
  const pixels = new Uint8Array(size * size).map((_, index) => {
    const x = index % size;
    const levelY = index / size - x * Math.tan(angle) + size;
    return levelY % 40 < 16 && x % 8 < 3 ? 0 : 255;
  });
  return { pixels, width: size, height: size };
}

test.each([-0.25, 0, 0.12])("finds a tilt of %s radians", (angle) => {
  expect(findSkewAngle(drawTiltedRows(angle))).toBeCloseTo(angle, 1.5);
});

test("levels tilted rows", () => {
  expect(findSkewAngle(deskewImage(drawTiltedRows(0.2)))).toBeCloseTo(0, 1.5);
});
