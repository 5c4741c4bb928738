import type { Choice, Tally } from './choices';
import { oldBillKey, positionOf, type Register, type RegisterEntry } from './registerIndex';
import { answering, DIRECTORY, type Listing } from '../customers/directory';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import { searchKey, type SearchKey } from '../values/searchKey';
import { searchTerms, type Term } from '../values/searchTerms';

/** A query held against the register. Each term is one bit, set wherever the term is answered. */
export interface Matching {
  /** The bits of all the terms. */
  wanted: number;
  /** The bit that is set where one text holds all the words together, in their order. */
  phrase: number;
  /** By customer slot. */
  customers: number[];
  /** The bits that any garment has. Most searches rule an entry out by its customer and these. */
  inGarments: number;
  /** The bits of an entry's type, fabric, design, wearer and tailor together. */
  garmentBits: (entry: RegisterEntry) => number;
  /** Bookings that a term names by our number or the old bill's, ours first. */
  named: Map<Booking, number>;
}

/** The bits of each slot of one field, and of all its slots together. */
interface Table {
  bits: number[];
  anywhere: number;
}

function tableOf<Subject>(
  slots: number,
  subjects: readonly Subject[],
  slotOf: (subject: Subject) => number | undefined,
  tests: ((subject: Subject) => boolean)[],
): Table {
  const bits = new Array<number>(slots).fill(0);
  let anywhere = 0;
  tests.forEach((test, place) => {
    subjects.filter(test).forEach((subject) => {
      const slot = slotOf(subject);
      if (slot === undefined) return;
      bits[slot] = (bits[slot] as number) | (1 << place);
      anywhere |= 1 << place;
    });
  });
  return { bits, anywhere };
}

function textTable(
  choices: readonly Pick<Choice, 'key' | 'slot'>[],
  slots: number,
  terms: Term[],
): Table {
  const tests = terms.map(
    ({ inText }) =>
      ({ key }: { key: SearchKey }) =>
        inText(key),
  );
  return tableOf(slots, choices, ({ slot }) => slot, tests);
}

function choiceTable({ choices }: Tally, terms: Term[]): Table {
  return textTable(choices, choices.length + 1, terms);
}

function typeTable(shop: Shop, { typeSlots }: Register, terms: Term[]): Table {
  const types = shop.garmentTypes.flatMap(({ id, name }) => {
    const slot = typeSlots.get(id);
    return slot === undefined ? [] : [{ key: searchKey(name), slot }];
  });
  return textTable(types, typeSlots.size, terms);
}

function customerTable(shop: Shop, { customerSlots }: Register, terms: Term[]): Table {
  const { listings } = DIRECTORY.of(shop.customers);
  const slotOf = ({ id }: Listing): number | undefined => customerSlots.get(id);
  return tableOf(customerSlots.size, listings, slotOf, terms.map(answering));
}

function namedBookings(register: Register, terms: Term[], query: string): Map<Booking, number> {
  const named = new Map<Booking, number>();
  const name = (booking: Booking, bits: number): unknown =>
    named.set(booking, (named.get(booking) ?? 0) | bits);
  terms.forEach(({ number }, place) => {
    const booking = number ? register.entries[positionOf(register, number)]?.booking : undefined;
    if (booking && booking.number === number) name(booking, 1 << place);
  });
  terms.forEach(({ word }, place) => {
    register.byOldBill.get(oldBillKey(word))?.forEach((booking) => name(booking, 1 << place));
  });
  const everyTerm = (1 << terms.length) - 1;
  register.byOldBill.get(oldBillKey(query))?.forEach((booking) => name(booking, everyTerm));
  return named;
}

/** The words together in one text, as one more term. A single word is its own phrase. */
function withPhrase(terms: Term[]): Term[] {
  const word = terms.map((term) => term.word).join('');
  return terms.length > 1
    ? [...terms, { word, inText: ({ joined }) => joined.includes(word) }]
    : terms;
}

/** Undefined when the query asks for nothing. */
export function matchQuery(shop: Shop, register: Register, query: string): Matching | undefined {
  const terms = searchTerms(query);
  if (terms.length === 0) return undefined;

  const sought = withPhrase(terms);
  const { fabric, design, wearer, tailor } = register.tallies;
  const tables = [
    typeTable(shop, register, sought),
    ...[fabric, design, wearer, tailor].map((tally) => choiceTable(tally, sought)),
  ];
  const [types = [], fabrics = [], designs = [], wearers = [], tailors = []] = tables.map(
    ({ bits }) => bits,
  );

  return {
    wanted: (1 << terms.length) - 1,
    phrase: 1 << (sought.length - 1),
    customers: customerTable(shop, register, terms).bits,
    inGarments: tables.reduce((sum, { anywhere }) => sum | anywhere, 0),
    garmentBits: (entry) =>
      (types[entry.type] as number) |
      (fabrics[entry.fabric] as number) |
      (designs[entry.design] as number) |
      (wearers[entry.wearer] as number) |
      (tailors[entry.tailor] as number),
    named: namedBookings(register, terms, query),
  };
}

/** A booking's entries in the order shown. */
export function entriesOf(register: Register, { number, items }: Booking): RegisterEntry[] {
  const first = positionOf(register, number);
  return register.entries.slice(first, first + items.length).reverse();
}

/** Whether some entries of one booking answer the terms that do not name it. */
export function completes(matching: Matching, booking: Booking, entries: RegisterEntry[]): boolean {
  const { wanted, named, customers, garmentBits } = matching;
  const bits = entries.reduce(
    (sum, entry) => sum | (customers[entry.customer] as number) | garmentBits(entry),
    named.get(booking) ?? 0,
  );
  return (bits & wanted) === wanted;
}
