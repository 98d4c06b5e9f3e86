/** Sets key in map, and removes the oldest entry when map exceeds maxSize. */
export function setBoundedEntry<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  value: Value,
  maxSize: number,
): void {
  map.set(key, value);
  if (map.size > maxSize) {
    const [oldestKey] = map.keys();
    map.delete(oldestKey);
  }
}
