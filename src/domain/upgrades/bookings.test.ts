import { SmallShop } from 'testing/smallShop';

import { bookingToFormat2 } from './bookings';
import { moneyOfLastMove } from '../flow/undo';
import { figuresOf } from '../money/bill';
import { bookingProblem } from '../money/soundness';
import type { Booking, Status } from '../schema/records';

const small = new SmallShop();
const saved = small.book();
const hour = (count: number) => `2027-03-10T0${count}:00:00.000Z`;

function upgraded(statuses: Status[], payments: { note?: string; receivedAt?: string }[] = []) {
  const old: Booking = {
    ...saved,
    items: saved.items.map((item) => ({ ...item, packageName: undefined })),
    status: statuses.at(-1)!,
    statusHistory: statuses.map((status, position) => ({ status, at: hour(position) })),
    payments: payments.map((payment) => ({
      id: small.newId(),
      bookingId: saved.id,
      amount: 100,
      receivedAt: hour(0),
      ...payment,
    })),
  };
  const booking = bookingToFormat2(old, small.shop);
  expect(figuresOf(booking)).toEqual(figuresOf(old));
  expect(bookingProblem(booking)).toBeUndefined();
  return booking;
}

test("an item gains its package's name", () =>
  expect(upgraded(['Booked']).items[0]?.packageName).toBe('Shirt basic'));

test.each([
  ['Cash', 'Cash'],
  ['CASH', 'Cash'],
  ['upi at the counter', 'UPI'],
  ['UPI', undefined],
  ['Cash, will pay the rest by UPI', undefined],
  [undefined, undefined],
])('the note %j gives the method %j, and stays', (note, method) => {
  const [payment] = upgraded(['Booked'], [{ note }]).payments;
  expect([payment?.note, payment?.method]).toEqual([note, method]);
});

test.each<[Status[], number[], Status | undefined]>([
  [['Booked'], [], undefined],
  [['Booked', 'InProgress'], [], 'Booked'],
  [['Booked', 'InProgress', 'Booked'], [2], undefined],
  [['Booked', 'Cancelled', 'Booked', 'InProgress', 'Cancelled'], [2], 'InProgress'],
  [['Booked', 'InProgress', 'Ready', 'Collected', 'Ready'], [4], undefined],
])('the history %j has undos at %j, and can go back to %j', (statuses, undos, from) => {
  const { statusHistory, lastMove } = upgraded(statuses);
  expect(statusHistory.flatMap(({ byUndo }, position) => (byUndo ? [position] : []))).toEqual(
    undos,
  );
  expect(lastMove?.from).toBe(from);
});

test('undo asks about the balance that an old hand-over took, and never about the advance', () => {
  const statuses: Status[] = ['Booked', 'InProgress', 'Ready', 'Collected'];
  expect(moneyOfLastMove(upgraded(statuses, [{}]))).toBeUndefined();
  expect(moneyOfLastMove(upgraded(statuses, [{}, { receivedAt: hour(3) }]))?.entries).toMatchObject(
    [{ at: hour(3) }],
  );
});
