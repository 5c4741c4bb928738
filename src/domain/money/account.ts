import { standingOf } from './pricing';
import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Shop } from '../shop/shop';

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
