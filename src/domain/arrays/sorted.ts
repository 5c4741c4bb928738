import { compareText, sortKey } from '../values/text';

/** The first position in a sorted list whose entry does not come before the one sought. */
export function positionIn<Entry>(
  list: readonly Entry[],
  isBefore: (entry: Entry) => boolean,
): number {
  let low = 0;
  let high = list.length;
  // Records mostly arrive in order, so the end is tried first.
  if (high > 0 && isBefore(list[high - 1] as Entry)) return high;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(list[middle] as Entry)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A copy in order of name, with numbers by their value. */
export function inNameOrder<Entry extends { name: string }>(list: readonly Entry[]): Entry[] {
  return list
    .map((entry) => ({ entry, key: sortKey(entry.name) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ entry }) => entry);
}
