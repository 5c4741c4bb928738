import { bookingToFormat2 } from './bookings';
import { draftToFormat2 } from './drafts';
import { garmentTypeToFormat2 } from './garmentTypes';
import type { Collection, RecordOf } from '../shop/collections';
import type { Collections } from '../shop/shop';

/**
 * `earlier` has the collections before the record's own, checked and in the current format. The
 * record itself has not been checked yet, so the function may throw on one that is malformed.
 */
type RecordUpgrade<Entry> = (record: Entry, earlier: Collections) => object;

/** The step from one format to the next. Every function is pure. */
interface Upgrade {
  /** The collections that the earlier format did not have. */
  adds: readonly Collection[];
  records: { [Name in Collection]?: RecordUpgrade<RecordOf[Name]> };
  draft?: (draft: unknown) => unknown;
}

/** In order: the first turns format 1 into format 2. The store, drafts and import all use it. */
const UPGRADES: readonly Upgrade[] = [
  {
    adds: ['measurementSets'],
    records: { garmentTypes: garmentTypeToFormat2, bookings: bookingToFormat2 },
    draft: draftToFormat2,
  },
];

/** The version that the store and the backup are written in. */
export const FORMAT = UPGRADES.length + 1;

export function isKnownFormat(version: unknown): version is number {
  return Number.isInteger(version) && Number(version) >= 1 && Number(version) <= FORMAT;
}

function stepsFrom(format: number): readonly Upgrade[] {
  return UPGRADES.slice(format - 1);
}

export function formatHas(format: number, collection: Collection): boolean {
  return !stepsFrom(format).some(({ adds }) => adds.includes(collection));
}

/** A malformed record comes back as it was, so that the check that follows names its fault. */
export function upgradeRecord<Name extends Collection>(
  format: number,
  collection: Name,
  candidate: unknown,
  earlier: Collections,
): unknown {
  if (typeof candidate !== 'object' || candidate === null || Array.isArray(candidate)) {
    return candidate;
  }
  try {
    return stepsFrom(format).reduce<object>(
      (record, step) => step.records[collection]?.(record as RecordOf[Name], earlier) ?? record,
      candidate,
    );
  } catch {
    return candidate;
  }
}

export function upgradeDraft(format: number, draft: unknown): unknown {
  return stepsFrom(format).reduce((latest, step) => step.draft?.(latest) ?? latest, draft);
}
