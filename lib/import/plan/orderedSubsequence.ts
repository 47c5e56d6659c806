interface WeightedValue {
  value: number;
  weight: number;
}

interface Subsequence<Item> {
  lastItem: Item;
  totalWeight: number;
  previous: Subsequence<Item> | undefined;
}

/**
 * The subsequence of `items` with the greatest total weight whose values never decrease, in
 * O(n log n). Among equals it takes the one with the narrowest range, which leaves outliers out.
 */
export function findOrderedSubsequence<Item extends WeightedValue>(items: readonly Item[]): Item[] {
  if (items.every(({ value }, index) => value >= (items[index - 1]?.value ?? value)))
    return [...items];

  const sortedValues = Float64Array.from(new Set(items.map(({ value }) => value))).sort();
  const ranks = new Map([...sortedValues].map((value, index) => [value, index + 1]));
  // A Fenwick tree over value ranks: each node holds the best subsequence that ends in its range.
  const tree = new Array<Subsequence<Item> | undefined>(ranks.size + 1);
  let best: Subsequence<Item> | undefined;

  function selectHeavier(first: typeof best, second: typeof best, tieBreak: "higher" | "lower") {
    if (!first || !second) return first ?? second;
    if (first.totalWeight !== second.totalWeight)
      return first.totalWeight > second.totalWeight ? first : second;
    const isFirstHigher = first.lastItem.value > second.lastItem.value;
    return isFirstHigher === (tieBreak === "higher") ? first : second;
  }

  for (const item of items) {
    const rank = ranks.get(item.value) ?? 1;
    let previous: typeof best;
    for (let node = rank; node > 0; node -= node & -node) {
      previous = selectHeavier(previous, tree[node], "higher");
    }
    const extended = {
      lastItem: item,
      totalWeight: item.weight + (previous?.totalWeight ?? 0),
      previous,
    };
    for (let node = rank; node <= ranks.size; node += node & -node) {
      tree[node] = selectHeavier(tree[node], extended, "higher");
    }
    best = selectHeavier(best, extended, "lower");
  }

  const subsequence: Item[] = [];
  for (let link = best; link; link = link.previous) subsequence.push(link.lastItem);
  return subsequence.reverse();
}
