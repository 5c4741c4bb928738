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
