import * as fc from 'fast-check';

import { SmallShop } from 'testing/smallShop';

import { advanceBooking, cancelBooking } from './moves';
import { undoLastMove } from './undo';
import { timelineOf } from '../bookings/status';
import { figuresOf, standingOf } from '../money/bill';
import { STATUSES, type Status } from '../schema/records';
import { Refusal } from '../shop/refusal';

test('undo appends, and cannot follow an undo', () => {
  const small = new SmallShop();
  const { id } = small.book({}, 'Ready');
  small.apply(undoLastMove(id, 'Ready'));
  expect(small.booking(id).statusHistory.map(({ status }) => status)).toEqual([
    'Booked',
    'InProgress',
    'Ready',
    'InProgress',
  ]);
  expect(small.booking(id).lastMove).toBeUndefined();
  expect(timelineOf(small.booking(id)).slice(3)).toMatchObject([
    { status: 'InProgress', stage: 'current', byUndo: true },
    { status: 'Ready', stage: 'future' },
    { status: 'Collected', stage: 'future' },
  ]);
});

test('a cancelled booking keeps its payment and owes nothing until the cancel is undone', () => {
  const small = new SmallShop();
  const { id } = small.book({ amount: '300' });
  small.apply(cancelBooking(id, 'Booked'));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'kept', amount: 30_000 });
  small.apply(undoLastMove(id, 'Cancelled'));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'balance', amount: 56_000 });
});

test.each([
  [30_000, { kind: 'balance', amount: 0 }],
  [10_000, { kind: 'kept', amount: 20_000 }],
])('cancelling with %i returned leaves %j, and undo can take it back', (amount, standing) => {
  const small = new SmallShop();
  const { id } = small.book({ amount: '300' });
  const cancel = cancelBooking(id, 'Booked', { amount, method: 'UPI' });
  small.apply(cancel);
  small.apply(cancel);
  expect(small.booking(id).returns).toMatchObject([{ amount, method: 'UPI' }]);
  expect(standingOf(small.booking(id))).toEqual(standing);
  small.apply(undoLastMove(id, 'Cancelled', 'goes'));
  expect(figuresOf(small.booking(id))).toMatchObject({ returned: 0, standing: { amount: 56_000 } });
});

test('a cancel that returns more than is held does not happen', () => {
  const small = new SmallShop();
  const { id } = small.book({ amount: '300' });
  expect(() => small.apply(cancelBooking(id, 'Booked', { amount: 30_001 }))).toThrow(
    'Only ₹300 is held on this booking, so ₹300.01 cannot be returned',
  );
  expect(small.booking(id).status).toBe('Booked');
});

test('no sequence of moves, undos and stale taps breaks the status rules', () => {
  const ORDER: Status[] = ['Booked', 'InProgress', 'Ready', 'Collected'];
  const MOVES = { advance: advanceBooking, cancel: cancelBooking, undo: undoLastMove };
  const tap = fc.record({
    move: fc.constantFrom('advance', 'advance', 'cancel', 'undo' as const),
    staleFrom: fc.option(fc.constantFrom(...STATUSES), { freq: 2 }),
  });

  fc.assert(
    fc.property(fc.array(tap, { maxLength: 30, size: 'max' }), (taps) => {
      const small = new SmallShop();
      const { id } = small.book();
      const history: Status[] = ['Booked'];
      let mayUndo = false;

      for (const { move, staleFrom } of taps) {
        const status = history.at(-1)!;
        const open = ORDER.slice(0, 3).includes(status);
        const targets = {
          advance: open && ORDER[ORDER.indexOf(status) + 1],
          cancel: open && 'Cancelled',
          undo: mayUndo && history.at(-2),
        };
        const target = targets[move] as Status | false;
        const from = staleFrom ?? status;
        const act = () => small.apply(MOVES[move](id, from));

        const isRepeat = {
          advance: ORDER.includes(from) && ORDER[ORDER.indexOf(from) + 1] === status,
          cancel: status === 'Cancelled',
          undo: !mayUndo,
        }[move];

        if (from === status ? target : isRepeat) act();
        else expect(act).toThrow(Refusal);
        if (from === status && target) {
          history.push(target);
          mayUndo = move !== 'undo';
        }
        expect(small.booking(id).statusHistory.map((entry) => entry.status)).toEqual(history);
        expect(small.booking(id).status).toBe(history.at(-1));
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});
