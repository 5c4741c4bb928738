import { SmallShop } from 'testing/smallShop';

import { customerFormSchema } from './form';
import { customersSharingPhone, searchCustomers } from './search';
import { lastBookingOf } from '../bookings/ofCustomer';
import { cancelBooking } from '../flow/moves';
import { garmentsMadeFor } from '../garments/made';
import { accountOf } from '../money/account';
import { deleteRecord } from '../shop/deletion';

const WAYS_TO_WRITE = [
  '+91 90000-54321',
  '09000054321',
  '9000054321',
  '919000054321',
  '0091 (90000) 54321',
  '९००००५४३२१',
];

describe.each(WAYS_TO_WRITE)('a phone saved as %s', (saved) => {
  const small = new SmallShop();
  const { phone } = customerFormSchema.parse({
    id: '',
    name: 'x',
    phone: saved,
    altPhone: '',
    notes: '',
  });
  small.addCustomer('Dev Rao', '8000000000', { altPhone: phone });
  small.addCustomer('Uma Rao', phone);
  small.addCustomer('Stranger', '7000000000');

  test.each(WAYS_TO_WRITE)('is the same number as %s', (typed) => {
    const family = ['Asha Rao', 'Dev Rao', 'Uma Rao'];
    expect(searchCustomers(small.shop, typed).map(({ name }) => name)).toEqual(family);
    expect(customersSharingPhone(small.shop, 'new', [typed]).map(({ name }) => name)).toEqual(
      family,
    );
  });
});

test('a phone that a customer had already is not warned about again', () => {
  const small = new SmallShop();
  small.addCustomer('Uma Rao', '9000054321');
  expect(customersSharingPhone(small.shop, small.asha, ['+919000054321', ''])).toEqual([]);
});

describe('search', () => {
  const small = new SmallShop();
  small.addCustomer('सुनीता Patil', '+919000011122');
  small.addCustomer('José (Jr.)', '2200000000');
  small.addCustomer("Rao D'Souza", '7000000000');

  test.each([
    ['सुनी', ['सुनीता Patil']],
    ['  JOSE ', ['José (Jr.)']],
    ['(', ['José (Jr.)']],
    ['.', ['José (Jr.)']],
    ['*', []],
    ['.*', []],
    ['rao', ["Rao D'Souza", 'Asha Rao']],
    ['rao asha', ['Asha Rao']],
    ['d’souza', ["Rao D'Souza"]],
    ['rao 4321', ['Asha Rao']],
    ['४३२१', ['Asha Rao']],
    ['+91 9000 01', ['सुनीता Patil']],
    ['0900005', ['Asha Rao']],
    ['91', []],
  ])('%j finds %j', (query, names) => {
    expect(searchCustomers(small.shop, query).map(({ name }) => name)).toEqual(names);
  });
});

test.each([
  ['12345', /7 to 15 digits/],
  ['1'.repeat(16), /7 to 15 digits/],
  ['90000x54321', /only digits/],
  [' ', /required/],
])('the phone %j is refused', (phone, cause) =>
  expect(customerFormSchema.shape.phone.safeParse(phone).error?.issues[0]?.message).toMatch(cause),
);

test('a name may have 80 characters, of any script', () => {
  expect(
    ['🧵'.repeat(80), 'x'.repeat(81), '  '].map(
      (name) => customerFormSchema.shape.name.safeParse(name).success,
    ),
  ).toEqual([true, false, false]);
});

test('an account adds what is due, and keeps the cancelled and the excess out of it', () => {
  const small = new SmallShop();
  small.book({ amount: '300' });
  small.book({ amount: '660' }, 'Collected');
  const overpaid = small.book({ amount: '1000' });
  small.apply(cancelBooking(small.book({ amount: '360' }).id, 'Booked'));
  expect(accountOf(small.shop, small.asha)).toMatchObject({
    bookings: 4,
    outstanding: 76_000,
    excess: 14_000,
  });
  expect(lastBookingOf(small.shop, small.asha)).toBe(overpaid);
  expect(garmentsMadeFor(small.shop, small.asha)).toMatchObject([{ name: 'Shirt', pieces: 2 }]);
});

test('even a cancelled booking blocks deleting its customer', () => {
  const small = new SmallShop();
  const { id } = small.book();
  small.apply(cancelBooking(id, 'Booked'));
  expect(() => small.apply(deleteRecord('customers', small.asha))).toThrow(
    'This customer is in use',
  );
  small.apply(deleteRecord('bookings', id));
  expect(small.apply(deleteRecord('customers', small.asha)).customers).toEqual([]);
});
