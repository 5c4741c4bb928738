import { answering, DIRECTORY, type Listing } from './directory';
import type { Customer } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { cleanPhone, phoneKey, phonesIn } from '../values/phone';
import { searchKey } from '../values/searchKey';
import { searchTerms } from '../values/searchTerms';

function matchingListings(shop: Shop, query: string): readonly Listing[] {
  return searchTerms(query).reduce<readonly Listing[]>(
    (listings, term) => listings.filter(answering(term)),
    DIRECTORY.of(shop.customers).listings,
  );
}

export function anyoneMatches(shop: Shop, query: string): boolean {
  const tests = searchTerms(query).map(answering);
  return DIRECTORY.of(shop.customers).listings.some((one) => tests.every((test) => test(one)));
}

export function matchingCustomerIds(shop: Shop, query: string): Set<string> {
  return new Set(matchingListings(shop, query).map(({ id }) => id));
}

/** Customers with every word in their name or phones. Names that start with the text come first. */
export function searchCustomers(shop: Shop, query: string): Customer[] {
  const found = matchingListings(shop, query);
  const start = searchKey(query.trim()).joined;
  if (start === '') return found.map(({ customer }) => customer);
  const leading: Customer[] = [];
  const others: Customer[] = [];
  for (const { customer, name } of found) {
    (name.joined.startsWith(start) ? leading : others).push(customer);
  }
  return leading.concat(others);
}

function keysOf(customer: Customer | undefined): string[] {
  return [customer?.phone, customer?.altPhone].map((phone) => phoneKey(phone ?? ''));
}

/** Other customers who have a phone that is being given to this one. Phones it had already pass. */
export function customersSharingPhone(
  shop: Shop,
  id: string,
  typed: readonly string[],
): Customer[] {
  const had = keysOf(findRecord(shop, 'customers', id));
  const keys = typed
    .flatMap(phonesIn)
    .map((phone) => phoneKey(cleanPhone(phone)))
    .filter((key) => /^\d+$/.test(key) && !had.includes(key));
  if (keys.length === 0) return [];
  const anyKey = new RegExp(` (?:${keys.join('|')})(?!\\d)`);
  return DIRECTORY.of(shop.customers)
    .listings.filter(({ phones }) => anyKey.test(phones))
    .map(({ customer }) => customer);
}
