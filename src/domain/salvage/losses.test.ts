import { describeLosses, type Loss } from './losses';

const linesFor = (losses: Loss[], settingsAreLost = false) =>
  describeLosses({ losses, settingsAreLost, standIns: 0, isUncertain: false, isEmpty: false });
const bookings = (first: number, last: number, count: number, areOpen = false): Loss => ({
  collection: 'bookings',
  numbers: [first, last],
  count,
  areOpen,
});

test('neighbouring pages read as one range, and a range says when only some of it is lost', () => {
  expect(
    linesFor(
      [
        { collection: 'stockEntries' },
        { collection: 'customers', count: 1_200 },
        bookings(441, 466, 26),
        bookings(412, 440, 29),
        bookings(12, 300, 6, true),
        bookings(500, 520, 20),
        bookings(700, 700, 1),
      ],
      true,
    ),
  ).toEqual([
    'Bookings 12 to 300: the 6 that were still open',
    'Bookings 412 to 466',
    'Bookings 500 to 520: the 20 that were collected or cancelled',
    'Booking 700',
    'Customers: 1,200',
    'Stock entries: an unknown number',
    'The shop details in Settings',
  ]);
});

test('scattered losses past the twelfth are given as one count', () => {
  const lines = linesFor(
    Array.from({ length: 20 }, (_, step) => bookings(step * 10 + 1, step * 10 + 2, 2)),
  );
  expect([lines.length, lines.at(-1)]).toEqual([13, 'Other bookings: 16']);
});
