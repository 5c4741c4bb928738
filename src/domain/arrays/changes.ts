import { difference } from './difference';
import { rememberEach } from './remember';

export interface Changes<Entry> {
  removed: readonly Entry[];
  added: readonly Entry[];
}

function compare<Entry>(before: readonly Entry[], after: readonly Entry[]): Changes<Entry> {
  const { removed: was, added: now } = difference(before, after);
  if (was.length === 0 || now.length === 0) return { removed: was, added: now };
  const removed: Entry[] = [];
  const added: Entry[] = [];
  let left = 0;
  let right = 0;
  while (left < was.length || right < now.length) {
    if (was[left] === now[right]) {
      left += 1;
      right += 1;
      continue;
    }
    const surplus = was.length - left - (now.length - right);
    if (surplus >= 0) removed.push(was[left++] as Entry);
    if (surplus <= 0) added.push(now[right++] as Entry);
  }
  return { removed, added };
}

// Every index of a collection asks about the same two lists, so they are compared once.
const comparedWith = rememberEach((_before: readonly unknown[]) => {
  return new WeakMap<readonly unknown[], Changes<unknown>>();
});

/**
 * What to take out of one list, and then put in, to have the entries of another. However far apart
 * they lie, entries that were only replaced, only removed or only added are found with no others.
 */
export function changes<Entry>(before: readonly Entry[], after: readonly Entry[]): Changes<Entry> {
  const known = comparedWith(before);
  if (!known.has(after)) known.set(after, compare(before, after));
  return known.get(after) as Changes<Entry>;
}
