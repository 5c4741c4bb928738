import { SmallShop } from 'testing/smallShop';

import { otherAmountSchema, otherAmountTerms, piecesFormSchema, piecesValues } from './forms';
import { handOver, takeBackPieces, type HandOver } from './handOver';
import { advanceBooking, cancelBooking } from './moves';
import { moneyOfLastMove, undoLastMove } from './undo';
import { givenSummary, piecesWithShop } from '../bookings/pieces';
import { figuresOf } from '../money/bill';
import { saveDiscount } from '../money/discount';
import { deleteEntry, saveEntry } from '../money/entries';

let small: SmallShop;
let id: string;
beforeEach(() => {
  small = new SmallShop();
  id = small.book({ amount: '300' }, 'Ready').id;
});

const latest = () => small.booking(id);
const give = (terms?: HandOver) => small.apply(handOver(latest(), terms));
const giveFor = (amount: string, rest: string) =>
  give(otherAmountTerms(latest(), otherAmountSchema.parse({ amount, rest, method: 'UPI' })));
const undo = (money: 'stays' | 'goes') => small.apply(undoLastMove(id, latest().status, money));
const balance = (amount: number) => ({ standing: { kind: 'balance', amount } });

test('the balance is taken once, however often the answer is tapped', () => {
  const change = handOver(latest(), { payment: { amount: 56_000, method: 'UPI' } });
  small.apply(change);
  small.apply(change);
  expect(latest()).toMatchObject({
    status: 'Collected',
    payments: [{ amount: 30_000 }, { amount: 56_000, method: 'UPI' }],
  });
});

test('an answer about a booking that has since changed is refused', () => {
  const change = handOver(latest(), { payment: { amount: 56_000 } });
  small.apply(saveDiscount(id, 100));
  expect(() => small.apply(change)).toThrow('The balance has changed');
  small.apply(cancelBooking(id, 'Ready'));
  expect(() => small.apply(change)).toThrow('This booking has changed');
  expect(() => give()).toThrow('Only an active booking can be handed over');
});

test.each([
  ['500', 'discount', { discount: 6_000, paid: 80_000, ...balance(0) }],
  ['500', 'due', { discount: 0, paid: 80_000, ...balance(6_000) }],
  ['0', 'discount', { discount: 56_000, paid: 30_000, ...balance(0) }],
  ['600', 'discount', { discount: 0, standing: { kind: 'excess', amount: 4_000 } }],
])('₹%s given against ₹560, the rest as %s', (amount, rest, figures) => {
  giveFor(amount, rest);
  expect(latest().status).toBe('Collected');
  expect(figuresOf(latest())).toMatchObject(figures);
});

test('an excess of ₹140 is returned with the clothes', () => {
  small.apply(saveEntry(id, { kind: 'payment', id: small.newId(), amount: 70_000 }));
  give({ returned: { amount: 14_000, method: 'Cash' } });
  expect(figuresOf(latest())).toMatchObject({ paid: 100_000, returned: 14_000, ...balance(0) });
  undo('goes');
  expect(figuresOf(latest()).standing).toEqual({ kind: 'excess', amount: 14_000 });
});

describe('undoing a hand-over of ₹500 and a further ₹40 off', () => {
  beforeEach(() => {
    small.apply(saveDiscount(id, 2_000));
    giveFor('500', 'discount');
  });

  test('names only the money that came with it', () =>
    expect(moneyOfLastMove(latest())).toMatchObject({
      entries: [{ kind: 'payment', amount: 50_000 }],
      discount: 4_000,
    }));

  test.each([
    ['goes', { discount: 2_000, paid: 30_000, ...balance(54_000) }],
    ['stays', { discount: 6_000, paid: 80_000, ...balance(0) }],
  ] as const)('its money %s', (money, figures) => {
    undo(money);
    expect(latest().status).toBe('Ready');
    expect(figuresOf(latest())).toMatchObject(figures);
  });

  test('has nothing to ask once that money was put right by hand', () => {
    small.apply(deleteEntry(id, 'payment', latest().payments[1]!.id));
    small.apply(saveDiscount(id, 1_000));
    expect(moneyOfLastMove(latest())).toBeUndefined();
  });

  test('cannot remove money that was returned since', () => {
    small.apply(saveEntry(id, { kind: 'return', id: small.newId(), amount: 40_000 }));
    expect(() => undo('goes')).toThrow('₹400 has been returned');
  });
});

test('a booking that was never marked passes over its stages, and one undo goes all the way', () => {
  id = small.book().id;
  give();
  undo('stays');
  expect(latest().statusHistory.map(({ at: _at, ...change }) => change)).toEqual([
    { status: 'Booked' },
    { status: 'InProgress', passedOver: true },
    { status: 'Ready', passedOver: true },
    { status: 'Collected' },
    { status: 'Booked', byUndo: true },
  ]);
});

describe('three shirts and two trousers', () => {
  beforeEach(() => {
    const trousers = { garmentTypeId: small.trouser, packageId: small.trouserBasic, quantity: '2' };
    id = small.book({ items: [small.item({ quantity: '3' }), small.item(trousers)] }).id;
  });

  function choose(counts: string[], amount = '') {
    const offered = piecesWithShop(latest());
    return piecesFormSchema(offered).safeParse({ ...piecesValues(offered), counts, amount });
  }

  test('go two and then the rest, and the last piece collects the booking', () => {
    const change = handOver(latest(), choose(['0', '2'], '500').data);
    small.apply(change);
    small.apply(change);
    expect(givenSummary(latest())).toBe('2 of 5 given');
    expect(latest()).toMatchObject({ status: 'Booked', payments: [{ amount: 50_000 }] });
    expect(piecesWithShop(latest())).toEqual([{ itemId: latest().items[0]!.id, quantity: 3 }]);

    give(choose(['3']).data);
    expect(latest().status).toBe('Collected');
    expect(givenSummary(latest())).toBeUndefined();
    undo('stays');
    expect(givenSummary(latest())).toBe('2 of 5 given');
  });

  test('an early hand-over is undone with its money, and leaves no mark', () => {
    const before = latest();
    give(choose(['1', '1'], '500').data);
    undo('goes');
    expect(latest()).toEqual(before);
  });

  test('pieces can be taken back after later moves, and never twice', () => {
    const shirt = choose(['1', '']).data!.pieces;
    give({ pieces: shirt });
    give({ pieces: shirt });
    small.apply(takeBackPieces(latest(), shirt));
    expect(() => undo('stays')).toThrow('Only the last status change can be undone');
    small.apply(advanceBooking(id, 'Booked'));
    small.apply(takeBackPieces(latest(), shirt));
    expect(givenSummary(latest())).toBeUndefined();
    expect(latest().lastMove).toEqual({ from: 'Booked' });
  });

  test.each([
    [['0', ''], 0, 'Choose at least one piece'],
    [['1', '3'], 1, 'Pieces must be from 0 to 2'],
    [['1.5', '0'], 0, 'Pieces must be a whole number from 0 to 3'],
  ])('the counts %j are refused', (counts, position, message) =>
    expect(choose(counts).error?.issues).toMatchObject([{ path: ['counts', position], message }]),
  );
});
