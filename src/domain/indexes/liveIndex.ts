import { changes } from '../arrays/changes';

/** The records that one step of warming adds, and the most changes that are followed at once. */
const STEP = 100;

interface IndexRules<Entry, Index> {
  create: () => Index;
  add: (index: Index, entry: Entry) => void;
  remove: (index: Index, entry: Entry) => void;
  /** Runs once every record is added, for work that is cheaper done once, such as sorting. */
  settle?: (index: Index) => void;
}

export interface LiveIndex<Entry, Index> {
  /** The index of this list. The next call reuses it, so read from it and do not keep it. */
  of: (list: readonly Entry[]) => Index;
  /** Does a small part of the work that `of` would do. True when none is left. */
  warm: (list: readonly Entry[]) => boolean;
}

interface Build<Entry, Index> {
  list: readonly Entry[];
  index: Index;
  /** How many of the list's records the index holds so far. */
  done: number;
}

function isNear<Entry>(before: readonly Entry[], after: readonly Entry[]): boolean {
  if (before === after) return true;
  if (Math.abs(before.length - after.length) > STEP) return false;
  return changes(before, after).added.length <= STEP;
}

/**
 * An index that follows a collection by redoing only the records that changed. A very different
 * list, such as the history that arrives behind launch, is warmed on the side, so the index in use
 * stays whole until `of` is asked about the new list.
 */
export function liveIndex<Entry, Index>(rules: IndexRules<Entry, Index>): LiveIndex<Entry, Index> {
  let inUse: Build<Entry, Index> = { list: [], index: rules.create(), done: 0 };
  let next: Build<Entry, Index> | undefined;

  function buildFor(list: readonly Entry[]): Build<Entry, Index> {
    if (isNear(inUse.list, list)) return inUse;
    if (next && isNear(next.list, list)) return next;
    return { list, index: rules.create(), done: 0 };
  }

  /** Adds up to this many records. True when the build has become the index of the list. */
  function advance(build: Build<Entry, Index>, list: readonly Entry[], records: number): boolean {
    const { index, list: begunOn } = build;
    const end = Math.min(begunOn.length, build.done + records);
    for (; build.done < end; build.done += 1) rules.add(index, begunOn[build.done] as Entry);
    if (end < begunOn.length) return false;
    rules.settle?.(index);

    const { removed, added } = changes(begunOn, list);
    for (const entry of removed) rules.remove(index, entry);
    for (const entry of added) rules.add(index, entry);
    rules.settle?.(index);
    build.list = list;
    build.done = list.length;
    return true;
  }

  function of(list: readonly Entry[]): Index {
    if (list === inUse.list) return inUse.index;
    inUse = buildFor(list);
    if (inUse === next) next = undefined;
    advance(inUse, list, Infinity);
    return inUse.index;
  }

  function warm(list: readonly Entry[]): boolean {
    const build = buildFor(list);
    if (build !== inUse) next = build;
    return advance(build, list, STEP);
  }

  return { of, warm };
}
