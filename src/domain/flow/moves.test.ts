import * as fc from 'fast-check';

import { SmallShop } from 'testing/smallShop';

import { advanceBooking, cancelBooking, collectWithBalance, undoLastStatus } from './moves';
import { timelineOf } from '../bookings/status';
import { standingOf } from '../money/pricing';
import { STATUSES, type Status } from '../schema/records';
import { Refusal } from '../shop/refusal';

test('undo appends, and cannot follow an undo', () => {
  const small = new SmallShop();
  const { id } = small.book({}, 'Ready');
  small.apply(undoLastStatus(id, 'Ready'));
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

test('collecting takes the balance once, and only the balance that was shown', () => {
  const small = new SmallShop();
  const { id } = small.book({ amount: '300' }, 'Ready');
  expect(() => small.apply(collectWithBalance(id, 86_000))).toThrow('The balance has changed');
  small.apply(collectWithBalance(id, 56_000));
  small.apply(collectWithBalance(id, 56_000));
  expect(small.booking(id)).toMatchObject({
    status: 'Collected',
    payments: [{ amount: 30_000 }, { amount: 56_000 }],
  });
  small.apply(undoLastStatus(id, 'Collected'));
  expect(small.booking(id)).toMatchObject({ status: 'Ready', payments: { length: 2 } });
});

test('a cancelled booking keeps its payment and owes nothing until the cancel is undone', () => {
  const small = new SmallShop();
  const { id } = small.book({ amount: '300' });
  small.apply(cancelBooking(id, 'Booked'));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'kept', amount: 30_000 });
  small.apply(undoLastStatus(id, 'Cancelled'));
  expect(standingOf(small.booking(id))).toEqual({ kind: 'balance', amount: 56_000 });
});

test('no sequence of moves, undos and stale taps breaks the status rules', () => {
  const ORDER: Status[] = ['Booked', 'InProgress', 'Ready', 'Collected'];
  const MOVES = { advance: advanceBooking, cancel: cancelBooking, undo: undoLastStatus };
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

        if (from === status && !target) expect(act).toThrow(Refusal);
        else act();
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
