import { bookingsOfCustomer } from '../bookings/ofCustomer';
import { accountOf, unpaidBookingsOf } from '../money/account';
import { dueOn, sumOf } from '../money/bill';
import { findEntry, withEntry, type EntryInput } from '../money/entries';
import type { Booking } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';
import { formatMoney } from '../values/format';

/** What one booking gets from a sum that is paid against the customer's whole account. */
export interface Share {
  booking: Booking;
  amount: number;
  stillDue: number;
}

export interface Split {
  /** In the order they are paid off, leaving out the bookings that the sum does not reach. */
  shares: Share[];
  /** Below 0 if the sum is more than is owed. */
  stillOutstanding: number;
}

export function splitOf(shop: Shop, customerId: string, sum: number): Split {
  const shares: Share[] = [];
  let left = sum;
  for (const booking of unpaidBookingsOf(shop, customerId)) {
    const due = dueOn(booking);
    const amount = Math.min(left, due);
    if (amount > 0) shares.push({ booking, amount, stillDue: due - amount });
    left -= amount;
  }
  return { shares, stillOutstanding: accountOf(shop, customerId).outstanding - sum };
}

/** Spreads one sum over the customer's bookings. The first share takes its id, so it saves once. */
export function payAccount(customerId: string, payment: Omit<EntryInput, 'kind'>): Change {
  return (shop, context) => {
    const theirs = bookingsOfCustomer(shop, customerId);
    if (theirs.some((booking) => findEntry(booking, 'payment', payment.id))) return {};

    const { shares, stillOutstanding } = splitOf(shop, customerId, payment.amount);
    if (stillOutstanding < 0) {
      const money = (paise: number): string => formatMoney(paise, shop.settings.currencySymbol);
      throw new Refusal(
        `Only ${money(sumOf(shares))} is outstanding, so ${money(payment.amount)} is too much`,
        'amount',
      );
    }
    const bookings = shop.bookings.slice();
    shares.forEach(({ booking, amount }, position) => {
      const id = position === 0 ? payment.id : context.newId();
      const paid = withEntry(booking, { ...payment, kind: 'payment', id, amount }, context, shop);
      bookings[bookings.lastIndexOf(booking)] = { ...paid, updatedAt: context.now };
    });
    return { bookings };
  };
}
