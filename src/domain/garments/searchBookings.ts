import { completes, entriesOf, matchQuery, type Matching } from './matching';
import { REGISTER, type RegisterEntry } from './registerIndex';
import { filterBookings, listsHistory, narrowTo, type BookingFilter } from '../bookings/queries';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';
import { searchWords } from '../values/searchKey';

/** Digits alone are a phone or a number, and a letter or two begin a name. Neither means a cloth. */
const ABOUT_PEOPLE = /^(?:[\d ]+|.{1,2})$/;

/** Newest first: the bookings whose customer answers every term, and those that need a garment to. */
function matched(entries: RegisterEntry[], matching: Matching): [Booking[], Booking[]] {
  const { wanted, customers, inGarments, garmentBits, named } = matching;
  const anyNamed = named.size > 0;
  const byCustomer: Booking[] = [];
  const byGarment: Booking[] = [];
  for (let last = entries.length - 1; last >= 0;) {
    const entry = entries[last] as RegisterEntry;
    const previous = last - entry.itemsInBooking;
    const ofCustomer = customers[entry.customer] as number;
    if (((ofCustomer | inGarments) & wanted) === wanted) {
      let bits = ofCustomer;
      for (; last > previous && bits !== wanted; last -= 1) {
        bits |= garmentBits(entries[last] as RegisterEntry) & wanted;
      }
      if (bits === wanted && !(anyNamed && named.has(entry.booking))) {
        (ofCustomer === wanted ? byCustomer : byGarment).push(entry.booking);
      }
    }
    last = previous;
  }
  return [byCustomer, byGarment];
}

/**
 * "#12" is booking 12 alone. "12" is booking 12 first, then the customers whose phones hold 12.
 * Each word may also be in any of the garments, as in "Meena silk".
 */
export function searchBookings(
  shop: Shop,
  filter: BookingFilter,
  query: string,
  today: Day,
): readonly Booking[] {
  const register = query === '' ? undefined : REGISTER.of(shop.bookings);
  const matching = register && matchQuery(shop, register, query);
  if (!register || !matching) return filterBookings(shop, filter, today);

  const { entries } = register;
  const [byCustomer, byGarment] = matched(
    listsHistory(filter) ? entries : entries.filter((entry) => entry.active),
    ABOUT_PEOPLE.test(searchWords(query)) ? { ...matching, inGarments: 0 } : matching,
  );
  return [...matching.named.keys()]
    .filter((booking) => completes(matching, booking, entriesOf(register, booking)))
    .flatMap((booking) => narrowTo(filter, [booking], today))
    .concat(narrowTo(filter, byCustomer, today), narrowTo(filter, byGarment, today));
}
