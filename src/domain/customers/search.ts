import { positionIn } from '../arrays/sorted';
import { liveIndex } from '../indexes/liveIndex';
import type { Customer } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { cleanPhone, looksLikePhone, phoneKey, phoneMatcher } from '../values/phone';
import { fold } from '../values/text';

interface Listing {
  customer: Customer;
  name: string;
  phone: string;
  altPhone: string;
}

function positionOf(directory: readonly Listing[], name: string, id: string): number {
  return positionIn(directory, (listing) =>
    listing.name === name ? listing.customer.id < id : listing.name < name,
  );
}

/** Every customer in order of name, with the keys that searches compare. */
export const DIRECTORY = liveIndex<Customer, Listing[]>({
  create: () => [],
  add: (directory, customer) => {
    const name = fold(customer.name);
    const listing = {
      customer,
      name,
      phone: phoneKey(customer.phone),
      altPhone: phoneKey(customer.altPhone ?? ''),
    };
    directory.splice(positionOf(directory, name, customer.id), 0, listing);
  },
  remove: (directory, { id, name }) => directory.splice(positionOf(directory, fold(name), id), 1),
});

function narrowed(listings: readonly Listing[], term: string): Listing[] {
  if (!looksLikePhone(term)) return listings.filter(({ name }) => name.includes(term));
  const matches = phoneMatcher(term);
  return listings.filter(
    ({ name, phone, altPhone }) => matches(phone) || matches(altPhone) || name.includes(term),
  );
}

/** The words of a query, folded. A phone is one term, whatever spaces it was typed with. */
export function searchTerms(query: string): string[] {
  const folded = fold(query);
  return looksLikePhone(folded) ? [folded] : folded.split(' ').filter(Boolean);
}

function matchingListings(shop: Shop, query: string): readonly Listing[] {
  return searchTerms(query).reduce<readonly Listing[]>(narrowed, DIRECTORY.of(shop.customers));
}

export function matchingCustomerIds(shop: Shop, query: string): Set<string> {
  return new Set(matchingListings(shop, query).map(({ customer }) => customer.id));
}

/** Customers with every word in their name or phones. Names that start with the text come first. */
export function searchCustomers(shop: Shop, query: string): Customer[] {
  const folded = fold(query);
  const leading: Customer[] = [];
  const others: Customer[] = [];
  for (const { customer, name } of matchingListings(shop, query)) {
    (name.startsWith(folded) ? leading : others).push(customer);
  }
  return leading.concat(others);
}

/** Other customers who have a phone that is being given to this one. Phones it had already pass. */
export function customersSharingPhone(
  shop: Shop,
  id: string,
  typed: readonly string[],
): Customer[] {
  const saved = findRecord(shop, 'customers', id);
  const had = [saved?.phone, saved?.altPhone].map((phone) => phoneKey(phone ?? ''));
  const keys = typed
    .map((phone) => phoneKey(cleanPhone(phone)))
    .filter((key) => key !== '' && !had.includes(key));
  if (keys.length === 0) return [];
  return DIRECTORY.of(shop.customers)
    .filter(({ phone, altPhone }) => keys.includes(phone) || keys.includes(altPhone))
    .map(({ customer }) => customer);
}
