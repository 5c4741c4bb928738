import { edit, enter } from 'testing/moneyEntries';
import { SmallShop } from 'testing/smallShop';

import { payAccount, splitOf } from './accountPayment';
import { dayBookOf } from './dayBook';
import { debtorsOf, owedToShop } from './dues';
import { accountOf } from '../money/account';
import { deleteRecord } from '../shop/deletion';
import { requireRecord } from '../shop/lookup';

/** Owes ₹1,000 on booking 1, ₹560 on the collected booking 2, and ₹720 on booking 3. */
function owingThreeTimes() {
  const small = new SmallShop();
  small.book({ amount: '260', items: [small.item({ quantity: '3' })] });
  small.book({ amount: '300' }, 'Collected');
  small.book({ amount: '140' }, 'Ready');
  return small;
}

describe('an account', () => {
  test('keeps what is handed over apart from work in hand, and can leave a booking out', () => {
    const { shop, asha } = owingThreeTimes();
    expect(accountOf(shop, asha)).toMatchObject({
      handedOver: 56_000,
      inHand: 172_000,
      outstanding: 228_000,
    });
    expect(accountOf(shop, asha, shop.bookings[2]!.id).outstanding).toBe(156_000);
  });

  test('shows the outstanding, the excess, the difference and what was kept', () => {
    const small = new SmallShop();
    small.book({ amount: '300' });
    small.book();
    small.book({ amount: '2000' });
    const cancelled = small.book({ amount: '300' });
    enter(small, cancelled, 100, { kind: 'return' });
    edit(small, cancelled, {
      status: 'Cancelled',
      statusHistory: [...cancelled.statusHistory, { status: 'Cancelled', at: cancelled.createdAt }],
    });
    expect(accountOf(small.shop, small.asha)).toMatchObject({
      bookings: 4,
      outstanding: 142_000,
      excess: 114_000,
      difference: 28_000,
      kept: 20_000,
    });
  });
});

describe('one sum across bookings', () => {
  const paymentOf = (small: SmallShop, amount: number) =>
    payAccount(small.asha, {
      id: small.newId(),
      amount,
      method: 'UPI',
      day: '2027-03-09',
      note: 'Son',
    });

  test('pays collected bookings first, then by number, as the preview says', () => {
    const small = owingThreeTimes();
    const { shares, stillOutstanding } = splitOf(small.shop, small.asha, 200_000);
    expect(shares.map((share) => [share.booking.number, share.amount, share.stillDue])).toEqual([
      [2, 56_000, 0],
      [1, 100_000, 0],
      [3, 44_000, 28_000],
    ]);
    expect(stillOutstanding).toBe(28_000);

    const { rows } = dayBookOf(small.apply(paymentOf(small, 200_000)), '2027-03-09');
    expect(rows.map(({ entry }) => entry)).toMatchObject(
      [100_000, 56_000, 44_000].map((amount) => ({ amount, method: 'UPI', note: 'Son' })),
    );
  });

  test('leaves alone the bookings that it does not reach', () => {
    const small = owingThreeTimes();
    const before = small.shop.bookings;
    const after = small.apply(paymentOf(small, 56_000)).bookings;
    expect(after.map((booking, position) => booking === before[position])).toEqual([
      true,
      false,
      true,
    ]);
  });

  test.each([10_000, 228_000])('of %d paise saves once when it is sent twice', (amount) => {
    const small = owingThreeTimes();
    const payment = paymentOf(small, amount);
    const once = small.apply(payment);
    expect(small.apply(payment)).toBe(once);
  });

  test('is refused when it is more than is outstanding', () => {
    const small = owingThreeTimes();
    expect(() => small.apply(paymentOf(small, 228_001))).toThrow(
      'Only ₹2,280 is outstanding, so ₹2,280.01 is too much',
    );
  });
});

describe('the dues', () => {
  test('run from the largest down, and follow payments and deletions', () => {
    const small = owingThreeTimes();
    const ravi = small.addCustomer('Ravi Patil', '9000011111');
    const his = small.book({ customerId: ravi }, 'Collected');
    small.book({ customerId: small.addCustomer('Meena Shah', '9000022222'), amount: '900' });
    const names = (...args: [part: 'outstanding' | 'handedOver', query?: string]) =>
      debtorsOf(small.shop, ...args).map(
        ({ id }) => requireRecord(small.shop, 'customers', id).name,
      );

    expect(names('outstanding')).toEqual(['Asha Rao', 'Ravi Patil']);
    expect(names('handedOver')).toEqual(['Ravi Patil', 'Asha Rao']);
    expect(owedToShop(small.shop)).toEqual({
      handedOver: 142_000,
      inHand: 172_000,
      outstanding: 314_000,
    });
    expect(names('outstanding', 'ravi')).toEqual(['Ravi Patil']);

    enter(small, his, 860);
    small.apply(deleteRecord('bookings', small.shop.bookings[1]!.id));
    expect([names('outstanding'), names('handedOver')]).toEqual([['Asha Rao'], []]);
    expect(owedToShop(small.shop)).toEqual({
      handedOver: 0,
      inHand: 172_000,
      outstanding: 172_000,
    });
  });
});
