import type { RecognitionPass } from "@/lib/receipts/recognizeReceipt";

// The Android module's Contrast.kt performs the same arithmetic. Change both together.

export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A summed-area table, which gives the mean of any square in constant time. */
function createBrightnessTable({ pixels, width, height }: GreyImage) {
  const stride = width + 1;
  const sums = new Int32Array(stride * (height + 1));
  const getSum = (x: number, y: number) => sums[y * stride + x] ?? 0;
  for (let y = 0; y < height; y++) {
    let rowSum = 0;
    for (let x = 0; x < width; x++) {
      rowSum += pixels[y * width + x] ?? 0;
      sums[(y + 1) * stride + x + 1] = getSum(x + 1, y) + rowSum;
    }
  }

  return {
    getMean(x: number, y: number, radius: number): number {
      const left = Math.max(0, x - radius);
      const top = Math.max(0, y - radius);
      const right = Math.min(width, x + radius + 1);
      const bottom = Math.min(height, y + radius + 1);
      const sum =
        getSum(right, bottom) - getSum(right, top) - getSum(left, bottom) + getSum(left, top);
      return sum / ((right - left) * (bottom - top));
    },
  };
}

/** Each pixel relative to its surroundings, which removes shadows and darkens faded print. */
export function normalizeContrast(image: GreyImage, pass: RecognitionPass): GreyImage {
  const { getMean } = createBrightnessTable(image);
  const pixels = image.pixels.map((_, index) => {
    const x = index % image.width;
    const y = Math.floor(index / image.width);
    const ratio =
      getMean(x, y, pass.blurRadius) / Math.max(1, getMean(x, y, pass.backgroundRadius));
    const level = (ratio - pass.blackRatio) / (pass.whiteRatio - pass.blackRatio);
    return Math.min(Math.max(level, 0), 1) * 255;
  });
  return { ...image, pixels };
}
