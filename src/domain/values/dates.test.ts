import { dayOf, dayOfInstant, daysAfter, formatDay, formatTime, momentOf, timeOf } from './dates';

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
