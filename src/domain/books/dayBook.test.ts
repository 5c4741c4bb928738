import { parse } from 'papaparse';

import { generateShop } from 'testing/generateShop';
import { edit, enter } from 'testing/moneyEntries';
import { SmallShop, TODAY } from 'testing/smallShop';

import { dayBookOf, hasDayBook, monthBookOf } from './dayBook';
import { monthCsv } from './monthCsv';
import { dayOfInstant, daysAfter } from '../values/dates';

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
