import { isActive } from '../bookings/status';
import { matchingCustomerIds, searchTerms } from '../customers/search';
import { liveIndex } from '../lists/liveIndex';
import { positionIn } from '../lists/sorted';
import type { Booking, BookingItem } from '../schema/records';
import type { Shop } from '../shop';
import { fold } from '../text';

export interface RegisterEntry {
  id: string;
  booking: Booking;
  item: BookingItem;
  /** The fabric and design, folded for search. */
  cloth: string;
}

function positionOf(register: readonly RegisterEntry[], { number }: Booking): number {
  return positionIn(register, (entry) => entry.booking.number < number);
}

/** Every garment ever booked, in the reverse of the order shown, so that new ones are appended. */
export const REGISTER = liveIndex<Booking, RegisterEntry[]>({
  create: () => [],
  add: (register, booking) => {
    const entries = booking.items.map((item) => ({
      id: item.id,
      booking,
      item,
      cloth: fold(`${item.fabric ?? ''} ${item.design ?? ''}`),
    }));
    register.splice(positionOf(register, booking), 0, ...entries.reverse());
  },
  remove: (register, booking) =>
    register.splice(positionOf(register, booking), booking.items.length),
});

export interface RegisterView {
  activeOnly: boolean;
  garmentTypeId?: string;
  query: string;
}

/** Newest first. Each word of the query may be in the fabric, the design or the customer. */
export function searchRegister(
  shop: Shop,
  { activeOnly, garmentTypeId, query }: RegisterView,
): RegisterEntry[] {
  let entries = REGISTER.of(shop.bookings);
  if (activeOnly) entries = entries.filter(({ booking }) => isActive(booking.status));
  if (garmentTypeId) entries = entries.filter(({ item }) => item.garmentTypeId === garmentTypeId);

  for (const term of searchTerms(query)) {
    const customerIds = matchingCustomerIds(shop, term);
    entries = entries.filter(
      ({ cloth, booking }) => cloth.includes(term) || customerIds.has(booking.customerId),
    );
  }
  return entries.slice().reverse();
}
