import { COLLECTIONS, forEachCollection, type Collection, type RecordOf } from './collections';
import type { Settings } from '../schema/records';
import { startingFields } from '../schema/standardSets';
import { dayOf, type Day } from '../values/dates';

export { COLLECTIONS, type Collection, type RecordOf };

export type Collections = { readonly [Name in Collection]: readonly RecordOf[Name][] };

/** Records are never changed in place: storage and the indexes tell what changed by identity. */
export type Shop = Collections & { readonly settings: Settings };

export function recordCount(collections: Record<Collection, { length: number }>): number {
  return COLLECTIONS.reduce((sum, name) => sum + collections[name].length, 0);
}

export interface ChangeContext {
  now: string;
  today: Day;
  newId: () => string;
}

export function contextAt(moment: Date, newId: () => string): ChangeContext {
  return { now: moment.toISOString(), today: dayOf(moment), newId };
}

/** One action on the latest records. It returns the collections it changed, or throws a Refusal. */
export type Change = (shop: Shop, context: ChangeContext) => Partial<Shop>;

export const FIRST_SETTINGS: Settings = {
  shopName: '',
  currencySymbol: '₹',
  defaultReorderLevel: 5,
  nextBookingNumber: 1,
};

const FIRST_GARMENT_TYPES = ['Shirt', 'Trouser', 'Kurta', 'Blouse', 'Other'];

export function newShop(newId: () => string): Shop {
  return {
    settings: FIRST_SETTINGS,
    ...forEachCollection(() => []),
    garmentTypes: FIRST_GARMENT_TYPES.map((name) => ({
      id: newId(),
      name,
      active: true,
      ...startingFields(name),
    })),
  };
}
