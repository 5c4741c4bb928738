import { compareText, sortKey } from '../values/text';

/** The first position in a sorted list whose entry does not come before the one sought. */
export function positionIn<Entry>(
  list: readonly Entry[],
  isBefore: (entry: Entry) => boolean,
  end = list.length,
): number {
  let low = 0;
  let high = end;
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

/** Adds sorted arrivals to a sorted list where it stands, moving each of its entries at most once. */
export function mergeInto<Entry>(
  list: Entry[],
  arrivals: readonly Entry[],
  compare: (left: Entry, right: Entry) => number,
): void {
  let unmoved = list.length;
  for (const arrival of arrivals) list.push(arrival);
  for (let waiting = arrivals.length; waiting > 0; waiting -= 1) {
    const arrival = arrivals[waiting - 1] as Entry;
    const position = positionIn(list, (entry) => compare(entry, arrival) <= 0, unmoved);
    for (let from = unmoved - 1; from >= position; from -= 1)
      list[from + waiting] = list[from] as Entry;
    list[position + waiting - 1] = arrival;
    unmoved = position;
  }
}
