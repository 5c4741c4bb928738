import { PaperShop } from 'testing/paperShop';
import { SmallShop, TODAY } from 'testing/smallShop';

import { paperAsHtml } from './asHtml';
import { paperAsText, smsLink } from './asText';
import { paperFor, type PaperRequest } from './request';
import { chooseSlipSize, sizeInUse } from './sizes';
import { saveCustomer } from '../customers/form';

const FONTS = { titles: 'a', regular: 'b', medium: 'c' };

const paper = ({ shop }: SmallShop, request: PaperRequest) => paperFor(shop, request, TODAY)!;
const text = (small: SmallShop, request: PaperRequest) => paperAsText(paper(small, request));

function rename(small: SmallShop, name: string) {
  small.apply(saveCustomer({ id: small.asha, name, phone: '9000054321' }));
}

test('a slip has the bill and each amount, and no note, measurement, tailor or other booking', () => {
  const small = new PaperShop();
  small.book();
  expect(text(small, { kind: 'slip', bookingId: small.bookingId })).toBe(
    `Needle & Co
12 Market Road
Pune
02012345678

Booking 1 · Old bill B-114
Customer: Asha Rao
Booked: 10 Mar 2027
Trial: Sun, 14 Mar 2027
Due: Wed, 17 Mar 2027
Pieces: 1 of 2 given

Shirt · Shirt basic · 2 × ₹400 · 1 given · ₹800
Button fitting · 2 × ₹30 · ₹60

Estimated total ₹860
Discount ₹60
Paid ₹300
Returned ₹50
Balance ₹550
As on 10 Mar 2027

Received at shop · 10 Mar 2027 · UPI · ₹300
Returned · 10 Mar 2027 · Cash · ₹50

Please bring this slip.`,
  );
});

test('the slip of a plain booking has no empty row, and keeps the name that was priced', () => {
  const small = new SmallShop();
  const { id } = small.book();
  small.editPrice('stitchingPackages', small.shirtBasic, { name: 'Renamed', price: 99_900 });
  const slip = text(small, { kind: 'slip', bookingId: id });
  expect(slip).toContain('Shirt · Shirt basic · 2 × ₹400 · ₹800');
  expect(slip).toMatch(/Estimated total ₹860\nPaid ₹0\nBalance ₹860\nAs on 10 Mar 2027$/);
});

test('a job ticket has what the cutter needs, and no money or phone', () => {
  const small = new PaperShop();
  const ticket = paper(small, { kind: 'ticket', bookingId: small.bookingId });
  expect(ticket.phone).toBeUndefined();
  expect(paperAsText(ticket)).toBe(
    `Job ticket

Booking 1 · Old bill B-114
Name: Asha
Trial: Sun, 14 Mar 2027
Due: Wed, 17 Mar 2027

#1, item 1 · Shirt × 2
For: Rohan
Tailor: Salim
Fabric: Ivory linen
Notes: Two pockets
Length 29
Chest 40½
Stomach 36
Hip 41
Shoulder 17¾
Sleeve 24⅛
Cuff 9½
Neck 15½
Measured 1 Mar 2027, in inches

Also to do
Button fitting × 2`,
  );
});

test.each([
  ['Mrs. Asha Rao', 'Asha'],
  ['K. S. Ravi', 'Ravi'],
  ['9000011111 Ravi', 'Ravi'],
  ['श्रीमती सुनीता शर्मा', 'सुनीता'],
])('a ticket calls %s by the name %s', (name, first) => {
  const small = new PaperShop();
  rename(small, name);
  expect(text(small, { kind: 'ticket', bookingId: small.bookingId })).toContain(`Name: ${first}\n`);
});

test('open orders lists every active booking by due date', () => {
  const small = new PaperShop();
  small.book({ dueDate: '2027-03-12', amount: '1000' }, 'Ready');
  small.book({}, 'Collected');
  expect(text(small, { kind: 'openOrders' })).toBe(
    `Open orders
Needle & Co · 2 bookings, as on 10 Mar 2027

Due Fri, 12 Mar 2027
#2 · Asha Rao · 9000054321 · Shirt × 2 · Ready · Advance excess ₹140

Due Wed, 17 Mar 2027
#1 · Old bill B-114 · Asha Rao · 9000054321 · Shirt × 2 · 1 of 2 given · Booked · Balance ₹550`,
  );
});

test('the ready message names the pieces that wait, and the balance', () => {
  const small = new PaperShop();
  expect(text(small, { kind: 'ready', bookingId: small.bookingId })).toBe(
    `Dear Asha Rao

Your order is ready to collect.
Booking 1 · Old bill B-114: Shirt × 1
Balance ₹550

Needle & Co
02012345678`,
  );
});

test('a reminder lists what is owed, clothes handed over first, and any money that the shop holds', () => {
  const small = new SmallShop();
  small.book();
  small.book({ amount: '300' }, 'Collected');
  small.book({ amount: '1000' });
  expect(text(small, { kind: 'reminder', customerId: small.asha })).toBe(
    `Dear Asha Rao

This is a reminder of what is due at the shop, as on 10 Mar 2027.
Booking 2 · Collected · ₹560
Booking 1 · Booked · ₹860
Total due ₹1,420
Advance excess held for you ₹140`,
  );
});

test('a paper about a deleted record is absent', () => {
  const { shop } = new SmallShop();
  expect(paperFor(shop, { kind: 'slip', bookingId: 'gone' }, TODAY)).toBeUndefined();
  expect(paperFor(shop, { kind: 'reminder', customerId: 'gone' }, TODAY)).toBeUndefined();
});

test("users' text stays text in the page, the link and the file name", () => {
  const name = '<b>A</b> & "B" ../?body=#1';
  const small = new PaperShop();
  rename(small, name);
  const slip = paper(small, { kind: 'slip', bookingId: small.bookingId });

  const page = paperAsHtml(slip, 'A5', FONTS);
  expect(page).toContain('&lt;b&gt;A&lt;/b&gt; &amp; &quot;B&quot;');
  expect(page).not.toContain('<b>');
  expect(slip.fileName).toBe('booking-1-slip');

  const link = new URL(smsLink(slip.phone!, paperAsText(slip), 'android'));
  expect(link.pathname).toBe('9000054321');
  expect([...link.searchParams]).toEqual([['body', paperAsText(slip)]]);
  expect(smsLink('+919000054321', 'a b', 'ios')).toBe('sms:+919000054321&body=a%20b');
});

test('the chosen roll is remembered for slips, and open orders stay on A4', () => {
  const small = new PaperShop();
  const sizeOf = (request: PaperRequest) =>
    sizeInUse(paper(small, request).sizes, small.shop.settings);
  const { bookingId } = small;
  expect(sizeOf({ kind: 'slip', bookingId })).toBe('A5');
  small.apply(chooseSlipSize('roll58'));
  expect(sizeOf({ kind: 'ticket', bookingId })).toBe('roll58');
  expect(sizeOf({ kind: 'openOrders' })).toBe('A4');
  expect(sizeOf({ kind: 'ready', bookingId })).toBeUndefined();
});

test('an Urdu garment or currency symbol leaves the figures beside it in their order', () => {
  const small = new PaperShop();
  small.apply(({ settings, garmentTypes }) => ({
    settings: { ...settings, currencySymbol: 'د.إ' },
    garmentTypes: garmentTypes.map((type) =>
      type.id === small.shirt ? { ...type, name: 'قمیض' } : type,
    ),
  }));
  const { bookingId } = small;
  expect(text(small, { kind: 'ticket', bookingId })).toContain('\u2068قمیض\u2069 × 2');
  expect(text(small, { kind: 'slip', bookingId })).toContain('2 × \u200e\u2068د.إ400\u2069');
});
