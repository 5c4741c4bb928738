import { instant } from './fields';

test.each([
  ['2027-03-10T12:00:00+05:30', '2027-03-10T06:30:00.000Z'],
  // Format 1 took these, and they have no form in UTC.
  ['0000-01-01T00:00:00+05:30', '0000-01-01T00:00:00+05:30'],
  ['9999-12-31T23:59:59-05:00', '9999-12-31T23:59:59-05:00'],
  ['2027-03-10T06:30:59.9999999999999999999', '2027-03-10T06:30:59.9999999999999999999'],
])('the time %s is kept as %s', (given, kept) => {
  expect(instant('Time').parse(given)).toBe(kept);
});
