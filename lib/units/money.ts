/** Money is stored as an integer count of thousandths of the currency unit; such names end in `Milli`. */
const MILLI_PER_UNIT = 1000;

/** Rounds `value` half up to `decimalCount` decimals and returns it in thousandths. */
export function toMilli(value: number, decimalCount = 3): number {
  // toPrecision removes binary noise, which would round 1.005 down.
  const minorUnits = Math.round(Number((value * 10 ** decimalCount).toPrecision(15)));
  return minorUnits * (MILLI_PER_UNIT / 10 ** decimalCount);
}

export function fromMilli(valueMilli: number): number {
  return valueMilli / MILLI_PER_UNIT;
}
