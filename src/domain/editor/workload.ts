import { piecesLeft } from '../bookings/pieces';
import { activeBookings } from '../bookings/queries';
import type { Shop } from '../shop/shop';
import { daysAfter, formatDayWithWeekday, type Day } from '../values/dates';

const DAYS_AHEAD = 14;

export interface DayLoad {
  day: Day;
  /** "Fri, 12 Mar": a day so near needs no year. */
  name: string;
  pieces: number;
}

/** The unfinished pieces due on each day from today on, without those of the booking in hand. */
export function workAhead({ bookings }: Shop, today: Day, bookingId: string): DayLoad[] {
  const days = Array.from({ length: DAYS_AHEAD }, (_, later) => daysAfter(today, later));
  const loads = new Map(
    days.map((day) => [
      day,
      { day, name: formatDayWithWeekday(day).replace(/ \d+$/, ''), pieces: 0 },
    ]),
  );
  for (const { id, status, dueDate, items } of activeBookings(bookings)) {
    const load = loads.get(dueDate);
    if (!load || status === 'Ready' || id === bookingId) continue;
    for (const item of items) load.pieces += piecesLeft(item);
  }
  return [...loads.values()];
}
