import { usualSpelling } from './choices';
import { completes, entriesOf, matchQuery, type Matching } from './matching';
import { REGISTER, type Register, type RegisterEntry } from './registerIndex';
import { inNameOrder } from '../arrays/sorted';
import { activeBookings } from '../bookings/queries';
import type { Shop } from '../shop/shop';

export interface RegisterFilter {
  activeOnly: boolean;
  garmentTypeId?: string;
  tailor?: string;
}

export interface RegisterPage {
  entries: RegisterEntry[];
  pieces: number;
}

/** Those of the entries that the chips allow. */
function allowedBy(
  register: Register,
  entries: RegisterEntry[],
  filter: RegisterFilter,
): RegisterEntry[] {
  const { activeOnly, garmentTypeId, tailor } = filter;
  let allowed = activeOnly ? entries.filter((entry) => entry.active) : entries;
  if (garmentTypeId !== undefined) {
    const slot = register.typeSlots.get(garmentTypeId);
    allowed = allowed.filter((entry) => entry.type === slot);
  }
  if (tailor !== undefined) {
    const slot = register.tallies.tailor.byText.get(tailor)?.choice.slot;
    allowed = allowed.filter((entry) => entry.tailor === slot);
  }
  return allowed;
}

function ranked(register: Register, filter: RegisterFilter, matching: Matching): RegisterEntry[] {
  const { wanted, phrase, customers, inGarments, garmentBits, named } = matching;
  const numbered = [...named.keys()].flatMap((booking) =>
    allowedBy(register, entriesOf(register, booking), filter).filter((entry) =>
      completes(matching, booking, [entry]),
    ),
  );
  const entries = allowedBy(register, register.entries, filter);
  const anyNamed = named.size > 0;
  const together: RegisterEntry[] = [];
  const apart: RegisterEntry[] = [];
  for (let position = entries.length - 1; position >= 0; position -= 1) {
    const entry = entries[position] as RegisterEntry;
    const ofCustomer = customers[entry.customer] as number;
    if (((ofCustomer | inGarments) & wanted) !== wanted) continue;
    // A name that holds every word counts as the phrase.
    const bits = ofCustomer === wanted ? wanted | phrase : ofCustomer | garmentBits(entry);
    if ((bits & wanted) !== wanted || (anyNamed && named.has(entry.booking))) continue;
    (bits & phrase ? together : apart).push(entry);
  }
  return numbered.concat(together, apart);
}

/** Newest first, after any booking that the query numbers and the rows that hold it as a phrase. */
export function searchRegister(shop: Shop, filter: RegisterFilter, query: string): RegisterPage {
  const register = REGISTER.of(shop.bookings);
  const matching = matchQuery(shop, register, query);
  const entries = matching
    ? ranked(register, filter, matching)
    : allowedBy(register, register.entries, filter).slice().reverse();
  return { entries, pieces: entries.reduce((sum, entry) => sum + entry.quantity, 0) };
}

/** The tailors who have active work, or all who ever had any, in one spelling each. */
export function tailorsIn(shop: Shop, activeOnly: boolean): string[] {
  const { choices, byText } = REGISTER.of(shop.bookings).tallies.tailor;
  const working = new Set(
    activeBookings(shop.bookings).flatMap(({ items }) =>
      items.map(({ tailor = '' }) => byText.get(tailor)?.choice),
    ),
  );
  const offered = choices.filter((choice) => (activeOnly ? working.has(choice) : choice.uses > 0));
  return inNameOrder(offered.map((choice) => ({ name: usualSpelling(choice) }))).map(
    ({ name }) => name,
  );
}
