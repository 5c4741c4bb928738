import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

// date-fns's `format` would know these names, but loading it and its locale holds up every launch.
const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** A local calendar day as YYYY-MM-DD. Days compare as text, so no time zone can shift one. */
export type Day = string;

/** A calendar month as YYYY-MM. */
export type Month = string;

export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** The local day on which an ISO time falls. */
export function dayOfInstant(instant: string): Day {
  return dayOf(new Date(instant));
}

/** A local moment, for date pickers. Noon exists on every day, whatever the clocks do. */
export function momentOf(day: Day, time = '12:00'): Date {
  return new Date(`${day}T${time}`);
}

export function daysAfter(day: Day, days: number): Day {
  return dayOf(addDays(momentOf(day), days));
}

/** The same day of another month, or that month's last day if it is shorter. */
export function monthsAfter(day: Day, months: number): Day {
  return dayOf(addMonths(momentOf(day), months));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 'YYYY-MM'.length);
}

export function timeOf(moment: Date): string {
  return lightFormat(moment, 'HH:mm');
}

function dayInWords(moment: Date): string {
  return `${moment.getDate()} ${MONTHS[moment.getMonth()]?.slice(0, 3)} ${moment.getFullYear()}`;
}

function timeInWords(moment: Date): string {
  return lightFormat(moment, 'h:mm aaa');
}

export function formatDay(day: Day): string {
  return dayInWords(momentOf(day));
}

export function formatDayWithWeekday(day: Day): string {
  const moment = momentOf(day);
  return `${WEEKDAYS[moment.getDay()]}, ${dayInWords(moment)}`;
}

export function formatMonth(month: Month): string {
  const moment = momentOf(`${month}-01`);
  return `${MONTHS[moment.getMonth()]} ${moment.getFullYear()}`;
}

export function formatTime(time: string): string {
  return timeInWords(momentOf('2000-01-15', time));
}

export function formatInstant(instant: string): string {
  const moment = new Date(instant);
  return `${dayInWords(moment)}, ${timeInWords(moment)}`;
}
