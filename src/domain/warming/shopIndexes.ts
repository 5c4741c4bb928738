import { BOOKINGS_BY_CUSTOMER } from '../bookings/ofCustomer';
import { ACTIVE_BOOKINGS } from '../bookings/queries';
import { BOOKINGS_BY_MONEY_DAY } from '../books/dayBook';
import { DEBTS } from '../books/dues';
import { DIRECTORY } from '../customers/directory';
import { NAME_SOUNDS } from '../customers/similar';
import { REGISTER } from '../garments/registerIndex';
import type { LiveIndex } from '../indexes/liveIndex';
import { USE_INDEXES } from '../integrity/usage';
import { SETS_BY_CUSTOMER } from '../measurements/ofCustomer';
import { ID_INDEXES } from '../shop/lookup';
import type { Collection, Collections, RecordOf } from '../shop/shop';

type Indexes = { [Name in Collection]?: readonly LiveIndex<RecordOf[Name], unknown>[] };

/**
 * Every index over a collection that grows with the shop, the soonest needed first.
 * docs/rules/search.md gives what each one saves.
 */
export const SHOP_INDEXES: Indexes = {
  customers: [DIRECTORY, NAME_SOUNDS, ID_INDEXES.customers],
  bookings: [
    ID_INDEXES.bookings,
    ACTIVE_BOOKINGS,
    BOOKINGS_BY_CUSTOMER,
    BOOKINGS_BY_MONEY_DAY,
    DEBTS,
    REGISTER,
    USE_INDEXES.bookings,
  ],
  measurementSets: [SETS_BY_CUSTOMER, ID_INDEXES.measurementSets, USE_INDEXES.measurementSets],
};

/** Short enough that a key pressed during a slice is still drawn in the same frame. */
const SLICE_MS = 4;

function warmCollection<Name extends Collection>(
  collections: Partial<Collections>,
  name: Name,
): boolean {
  const list = collections[name] as readonly RecordOf[Name][] | undefined;
  return !list || (SHOP_INDEXES[name] ?? []).every((index) => index.warm(list));
}

/** Spends one slice of time on the indexes of these collections. True when they are all whole. */
export function warmIndexes(collections: Partial<Collections>): boolean {
  const names = Object.keys(SHOP_INDEXES) as Collection[];
  const deadline = performance.now() + SLICE_MS;
  while (!names.every((name) => warmCollection(collections, name))) {
    if (performance.now() > deadline) return false;
  }
  return true;
}
