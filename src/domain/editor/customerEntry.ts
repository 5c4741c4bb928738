import type { BookingValues } from './values';
import { splitNameAndPhones, type NameAndPhones } from '../customers/nameAndPhones';
import { anyoneMatches, customersSharingPhone, searchCustomers } from '../customers/search';
import { similarCustomers } from '../customers/similar';
import type { Customer } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { fold } from '../values/text';

const MOST_OFFERS = 4;

export interface CustomerOffers {
  offers: { customer: Customer; similar: boolean }[];
  /** How many others were found. */
  more: number;
}

/** The first few matches, and after them, names that sound the same. */
export function customerOffers(shop: Shop, query: string): CustomerOffers {
  if (query.trim() === '') return { offers: [], more: 0 };
  const exact = searchCustomers(shop, query);
  const found = exact.concat(similarCustomers(shop, query));
  const offers = found
    .slice(0, MOST_OFFERS)
    .map((customer, position) => ({ customer, similar: position >= exact.length }));
  return { offers, more: found.length - offers.length };
}

/** Who already has a phone of the customer that this booking would add. */
export function customersSharingNewPhone(values: BookingValues, shop: Shop): Customer[] {
  if (findRecord(shop, 'customers', values.customerId)) return [];
  const { phone, altPhone } = values.newCustomer;
  return customersSharingPhone(shop, values.newCustomerId, [phone, altPhone]);
}

/** A correction keeps one end of the text. A search that is cleared or replaced is for someone else. */
function isCorrection(before: string, after: string): boolean {
  const [was, now] = [fold(before), fold(after)];
  return now !== '' && (was[0] === now[0] || was.slice(-2) === now.slice(-2));
}

/**
 * The new-customer fields after the search text changes. Each follows it until the user types in
 * that field, and what was typed for one person never passes to the next. They are open only while
 * nobody matches, so a save never adds a customer in place of one who is on offer.
 */
export function afterCustomerQuery(
  before: Pick<BookingValues, 'customerQuery' | 'newCustomer'>,
  query: string,
  shop: Shop,
): Pick<BookingValues, 'addingCustomer' | 'newCustomer'> {
  const was = splitNameAndPhones(before.customerQuery);
  const now = splitNameAndPhones(query);
  const held = isCorrection(before.customerQuery, query) ? before.newCustomer : was;
  const next = (field: keyof NameAndPhones): string =>
    held[field] === was[field] ? now[field] : held[field];
  return {
    newCustomer: { name: next('name'), phone: next('phone'), altPhone: next('altPhone') },
    addingCustomer: query.trim() !== '' && !anyoneMatches(shop, query),
  };
}
