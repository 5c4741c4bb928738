import * as ledger from 'testing/ledger';
import { STEPS, type Counter } from 'testing/ledgerSteps';
import { seededRandom } from 'testing/random';
import { reimported } from 'testing/reimport';
import { SmallShop } from 'testing/smallShop';

import { monthBookOf } from '../books/dayBook';
import { owedToShop } from '../books/dues';
import { applyChange } from '../integrity/applyChange';
import { accountOf } from '../money/account';
import { billOf } from '../money/bill';
import { Refusal } from '../shop/refusal';
import type { Shop } from '../shop/shop';
import { daysAfter } from '../values/dates';

// `npm test` runs this east and west of Greenwich. The days cross a change of the clocks and the end
// of a month, and most steps fall beside midnight, where a day in UTC is not the shop's day.
const TIMES = ['00:00:00', '00:10:00', '12:00:00', '23:59:59.999'];
const MONTHS = ['2027-02', '2027-03', '2027-04'];
const SEEDS = 8;
const STEPS_EACH = 200;

function expectBillsToAgree(shop: Shop, orders: ledger.Order[]) {
  expect(
    shop.bookings.map((booking) => {
      const { lines: _lines, ...figures } = billOf(shop, booking);
      const pieces = booking.items.map(({ given = 0, quantity }) => [given, quantity]);
      return { status: booking.status, figures, pieces };
    }),
  ).toEqual(
    orders.map((order) => ({
      status: order.status,
      figures: ledger.figures(order),
      pieces: order.lines.map(({ given, quantity }) => [given, quantity]),
    })),
  );
  const items = shop.bookings.flatMap((booking) => booking.items);
  expect(items.filter(({ given = 0, quantity }) => given > quantity)).toEqual([]);
}

function expectAccountsToAgree(shop: Shop, orders: ledger.Order[]) {
  const owedOn = (some: ledger.Order[]) => {
    const due = (order: ledger.Order) => Math.max(ledger.owed(order), 0);
    return {
      outstanding: ledger.sum(some.map(due)),
      inHand: ledger.sum(some.filter(ledger.isOpen).map(due)),
    };
  };
  expect(owedToShop(shop)).toMatchObject(owedOn(orders));
  for (const { id } of shop.customers) {
    const theirs = orders.filter(({ customerId }) => customerId === id);
    expect(accountOf(shop, id)).toMatchObject({
      ...owedOn(theirs),
      difference: ledger.sum(theirs.map(ledger.owed)),
      kept: ledger.sum(theirs.filter(({ status }) => status === 'Cancelled').map(ledger.held)),
    });
  }
}

function expectDayBooksToAgree(shop: Shop, orders: ledger.Order[]) {
  const expected: Record<string, number> = {};
  for (const { day, method, amount } of orders.flatMap(({ entries }) => entries)) {
    expected[`${day} ${method}`] = (expected[`${day} ${method}`] ?? 0) + amount;
  }
  const days = MONTHS.flatMap((month) => monthBookOf(shop, month).days);
  const shown = days.flatMap(({ day, byMethod }) =>
    byMethod.map(({ method, amount }) => [`${day} ${method}`, amount] as const),
  );
  const apartFromNil = (sums: (readonly [string, number])[]) =>
    Object.fromEntries(sums.filter(([, amount]) => amount !== 0));
  expect(apartFromNil(shown)).toEqual(apartFromNil(Object.entries(expected)));
  expect(ledger.sum(days.map(({ net }) => net))).toBe(ledger.sum(orders.map(ledger.held)));
}

function expectToAgree(shop: Shop, orders: ledger.Order[]) {
  expectBillsToAgree(shop, orders);
  expectAccountsToAgree(shop, orders);
  expectDayBooksToAgree(shop, orders);
}

/** Whether the step was saved, where there was one to try. */
function tryStep(name: string, counter: Counter): boolean | undefined {
  const { small, random } = counter;
  counter.ids = Array.from({ length: counter.orders.length + 1 }, random.uuid);
  const step = STEPS[name]!(counter);
  if (!step) return undefined;

  const ids = [...counter.ids];
  const now = new Date(`${small.today}T${random.pick(TIMES)}`).toISOString();
  const context = { now, today: small.today, newId: () => ids.shift()! };
  const save = () => applyChange(small.shop, step.change, context);
  if (step.after) [small.shop, counter.orders] = [save(), step.after];
  else expect(save).toThrow(Refusal);
  return step.after !== undefined;
}

test('bills, accounts, day books and pieces agree with a ledger kept apart', async () => {
  const names = Object.keys(STEPS);
  const timesSaved = Object.fromEntries(names.map((name) => [name, 0]));

  for (let seed = 1; seed <= SEEDS; seed += 1) {
    const small = new SmallShop();
    small.addCustomer('Meena Shah', '9000033333');
    const random = seededRandom(seed * 7_919);
    const counter: Counter = { small, random, orders: [], listPrice: 40_000, ids: [] };

    for (let count = 1; count <= STEPS_EACH; count += 1) {
      if (count % 8 === 0) small.today = daysAfter(small.today, 1);
      if (count % 30 === 0) {
        counter.listPrice = random.below(70_000);
        small.editPrice('stitchingPackages', small.shirtBasic, { price: counter.listPrice });
      }
      const name = random.pick([...names, 'book', 'edit', 'undo', 'handOverSome']);
      if (tryStep(name, counter)) timesSaved[name]! += 1;
      expectToAgree(small.shop, counter.orders);
      if (count % 20 === 0) {
        small.shop = await reimported(small.shop);
        expectToAgree(small.shop, counter.orders);
      }
    }
  }
  expect(names.filter((name) => timesSaved[name]! < 5)).toEqual([]);
});
