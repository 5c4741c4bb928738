import { rememberEach } from '../arrays/remember';
import { LIMITS } from '../schema/limits';
import { COLLECTION_RULES } from '../shop/collections';
import { Refusal } from '../shop/refusal';
import { COLLECTIONS, type Collections } from '../shop/shop';
import { groupDigits } from '../values/format';

const MEGABYTE = 1024 * 1024;
const MOST_BYTES = LIMITS.backupMegabytes * MEGABYTE;
const WARNING_SHARE = 0.8;
const SAMPLES = 25;

export function refuseOversizedBackup(bytes: number): void {
  if (bytes > MOST_BYTES) {
    throw new Refusal(`This file is larger than the limit of ${LIMITS.backupMegabytes} MB`);
  }
}

/** From a few evenly spaced records, since Home asks after every save. */
const likelyBytes = rememberEach((records: readonly object[]): number => {
  const count = Math.min(SAMPLES, records.length);
  const sample = Array.from(
    { length: count },
    (_, place) => records[Math.floor((place * records.length) / count)],
  );
  const bytes = new TextEncoder().encode(JSON.stringify(sample)).length;
  return count === 0 ? 0 : (bytes * records.length) / count;
});

/** Says which limit of import a shop is nearing, long before it gets there. */
export function sizeWarning(shop: Collections): string | undefined {
  const bytes = COLLECTIONS.reduce((sum, name) => sum + likelyBytes(shop[name]), 0);
  if (bytes >= MOST_BYTES * WARNING_SHARE) {
    return `A backup is now about ${Math.round(bytes / MEGABYTE)} MB. The app cannot import one over ${LIMITS.backupMegabytes} MB.`;
  }
  const crowded = COLLECTIONS.find(
    (name) => shop[name].length >= COLLECTION_RULES[name].most * WARNING_SHARE,
  );
  if (!crowded) return undefined;
  const { title, most } = COLLECTION_RULES[crowded];
  const [count, limit] = [shop[crowded].length, most].map(groupDigits);
  // Format 1 had no such limits, and a shop that passed one still opens.
  return shop[crowded].length > most
    ? `${title}: the shop has ${count}. Its backups cannot be imported until it has at most ${limit}.`
    : `${title}: the shop has ${count}, and the app holds at most ${limit}.`;
}
