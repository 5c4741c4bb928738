import { dueOn, standingOf } from './bill';
import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';

export interface Owed {
  /** On collected bookings, whose clothes the shop no longer holds. */
  handedOver: number;
  /** On active bookings. */
  inHand: number;
  /** The two together. */
  outstanding: number;
}

export interface Account extends Owed {
  bookings: number;
  /** Paid beyond a total. It is never set against what other bookings owe. */
  excess: number;
  /** Outstanding less excess. Below 0, the shop holds more than it is owed. */
  difference: number;
  /** Held on cancelled bookings. */
  kept: number;
}

export const OWED_LABELS: Record<keyof Owed, string> = {
  handedOver: 'On clothes handed over',
  inHand: 'On work in hand',
  outstanding: 'Outstanding',
};

/** The part of what is owed that a booking's balance belongs to. */
export function owedPartOf({ status }: Booking): 'handedOver' | 'inHand' {
  return status === 'Collected' ? 'handedOver' : 'inHand';
}

/** With `apartFrom`, the account of the customer's other bookings. */
export function accountOf(shop: Shop, customerId: string, apartFrom?: string): Account {
  const bookings = bookingsOfCustomer(shop, customerId).filter(({ id }) => id !== apartFrom);
  const sums = { handedOver: 0, inHand: 0, excess: 0, kept: 0 };
  for (const booking of bookings) {
    const { kind, amount } = standingOf(booking);
    sums[kind === 'balance' ? owedPartOf(booking) : kind] += amount;
  }
  const outstanding = sums.handedOver + sums.inHand;
  return { ...sums, bookings: bookings.length, outstanding, difference: outstanding - sums.excess };
}

/** The bookings with a balance, in the order they are paid off: collected first, then by number. */
export function unpaidBookingsOf(shop: Shop, customerId: string): Booking[] {
  const unpaid = bookingsOfCustomer(shop, customerId)
    .filter((booking) => dueOn(booking) > 0)
    .reverse();
  return [
    ...unpaid.filter((booking) => owedPartOf(booking) === 'handedOver'),
    ...unpaid.filter((booking) => owedPartOf(booking) === 'inHand'),
  ];
}
