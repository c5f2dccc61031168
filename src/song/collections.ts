// Operations on arrays with an element per clip. Their built-in forms are slow on Hermes.

/** Three times faster than `new Set(values)`, which goes through an iterator. */
export function createSet<Value>(values: readonly Value[]): Set<Value> {
  const set = new Set<Value>();
  for (const value of values) set.add(value);
  return set;
}

export function areElementsIdentical(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/**
 * Holds 1 at each index at which `values`, which has no duplicates, has a member of `subset`.
 * A subset that is in the order of `values`, as most are, is matched without hashing.
 */
export function matchSubset<Value>(values: readonly Value[], subset: readonly Value[]): Uint8Array {
  const valueCount = values.length;
  const matches = new Uint8Array(valueCount);
  let matchCount = 0;
  for (let index = 0; index < valueCount; index++) {
    if (values[index] !== subset[matchCount]) continue;
    matches[index] = 1;
    matchCount++;
  }
  if (matchCount === subset.length) return matches;

  const members = createSet(subset);
  for (let index = 0; index < valueCount; index++) {
    if (members.has(values[index])) matches[index] = 1;
  }
  return matches;
}
