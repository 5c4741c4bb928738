import { SmallShop } from 'testing/smallShop';

import { dueDateWarning, trialDateWarning } from './dueDate';
import { bookingProblems } from './problems';
import type { BookingValues } from './values';
import { advanceBooking } from '../flow/moves';
import { heldOn } from '../money/bill';
import { saveEntry } from '../money/entries';
import { deleteRecord } from '../shop/deletion';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

const problems = (values: BookingValues) =>
  bookingProblems(values, small.shop, small.today).map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );

test('a new booking is number 1, Booked, with its typed text cleaned', () => {
  const booking = small.book({
    items: [small.item({ fabric: ' Linen ', design: '  ', fabricMetres: '2,5' })],
    amount: '₹300',
    paymentNote: 'Cash',
  });
  expect(booking).toMatchObject({
    number: 1,
    status: 'Booked',
    statusHistory: [{ status: 'Booked' }],
    dueDate: '2027-03-17',
  });
  expect(booking.items[0]).toMatchObject({ fabric: 'Linen', design: undefined, fabricMetres: 2.5 });
  expect(booking.payments).toMatchObject([{ amount: 30_000, note: 'Cash' }]);
});

test.each(['', '0', ' 0.00 '])('an amount of %j makes no payment', (amount) => {
  expect(small.book({ amount }).payments).toEqual([]);
});

test('saving one form twice makes one booking, one customer and one payment', () => {
  const form = small.form({
    customerId: '',
    addingCustomer: true,
    newCustomer: { name: 'सुनीता', phone: '+91 (90000) 11-122', altPhone: '' },
    amount: '300',
  });
  small.save(form);
  expect(heldOn(small.save(form))).toBe(30_000);
  expect(small.shop.bookings).toHaveLength(1);
  expect(small.shop.customers.map(({ name, phone }) => [name, phone])).toEqual([
    ['Asha Rao', '9000054321'],
    ['सुनीता', '+919000011122'],
  ]);
  expect(small.shop.settings.nextBookingNumber).toBe(2);
});

test('a number is never reused', () => {
  const [, , third] = [small.book(), small.book(), small.book()];
  small.apply(deleteRecord('bookings', third.id));
  expect(small.book().number).toBe(4);
});

test('an editor that was open keeps a payment and a status recorded meanwhile', () => {
  const { id } = small.book();
  const form = { ...small.reopen(id), notes: 'Later', amount: '100' };
  small.apply(saveEntry(id, { kind: 'payment', id: small.newId(), amount: 30_000 }));
  small.apply(advanceBooking(id, 'Booked'));
  expect(small.save(form)).toMatchObject({
    status: 'InProgress',
    notes: 'Later',
    payments: [{ amount: 30_000 }, { amount: 10_000 }],
  });
});

test('clearing an optional field removes it, and a booking can move to another customer', () => {
  const { id } = small.book({
    dueTime: '17:30',
    trialDate: '2027-03-12',
    notes: 'Old',
    completionNotes: 'Call',
  });
  const customerId = small.addCustomer('Ravi', '9000000001');
  const saved = small.save({
    ...small.reopen(id),
    customerId,
    dueTime: '',
    trialDate: '',
    notes: '',
    completionNotes: '',
  });
  expect([
    saved.dueTime,
    saved.trialDate,
    saved.notes,
    saved.completionNotes,
    saved.customerId,
  ]).toEqual([undefined, undefined, undefined, undefined, customerId]);
});

test('problems come in the order of the screen, each at its field', () => {
  const form = small.form({
    customerId: '',
    items: [
      small.item({ fabricMetres: '50.5', fabric: 'x'.repeat(121), itemNotes: 'x'.repeat(501) }),
      small.item({ packageId: '' }),
    ],
    dueDate: '',
    notes: 'x'.repeat(2_001),
    amount: '1,00,00,000',
  });
  expect(problems(form)).toEqual([
    "customerQuery: Type the customer's name or phone",
    'items.0.fabric: Fabric must be at most 120 characters',
    'items.0.fabricMetres: Fabric metres must be from 0 to 50',
    'items.0.itemNotes: Item notes must be at most 500 characters',
    'items.1.packageId: Choose a package',
    'dueDate: Due date is required',
    'notes: Notes must be at most 2,000 characters',
    'amount: Amount must be at most 99,99,999.99',
  ]);
});

test('a payment note with no amount is not dropped in silence', () => {
  expect(problems(small.form({ paymentNote: 'UPI' }))).toEqual([
    'paymentNote: Enter the amount received at shop, or clear this note',
  ]);
});

test('a booking holds from 1 to 50 items, and at most 50 services', () => {
  const items = (count: number) => Array.from({ length: count }, () => small.item());
  const services = Array.from({ length: 51 }, () => ({
    id: small.newId(),
    serviceId: small.buttons,
    quantity: '1',
  }));
  expect(small.book({ items: items(50) }).items).toHaveLength(50);
  expect(() => small.book({ items: items(51) })).toThrow('A booking can have at most 50 items');
  expect(() => small.book({ items: [] })).toThrow('A booking needs at least one item');
  expect(() => small.book({ services })).toThrow('A booking can have at most 50 services');
});

describe('a booking made on 1 March, on the 10th', () => {
  let form: BookingValues;
  beforeEach(() => {
    small.today = '2027-03-01';
    form = small.reopen(small.book().id);
    small.today = '2027-03-10';
  });

  test('due 5 March warns and saves', () => {
    expect(
      dueDateWarning({
        ...form,
        dueDate: '2027-03-05',
        today: small.today,
        saved: small.booking(form.id),
      }),
    ).toMatch(/has passed/);
    expect(small.save({ ...form, dueDate: '2027-03-05' }).dueDate).toBe('2027-03-05');
  });

  test('28 February is refused, unless it is what was saved', () => {
    const early = { ...form, dueDate: '2027-02-28' };
    expect(() => small.save(early)).toThrow(
      'Due date cannot be before the booking was made, on 1 Mar 2027',
    );
    small.shop = {
      ...small.shop,
      bookings: [{ ...small.booking(form.id), dueDate: early.dueDate }],
    };
    expect(problems(early)).toEqual([]);
  });

  test('a new booking may be due today but not yesterday', () => {
    expect(problems(small.form({ dueDate: '2027-03-10' }))).toEqual([]);
    expect(problems(small.form({ dueDate: '2027-03-09' }))).toEqual([
      'dueDate: Due date cannot be before today',
    ]);
  });
});

test.each([
  ['', undefined],
  ['2027-03-10', undefined],
  ['2027-03-12', undefined],
  ['2027-03-13', 'The trial is after the due date. You can still save.'],
  ['2026-03-11', 'This trial date has passed. You can still save.'],
])('a trial on %j, for the 12th', (trial, warning) => {
  const dates = { dueDate: '2027-03-12', bookedOn: '', today: small.today, saved: undefined };
  expect(trialDateWarning(trial, dates)).toBe(warning);
});

test.each([
  ['2028-03-10', undefined],
  ['2072-03-17', 'This due date is more than a year away. You can still save.'],
  ['20720-03-17', undefined],
])('a due date of %s', (dueDate, warning) => {
  expect(dueDateWarning({ dueDate, bookedOn: '', today: small.today, saved: undefined })).toBe(
    warning,
  );
});

test('a second number typed beside a new phone is saved as the alternate', () => {
  const newCustomer = { name: 'Leela', phone: '2345678 2345679', altPhone: '' };
  small.book({ customerId: '', addingCustomer: true, newCustomer });
  expect(small.shop.customers.at(-1)).toMatchObject({ phone: '2345678', altPhone: '2345679' });
});
