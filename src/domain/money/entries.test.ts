import { SmallShop, TODAY } from 'testing/smallShop';

import { figuresOf, standingOf } from './bill';
import { deleteEntry, entriesOf, saveEntry, type EntryInput } from './entries';
import { entryFormSchema, entryValues, likelyAmounts, standingWith } from './entryForm';
import { cancelBooking } from '../flow/moves';
import { dayOfInstant } from '../values/dates';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

function record(bookingId: string, amount: number, more: Partial<EntryInput> = {}) {
  const input: EntryInput = { kind: 'payment', id: small.newId(), amount, method: 'Cash', ...more };
  small.apply(saveEntry(bookingId, input));
  return input.id;
}

test('a correction keeps its time, and a deletion brings the balance back', () => {
  const { id } = small.book();
  const payment = record(id, 300_000);
  const [saved] = small.booking(id).payments;
  small.today = '2027-03-12';
  record(id, 30_000, { id: payment, method: 'UPI', day: TODAY });
  expect(small.booking(id).payments).toEqual([{ ...saved, amount: 30_000, method: 'UPI' }]);
  small.apply(deleteEntry(id, 'payment', payment));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'balance', amount: 86_000 });
});

test('an entry may be dated earlier, without a time, but not later', () => {
  const { id } = small.book({ amount: '300' });
  record(id, 100, { kind: 'return' });
  record(id, 200, { day: '2027-03-08' });
  expect(
    entriesOf(small.booking(id)).map(({ kind, amount, at, dayOnly }) => [
      kind,
      amount,
      dayOfInstant(at),
      dayOnly,
    ]),
  ).toEqual([
    ['payment', 200, '2027-03-08', true],
    ['payment', 30_000, TODAY, undefined],
    ['return', 100, TODAY, undefined],
  ]);
  expect(() => record(id, 100, { day: '2027-03-11' })).toThrow('Date cannot be later than today');
});

test('a payment taken under a wrong clock can be corrected, and brought back to today', () => {
  const { id } = small.book();
  small.today = '2099-01-01';
  const payment = record(id, 100);
  small.today = TODAY;
  record(id, 200, { id: payment, day: '2099-01-01' });
  record(id, 200, { id: payment, day: TODAY });
  expect(dayOfInstant(small.booking(id).payments[0]!.receivedAt)).toBe(TODAY);
});

test('₹1,000 on ₹860 is an excess of ₹140, known before it is saved, and offered back', () => {
  const booking = small.book();
  expect(standingWith(booking, 'payment', '1,000')).toEqual({ kind: 'excess', amount: 14_000 });
  record(booking.id, 100_000);
  expect(likelyAmounts(small.booking(booking.id), 'payment')).toEqual([]);
  expect(likelyAmounts(small.booking(booking.id), 'return')).toEqual([
    { as: 'excess', amount: 14_000 },
    { as: 'held', amount: 100_000 },
  ]);
});

test('no more is returned than is held, whichever entry changes', () => {
  const { id } = small.book();
  const payment = record(id, 30_000);
  const back = record(id, 20_000, { kind: 'return' });
  expect(() => record(id, 15_000, { kind: 'return' })).toThrow(
    'Only ₹100 is held on this booking, so ₹150 cannot be returned',
  );
  expect(() => record(id, 15_000, { id: payment })).toThrow(
    '₹200 has been returned, so what was paid cannot fall to ₹150',
  );
  expect(() => small.apply(deleteEntry(id, 'payment', payment))).toThrow('cannot fall to ₹0');
  record(id, 30_000, { kind: 'return', id: back });
  expect(figuresOf(small.booking(id))).toMatchObject({
    paid: 30_000,
    returned: 30_000,
    standing: { kind: 'balance', amount: 86_000 },
  });
});

test('a collected booking takes payments, and a cancelled one only corrections and returns', () => {
  const collected = small.book({}, 'Collected');
  record(collected.id, 86_000);
  expect(standingOf(small.booking(collected.id)).amount).toBe(0);

  const { id, payments } = small.book({ amount: '300' });
  small.apply(cancelBooking(id, 'Booked'));
  expect(() => record(id, 100)).toThrow('A cancelled booking takes no new payments');
  record(id, 20_000, { id: payments[0]!.id });
  record(id, 5_000, { kind: 'return' });
  expect(standingOf(small.booking(id))).toEqual({ kind: 'kept', amount: 15_000 });
});

test('the 201st payment is refused', () => {
  const { id } = small.book();
  for (let count = 0; count < 200; count += 1) record(id, 1);
  expect(() => record(id, 1)).toThrow('A booking can have at most 200 payments');
  expect(() => small.save({ ...small.reopen(id), amount: '1' })).toThrow(
    'A booking can have at most 200 payments',
  );
});

test.each([
  [{ amount: '' }, 'Amount is required'],
  [{ amount: '0' }, 'Amount must be more than 0'],
  [{ amount: '10000000' }, 'Amount must be at most 99,99,999.99'],
  [{ amount: '1', day: '' }, 'Date is required'],
])('the form refuses %j', (typed, message) =>
  expect(
    entryFormSchema.safeParse({ ...entryValues(TODAY), ...typed }).error?.issues[0]?.message,
  ).toBe(message),
);
