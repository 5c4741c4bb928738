interface Identified {
  id: string;
}

/** Replaces the record with this id where it stands, or adds it at the end. */
export function withRecord<Entry extends Identified>(
  list: readonly Entry[],
  record: Entry,
): Entry[] {
  const copy = list.slice();
  const position = list.findLastIndex((entry) => entry.id === record.id);
  copy[position === -1 ? list.length : position] = record;
  return copy;
}

/** Lays the edited fields over the record as it now stands, or adds `fresh` if there is none. */
export function withEdits<Entry extends Identified>(
  list: readonly Entry[],
  fresh: Entry,
  edited: NoInfer<Partial<Entry>>,
): Entry[] {
  const latest = list.findLast(({ id }) => id === fresh.id);
  return withRecord(list, latest ? { ...latest, ...edited } : fresh);
}

export function withoutRecord<Entry extends Identified>(
  list: readonly Entry[],
  id: string,
): Entry[] {
  return list.filter((entry) => entry.id !== id);
}
