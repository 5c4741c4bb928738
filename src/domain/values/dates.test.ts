import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  dayOf,
  dayOfInstant,
  daysAfter,
  formatDay,
  formatDayWithWeekday,
  formatInstant,
  formatMonth,
  formatTime,
  momentOf,
  monthOf,
  monthsAfter,
  timeOf,
} from './dates';

test('no hour of the day shifts a day', () => {
  for (let hour = 0; hour < 24; hour += 1) {
    const moment = new Date(2027, 0, 12, hour, 59);
    expect(dayOf(moment)).toBe('2027-01-12');
    expect(dayOfInstant(moment.toISOString())).toBe('2027-01-12');
  }
});

test('a day survives a picker and is shown as itself', () => {
  expect(dayOf(momentOf('2027-01-12'))).toBe('2027-01-12');
  expect(formatDay('2027-01-12')).toBe('12 Jan 2027');
  expect(timeOf(momentOf('2027-01-12', '00:05'))).toBe('00:05');
  expect(formatTime('17:30')).toBe('5:30 pm');
});

test('days are counted on the calendar, across a change of clocks and of year', () => {
  expect(daysAfter('2027-03-10', 7)).toBe('2027-03-17');
  expect(daysAfter('2027-11-06', 2)).toBe('2027-11-08');
  expect(daysAfter('2027-12-28', 7)).toBe('2028-01-04');
});

test('a month later is the same day, or the last day of a shorter month', () => {
  expect(monthsAfter('2027-01-31', 1)).toBe('2027-02-28');
  expect(monthsAfter('2027-01-10', -1)).toBe('2026-12-10');
});

test("every day of a leap year reads as date-fns's own format writes it", () => {
  for (let day = '2028-01-01'; day < '2029'; day = daysAfter(day, 1)) {
    expect(formatDayWithWeekday(day)).toBe(format(parseISO(day), 'EEE, d MMM yyyy'));
    expect(formatMonth(monthOf(day))).toBe(format(parseISO(day), 'MMMM yyyy'));
  }
});

test.each([
  '2027-03-10T00:05Z',
  '2027-03-10T12:00',
  '2027-03-10T23:59:59.5+05:30',
  '2027-12-31T23:30:00.123456-08:00',
])('the imported time %s is read as date-fns reads it', (instant) => {
  expect(formatInstant(instant)).toBe(format(parseISO(instant), 'd MMM yyyy, h:mm aaa'));
});
