import { difference } from '../arrays/difference';

const WARM_STEP = 400;

interface IndexRules<Entry, Index> {
  create: () => Index;
  add: (index: Index, entry: Entry) => void;
  remove: (index: Index, entry: Entry) => void;
}

export interface LiveIndex<Entry, Index> {
  /** The index of this list. The next call reuses it, so read from it and do not keep it. */
  of: (list: readonly Entry[]) => Index;
  /** Does a small part of the work that `of` would do. True when none is left. */
  warm: (list: readonly Entry[]) => boolean;
}

/** An index that follows a collection by redoing only the records that changed. */
export function liveIndex<Entry, Index>(rules: IndexRules<Entry, Index>): LiveIndex<Entry, Index> {
  let indexed: readonly Entry[] = [];
  let index = rules.create();

  function of(list: readonly Entry[]): Index {
    if (list === indexed) return index;
    const { removed, added } = difference(indexed, list);
    if (removed.length * 2 > indexed.length) {
      index = rules.create();
      for (const entry of list) rules.add(index, entry);
    } else {
      for (const entry of removed) rules.remove(index, entry);
      for (const entry of added) rules.add(index, entry);
    }
    indexed = list;
    return index;
  }

  function warm(list: readonly Entry[]): boolean {
    const { start, added } = difference(indexed, list);
    of(added.length > WARM_STEP ? list.slice(0, start + WARM_STEP) : list);
    return indexed === list;
  }

  return { of, warm };
}
