export interface Difference<Entry> {
  /** Where the two lists first part. */
  start: number;
  removed: readonly Entry[];
  added: readonly Entry[];
}

/** What lies between the start and the end that two lists share, compared by identity. */
export function difference<Entry>(
  before: readonly Entry[],
  after: readonly Entry[],
): Difference<Entry> {
  if (before === after) return { start: after.length, removed: [], added: [] };
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start += 1;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  return { start, removed: before.slice(start, beforeEnd), added: after.slice(start, afterEnd) };
}
