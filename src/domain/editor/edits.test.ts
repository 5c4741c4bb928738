import { SmallShop } from 'testing/smallShop';

import { customisationSummary } from './customisations';
import { draftSchema, draftWarning } from './drafts';
import { estimateOf } from './estimate';
import { itemRemoval, replacement, serviceRemoval, undone } from './removals';
import { saveBooking } from './save';
import { bookingValues, repeatedLines } from './values';
import { workAhead } from './workload';
import { handOver } from '../flow/handOver';
import { deleteRecord } from '../shop/deletion';
import { upgradeDraft } from '../upgrades/upgrades';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

test('an untouched form is not incomplete', () => {
  expect(estimateOf(bookingValues(small), small.shop)).toMatchObject({
    total: 0,
    incomplete: false,
  });
});

test('a summary says a noun or a unit once', () => {
  const item = small.item({ collar: 'Mandarin collar', cuff: 'French', fabricMetres: '3.25 m' });
  expect(customisationSummary(item)).toBe('Mandarin collar · French cuff · 3.25 m');
});

test('an edit saves only what it changed, onto the booking as it now stands', () => {
  const { id } = small.book({ items: [small.item(), small.item({ fabric: 'Gone' })] });
  const [opened, other] = [small.reopen(id), small.reopen(id)];
  const items = [{ ...other.items[0]!, design: 'Plain' }, small.item({ fabric: 'Added' })];
  small.save({ ...other, items, notes: 'Theirs', discount: '60' });

  const mine = [{ ...opened.items[0]!, fabric: 'Linen' }, opened.items[1]!];
  small.apply(saveBooking({ ...opened, items: mine, dueTime: '17:30' }, opened));
  expect(small.booking(id)).toMatchObject({
    notes: 'Theirs',
    discount: 6_000,
    dueTime: '17:30',
    items: [{ fabric: 'Linen', design: 'Plain' }, { fabric: 'Added' }],
  });
});

test('an edit does not bring back a deleted booking', () => {
  const form = small.reopen(small.book().id);
  small.apply(deleteRecord('bookings', form.id));
  expect(() => small.save(form)).toThrow('has been deleted');
});

describe('with 2 of 5 shirts given, and a trouser still to come', () => {
  const open = () => small.reopen(small.shop.bookings[0]!.id);
  const shirts = (quantity: string) => ({ ...open().items[0]!, quantity });
  beforeEach(() => {
    const trouser = small.item({ garmentTypeId: small.trouser, packageId: small.trouserBasic });
    const booking = small.book({ items: [small.item({ quantity: '5' }), trouser] });
    small.apply(handOver(booking, { pieces: [{ itemId: booking.items[0]!.id, quantity: 2 }] }));
  });

  test('the shirts cannot go below 2, or be removed', () => {
    expect(() => small.save({ ...open(), items: [shirts('1')] })).toThrow(
      'Quantity cannot be less than the 2 already given',
    );
    const without = { ...open(), items: open().items.slice(1) };
    expect(() => small.save(without)).toThrow('cannot be removed');
    small.apply(saveBooking(without, open()));
    expect(open().items).toHaveLength(2);
  });

  test('the booking is collected once nothing is left to give', () => {
    expect(small.save({ ...open(), items: [shirts('2'), open().items[1]!] }).status).toBe('Booked');
    expect(small.save({ ...open(), items: [shirts('2')] }).status).toBe('Collected');
  });

  test('the work ahead counts the rest, without ready clothes or the booking in hand', () => {
    small.book({}, 'Ready');
    small.book({ dueDate: small.today }, 'InProgress');
    small.book({ dueDate: '2027-03-24' });
    const load = (id: string) => workAhead(small.shop, small.today, id).map(({ pieces }) => pieces);
    expect(load('')).toEqual([2, 0, 0, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0]);
    expect(load(open().id)[7]).toBe(0);
  });
});

describe('undo', () => {
  test('puts an item back in its place, and keeps what was typed since', () => {
    const [first, second, third] = [small.item(), small.item({ fabric: 'Silk' }), small.item()];
    const removal = itemRemoval({ items: [first, second, third], services: [] }, 1);
    const typed = { ...first, fabric: 'Linen' };
    expect(undone({ items: [typed, third], services: [] }, removal).items).toEqual([
      typed,
      second,
      third,
    ]);
  });

  test('takes back a repeat, which a second tap does not add to', () => {
    const booking = small.book();
    const typed = { items: [small.item({ fabric: 'Silk' })], services: [] };
    const repeated = repeatedLines(booking, small.newId);
    expect(replacement(repeated, repeatedLines(booking, small.newId))).toBeUndefined();
    expect(undone(repeated, replacement(typed, repeated)!)).toEqual(typed);
  });

  test('does not double a service that was ticked again', () => {
    const form = small.form();
    const removal = serviceRemoval(form, small.buttons, small.shop)!;
    const again = [{ id: small.newId(), serviceId: small.buttons, quantity: '1' }];
    expect(undone({ ...form, services: again }, removal).services).toEqual(form.services);
  });
});

test('a draft is known to use its customer, type, package and service, and nothing else', () => {
  const drafts = [{ values: small.form() }];
  expect(draftWarning(drafts, 'customers', small.asha)).toMatch(/this customer/);
  expect(draftWarning(drafts, 'garmentTypes', small.shirt)).toMatch(/this garment type/);
  expect(draftWarning(drafts, 'stitchingPackages', small.shirtBasic)).toMatch(/this package/);
  expect(draftWarning(drafts, 'extraServices', small.buttons)).toMatch(/this service/);
  expect(draftWarning(drafts, 'stitchingPackages', small.trouserBasic)).toBeUndefined();
});

test.each([
  ['', 'Cash'],
  ['upi at the counter', 'UPI'],
  ['Cheque', undefined],
])('a format 1 draft with the note %j saves its advance as %s', (paymentNote, method) => {
  const stored = { ...small.form({ amount: '300', paymentNote }), method: undefined };
  const { values } = draftSchema.parse(upgradeDraft(1, stored));
  expect(small.save(values).payments[0]!.method).toBe(method);
});
