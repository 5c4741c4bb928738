import { matchingCustomerIds } from '../customers/search';
import { liveIndex } from '../indexes/liveIndex';
import { owedPartOf, type Owed } from '../money/account';
import { dueOn } from '../money/bill';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import { compareText } from '../values/text';

interface Debts {
  total: Owed;
  /** Only those who owe something. */
  byCustomer: Map<string, Owed>;
}

function nothingOwed(): Owed {
  return { handedOver: 0, inHand: 0, outstanding: 0 };
}

function count({ total, byCustomer }: Debts, booking: Booking, sign: 1 | -1): void {
  const due = dueOn(booking);
  if (due === 0) return;
  const theirs = byCustomer.get(booking.customerId) ?? nothingOwed();
  for (const owed of [total, theirs]) {
    owed[owedPartOf(booking)] += sign * due;
    owed.outstanding += sign * due;
  }
  if (theirs.outstanding > 0) byCustomer.set(booking.customerId, theirs);
  else byCustomer.delete(booking.customerId);
}

export const DEBTS = liveIndex<Booking, Debts>({
  create: () => ({ total: nothingOwed(), byCustomer: new Map() }),
  add: (debts, booking) => count(debts, booking, 1),
  remove: (debts, booking) => count(debts, booking, -1),
});

/** What all customers owe together. */
export function owedToShop({ bookings }: Shop): Owed {
  return { ...DEBTS.of(bookings).total };
}

/** All that is owed, or only what is owed on clothes handed over. */
export type DuesPart = 'outstanding' | 'handedOver';

export interface Debtor {
  /** The customer's. */
  id: string;
  amount: number;
}

/** Those who owe on this part, largest first. A search narrows them. */
export function debtorsOf(shop: Shop, part: DuesPart, query = ''): Debtor[] {
  const wanted = query.trim() === '' ? undefined : matchingCustomerIds(shop, query);
  const debtors: Debtor[] = [];
  DEBTS.of(shop.bookings).byCustomer.forEach((owed, id) => {
    if (owed[part] > 0 && (!wanted || wanted.has(id))) debtors.push({ id, amount: owed[part] });
  });
  // The id only keeps equal debts from changing places after a save.
  return debtors.sort((one, other) => other.amount - one.amount || compareText(one.id, other.id));
}
