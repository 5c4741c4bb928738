import { SmallShop } from 'testing/smallShop';

import { searchRegister, tailorsIn, type RegisterFilter } from './register';
import { searchBookings } from './searchBookings';
import type { BookingFilter } from '../bookings/queries';
import type { Booking, BookingItem } from '../schema/records';

const small = new SmallShop();
const meena = small.addCustomer('Meena Shah', '8333333333');
const silky = small.addCustomer('Silky Das', '8444444444');
const model = small.book();

function booking(
  number: number,
  more: Partial<Booking>,
  ...items: Partial<BookingItem>[]
): Booking {
  return {
    ...model,
    id: `booking ${number}`,
    number,
    items: items.map((item, place) => ({ ...model.items[0]!, id: `${number}.${place}`, ...item })),
    ...more,
  };
}

const trousers = { garmentTypeId: small.trouser };
const shop = {
  ...small.shop,
  bookings: [
    booking(1, { customerId: silky }, { fabric: 'Blue linen', tailor: 'Rafiq' }),
    booking(
      2,
      { oldBillNumber: 'B-0107' },
      { fabric: 'Linen', design: 'Blue piping', quantity: 3 },
    ),
    booking(3, { status: 'Collected' }, { fabric: 'Blue linen', tailor: 'Babu' }),
    booking(
      6,
      { customerId: meena, oldBillNumber: '7' },
      { fabric: 'Raw silk', wearer: 'Tara', tailor: 'rafiq' },
      { ...trousers, fabric: 'Twill', tailor: 'Rafiq' },
    ),
    booking(7, {}, { fabric: 'Silk' }),
  ],
};

test.each<[string, number[], BookingFilter?]>([
  ['Meena silk', [6]],
  ['silk twill', [6]],
  ['silk', [1, 7, 6]],
  ['asha #7', [7]],
  ['asha 7', [7]],
  ['#7', [7, 6]],
  ['#5', []],
  ['107', [2]],
  ['b107', [2]],
  ['B-0107', [2]],
  ['tara', [6]],
  ['si', [1]],
  ['linen', [3, 2, 1]],
  ['linen', [1, 2], 'Active'],
  ['linen', [3], 'Collected'],
  ['#', [7, 6, 3, 2, 1]],
  ['.*', []],
])('in Bookings, %j finds %j', (query, numbers, filter = 'All') => {
  const found = searchBookings(shop, filter, query, small.today);
  expect(found.map(({ number }) => number)).toEqual(numbers);
});

test.each<[string, Partial<RegisterFilter>, string[], number]>([
  ['blue linen', {}, ['1.0', '2.0'], 5],
  ['blue linen', { activeOnly: false }, ['3.0', '1.0', '2.0'], 7],
  ['trouser', {}, ['6.1'], 2],
  ['#2', {}, ['2.0'], 3],
  ['#3', {}, [], 0],
  ['#6 shirt', {}, ['6.0'], 2],
  ['silk twill', {}, [], 0],
  ['', { tailor: 'Rafiq' }, ['6.0', '6.1', '1.0'], 6],
  ['rafiq', trousers, ['6.1'], 2],
])('in the register, %j under %j finds %j', (query, filter, ids, pieces) => {
  const found = searchRegister(shop, { activeOnly: true, ...filter }, query);
  expect([found.entries.map(({ id }) => id), found.pieces]).toEqual([ids, pieces]);
});

test('a tailor is offered once, and under Active only while they have work', () => {
  expect([tailorsIn(shop, true), tailorsIn(shop, false)]).toEqual([['Rafiq'], ['Babu', 'Rafiq']]);
});
