import { listFigures, measure, measured } from 'testing/measuring';
import { SmallShop, TODAY } from 'testing/smallShop';

import { bookingsToUpdate, updateToLatest } from './activeBookings';
import { offerFor, unusedFigures, withOfferTaken } from './itemOffers';
import { withoutFigures } from './itemTyping';
import { historyOf, type Subject } from './sets';
import { saveCustomer } from '../customers/form';
import { bookingValuesSchema, repeatedLines, type BookingValues } from '../editor/values';
import type { Booking } from '../schema/records';
import { deleteRecord } from '../shop/deletion';

let small: SmallShop;
let meena: string;
beforeEach(() => {
  small = new SmallShop();
  meena = small.addCustomer('Meena Shah', '9000033333');
});

const onItems = ({ items }: Booking) =>
  items.map(({ measurements }) => measurements && listFigures(measurements));
const subject = (whose: Partial<Subject> = {}) => ({
  customerId: small.asha,
  garmentTypeId: small.shirt,
  ...whose,
});
const history = (whose?: Partial<Subject>) =>
  historyOf(small.shop, subject(whose)).map((set) => `${set.takenOn} ${listFigures(set)}`);
const book = (figures: Record<string, string>, edit: Partial<BookingValues> = {}) =>
  small.save(measured(small, small.form(edit), figures));
const correct = ({ id }: Booking, figures: Record<string, string>) =>
  small.save(measured(small, small.reopen(id), figures));
const withItem = (form: BookingValues, edit: object) => ({
  ...form,
  items: [{ ...form.items[0]!, ...edit }],
});
const offer = (form: BookingValues) => offerFor(form.items[0]!, form, small.shop)?.message;
const taken = (form: BookingValues) => ({
  ...form,
  sheets: withOfferTaken(form.items[0]!, form, small.shop),
});

describe('a new booking', () => {
  test('with no measurements leaves the sets untouched', () => {
    const before = small.shop.measurementSets;
    expect(onItems(small.book())).toEqual([undefined]);
    expect(small.shop.measurementSets).toBe(before);
  });

  test('brings in the latest set with its date, and adds no set', () => {
    small.today = '2027-01-05';
    measure(small, { Chest: '40' });
    small.today = TODAY;
    expect(small.book().items[0]!.measurements?.takenOn).toBe('2027-01-05');
    expect(history()).toEqual(['2027-01-05 Chest 40']);
  });

  test('lays what is typed over the latest set, even one that arrived after the typing', () => {
    const form = measured(small, small.form(), { Chest: '41½' });
    measure(small, { Chest: '40', Neck: '15' });
    expect(onItems(small.save(form))).toEqual(['Chest 41½ · Neck 15']);
    expect(history()).toEqual([`${TODAY} Chest 41½ · Neck 15`, `${TODAY} Chest 40 · Neck 15`]);
  });

  test('saved twice, or from a draft, makes one set', () => {
    const form = measured(small, small.form(), { Chest: '40' });
    small.save(bookingValuesSchema.parse(JSON.parse(JSON.stringify(form))));
    expect(onItems(small.save(form))).toEqual(['Chest 40']);
    expect(history()).toHaveLength(1);
  });

  test('is refused while a figure cannot be read', () => {
    expect(() => book({ Neck: '151/2' })).toThrow(/^Neck: .*ambiguous/);
  });

  test('can leave the figures out, and have them back', () => {
    measure(small, { Chest: '40' });
    const form = small.form();
    const bare = { ...form, sheets: withoutFigures(form.items[0]!, form, small.shop) };
    expect(offer(bare)).toBe('The figures of 10 Mar 2027 are left out.');
    expect(taken(bare).sheets).toEqual([]);
    expect(onItems(small.save(bare))).toEqual([undefined]);
    expect(history()).toHaveLength(1);
  });

  test('that repeats an old one takes the wearer and their latest set', () => {
    const old = book({ Chest: '26' }, { items: [small.item({ wearer: 'Rohan' })] });
    measure(small, { Chest: '28' }, { wearer: 'rohan ' });
    measure(small, { Chest: '40' });
    const repeated = small.book(repeatedLines(old, small.newId));
    expect([repeated.items[0]!.wearer, ...onItems(repeated)]).toEqual(['Rohan', 'Chest 28']);
  });

  test('keeps what was typed when its items are replaced', () => {
    const old = small.book();
    const form = measured(small, small.form(), { Chest: '40' });
    expect(onItems(small.save({ ...form, ...repeatedLines(old, small.newId) }))).toEqual([
      'Chest 40',
    ]);
  });

  test('shares figures down to the same person’s items, but not up or to another wearer', () => {
    measure(small, { Chest: '40', Sleeve: '24' });
    const items = [small.item(), small.item(), small.item(), small.item({ wearer: 'Rohan' })];
    const form = measured(small, small.form({ items }), { Sleeve: '9' }, 1);
    const [long, short] = ['Chest 40 · Sleeve 24', 'Chest 40 · Sleeve 9'];
    expect(onItems(small.save(form))).toEqual([long, short, short, undefined]);
    expect(history()).toHaveLength(2);
  });

  test('from the old book files its figures under its own day', () => {
    measure(small, { Chest: '42' });
    book({ Chest: '38' }, { bookedOn: '2026-11-02' });
    expect(history()).toEqual([`${TODAY} Chest 42`, '2026-11-02 Chest 38']);
  });

  test('in centimetres converts the last set, and an untouched one keeps its inches', () => {
    measure(small, { Chest: '40', Neck: '15' });
    small.apply(({ settings }) => ({ settings: { ...settings, lengthUnit: 'cm' } }));
    expect(small.book().items[0]!.measurements?.unit).toBe('in');
    const booking = book({ Neck: '39' });
    expect([booking.items[0]!.measurements?.unit, ...onItems(booking)]).toEqual([
      'cm',
      'Chest 101.6 · Neck 39',
    ]);
  });
});

describe('one person’s figures stay theirs', () => {
  test.each<[string, (form: BookingValues) => BookingValues]>([
    ['customer', (form) => ({ ...form, customerId: meena })],
    ['wearer', (form) => withItem(form, { wearer: 'Rohan' })],
    [
      'garment',
      (form) => withItem(form, { garmentTypeId: small.trouser, packageId: small.trouserBasic }),
    ],
  ])('when the %s changes', (_, change) => {
    const typed = change(measured(small, small.form(), { Hip: '40' }));
    expect(offer(typed)).toBe('The Shirt figures typed for Asha Rao are left out.');
    expect(onItems(small.save(typed))).toEqual([undefined]);
    expect(small.shop.measurementSets).toEqual([]);

    const saved = change(small.reopen(book({ Hip: '40' }).id));
    expect(offer(saved)).toBe('The Shirt figures saved for Asha Rao are left out.');
    expect(onItems(small.save(saved))).toEqual([undefined]);
    expect(small.shop.measurementSets).toMatchObject([subject({ wearer: undefined })]);
  });

  test('a moved booking takes its new customer’s latest set', () => {
    measure(small, { Chest: '34' }, { customerId: meena });
    const moved = { ...small.reopen(book({ Chest: '40' }).id), customerId: meena };
    expect(onItems(small.save(moved))).toEqual(['Chest 34']);
  });

  test('figures saved under the wrong name move when the user says so', () => {
    const moved = taken({ ...small.reopen(book({ Chest: '40' }).id), customerId: meena });
    expect(onItems(small.save(moved))).toEqual(['Chest 40']);
    expect([history(), history({ customerId: meena })]).toEqual([[], [`${TODAY} Chest 40`]]);
  });

  test('figures typed under the wrong garment are taken over by name', () => {
    const form = measured(small, small.form(), { Length: '40', Chest: '38', Hip: '42' });
    const trouser = withItem(form, { garmentTypeId: small.trouser, packageId: small.trouserBasic });
    expect(onItems(small.save(taken(trouser)))).toEqual(['Length 40 · Hip 42']);
  });

  test.each([
    ['', '', 'Chest 40'],
    ['Ash', '', 'Chest 40'],
    ['Aasha', '90000 54321', 'Chest 40'],
    ['आशा', '', 'Chest 40'],
    ['Rohan Rao', '90000 54321', undefined],
    ['Mr Rao', '90000 54321', undefined],
    ['Ravi', '', undefined],
    ['Asha', '9111122222', undefined],
  ])('measured as "%s" "%s", and then Asha is chosen', (name, phone, expected) => {
    const unknown = small.form({ customerId: '', newCustomer: { name, phone, altPhone: '' } });
    const form = { ...measured(small, unknown, { Chest: '40' }), customerId: small.asha };
    expect(onItems(small.save(form))).toEqual([expected]);
  });

  test.each([
    ['Ravi Kumar', '9111122222', 'Chest 40'],
    ['Ravee', '9111122223', 'Chest 40'],
    ['Suresh', '9333344444', undefined],
    ['Rekha', '9111122222', undefined],
  ])('measured as Ravi, who is new, and then "%s" "%s" is typed', (name, phone, expected) => {
    const newCustomer = { name: 'Ravi', phone: '9111122222', altPhone: '' };
    const ravi = small.form({ customerId: '', addingCustomer: true, newCustomer });
    const form = measured(small, ravi, { Chest: '40' });
    const retyped = { ...form, newCustomer: { name, phone, altPhone: '' } };
    expect(onItems(small.save(retyped))).toEqual([expected]);
  });

  test('only typed figures that no item would keep are asked about', () => {
    const form = measured(small, small.form(), { Chest: '40' });
    const moved = { ...form, customerId: meena };
    expect(unusedFigures(moved, small.shop)).toEqual({
      message: 'The Shirt figures typed for Asha Rao are left out.',
      sheetsWithout: [],
    });
    for (const settled of [form, taken(moved), measured(small, moved, { Chest: '34' })]) {
      expect(unusedFigures(settled, small.shop)).toBeUndefined();
    }
  });

  test('a deleted customer takes their sets along, and a draft’s figures pass to nobody', () => {
    measure(small, { Chest: '38' });
    const draft = measured(small, small.form(), { Chest: '40' });
    small.apply(deleteRecord('customers', small.asha));
    const newCustomer = { name: 'Ravi', phone: '9111122222', altPhone: '' };
    expect(onItems(small.save({ ...draft, addingCustomer: true, newCustomer }))).toEqual([
      undefined,
    ]);
    expect(small.shop.measurementSets).toEqual([]);
  });
});

describe('the customer’s own name in For whom', () => {
  const forAsha = () => ({ items: [small.item({ wearer: ' asha  RAO' })] });

  test('is the customer, on a booking and on their page', () => {
    measure(small, { Chest: '40', Neck: '15' });
    const booking = book({ Chest: '41' }, forAsha());
    expect([booking.items[0]!.wearer, ...onItems(booking)]).toEqual([
      undefined,
      'Chest 41 · Neck 15',
    ]);
    measure(small, { Chest: '42' }, { wearer: 'Asha Rao' });
    expect(history()).toHaveLength(3);
    expect(history()[0]).toBe(`${TODAY} Chest 42 · Neck 15`);
  });

  test('is a new customer too, and keeps what was typed before it', () => {
    const newCustomer = { name: 'Ravi', phone: '9111122222', altPhone: '' };
    const form = small.form({ customerId: '', addingCustomer: true, newCustomer });
    const named = withItem(measured(small, form, { Chest: '40' }), { wearer: 'Ravi' });
    expect(onItems(small.save(named))).toEqual(['Chest 40']);
    expect(history({ customerId: form.newCustomerId })).toHaveLength(1);
  });

  test('merges nobody when the customer is renamed to a wearer', () => {
    measure(small, { Chest: '40' });
    const rohan = () => ({ items: [small.item({ wearer: 'Rohan' })] });
    const unmeasured = small.book(rohan());
    small.apply(saveCustomer({ id: small.asha, name: 'Rohan', phone: '9000054321' }));
    expect(small.save(small.reopen(unmeasured.id)).items).toEqual(unmeasured.items);

    small.apply(saveCustomer({ id: small.asha, name: 'Asha Rao', phone: '9000054321' }));
    measure(small, { Chest: '26' }, { wearer: 'Rohan' });
    small.apply(saveCustomer({ id: small.asha, name: 'Rohan', phone: '9000054321' }));
    expect(onItems(small.book(rohan()))).toEqual(['Chest 26']);
  });
});

describe('correcting a booking', () => {
  test('corrects the set that was taken with it', () => {
    expect(onItems(correct(book({ Chest: '30' }), { Chest: '40' }))).toEqual(['Chest 40']);
    expect(history()).toEqual([`${TODAY} Chest 40`]);
  });

  test.each([0, 1])('offers a correction of item %i to the other that shared it', (position) => {
    const items = [small.item(), small.item(), small.item({ wearer: 'Rohan' })];
    const { id } = book({ Chest: '30', Neck: '15' }, { items });
    const form = measured(small, small.reopen(id), { Chest: '40' }, position);
    const other = form.items[1 - position]!;
    expect(offerFor(other, form, small.shop)?.message).toBe(
      `The new figures of item ${position + 1} are not on this item.`,
    );
    expect(offerFor(form.items[2]!, form, small.shop)).toBeUndefined();

    const both = small.save({ ...form, sheets: withOfferTaken(other, form, small.shop) });
    expect(onItems(both)).toEqual(['Chest 40 · Neck 15', 'Chest 40 · Neck 15', undefined]);
    expect(history()).toEqual([`${TODAY} Chest 40 · Neck 15`]);
  });

  test('whose figures were brought in makes a new latest set', () => {
    measure(small, { Chest: '40' });
    correct(small.book(), { Chest: '41' });
    expect(history()).toEqual([`${TODAY} Chest 41`, `${TODAY} Chest 40`]);
  });

  test.each([TODAY, '2027-04-01'])('never displaces a newer set, taken on %s', (day) => {
    const bookings = [small.book(), book({ Chest: '38' }), small.book()];
    small.today = day;
    measure(small, { Chest: '44' });
    for (const booking of bookings) {
      expect(onItems(correct(booking, { Chest: '39' }))).toEqual(['Chest 39']);
      expect(history()[0]).toBe(`${day} Chest 44`);
    }
  });

  test('that was saved unmeasured dates its first figures today', () => {
    const booking = small.book();
    small.today = '2027-03-12';
    correct(booking, { Chest: '40' });
    expect(history()).toEqual(['2027-03-12 Chest 40']);
  });

  test('to an earlier Booked on takes its set back behind a newer one', () => {
    small.today = '2027-02-01';
    measure(small, { Chest: '42' });
    small.today = TODAY;
    small.save({ ...small.reopen(book({ Chest: '38' }).id), bookedOn: '2026-11-02' });
    expect(history()).toEqual(['2027-02-01 Chest 42', '2026-11-02 Chest 38']);
  });

  test('offers a newer set, and takes it only when asked', () => {
    const { id } = book({ Chest: '38', Neck: '15' });
    small.today = '2027-03-12';
    measure(small, { Chest: '44', Neck: '' });
    expect(onItems(small.save(small.reopen(id)))).toEqual(['Chest 38 · Neck 15']);
    expect(offer(small.reopen(id))).toBe('The latest set, of 12 Mar 2027, is not on this item.');
    expect(onItems(small.save(taken(small.reopen(id))))).toEqual(['Chest 44']);
    expect(history()).toEqual(['2027-03-12 Chest 44', `${TODAY} Chest 38 · Neck 15`]);
  });
});

test('measuring again offers the active bookings of that wearer, and updates the chosen', () => {
  measure(small, { Chest: '40' });
  small.book({}, 'Collected');
  const [cut, uncut] = [small.book({}, 'InProgress'), small.book()];
  small.book({ items: [small.item({ wearer: 'Rohan' })] });
  measure(small, { Chest: '42' });
  expect(bookingsToUpdate(small.shop, subject()).map(({ id }) => id)).toEqual([uncut.id, cut.id]);
  small.apply(updateToLatest(subject(), [uncut.id]));
  expect(small.shop.bookings.flatMap(onItems)).toEqual([
    'Chest 40',
    'Chest 40',
    'Chest 42',
    undefined,
  ]);
});
