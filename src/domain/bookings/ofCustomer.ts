import { bookedDayOf } from './bookedOn';
import { positionIn } from '../arrays/sorted';
import { liveIndex } from '../indexes/liveIndex';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';

function positionOf(bookings: readonly Booking[], { number }: Booking): number {
  return positionIn(bookings, (booking) => booking.number < number);
}

export const BOOKINGS_BY_CUSTOMER = liveIndex<Booking, Map<string, Booking[]>>({
  create: () => new Map(),
  add: (byCustomer, booking) => {
    const theirs = byCustomer.get(booking.customerId);
    if (theirs) theirs.splice(positionOf(theirs, booking), 0, booking);
    else byCustomer.set(booking.customerId, [booking]);
  },
  remove: (byCustomer, booking) => {
    const theirs = byCustomer.get(booking.customerId);
    theirs?.splice(positionOf(theirs, booking), 1);
  },
});

/** Newest first. */
export function bookingsOfCustomer(shop: Shop, customerId: string): Booking[] {
  return BOOKINGS_BY_CUSTOMER.of(shop.bookings).get(customerId)?.slice().reverse() ?? [];
}

/** The booking that "Same as last time" repeats. One from the old book goes by its own day. */
export function lastBookingOf(shop: Shop, customerId: string): Booking | undefined {
  let last: Booking | undefined;
  for (const booking of bookingsOfCustomer(shop, customerId)) {
    if (booking.status === 'Cancelled') continue;
    if (!last || bookedDayOf(booking) > bookedDayOf(last)) last = booking;
    // All that were entered before this one were booked before it too.
    if (!booking.bookedOn) break;
  }
  return last;
}
