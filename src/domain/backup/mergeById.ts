interface Identified {
  id: string | number;
}

/** Returns the entries of `imported` whose id `local` lacks. Of a repeated id, the first is kept. */
export function listNewEntries<Entry extends Identified>(
  local: Entry[],
  imported: Entry[],
): Entry[] {
  const knownIds = new Set(local.map(({id}) => id));
  return imported.filter(({id}) => {
    const isNew = !knownIds.has(id);
    knownIds.add(id);
    return isNew;
  });
}

/** Appends the new entries of `imported`. Returns `local` itself if there are none. */
export function mergeById<Entry extends Identified>(local: Entry[], imported: Entry[]): Entry[] {
  const newEntries = listNewEntries(local, imported);
  return newEntries.length === 0 ? local : [...local, ...newEntries];
}
