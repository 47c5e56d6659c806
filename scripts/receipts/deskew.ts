import type { GreyImage } from "./contrast";

// The Android module's Deskew.kt performs the same arithmetic. Change both together.

const ANGLE_STEP_RADIANS = Math.PI / 360;
const MAX_STEP_COUNT = 40;
/** Tesseract follows a smaller tilt by itself. */
const MIN_ANGLE_RADIANS = 2.5 * ANGLE_STEP_RADIANS;
const BIN_HEIGHT = 4;
const INK_THRESHOLD = 128;
const WHITE = 255;

/** The indexes of ink pixels with paper on their left. Text has many, and a horizontal edge few. */
function listStrokeIndexes({ pixels }: GreyImage): number[] {
  const isInk = (index: number) => (pixels[index] ?? WHITE) < INK_THRESHOLD;
  const indexes: number[] = [];
  for (let index = 1; index < pixels.length; index++) {
    if (isInk(index) && !isInk(index - 1)) indexes.push(index);
  }
  return indexes;
}

/** How sharply strokes gather in rows when they are projected along `angle`. */
function scoreAngle({ width, height }: GreyImage, strokeIndexes: number[], angle: number): number {
  const slope = Math.tan(angle);
  const bins = new Int32Array(Math.ceil((height + 2 * width) / BIN_HEIGHT));
  for (const index of strokeIndexes) {
    const projectedY = Math.floor(index / width) - (index % width) * slope + width;
    const binIndex = Math.floor(projectedY / BIN_HEIGHT);
    bins[binIndex] = (bins[binIndex] ?? 0) + 1;
  }
  return bins.reduce((score, count, index) => score + (count - (bins[index - 1] ?? 0)) ** 2, 0);
}

/** The clockwise tilt of the text in radians, up to 20° either way. */
export function findSkewAngle(image: GreyImage): number {
  const strokeIndexes = listStrokeIndexes(image);
  let best = { angle: 0, score: 0 };
  for (let step = -MAX_STEP_COUNT; step <= MAX_STEP_COUNT; step++) {
    const angle = step * ANGLE_STEP_RADIANS;
    const score = scoreAngle(image, strokeIndexes, angle);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}

function interpolatePixel({ pixels, width, height }: GreyImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const index = Math.floor(y) * width + Math.floor(x);
  const fractionX = x - Math.floor(x);
  const fractionY = y - Math.floor(y);
  const upper = interpolateLinearly(pixels[index], pixels[index + 1], fractionX);
  const lower = interpolateLinearly(pixels[index + width], pixels[index + width + 1], fractionX);
  return interpolateLinearly(upper, lower, fractionY);
}

function interpolateLinearly(start = WHITE, end = WHITE, fraction = 0): number {
  return start + (end - start) * fraction;
}

/** Rotates `image` until its rows of text are level, on a canvas that holds all of it. */
export function deskewImage(image: GreyImage): GreyImage {
  const angle = findSkewAngle(image);
  if (Math.abs(angle) < MIN_ANGLE_RADIANS) return image;

  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const width = Math.floor(image.width * cosine + image.height * Math.abs(sine));
  const height = Math.floor(image.height * cosine + image.width * Math.abs(sine));
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const x = (index % width) - width / 2;
    const y = Math.floor(index / width) - height / 2;
    return interpolatePixel(
      image,
      x * cosine - y * sine + image.width / 2,
      x * sine + y * cosine + image.height / 2,
    );
  });
  return { pixels, width, height };
}
