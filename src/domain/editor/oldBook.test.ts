import { SmallShop } from 'testing/smallShop';

import { needsOldBook } from './oldBook';
import { lastBookingOf } from '../bookings/ofCustomer';
import { dayBookOf } from '../books/dayBook';
import { saveEntry } from '../money/entries';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

const takings = (...days: string[]) => days.map((day) => dayBookOf(small.shop, day).net / 100);
const old = { bookedOn: '2027-02-20', dueDate: '2027-03-01', amount: '300' };

test('an old order takes our next number, its stage, and its advance on its own day', () => {
  const booking = small.save(small.form({ ...old, oldBillNumber: ' A-417 ', stage: 'Ready' }));
  expect(booking).toMatchObject({
    number: 1,
    oldBillNumber: 'A-417',
    statusHistory: [
      { status: 'Booked' },
      { status: 'InProgress', passedOver: true },
      { status: 'Ready' },
    ],
  });
  expect(takings('2027-02-20', small.today)).toEqual([300, 0]);
});

test('its due date is checked against Booked on, which cannot be ahead', () => {
  expect(() => small.book({ ...old, dueDate: '2027-02-19' })).toThrow(
    'Due date cannot be before the booking was made, on 20 Feb 2027',
  );
  expect(() => small.book({ bookedOn: '2027-03-11' })).toThrow(
    'Booked on cannot be later than today',
  );
  const { id } = small.book(old);
  expect(() => small.save({ ...small.reopen(id), bookedOn: '2027-03-02' })).toThrow(
    'Due date cannot be before',
  );
});

test('correcting Booked on moves the advance, and no later payment', () => {
  const { id } = small.book({ amount: '300' });
  small.apply(saveEntry(id, { kind: 'payment', id: small.newId(), amount: 5_000 }));
  small.save({ ...small.reopen(id), bookedOn: '2027-02-20', amount: '7' });
  small.save({ ...small.reopen(id), bookedOn: '2027-02-21' });
  expect(takings('2027-02-20', '2027-02-21', small.today)).toEqual([0, 300, 57]);
});

test('a booking made under a clock that said 2099 is mended by Booked on', () => {
  small.today = '2099-01-01';
  const saved = small.book({ amount: '300' });
  small.today = '2027-03-10';
  const form = { ...small.reopen(saved.id), dueDate: '2027-03-17' };
  expect(needsOldBook(form, saved, small.today)).toBe(true);
  expect(() => small.save(form)).toThrow('Correct Booked on');
  expect(small.save({ ...form, bookedOn: '2027-03-09' }).dueDate).toBe('2027-03-17');
  expect(takings('2027-03-09', '2099-01-01')).toEqual([300, 0]);
});

test('an old order entered today is not what Same as last time repeats', () => {
  const last = () => lastBookingOf(small.shop, small.asha)?.number;
  small.book({ bookedOn: '2027-02-20' });
  small.book({ bookedOn: '2026-11-02' });
  expect(last()).toBe(1);
  small.book();
  small.book({ bookedOn: '2027-03-01' });
  expect(last()).toBe(3);
});
