/** Returns the entry at `index` modulo the length of `entries`. */
export function getCyclicEntry<Entry>(entries: readonly Entry[], index: number): Entry {
  const entry = entries[index % entries.length];
  if (entry === undefined) {
    throw new RangeError(`No entry at index ${index} of a list of length ${entries.length}`);
  }
  return entry;
}
