/** Adds a value to its key's list. `Map.groupBy` is missing from Node.js 20 and Hermes. */
export function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list)
    list.push(value);
  else
    lists.set(key, [value]);
}
