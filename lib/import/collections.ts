/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The distinct `values` other than null, the most frequent first. */
export function rankByFrequency<Value>(values: readonly (Value | null)[]): Value[] {
  return [...groupItems(values, (value) => value)]
    .sort(([, first], [, second]) => second.length - first.length)
    .flatMap(([value]) => (value === null ? [] : [value]));
}

export function findMedian(values: readonly number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** The number of steps in `values` that go against their main direction, ascending or descending. */
export function countReversals<Value extends string | number>(values: readonly Value[]): number {
  let ascentCount = 0;
  let descentCount = 0;
  values.forEach((value, index) => {
    const previous = values[index - 1] ?? value;
    if (value > previous) ascentCount++;
    if (value < previous) descentCount++;
  });
  return Math.min(ascentCount, descentCount);
}

/** Caches `computeValue`, for a column whose few distinct values repeat on every row. */
export function memoizeResults<Value, Key = string>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const results = new Map<Key, { value: Value }>();
  return (key) => {
    const cached = results.get(key);
    if (cached) return cached.value;
    const value = computeValue(key);
    results.set(key, { value });
    return value;
  };
}
