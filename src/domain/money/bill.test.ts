import { SmallShop } from 'testing/smallShop';

import { billOf, figureRows, figuresOf } from './bill';
import { saveDiscount, standingWithDiscount } from './discount';
import { bookingProblem } from './soundness';
import type { Booking } from '../schema/records';
import { formatMoney, moneyAsTyped } from '../values/format';

let small: SmallShop;
let booking: Booking;
beforeEach(() => {
  small = new SmallShop();
  booking = small.book({ amount: '300' });
});

test('a booking with nothing new has the lines and rows of the plain estimate', () => {
  const bill = billOf(small.shop, booking);
  expect(bill.lines).toMatchObject([
    { name: 'Shirt basic', garment: 'Shirt', quantity: 2, price: 40_000, amount: 80_000 },
    { name: 'Button fitting', quantity: 2, price: 3_000, amount: 6_000 },
  ]);
  expect(figureRows(bill)).toEqual([
    { label: 'Estimated total', amount: 86_000 },
    { label: 'Paid', amount: 30_000 },
  ]);
  expect(bill).toMatchObject(figuresOf(booking));
});

test('a discount of ₹60 leaves the total alone and ₹500 due, until it is removed', () => {
  expect(standingWithDiscount(booking, '60')).toEqual({ kind: 'balance', amount: 50_000 });
  small.apply(saveDiscount(booking.id, 6_000));
  expect(figuresOf(small.booking(booking.id))).toEqual({
    total: 86_000,
    discount: 6_000,
    paid: 30_000,
    returned: 0,
    standing: { kind: 'balance', amount: 50_000 },
  });
  small.apply(saveDiscount(booking.id, 0));
  expect(small.booking(booking.id)).toEqual(booking);
});

test('a discount may be the whole total, and no more', () => {
  expect(() => small.apply(saveDiscount(booking.id, 86_001))).toThrow(
    'A discount of ₹860.01 is more than the total of ₹860',
  );
  small.apply(saveDiscount(booking.id, 86_000));
  expect(figuresOf(small.booking(booking.id)).standing).toEqual({ kind: 'excess', amount: 30_000 });
});

test('a negative amount has one sign, in front', () => {
  expect(formatMoney(-15_050, '₹')).toBe('-₹150.50');
  expect(formatMoney(-12_345_600, '₹')).toBe('-₹1,23,456');
  expect(moneyAsTyped(-5)).toBe('-0.05');
});

describe('an unsound booking', () => {
  const returnOf = (amount: number, bookingId = booking.id) => ({
    returns: [{ id: small.newId(), bookingId, amount, returnedAt: booking.createdAt }],
  });

  test.each<[string, () => Partial<Booking>]>([
    ['Its discount is more than its total', () => ({ discount: 86_001 })],
    ['More was returned on it than was paid', () => returnOf(30_001)],
    ['belongs to another booking', () => returnOf(1, small.newId())],
    ['More pieces were given', () => ({ items: [{ ...booking.items[0]!, given: 3 }] })],
    ['Its last move does not lead', () => ({ lastMove: { from: 'Ready' } })],
    ['Its last move does not lead', () => ({ lastMove: { from: 'Booked' } })],
  ])('%s', (problem, fault) => {
    expect(bookingProblem(booking)).toBeUndefined();
    expect(bookingProblem({ ...booking, ...fault() })).toContain(problem);
  });
});
