import { liveIndex } from '../indexes/liveIndex';
import { entriesOf, type MoneyEntry } from '../money/entries';
import * as field from '../schema/fields';
import { METHODS, type Booking, type Method } from '../schema/records';
import type { Shop } from '../shop/shop';
import {
  dayOf,
  daysAfter,
  momentOf,
  monthsAfter,
  timeOf,
  type Day,
  type Month,
} from '../values/dates';

/** An imported time may carry any offset, which puts its local day up to two from the one written. */
const WRITTEN_DAYS_AWAY = 2;

export interface BookRow {
  /** An imported file may use one entry's id on several bookings, so this has both. */
  id: string;
  entry: MoneyEntry;
  booking: Booking;
  /** The amount, below 0 for a return. */
  signed: number;
  time: number;
}

export interface Takings {
  /** Received less returned. Cash and UPI are always there, and the rest where they were used. */
  byMethod: { method: Method | undefined; amount: number }[];
  received: number;
  returned: number;
  net: number;
}

export interface DayBook extends Takings {
  day: Day;
  /** Oldest first. */
  rows: BookRow[];
}

export interface MonthBook extends Takings {
  /** The days on which money moved, in order. */
  days: DayBook[];
}

const DAY_RULE = field.day('Day');

/** A half-typed date has no book, and nor has the last year, after which no day can be written. */
export function hasDayBook(text: string): boolean {
  return DAY_RULE.safeParse(text).success && text < '9999';
}

function writtenDay(instant: string): string {
  return instant.slice(0, 'YYYY-MM-DD'.length);
}

function writtenDaysOf({ payments, returns = [] }: Booking): string[] {
  const days = payments.map(({ receivedAt }) => writtenDay(receivedAt));
  for (const { returnedAt } of returns) days.push(writtenDay(returnedAt));
  return days;
}

/** Bookings under each date written on their money. No time is parsed, and no zone can outdate it. */
export const BOOKINGS_BY_MONEY_DAY = liveIndex<Booking, Map<string, Set<Booking>>>({
  create: () => new Map(),
  add: (byDay, booking) => {
    for (const day of writtenDaysOf(booking)) {
      byDay.set(day, (byDay.get(day) ?? new Set<Booking>()).add(booking));
    }
  },
  remove: (byDay, booking) => {
    for (const day of writtenDaysOf(booking)) byDay.get(day)?.delete(booking);
  },
});

function startOf(day: Day): number {
  return momentOf(day, '00:00').getTime();
}

/** From the start of one local day to the start of a later one, oldest first. */
function rowsBetween(shop: Shop, first: Day, after: Day): BookRow[] {
  const byDay = BOOKINGS_BY_MONEY_DAY.of(shop.bookings);
  const nearby = new Set<Booking>();
  const beyond = daysAfter(after, WRITTEN_DAYS_AWAY);
  for (let day = daysAfter(first, -WRITTEN_DAYS_AWAY); day < beyond; day = daysAfter(day, 1)) {
    byDay.get(day)?.forEach((booking) => nearby.add(booking));
  }

  const [start, end] = [startOf(first), startOf(after)];
  const rows: BookRow[] = [];
  for (const booking of nearby) {
    for (const entry of entriesOf(booking)) {
      const time = Date.parse(entry.at);
      if (time < start || time >= end) continue;
      const signed = entry.kind === 'return' ? -entry.amount : entry.amount;
      rows.push({ id: booking.id + entry.kind + entry.id, entry, booking, signed, time });
    }
  }
  return rows.sort(
    (one, other) => one.time - other.time || one.booking.number - other.booking.number,
  );
}

function takingsOf(rows: readonly BookRow[]): Takings {
  const sums = new Map<Method | undefined, number>([
    ['Cash', 0],
    ['UPI', 0],
  ]);
  const moved = { payment: 0, return: 0 };
  for (const { entry, signed } of rows) {
    sums.set(entry.method, (sums.get(entry.method) ?? 0) + signed);
    moved[entry.kind] += entry.amount;
  }
  return {
    byMethod: [...METHODS, undefined].flatMap((method) => {
      const amount = sums.get(method);
      return amount === undefined ? [] : { method, amount };
    }),
    received: moved.payment,
    returned: moved.return,
    net: moved.payment - moved.return,
  };
}

/** As HH:mm. An entry that was given its date afterwards has no time. */
export function timeOfRow({ entry, time }: BookRow): string | undefined {
  return entry.dayOnly ? undefined : timeOf(new Date(time));
}

export function dayBookOf(shop: Shop, day: Day): DayBook {
  const rows = rowsBetween(shop, day, daysAfter(day, 1));
  return { day, rows, ...takingsOf(rows) };
}

export function monthBookOf(shop: Shop, month: Month): MonthBook {
  const rows = rowsBetween(shop, `${month}-01`, monthsAfter(`${month}-01`, 1));
  const days: { day: Day; end: number; rows: BookRow[] }[] = [];
  for (const row of rows) {
    const open = days.at(-1);
    if (open && row.time < open.end) open.rows.push(row);
    else {
      const day = dayOf(new Date(row.time));
      days.push({ day, end: startOf(daysAfter(day, 1)), rows: [row] });
    }
  }
  return {
    days: days.map(({ day, rows: ofDay }) => ({ day, rows: ofDay, ...takingsOf(ofDay) })),
    ...takingsOf(rows),
  };
}
