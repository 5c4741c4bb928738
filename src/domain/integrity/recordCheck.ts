import type { z } from 'zod';

import { bookingProblem } from '../money/soundness';
import { COLLECTION_RULES } from '../shop/collections';
import { findRecord } from '../shop/lookup';
import type { Collection, Collections, RecordOf } from '../shop/shop';
import { entryQuantityProblem } from '../stock/replay';

// What makes one record sound. Import and every save ask the same questions, so whatever is saved
// can be exported and imported again.

const FURTHER_CHECKS: { [Name in Collection]?: (record: RecordOf[Name]) => string | undefined } = {
  bookings: bookingProblem,
  stockEntries: entryQuantityProblem,
};

export type Checked<Entry> = { record: Entry } | { problem: string };

export function checkAgainst<Entry>(schema: z.ZodType<Entry>, candidate: unknown): Checked<Entry> {
  const parsed = schema.safeParse(candidate);
  return parsed.success
    ? { record: parsed.data }
    : { problem: parsed.error.issues[0]?.message ?? parsed.error.message };
}

/** All but its references. */
export function checkAlone<Name extends Collection>(
  collection: Name,
  candidate: unknown,
): Checked<RecordOf[Name]> {
  const checked = checkAgainst(COLLECTION_RULES[collection].schema(), candidate);
  const problem = 'record' in checked && FURTHER_CHECKS[collection]?.(checked.record);
  return problem ? { problem } : checked;
}

export function checkRecord<Name extends Collection>(
  shop: Collections,
  collection: Name,
  candidate: unknown,
): Checked<RecordOf[Name]> {
  const checked = checkAlone(collection, candidate);
  if ('problem' in checked) return checked;
  const broken = COLLECTION_RULES[collection].references.find(({ to, idsIn }) =>
    idsIn(checked.record).some((id) => !findRecord(shop, to, id)),
  );
  return broken ? { problem: broken.missing } : checked;
}
