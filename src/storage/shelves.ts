import { changes } from '@/domain/arrays/changes';
import { positionIn } from '@/domain/arrays/sorted';
import { isActive } from '@/domain/bookings/status';
import type { Booking, Settings } from '@/domain/schema/records';
import { COLLECTIONS, forEachCollection, type Collection } from '@/domain/shop/collections';
import type { Collections, Shop } from '@/domain/shop/shop';

/**
 * A list of pages. Each collection has one, but open bookings are kept apart from closed ones, so
 * that a launch reads no history for the sake of an old order that nobody collected.
 */
export type Shelf = Collection | 'openBookings';

export const SHELVES: readonly Shelf[] = [...COLLECTIONS, 'openBookings'];
export const HISTORY: readonly Shelf[] = ['bookings', 'measurementSets', 'stockEntries'];
export const IN_HAND = SHELVES.filter((shelf) => !HISTORY.includes(shelf));

export interface StoredRecord {
  id: string;
  /** Only bookings have one, and they are stored in its order. */
  number?: number;
}

export interface Page {
  /** Absent while the page has yet to be written, or written again, to the main store. */
  key?: string;
  /** Orders the pages of a shelf when there is no root to do it. */
  rank: number;
  /** In characters. */
  size: number;
  records: readonly StoredRecord[];
}

export type Layout = Record<Shelf, readonly Page[]>;

export function forEachShelf<Value>(valueOf: (shelf: Shelf) => Value): Record<Shelf, Value> {
  return { ...forEachCollection(valueOf), openBookings: valueOf('openBookings') };
}

export const EMPTY_LAYOUT: Layout = forEachShelf(() => []);

export function collectionOn(shelf: Shelf): Collection {
  return shelf === 'openBookings' ? 'bookings' : shelf;
}

export function keysIn(layout: Layout): Set<string> {
  const keys = new Set<string>();
  for (const shelf of SHELVES) for (const { key } of layout[shelf]) if (key) keys.add(key);
  return keys;
}

/** Marks these pages to be written again. */
export function withoutKeys(layout: Layout, isGone: (key: string) => boolean): Layout {
  return forEachShelf((shelf) =>
    layout[shelf].map((page) =>
      page.key && isGone(page.key) ? { ...page, key: undefined } : page,
    ),
  );
}

export function isAllWritten(pages: readonly Page[]): boolean {
  return pages.every(({ key }) => key !== undefined);
}

function shelfOf({ status }: Booking): Shelf {
  return isActive(status) ? 'openBookings' : 'bookings';
}

export function recordsFor(shop: Shop, shelf: Shelf): readonly StoredRecord[] {
  if (collectionOn(shelf) !== 'bookings') return shop[collectionOn(shelf)];
  return shop.bookings.filter((booking) => shelfOf(booking) === shelf);
}

/**
 * A shelf's records after a change, given the pages that held them before it, or undefined if the
 * change left the shelf alone. Asking every booking for its status would slow each save of a large shop.
 */
export function recordsAfter(
  before: Shop,
  after: Shop,
  shelf: Shelf,
  pages: readonly Page[],
): readonly StoredRecord[] | undefined {
  const collection = collectionOn(shelf);
  if (before[collection] === after[collection]) return undefined;
  if (collection !== 'bookings') return after[collection];

  const { removed, added } = changes(before.bookings, after.bookings);
  const isHere = (booking: Booking): boolean => shelfOf(booking) === shelf;
  if (!removed.some(isHere) && !added.some(isHere)) return undefined;
  const records = recordsOn(pages) as Booking[];
  const placeOf = ({ number }: Booking): number =>
    positionIn(records, (record) => record.number < number);
  for (const booking of removed.filter(isHere)) records.splice(placeOf(booking), 1);
  for (const booking of added.filter(isHere)) records.splice(placeOf(booking), 0, booking);
  return records;
}

export function recordsOn(pages: readonly Page[]): StoredRecord[] {
  return ([] as StoredRecord[]).concat(...pages.map(({ records }) => records));
}

function inNumberOrder(closed: readonly Booking[], open: readonly Booking[]): Booking[] {
  const merged: Booking[] = [];
  let taken = 0;
  for (const booking of closed) {
    while ((open[taken]?.number ?? Infinity) < booking.number)
      merged.push(open[taken++] as Booking);
    merged.push(booking);
  }
  return merged.concat(open.slice(taken));
}

/** The work in hand: every shelf but those of history. */
export function shopInHand(layout: Layout, settings: Settings): Shop {
  const shelved = forEachCollection((name) => recordsOn(layout[name])) as unknown as Collections;
  return { ...shelved, bookings: recordsOn(layout.openBookings) as Booking[], settings };
}

/** The other lists stay the same lists, so that their indexes hold. */
export function withHistory(inHand: Shop, layout: Layout): Shop {
  const history = Object.fromEntries(HISTORY.map((shelf) => [shelf, recordsOn(layout[shelf])]));
  const bookings = inNumberOrder(history.bookings as Booking[], inHand.bookings);
  return { ...inHand, ...history, bookings };
}
