import { SmallShop } from 'testing/smallShop';

import { dueSummary, fabricMetresOf, workSummary } from './describe';
import { filterBookings, filterInForce, type BookingFilter } from './queries';
import { cancelBooking } from '../flow/moves';
import { searchBookings } from '../garments/searchBookings';

describe('filters', () => {
  const small = new SmallShop();
  small.today = '2027-03-01';
  small.book({ dueDate: '2027-03-10' });
  small.book({ dueDate: '2027-03-10', dueTime: '18:00' }, 'Ready');
  small.book({ dueDate: '2027-03-10', dueTime: '09:00', trialDate: '2027-03-10' });
  small.book({ dueDate: '2027-03-09', trialDate: '2027-03-09' }, 'InProgress');
  small.book({ dueDate: '2027-03-02' }, 'Collected');
  small.book({ dueDate: '2027-03-10', trialDate: '2027-03-10' }, 'Collected');
  small.apply(cancelBooking(small.book({ dueDate: '2027-03-03' }).id, 'Booked'));
  small.book({ dueDate: '2027-03-10' });
  small.book({ dueDate: '2027-03-08' }, 'Ready');

  test.each<[BookingFilter, number[]]>([
    ['Active', [9, 4, 3, 2, 1, 8]],
    ['DueToday', [3, 2, 1, 8]],
    ['Overdue', [9, 4]],
    ['Booked', [3, 1, 8]],
    ['InProgress', [4]],
    ['Ready', [9, 2]],
    ['TrialsToday', [3]],
    ['Collected', [6, 5]],
    ['Cancelled', [7]],
    ['All', [9, 8, 7, 6, 5, 4, 3, 2, 1]],
  ])('%s lists %j', (filter, numbers) => {
    expect(filterBookings(small.shop, filter, '2027-03-10').map(({ number }) => number)).toEqual(
      numbers,
    );
  });

  test('a row says when it is due, who it waits for, or when it ended', () => {
    expect(
      [1, 3, 8, 4, 6].map((position) => dueSummary(small.shop.bookings[position]!, '2027-03-10')),
    ).toEqual([
      'Due today, 6:00 pm',
      'Overdue since 9 Mar 2027',
      'Awaiting pickup, due 8 Mar 2027',
      'Collected on 1 Mar 2027',
      'Cancelled on 1 Mar 2027',
    ]);
  });
});

describe('search', () => {
  const small = new SmallShop();
  const ravi = small.addCustomer('Ravi', '9811200000');
  for (let number = 1; number <= 13; number += 1)
    small.book({ customerId: [1, 13].includes(number) ? ravi : small.asha });
  const find = (query: string, filter: BookingFilter = 'All') =>
    searchBookings(small.shop, filter, query, small.today).map(({ number }) => number);

  test.each([
    ['#12', [12]],
    ['# 12', [12]],
    ['#१२', [12]],
    ['12', [12, 13, 1]],
    ['1', [1, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2]],
    ['#99', []],
    [' RAVI ', [13, 1]],
  ])('%j finds %j', (query, numbers) => expect(find(query)).toEqual(numbers));

  test('a search looks everywhere unless a chip was chosen', () => {
    expect([
      filterInForce(undefined, ' '),
      filterInForce(undefined, '4321'),
      filterInForce('Ready', '4321'),
    ]).toEqual(['Active', 'All', 'Ready']);
    expect(find('#12', 'Ready')).toEqual([]);
  });
});

test('a booking sums its pieces and metres', () => {
  const small = new SmallShop();
  const booking = small.book({
    items: [
      small.item({ quantity: '2', fabricMetres: '0.1' }),
      small.item({ fabricMetres: '0.2' }),
      small.item(),
    ],
  });
  expect([
    workSummary(small.shop, booking),
    workSummary(small.shop, {
      ...booking,
      items: booking.items.map((item) => ({ ...item, given: 1 })),
    }),
    fabricMetresOf(booking),
  ]).toEqual(['Shirt × 2 + 2 more · 4 pieces', 'Shirt × 2 + 2 more · 3 of 4 given', 0.3]);
});
