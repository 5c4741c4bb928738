import { bookingsOfCustomer } from '../bookings/ofCustomer';
import { accountOf, unpaidBookingsOf } from '../money/account';
import { dueOn } from '../money/bill';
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

/** One for each booking with a balance, in the order they are paid off. The last ones may be 0. */
export function sharesOf(shop: Shop, customerId: string, sum: number): Share[] {
  let left = sum;
  return unpaidBookingsOf(shop, customerId).map((booking) => {
    const due = dueOn(booking);
    const amount = Math.min(left, due);
    left -= amount;
    return { booking, amount, stillDue: due - amount };
  });
}

export function overpaymentProblem(
  shop: Shop,
  customerId: string,
  sum: number,
): string | undefined {
  const { outstanding } = accountOf(shop, customerId);
  if (sum <= outstanding) return undefined;
  const money = (paise: number): string => formatMoney(paise, shop.settings.currencySymbol);
  return `Only ${money(outstanding)} is outstanding, so ${money(sum)} is ${money(sum - outstanding)} too much`;
}

/** Spreads one sum over the customer's bookings. The first share takes its id, so it saves once. */
export function payAccount(customerId: string, payment: Omit<EntryInput, 'kind'>): Change {
  return (shop, context) => {
    const theirs = bookingsOfCustomer(shop, customerId);
    if (theirs.some((booking) => findEntry(booking, 'payment', payment.id))) return {};
    const problem = overpaymentProblem(shop, customerId, payment.amount);
    if (problem) throw new Refusal(problem, 'amount');

    const bookings = shop.bookings.slice();
    sharesOf(shop, customerId, payment.amount)
      .filter(({ amount }) => amount > 0)
      .forEach(({ booking, amount }, position) => {
        const id = position === 0 ? payment.id : context.newId();
        const paid = withEntry(booking, { ...payment, kind: 'payment', id, amount }, context, shop);
        bookings[bookings.lastIndexOf(booking)] = { ...paid, updatedAt: context.now };
      });
    return { bookings };
  };
}
