import { payAccount } from '@/domain/books/accountPayment';
import { saveBooking } from '@/domain/editor/save';
import type { BookingValues } from '@/domain/editor/values';
import { otherAmountTerms } from '@/domain/flow/forms';
import { handOver, takeBackPieces } from '@/domain/flow/handOver';
import { advanceBooking, cancelBooking } from '@/domain/flow/moves';
import { undoLastMove } from '@/domain/flow/undo';
import { saveDiscount } from '@/domain/money/discount';
import { deleteEntry, saveEntry } from '@/domain/money/entries';
import { METHODS, type Booking } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import type { Change } from '@/domain/shop/shop';
import { daysAfter } from '@/domain/values/dates';

import * as ledger from './ledger';
import type { Entry, Line, Order } from './ledger';
import type { Random } from './random';
import type { SmallShop } from './smallShop';

export interface Counter {
  small: SmallShop;
  random: Random;
  orders: Order[];
  listPrice: number;
  /** The ids that the app will be given during this step, in order. */
  ids: string[];
}

export interface Step {
  change: Change;
  /** The orders as the ledger would have them, or undefined if it would refuse. */
  after: Order[] | undefined;
}

type Maker = (counter: Counter) => Step | undefined;
type Outcome = [Change, Order | false | undefined];

const typed = (paise: number) => (paise / 100).toFixed(2);
const kindOf = ({ amount }: Entry) => (amount > 0 ? 'payment' : 'return');

/** Often the very limit or a paisa beside it, where mistakes hide. */
function near(limit: number, random: Random): number {
  const anywhere = 1 + random.below(Math.abs(limit) + 5_000);
  return Math.max(random.pick([limit, limit + 1, limit - 1, anywhere, anywhere, anywhere]), 1);
}

function entryOf(amount: number, { small, random, ids }: Counter) {
  return { id: ids[0]!, amount, method: random.pick(METHODS), day: small.today };
}

const sumIn = ({ amount, method }: ReturnType<typeof entryOf>) => ({
  amount: Math.abs(amount),
  method,
});

function onOrder(
  make: (order: Order, booking: Booking, counter: Counter) => Outcome | undefined,
): Maker {
  return (counter) => {
    const { orders, random, small } = counter;
    const order = random.pick(orders.slice(-4));
    const [change, next] = (order && make(order, small.booking(order.id), counter)) ?? [];
    const isAllowed = next && ledger.isSound(next);
    const after = isAllowed ? orders.map((one) => (one === order ? next : one)) : undefined;
    return change && { change, after };
  };
}

/** Changes the quantities, may drop a line, and adds one. The form and the order get the same. */
function edited(form: BookingValues, order: Order, counter: Counter): Outcome {
  const { small, random, listPrice } = counter;
  const kept = order.lines.filter(() => random.chance(0.85));
  const lines = kept.map((line): Line => {
    const quantity = random.pick([line.quantity, Math.max(line.given, 1), 1 + random.below(4)]);
    const price = quantity > line.quantity && !line.agreed ? listPrice : line.price;
    return { ...line, quantity, price };
  });
  if (lines.length === 0 || random.chance(0.3)) {
    const agreed = random.chance(0.4);
    const price = agreed ? random.below(60_000) : listPrice;
    lines.push({ id: random.uuid(), quantity: 1 + random.below(4), price, agreed, given: 0 });
  }
  const customerId = random.chance(0.8) ? order.customerId : random.pick(small.shop.customers).id;
  let next: Order = { ...order, lines, customerId };
  if (random.chance(0.3)) next.discount = near(ledger.total(next), random);
  const takesMoney = order.status !== 'Cancelled' && random.chance(0.5);
  const advance = { ...entryOf(1 + random.below(90_000), counter), id: form.paymentId };
  if (takesMoney) next = ledger.entered(next, advance);
  if (ledger.isOpen(next) && lines.every(({ quantity, given }) => quantity === given)) {
    next = ledger.moved(next, 'Collected');
  }

  const change = saveBooking({
    ...form,
    customerId,
    items: lines.map(({ id, quantity, price, agreed }) => ({
      ...(form.items.find((item) => item.id === id) ?? small.item({ id })),
      quantity: String(quantity),
      agreedPrice: agreed ? typed(price) : '',
    })),
    discount: typed(next.discount),
    amount: takesMoney ? typed(advance.amount) : '',
    method: advance.method,
  });
  return [change, order.lines.every((line) => line.given === 0 || kept.includes(line)) && next];
}

function moneyEntry(sign: 1 | -1): Maker {
  return onOrder((order, _booking, counter) => {
    const { random, small } = counter;
    const earlier = order.entries.filter(({ amount }) => Math.sign(amount) === sign);
    const corrected = random.chance(0.3) ? random.pick(earlier) : undefined;
    const amount = near(sign > 0 ? ledger.owed(order) : ledger.held(order), random);
    const fresh = entryOf(sign * amount, counter);
    const day = daysAfter(small.today, random.pick([0, 0, 0, -1, -20, 1]));
    const entry = { ...fresh, id: corrected?.id ?? fresh.id, day };
    const isTaken = corrected !== undefined || sign < 0 || order.status !== 'Cancelled';
    return [
      saveEntry(order.id, { ...entry, amount, kind: kindOf(entry) }),
      isTaken && day <= small.today && ledger.entered(order, entry),
    ];
  });
}

function somePieces(lines: Line[], most: (line: Line) => number, random: Random) {
  const pieces = lines
    .map((line) => ({ itemId: line.id, quantity: random.below(most(line) + 1) }))
    .filter(({ quantity }) => quantity > 0);
  return { pieces, byLine: Object.fromEntries(pieces.map((one) => [one.itemId, one.quantity])) };
}

/** What can happen at the counter, each done both to the app and to the ledger. */
export const STEPS: Record<string, Maker> = {
  book: (counter) => {
    const form = counter.small.form({ items: [] });
    const { id, customerId } = form;
    const blank = { id, customerId, status: 'Booked', services: 6_000, discount: 0 };
    const [change, order] = edited(form, { ...blank, lines: [], entries: [] }, counter);
    const after = order && ledger.isSound(order) ? [...counter.orders, order] : undefined;
    return { change, after };
  },
  edit: onOrder((order, { id }, counter) => edited(counter.small.reopen(id), order, counter)),
  discount: onOrder((order, { id }, { random }) => {
    const discount = random.pick([0, random.below(9_000), near(ledger.total(order), random)]);
    return [saveDiscount(id, discount), { ...order, discount }];
  }),
  pay: moneyEntry(1),
  returnMoney: moneyEntry(-1),
  deleteEntry: onOrder((order, { id }, { random }) => {
    const entry = random.pick(order.entries);
    return entry && [deleteEntry(id, kindOf(entry), entry.id), ledger.struckOut(order, [entry.id])];
  }),
  payAccount: (counter) => {
    const { orders, random, small, ids } = counter;
    const customerId = random.pick(small.shop.customers).id;
    const unpaid = orders.filter((one) => one.customerId === customerId && ledger.owed(one) > 0);
    const whole = entryOf(near(ledger.sum(unpaid.map(ledger.owed)), random), counter);
    const paid = new Map<Order, Order>();
    let left = whole.amount;
    for (const order of [
      ...unpaid.filter((one) => !ledger.isOpen(one)),
      ...unpaid.filter(ledger.isOpen),
    ]) {
      const amount = Math.min(left, ledger.owed(order));
      if (amount > 0)
        paid.set(order, ledger.entered(order, { ...whole, id: ids[paid.size]!, amount }));
      left -= amount;
    }
    return {
      change: (shop, context) =>
        payAccount(customerId, { ...whole, id: context.newId() })(shop, context),
      after: left === 0 ? orders.map((one) => paid.get(one) ?? one) : undefined,
    };
  },
  advance: onOrder((order, { id, status }) => [
    advanceBooking(id, status),
    ledger.isOpen(order) && ledger.moved(order, ledger.STAGES[ledger.STAGES.indexOf(status) + 1]!),
  ]),
  handOver: onOrder((order, booking, counter) => {
    const due = ledger.owed(order);
    const entry = entryOf(due < 0 ? due : near(due, counter.random), counter);
    const rest = counter.random.pick(['discount', 'due'] as const);
    const terms =
      due < 0 ? { returned: sumIn(entry) } : otherAmountTerms(booking, { ...sumIn(entry), rest });
    const knockedOff = rest === 'discount' ? Math.max(due - entry.amount, 0) : 0;
    return [
      handOver(booking, terms),
      ledger.isOpen(order) && ledger.moved(order, 'Collected', [entry], knockedOff),
    ];
  }),
  handOverSome: onOrder((order, booking, counter) => {
    const { random } = counter;
    const { pieces, byLine } = somePieces(
      order.lines,
      (line) => line.quantity - line.given,
      random,
    );
    const entry = entryOf(random.pick([0, 1 + random.below(50_000)]), counter);
    if (pieces.length === 0) return undefined;
    return [
      handOver(booking, { pieces, payment: sumIn(entry) }),
      ledger.isOpen(order) && ledger.partlyGiven(order, byLine, entry.amount > 0 ? [entry] : []),
    ];
  }),
  takeBack: onOrder((order, booking, { random }) => {
    const { pieces, byLine } = somePieces(order.lines, ({ given }) => given, random);
    if (pieces.length === 0 || order.status === 'Collected') return undefined;
    const move = order.move?.pieces ? undefined : order.move;
    return [takeBackPieces(booking, pieces), { ...ledger.counted(order, byLine, -1), move }];
  }),
  cancel: onOrder((order, { id, status }, counter) => {
    const entry = entryOf(-near(ledger.held(order), counter.random), counter);
    const entries = counter.random.chance(0.6) ? [entry] : [];
    return [
      cancelBooking(id, status, entries.map(sumIn)[0]),
      ledger.isOpen(order) && ledger.moved(order, 'Cancelled', entries),
    ];
  }),
  undo: onOrder((order, { id, status }, { random }) => {
    const money = random.pick(['stays', 'goes'] as const);
    return [undoLastMove(id, status, money), ledger.undone(order, money === 'goes')];
  }),
  delete: ({ orders, random }) => {
    const order = orders.length > 5 ? random.pick(orders) : undefined;
    const after = orders.filter((one) => one !== order);
    return order && { change: deleteRecord('bookings', order.id), after };
  },
};
