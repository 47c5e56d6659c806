/** Stores `value` as the last entry of `map`, and evicts the first entries beyond `maxSize`. */
export function setMostRecent<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value,
  maxSize: number,
): void {
  map.delete(key);
  map.set(key, value);
  for (const oldestKey of map.keys()) {
    if (map.size <= maxSize) break;
    map.delete(oldestKey);
  }
}
