import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day as YYYY-MM-DD. Days compare as text, so no time zone can shift one. */
export type Day = string;

export function dayOf(moment: Date): Day {
  return format(moment, 'yyyy-MM-dd');
}

/** The local day on which an ISO time falls. */
export function dayOfInstant(instant: string): Day {
  return dayOf(parseISO(instant));
}

export function daysAfter(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

/** A local moment, for date pickers. Noon exists on every day, whatever the clocks do. */
export function momentOf(day: Day, time = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

export function timeOf(moment: Date): string {
  return format(moment, 'HH:mm');
}

export function formatDay(day: Day): string {
  return format(parseISO(day), 'd MMM yyyy');
}

export function formatDayWithWeekday(day: Day): string {
  return format(parseISO(day), 'EEE, d MMM yyyy');
}

export function formatTime(time: string): string {
  return format(momentOf('2000-01-15', time), 'h:mm aaa');
}

export function formatInstant(instant: string): string {
  return format(parseISO(instant), 'd MMM yyyy, h:mm aaa');
}
