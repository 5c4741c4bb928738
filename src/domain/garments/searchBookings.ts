import { entriesOf, matchQuery, type Matching } from './matching';
import { REGISTER, type Register, type RegisterEntry } from './registerIndex';
import { filterBookings, narrowTo, type BookingFilter } from '../bookings/queries';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';

function numbered(register: Register, { named, wanted, bitsOf }: Matching): Booking[] {
  return [...named]
    .filter(([booking, bits]) => {
      const answered = entriesOf(register, booking).reduce(
        (sum, entry) => sum | bitsOf(entry),
        bits,
      );
      return (answered & wanted) === wanted;
    })
    .map(([booking]) => booking);
}

/** Newest first: the bookings whose customer answers every term, and those that need a garment to. */
function matched({ entries }: Register, matching: Matching): [Booking[], Booking[]] {
  const { wanted, customers, bitsOf, named } = matching;
  const byCustomer: Booking[] = [];
  const byGarment: Booking[] = [];
  for (let last = entries.length - 1; last >= 0;) {
    const { booking, customer } = entries[last] as RegisterEntry;
    const previous = last - booking.items.length;
    let bits = (customers[customer] as number) & wanted;
    const found = bits === wanted ? byCustomer : byGarment;
    for (; last > previous && bits !== wanted; last -= 1) {
      bits |= bitsOf(entries[last] as RegisterEntry) & wanted;
    }
    if (bits === wanted && !(named.size > 0 && named.has(booking))) found.push(booking);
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
  const [byCustomer, byGarment] = matched(register, matching);
  return numbered(register, matching)
    .flatMap((booking) => narrowTo(filter, [booking], today))
    .concat(narrowTo(filter, byCustomer, today), narrowTo(filter, byGarment, today));
}
