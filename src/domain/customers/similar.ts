import { answering, DIRECTORY } from './directory';
import { soundAlike, soundOf, type Sound } from './sound';
import { liveIndex } from '../indexes/liveIndex';
import type { Customer } from '../schema/records';
import type { Shop } from '../shop/shop';
import { searchWords } from '../values/searchKey';
import { searchTerms, type Term } from '../values/searchTerms';

/** A shorter word sounds like too many others. */
const FEWEST_LETTERS = 3;

interface Bearers {
  sound: Sound;
  customers: Set<Customer>;
}

/** Each different word of the customers' names, with its sound and the customers who bear it. */
export const NAME_SOUNDS = liveIndex<Customer, Map<string, Bearers>>({
  create: () => new Map(),
  add: (byWord, customer) => {
    for (const word of searchWords(customer.name).split(' ')) {
      if (!byWord.has(word)) byWord.set(word, { sound: soundOf(word), customers: new Set() });
      byWord.get(word)?.customers.add(customer);
    }
  },
  remove: (byWord, customer) => {
    for (const word of searchWords(customer.name).split(' ')) {
      byWord.get(word)?.customers.delete(customer);
    }
  },
});

/** Customers with a word that sounds like the term and does not simply hold it. */
function soundingLike(shop: Shop, { word }: Term): Set<Customer> {
  const found = new Set<Customer>();
  if (word.length < FEWEST_LETTERS || /\d/.test(word)) return found;
  const sought = soundOf(word);
  NAME_SOUNDS.of(shop.customers).forEach(({ sound, customers }, spelling) => {
    if (!soundAlike(sought, sound) || spelling.includes(word)) return;
    for (const customer of customers) found.add(customer);
  });
  return found;
}

/** Customers whom `searchCustomers` misses only because a name is spelt another way. */
export function similarCustomers(shop: Shop, query: string): Customer[] {
  const tests = searchTerms(query).map((term) => ({
    exact: answering(term),
    alike: soundingLike(shop, term),
  }));
  const candidates = new Set(tests.flatMap(({ alike }) => [...alike]));
  if (candidates.size === 0) return [];
  return DIRECTORY.of(shop.customers)
    .listings.filter(({ customer }) => candidates.has(customer))
    .filter((listing) =>
      tests.every(({ exact, alike }) => alike.has(listing.customer) || exact(listing)),
    )
    .filter((listing) => !tests.every(({ exact }) => exact(listing)))
    .map(({ customer }) => customer);
}

function isWithin(part: string, whole: string): boolean {
  const words = searchWords(whole).split(' ');
  return searchWords(part)
    .split(' ')
    .every((typed) =>
      words.some((word) => word.startsWith(typed) || soundAlike(soundOf(word), soundOf(typed))),
    );
}

/** Whether one name is the other, cut short or spelt another way. A shared surname is not enough. */
export function mayBeSameName(one: string, other: string): boolean {
  return isWithin(one, other) || isWithin(other, one);
}
