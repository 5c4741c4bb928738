import type { Tally } from './choices';
import { oldBillKey, positionOf, type Register, type RegisterEntry } from './registerIndex';
import { answering, DIRECTORY } from '../customers/directory';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import { searchKey } from '../values/searchKey';
import { searchTerms, type Term } from '../values/searchTerms';

/** A query held against the register. Each term is one bit, set wherever the term is answered. */
export interface Matching {
  /** The bits of all the terms. */
  wanted: number;
  /** The bit that is set where one text holds all the words together, in their order. */
  phrase: number;
  /** By customer slot. */
  customers: number[];
  /** The bits of an entry's customer, type, fabric, design, wearer and tailor together. */
  bitsOf: (entry: RegisterEntry) => number;
  /** Bookings that a term names by our number or the old bill's, ours first. */
  named: Map<Booking, number>;
}

function zeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

function choiceBits({ choices }: Tally, terms: Term[]): number[] {
  const bits = zeros(choices.length + 1);
  terms.forEach(({ inText }, place) => {
    choices.forEach(({ key, slot }) => {
      if (inText(key)) bits[slot] = (bits[slot] as number) | (1 << place);
    });
  });
  return bits;
}

function customerBits(shop: Shop, { customerSlots }: Register, terms: Term[]): number[] {
  const bits = zeros(customerSlots.size);
  const { listings } = DIRECTORY.of(shop.customers);
  terms.forEach((term, place) => {
    listings.filter(answering(term)).forEach(({ customer }) => {
      const slot = customerSlots.get(customer.id);
      if (slot !== undefined) bits[slot] = (bits[slot] as number) | (1 << place);
    });
  });
  return bits;
}

function typeBits(shop: Shop, { typeSlots }: Register, terms: Term[]): number[] {
  const bits = zeros(typeSlots.size);
  for (const { id, name } of shop.garmentTypes) {
    const slot = typeSlots.get(id);
    if (slot === undefined) continue;
    const key = searchKey(name);
    bits[slot] = terms.reduce((sum, term, place) => sum | (term.inText(key) ? 1 << place : 0), 0);
  }
  return bits;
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

/** Undefined when the query asks for nothing. */
export function matchQuery(shop: Shop, register: Register, query: string): Matching | undefined {
  const terms = searchTerms(query);
  if (terms.length === 0) return undefined;

  const together = terms.map(({ word }) => word).join('');
  const withPhrase: Term[] =
    terms.length > 1
      ? [...terms, { word: together, inText: ({ joined }) => joined.includes(together) }]
      : terms;
  const { tallies } = register;
  const customers = customerBits(shop, register, withPhrase);
  const types = typeBits(shop, register, withPhrase);
  const fabrics = choiceBits(tallies.fabric, withPhrase);
  const designs = choiceBits(tallies.design, withPhrase);
  const wearers = choiceBits(tallies.wearer, withPhrase);
  const tailors = choiceBits(tallies.tailor, withPhrase);

  return {
    wanted: (1 << terms.length) - 1,
    phrase: 1 << (withPhrase.length - 1),
    customers,
    bitsOf: (entry) =>
      (customers[entry.customer] as number) |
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
