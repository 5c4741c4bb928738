import { SmallShop } from 'testing/smallShop';

import { deletePayment, paymentFormSchema, savePayment } from './payments';
import { standingOf } from './pricing';
import { cancelBooking } from '../flow/moves';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

const pay = (bookingId: string, amount: number, id = small.newId()) =>
  small.apply(savePayment(bookingId, { id, amount }));

test('a correction keeps its time, and a deletion brings the balance back', () => {
  const { id, payments } = small.book({ amount: '3,000' });
  small.today = '2027-03-12';
  pay(id, 30_000, payments[0]!.id);
  expect(small.booking(id).payments).toEqual([{ ...payments[0], amount: 30_000 }]);
  small.apply(deletePayment(id, payments[0]!.id));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'balance', amount: 86_000 });
});

test('₹1,000 on ₹860 is an excess of ₹140, known before it is saved', () => {
  const booking = small.book();
  pay(booking.id, 100_000);
  expect(standingOf(small.booking(booking.id))).toEqual({ kind: 'excess', amount: 14_000 });
});

test('a collected booking takes payments, and a cancelled one only corrections', () => {
  const collected = small.book({}, 'Collected');
  pay(collected.id, 86_000);
  expect(standingOf(small.booking(collected.id)).amount).toBe(0);

  const { id, payments } = small.book({ amount: '300' });
  small.apply(cancelBooking(id, 'Booked'));
  expect(() => pay(id, 100)).toThrow('A cancelled booking takes no new payments');
  pay(id, 20_000, payments[0]!.id);
  expect(standingOf(small.booking(id))).toEqual({ kind: 'kept', amount: 20_000 });
});

test('the 201st payment is refused', () => {
  const { id } = small.book();
  for (let count = 0; count < 200; count += 1) pay(id, 1);
  expect(() => pay(id, 1)).toThrow('A booking can have at most 200 payments');
  expect(() => small.save({ ...small.reopen(id), amount: '1' })).toThrow(
    'A booking can have at most 200 payments',
  );
});

test.each([
  ['', 'Amount is required'],
  ['0', 'Amount must be more than 0'],
  ['10000000', 'Amount must be at most 99,99,999.99'],
])('the payment form refuses %j', (amount, message) =>
  expect(paymentFormSchema.safeParse({ id: '', amount, note: '' }).error?.issues[0]?.message).toBe(
    message,
  ),
);
