import { parse } from 'papaparse';

import { generateShop } from 'testing/generateShop';
import { SmallShop, TODAY } from 'testing/smallShop';

import { payAccount, splitOf } from './accountPayment';
import { dayBookOf, hasDayBook, monthBookOf } from './dayBook';
import { debtorsOf, owedToShop } from './dues';
import { monthCsv } from './monthCsv';
import { updateBooking } from '../bookings/update';
import { accountOf } from '../money/account';
import { saveEntry, type EntryInput } from '../money/entries';
import type { Booking } from '../schema/records';
import { deleteRecord } from '../shop/deletion';
import { requireRecord } from '../shop/lookup';
import { dayOfInstant, daysAfter } from '../values/dates';

function enter(small: SmallShop, booking: Booking, rupees: number, more: Partial<EntryInput> = {}) {
  const entry = { kind: 'payment', id: small.newId(), method: 'Cash', ...more } as const;
  small.apply(saveEntry(booking.id, { ...entry, amount: Math.round(rupees * 100) }));
  return entry.id;
}

function edit(small: SmallShop, { id }: Booking, fields: Partial<Booking>) {
  small.apply(updateBooking(id, (booking) => ({ ...booking, ...fields })));
}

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

describe('the day book', () => {
  test('totals each method less its returns, and keeps an advance on the day it was taken', () => {
    const small = new SmallShop();
    const booking = small.book();
    enter(small, booking, 300, { day: '2027-03-08' });
    enter(small, booking, 300, { kind: 'return' });
    enter(small, booking, 200, { method: 'UPI' });
    enter(small, booking, 50, { method: undefined });
    expect(dayBookOf(small.shop, '2027-03-08').net).toBe(30_000);
    expect(dayBookOf(small.shop, TODAY)).toMatchObject({
      byMethod: [
        { method: 'Cash', amount: -30_000 },
        { method: 'UPI', amount: 20_000 },
        { method: undefined, amount: 5_000 },
      ],
      received: 25_000,
      returned: 30_000,
      net: -5_000,
    });
  });

  test('follows an entry that is moved to another day', () => {
    const small = new SmallShop();
    const booking = small.book();
    const id = enter(small, booking, 300);
    expect(dayBookOf(small.shop, TODAY).net).toBe(30_000);
    enter(small, booking, 300, { id, day: '2027-02-01' });
    expect([TODAY, '2027-02-01'].map((day) => dayBookOf(small.shop, day).net)).toEqual([0, 30_000]);
  });

  test('puts an imported time on its local day, whatever its offset', () => {
    const small = new SmallShop();
    const booking = small.book();
    const times = ['2027-02-28', '2027-03-01', '2027-03-14', '2027-03-31', '2027-04-01'].flatMap(
      (day) =>
        ['00:00:00', '23:59:59.999'].flatMap((time) =>
          ['', 'Z', '+05:30', '+23:59', '-23:59'].map((offset) => `${day}T${time}${offset}`),
        ),
    );
    edit(small, booking, {
      payments: times.map((receivedAt) => ({
        id: small.newId(),
        bookingId: booking.id,
        amount: 1,
        receivedAt,
      })),
    });
    const on = (prefix: string) => times.filter((time) => dayOfInstant(time).startsWith(prefix));
    for (let day = '2027-02-25'; day < '2027-04-05'; day = daysAfter(day, 1)) {
      expect(
        dayBookOf(small.shop, day)
          .rows.map(({ entry }) => entry.at)
          .sort(),
      ).toEqual(on(day).sort());
    }
    expect(monthBookOf(small.shop, '2027-03').net).toBe(on('2027-03').length);
  });

  test('a month is made of the books of its days', () => {
    const shop = generateShop(600, 4, TODAY);
    const days = Array.from({ length: 28 }, (_, day) =>
      dayBookOf(shop, daysAfter('2027-02-01', day)),
    );
    const month = monthBookOf(shop, '2027-02');
    expect(month.days).toEqual(days);
    expect(month.net).toBe(days.reduce((sum, { net }) => sum + net, 0));
  });

  test('a half-typed date has no book', () => {
    expect(['', '0002-03-10', '20277-03-10', '9999-12-31', TODAY].map(hasDayBook)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  });
});

describe("a month's CSV", () => {
  test('lists each entry, with returns below 0 and no time on what was dated afterwards', () => {
    const small = new SmallShop();
    const booking = small.book({ customerId: small.addCustomer('सुनीता, "Didi"', '9000011111') });
    edit(small, booking, { oldBillNumber: 'B-17' });
    enter(small, booking, 649.55, { day: '2027-03-01', method: undefined, note: 'By her son' });
    enter(small, booking, 1, { day: '2027-02-28' });
    enter(small, booking, 140, { kind: 'return', method: 'UPI' });
    expect(monthCsv(small.shop, '2027-03')).toEqual({
      name: 'day-book-2027-03.csv',
      mediaType: 'text/csv',
      text: [
        '\ufeffdate,time,booking,old bill number,customer,kind,method,amount,note',
        '2027-03-01,,1,B-17,"सुनीता, ""Didi""",payment,Not noted,649.55,By her son',
        '2027-03-10,12:00,1,B-17,"सुनीता, ""Didi""",return,UPI,-140,',
      ].join('\r\n'),
    });
  });

  test.each(['=1+1', '+91', '-5', '@SUM(A1)', '=1\n+1'])('keeps %j as text', (text) => {
    const small = new SmallShop();
    const booking = small.book({ customerId: small.addCustomer(text, '9000011111') });
    edit(small, booking, { oldBillNumber: text });
    enter(small, booking, 1, { note: text });
    const [, line] = parse<string[]>(monthCsv(small.shop, '2027-03').text).data;
    expect(line!.filter((cell) => cell === `'${text}`)).toHaveLength(3);
  });
});
