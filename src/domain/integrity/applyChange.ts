import { checkAgainst, checkRecord, type Checked } from './recordCheck';
import { isInUse } from './usage';
import { changes } from '../arrays/changes';
import { settingsSchema } from '../schema/records';
import { COLLECTION_RULES, refuseTooMany } from '../shop/collections';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import { COLLECTIONS, type Change, type ChangeContext, type Shop } from '../shop/shop';

function refuseIfUnsound(checked: Checked<unknown>): void {
  if ('problem' in checked) throw new Refusal(checked.problem);
}

/** The shop after a change, or the same shop if it changed nothing. Only what changed is checked. */
export function applyChange(before: Shop, change: Change, context: ChangeContext): Shop {
  const changed = change(before, context);
  if (Object.keys(changed).length === 0) return before;
  const after = { ...before, ...changed };

  if (changed.settings) refuseIfUnsound(checkAgainst(settingsSchema, after.settings));
  for (const collection of COLLECTIONS) {
    const { removed, added } = changes<{ id: string }>(before[collection], after[collection]);
    if (added.length > removed.length) refuseTooMany(collection, after[collection].length);
    const unchanged = new Set(removed);
    for (const record of added) {
      if (!unchanged.has(record)) refuseIfUnsound(checkRecord(after, collection, record));
    }
    for (const { id } of removed) {
      if (!findRecord(after, collection, id) && isInUse(after, collection, id)) {
        throw new Refusal(
          `This ${COLLECTION_RULES[collection].noun} is in use, so it cannot be deleted`,
        );
      }
    }
  }
  return after;
}
