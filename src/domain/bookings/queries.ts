import { isActive, isDueToday, isOverdue, STATUS_LABELS } from './status';
import { rememberEach } from '../arrays/remember';
import { liveIndex } from '../indexes/liveIndex';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';
import { compareText } from '../values/text';

export const BOOKING_FILTERS = [
  'Active',
  'DueToday',
  'Overdue',
  'Booked',
  'InProgress',
  'Ready',
  'TrialsToday',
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
  TrialsToday: 'Trials today',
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

export const ACTIVE_BOOKINGS = liveIndex<Booking, Set<Booking>>({
  create: () => new Set(),
  add: (active, booking) => isActive(booking.status) && active.add(booking),
  remove: (active, booking) => active.delete(booking),
});

/** Soonest due first. */
export const activeBookings = rememberEach((bookings: readonly Booking[]): readonly Booking[] =>
  [...ACTIVE_BOOKINGS.of(bookings)].sort(byDue),
);

/** Whether a filter lists closed bookings, which are missing until the history has been read. */
export function listsHistory(filter: BookingFilter): boolean {
  return filter === 'All' || filter === 'Collected' || filter === 'Cancelled';
}

function passing(filter: BookingFilter, today: Day): (booking: Booking) => boolean {
  switch (filter) {
    case 'Active':
      return ({ status }) => isActive(status);
    case 'DueToday':
      return (booking) => isDueToday(booking, today);
    case 'Overdue':
      return (booking) => isOverdue(booking, today);
    case 'TrialsToday':
      return ({ status, trialDate }) => trialDate === today && isActive(status);
    default:
      return ({ status }) => status === filter;
  }
}

/** Those of some bookings that a filter lists: history in the order given, the rest soonest due first. */
export function narrowTo(
  filter: BookingFilter,
  bookings: readonly Booking[],
  today: Day,
): readonly Booking[] {
  if (filter === 'All') return bookings;
  const passed = bookings.filter(passing(filter, today));
  return listsHistory(filter) ? passed : passed.sort(byDue);
}

/** History newest first, and work in hand soonest due first. */
export function filterBookings(
  { bookings }: Shop,
  filter: BookingFilter,
  today: Day,
): readonly Booking[] {
  return listsHistory(filter)
    ? narrowTo(filter, bookings, today).slice().reverse()
    : activeBookings(bookings).filter(passing(filter, today));
}

/** A search looks through every booking, unless the user has chosen where to look. */
export function filterInForce(chosen: BookingFilter | undefined, query: string): BookingFilter {
  return chosen ?? (query.trim() === '' ? 'Active' : 'All');
}
