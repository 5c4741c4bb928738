import { isActive, isDueToday, isOverdue, STATUS_LABELS } from './status';
import { rememberEach } from '../arrays/remember';
import { positionIn } from '../arrays/sorted';
import { matchingCustomerIds } from '../customers/search';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';
import { compareText, fold } from '../values/text';

export const BOOKING_FILTERS = [
  'Active',
  'DueToday',
  'Overdue',
  'Booked',
  'InProgress',
  'Ready',
  'Collected',
  'Cancelled',
  'All',
] as const;

export type BookingFilter = (typeof BOOKING_FILTERS)[number];

export const FILTER_LABELS: Record<BookingFilter, string> = {
  ...STATUS_LABELS,
  Active: 'Active',
  DueToday: 'Due today',
  Overdue: 'Overdue',
  All: 'All',
};

// Sorts after every real time, so that bookings with no time come last in their day.
const NO_TIME = '99:99';

function byDue(left: Booking, right: Booking): number {
  return (
    compareText(left.dueDate, right.dueDate) ||
    compareText(left.dueTime ?? NO_TIME, right.dueTime ?? NO_TIME) ||
    left.number - right.number
  );
}

/** Soonest due first. */
export const activeBookings = rememberEach((bookings: readonly Booking[]): readonly Booking[] =>
  bookings.filter(({ status }) => isActive(status)).sort(byDue),
);

export function filterBookings(
  { bookings }: Shop,
  filter: BookingFilter,
  today: Day,
): readonly Booking[] {
  switch (filter) {
    case 'All':
      return bookings.slice().reverse();
    case 'Collected':
    case 'Cancelled':
      return bookings.filter(({ status }) => status === filter).reverse();
    case 'Active':
      return activeBookings(bookings);
    case 'DueToday':
      return activeBookings(bookings).filter((booking) => isDueToday(booking, today));
    case 'Overdue':
      return activeBookings(bookings).filter((booking) => isOverdue(booking, today));
    default:
      return activeBookings(bookings).filter(({ status }) => status === filter);
  }
}

/** A search looks through every booking, unless the user has chosen where to look. */
export function filterInForce<Filter extends BookingFilter>(
  chosen: Filter | undefined,
  query: string,
): Filter | 'Active' | 'All' {
  return chosen ?? (query.trim() === '' ? 'Active' : 'All');
}

function bookingNumbered({ bookings }: Shop, number: number): Booking | undefined {
  const found = bookings[positionIn(bookings, (booking) => booking.number < number)];
  return found?.number === number ? found : undefined;
}

/** "#12" is booking 12 alone. "12" is booking 12 first, then the customers whose phones hold 12. */
export function searchBookings(
  shop: Shop,
  among: readonly Booking[],
  query: string,
): readonly Booking[] {
  const folded = fold(query);
  if (folded === '') return among;

  const digits = /^(?:# ?0*)?([1-9]\d*)$/.exec(folded)?.[1];
  const numbered = digits ? bookingNumbered(shop, Number(digits)) : undefined;
  const first = numbered && among.includes(numbered) ? [numbered] : [];
  if (digits && folded.startsWith('#')) return first;

  const customerIds = matchingCustomerIds(shop, query);
  return first.concat(
    among.filter((booking) => booking !== numbered && customerIds.has(booking.customerId)),
  );
}
