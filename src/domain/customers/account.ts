import { standingOf } from '../bookings/pricing';
import { liveIndex } from '../lists/liveIndex';
import { positionIn } from '../lists/sorted';
import { requireRecord } from '../lookup';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop';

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

/** The booking that "Same as last time" repeats. */
export function lastBookingOf(shop: Shop, customerId: string): Booking | undefined {
  return bookingsOfCustomer(shop, customerId).find(({ status }) => status !== 'Cancelled');
}

export interface Account {
  bookings: number;
  outstanding: number;
  /** Paid beyond a total. It is never set against what other bookings owe. */
  excess: number;
}

export function accountOf(shop: Shop, customerId: string): Account {
  const bookings = bookingsOfCustomer(shop, customerId);
  const account = { bookings: bookings.length, outstanding: 0, excess: 0 };
  for (const { kind, amount } of bookings.map(standingOf)) {
    if (kind === 'balance') account.outstanding += amount;
    if (kind === 'excess') account.excess += amount;
  }
  return account;
}

export interface GarmentTally {
  name: string;
  pieces: number;
  /** The latest booking's item of this type. */
  latest: Booking['items'][number];
}

/** What a customer has had made, by garment type, most recent first. */
export function garmentsMadeFor(shop: Shop, customerId: string): GarmentTally[] {
  const byType = new Map<string, GarmentTally>();
  for (const { status, items } of bookingsOfCustomer(shop, customerId)) {
    if (status === 'Cancelled') continue;
    for (const item of items) {
      const { name } = requireRecord(shop, 'garmentTypes', item.garmentTypeId);
      const tally = byType.get(item.garmentTypeId) ?? { name, pieces: 0, latest: item };
      byType.set(item.garmentTypeId, { ...tally, pieces: tally.pieces + item.quantity });
    }
  }
  return [...byType.values()];
}
