import { generateShop } from 'testing/generateShop';
import { seededRandom } from 'testing/random';
import { SmallShop, TODAY } from 'testing/smallShop';

import { searchRegister, type RegisterFilter } from './register';
import { suggestionsFor } from './suggestions';
import { piecesInWork, saveGarmentType } from './types';
import { isActive } from '../bookings/status';
import { STATUSES, type Booking } from '../schema/records';
import { deleteRecord } from '../shop/deletion';

let small: SmallShop;
let ravi: string;
beforeEach(() => {
  small = new SmallShop();
  ravi = small.addCustomer('Ravi Iyer', '9811200000');
});

const bookFabrics = (customerId: string, ...fabrics: string[]) =>
  small.book({ customerId, items: fabrics.map((fabric) => small.item({ fabric })) });

test("suggestions are the customer's own, then the most used, in one spelling each", () => {
  bookFabrics(ravi, 'Khadi', 'white cotton', 'White Cotton ', 'White Cotton');
  const { id } = bookFabrics(small.asha, 'Raw silk');
  expect(suggestionsFor(small.shop, 'fabric', small.asha, '')).toEqual([
    'Raw silk',
    'White Cotton',
    'Khadi',
  ]);
  expect(suggestionsFor(small.shop, 'fabric', small.asha, 'COT wh')).toEqual(['White Cotton']);
  expect(suggestionsFor(small.shop, 'fabric', small.asha, 'khadi')).toEqual([]);
  small.apply(deleteRecord('bookings', id));
  expect(suggestionsFor(small.shop, 'fabric', small.asha, '')).toEqual(['White Cotton', 'Khadi']);
});

test('the most used come first among many', () => {
  bookFabrics(
    ravi,
    ...Array.from({ length: 30 }, (_, position) => `Print ${position}`),
    'Print 29',
    'Print 29',
    'Print 17',
  );
  expect(suggestionsFor(small.shop, 'fabric', '', '')).toMatchObject({
    0: 'Print 29',
    1: 'Print 17',
    length: 8,
  });
});

test("a blank field offers the last 300 bookings' choices, and typing reaches older ones", () => {
  const old = bookFabrics(ravi, 'Old muslin');
  const recent = bookFabrics(ravi, 'Denim');
  const withRecent = (count: number) => ({
    ...small.shop,
    bookings: [old, ...Array.from({ length: count }, () => recent)],
  });
  expect(suggestionsFor(withRecent(299), 'fabric', '', '')).toEqual(['Denim', 'Old muslin']);
  expect(suggestionsFor(withRecent(300), 'fabric', '', '')).toEqual(['Denim']);
  expect(suggestionsFor(withRecent(300), 'fabric', '', 'mus')).toEqual(['Old muslin']);
});

test('a new shop offers common collars and cuffs', () => {
  expect(suggestionsFor(small.shop, 'collar', '', '')).toEqual([
    'Regular',
    'Spread',
    'Button-down',
    'Mandarin',
  ]);
  expect(suggestionsFor(small.shop, 'cuff', '', '')).toEqual([
    'Round',
    'Square',
    'Angle cut',
    'French',
  ]);
});

test('the register filters, searches and follows edits', () => {
  const trousers = small.item({
    garmentTypeId: small.trouser,
    packageId: small.trouserBasic,
    fabric: 'Twill',
    design: 'Pleated',
    quantity: '3',
  });
  const { id } = small.book({ items: [small.item({ fabric: 'Linen' }), trousers] });
  small.book({ customerId: ravi, items: [small.item({ fabric: 'Blue linen' })] }, 'Collected');
  const find = ({ query = '', ...filter }: Partial<RegisterFilter> & { query?: string }) =>
    searchRegister(small.shop, { activeOnly: false, ...filter }, query).entries.map(
      ({ item }) => item.fabric,
    );

  expect(find({})).toEqual(['Blue linen', 'Linen', 'Twill']);
  expect(find({ activeOnly: true })).toEqual(['Linen', 'Twill']);
  expect(find({ garmentTypeId: small.trouser })).toEqual(['Twill']);
  expect(find({ query: 'PLEAT' })).toEqual(['Twill']);
  expect(find({ query: 'linen asha' })).toEqual(['Linen']);
  expect([...piecesInWork(small.shop).values()]).toEqual([1, 3]);

  small.save({ ...small.reopen(id), items: [trousers] });
  expect(find({})).toEqual(['Blue linen', 'Twill']);
});

test('after any edits, the register finds what reading every item would find', () => {
  const random = seededRandom(8);
  let shop = generateShop(150, 8, TODAY);
  for (let turn = 0; turn < 120; turn += 1) {
    const target = random.pick(shop.bookings);
    const design = random.pick([undefined, 'Zari border', 'ZARI']);
    const replacement = random.pick<Booking[]>([
      [],
      [{ ...target, status: random.pick(STATUSES), dueDate: TODAY }],
      [{ ...target, customerId: random.pick(shop.customers).id }],
      [{ ...target, items: target.items.slice(-2).map((item) => ({ ...item, design })) }],
    ]);
    shop = {
      ...shop,
      bookings: shop.bookings.flatMap((one) => (one === target ? replacement : one)),
    };

    const view = {
      activeOnly: random.chance(0.5),
      query: random.pick(['', 'zari', 'khadi', 'rao']),
    };
    const expected = [...shop.bookings]
      .reverse()
      .filter(({ status }) => !view.activeOnly || isActive(status))
      .flatMap(({ items, customerId }) => {
        const { name } = shop.customers.find(({ id }) => id === customerId)!;
        return items.filter((item) =>
          view.query
            .split(' ')
            .every((word) =>
              `${item.fabric} ${item.design ?? ''} ${name}`.toLowerCase().includes(word),
            ),
        );
      });
    expect(searchRegister(shop, view, view.query).entries.map(({ item }) => item)).toEqual(
      expected,
    );
  }
});

test('no two garment types share a name', () => {
  expect(() =>
    small.apply(saveGarmentType({ id: small.newId(), name: 'SHIRT', active: true })),
  ).toThrow('There is already a garment type called Shirt');
  expect(
    small.apply(saveGarmentType({ id: small.shirt, name: 'SHIRT', active: true })).garmentTypes[0]!
      .name,
  ).toBe('SHIRT');
});

test('only what no booking or package refers to can be deleted', () => {
  small.book();
  expect(() => small.apply(deleteRecord('stitchingPackages', small.shirtBasic))).toThrow('in use');
  expect(() => small.apply(deleteRecord('extraServices', small.buttons))).toThrow('in use');
  expect(() => small.apply(deleteRecord('garmentTypes', small.trouser))).toThrow('in use');
  small.apply(deleteRecord('stitchingPackages', small.trouserBasic));
  expect(small.apply(deleteRecord('garmentTypes', small.trouser)).garmentTypes).toHaveLength(4);
});
