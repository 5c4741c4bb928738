import * as fc from 'fast-check';

import { SmallShop } from 'testing/smallShop';

import { estimateOf } from './estimate';
import { steppedQuantity } from './fields';
import { bookingProblems } from './problems';
import { repeatedLines, type BookingValues } from './values';
import { saveGarmentType } from '../garments/types';
import { moneyAsTyped } from '../values/format';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

const estimate = (values: BookingValues) => estimateOf(values, small.shop);
const problems = (values: BookingValues) => bookingProblems(values, small.shop, small.today);

test('2 shirts and 2 button fittings make ₹860, and ₹300 leaves ₹560', () => {
  expect(estimate(small.form({ amount: '300' }))).toMatchObject({
    total: 86_000,
    standing: { kind: 'balance', amount: 56_000 },
    incomplete: false,
  });
});

test('an item and a service that share an id, as an imported file may have, both count', () => {
  const form = small.form();
  form.services[0]!.id = form.items[0]!.id;
  const { id } = small.save(form);
  expect(estimate(small.reopen(id))).toMatchObject({ total: 86_000, incomplete: false });
});

test('three at 19.99 are 59.97', () => {
  small.editPrice('stitchingPackages', small.shirtBasic, { price: 1_999 });
  expect(estimate(small.form({ items: [small.item({ quantity: '3' })], services: [] })).total).toBe(
    5_997,
  );
});

describe('after the package has gone up to ₹500', () => {
  let form: BookingValues;
  beforeEach(() => {
    const { id } = small.book();
    small.editPrice('stitchingPackages', small.shirtBasic, { price: 50_000 });
    form = small.reopen(id);
  });

  function expectTotal(paise: number) {
    expect(estimate(form).total).toBe(paise);
    expect(small.save(form).priceSnapshot.total).toBe(paise);
  }

  test('editing details and dates keeps ₹860', () => {
    Object.assign(form.items[0]!, {
      collar: 'Spread',
      fabric: 'Linen',
      itemNotes: 'Pocket',
      buttonFitting: true,
    });
    Object.assign(form, { notes: 'Wedding', dueDate: '2027-04-01' });
    expectTotal(86_000);
  });

  test('quantity 3 re-prices the line, and says so', () => {
    form.items[0]!.quantity = '3';
    expect(estimate(form).lines.items[form.items[0]!.id]).toMatchObject({
      price: 50_000,
      priceWas: 40_000,
    });
    expectTotal(156_000);
  });

  test('the same quantity, however typed, keeps ₹860', () => {
    form.items[0]!.quantity = ' २ ';
    expectTotal(86_000);
  });

  test('a new line takes the new price', () => {
    form.items.push(small.item());
    expectTotal(136_000);
  });

  test('a service keeps its price and name until its quantity changes', () => {
    small.editPrice('extraServices', small.buttons, { price: 5_000, name: 'Buttons' });
    expect(small.save(form).services[0]).toMatchObject({ name: 'Button fitting', price: 3_000 });
    form.services[0]!.quantity = '3';
    expectTotal(95_000);
  });

  test('a repeat takes the prices of today', () => {
    form = small.form(repeatedLines(small.booking(form.id), small.newId));
    expectTotal(106_000);
  });

  test('saved lines keep an inactive package, service and type, but repeated lines may not', () => {
    small.editPrice('stitchingPackages', small.shirtBasic, { active: false });
    small.editPrice('extraServices', small.buttons, { active: false });
    const repeat = small.form(repeatedLines(small.booking(form.id), small.newId));
    expect(problems(repeat).map(({ message }) => message)).toEqual([
      'Shirt basic is inactive. Choose another package',
      'Button fitting is inactive. Remove it',
    ]);
    small.apply(saveGarmentType({ id: small.shirt, name: 'Shirt', active: false }));
    expect(problems(repeat)[0]!.message).toBe('Shirt is inactive. Choose another type');
    expectTotal(86_000);
  });

  test('a saved line keeps a package that has since been given to another garment', () => {
    small.editPrice('stitchingPackages', small.shirtBasic, { garmentTypeId: small.trouser });
    expectTotal(86_000);
  });
});

test('a package that fits every garment is re-priced when the garment changes', () => {
  const any = small.addPrice('stitchingPackages', 'Plain', 10_000);
  const form = small.reopen(
    small.book({ items: [small.item({ packageId: any })], services: [] }).id,
  );
  small.editPrice('stitchingPackages', any, { price: 20_000 });
  form.items[0]!.garmentTypeId = small.trouser;
  expect(estimate(form).total).toBe(20_000);
});

test('a pure alteration costs only its service', () => {
  const free = small.addPrice('stitchingPackages', 'Alteration', 0);
  const sleeves = small.addPrice('extraServices', 'Sleeve alteration', 8_000);
  const booking = small.book({
    items: [small.item({ packageId: free })],
    services: [{ id: small.newId(), serviceId: sleeves, quantity: '1' }],
  });
  expect(booking.priceSnapshot).toEqual({ items: 0, services: 8_000, total: 8_000 });
});

test.each(['0', '100', '1.5', '', 'two', '-1'])(
  'quantity %j is an error there, and the other lines still add up',
  (quantity) => {
    const form = small.form({ items: [small.item({ quantity }), small.item()] });
    expect(estimate(form)).toMatchObject({ total: 46_000, incomplete: true });
    expect(problems(form)[0]!.path).toEqual(['items', 0, 'quantity']);
  },
);

test('an unreadable amount is left out of the balance', () => {
  expect(estimate(small.form({ amount: '3oo' }))).toMatchObject({
    standing: { amount: 86_000 },
    incomplete: true,
  });
});

test.each([
  ['1', 1, '2'],
  ['1', -1, '1'],
  ['99', 1, '99'],
  ['', 1, '1'],
  ['1.5', 1, '2'],
  ['४', -1, '3'],
] as const)('the stepper takes %j by %i to %s', (typed, step, next) =>
  expect(steppedQuantity(typed, step)).toBe(next),
);

test('the live estimate equals the saved total and an independent sum, also after an edit', () => {
  const price = fc.integer({ min: 0, max: 999_999_999 });
  const quantity = fc.integer({ min: 1, max: 99 });
  const line = fc.record({
    price,
    quantity,
    laterPrice: price,
    laterQuantity: fc.option(quantity),
  });

  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1, maxLength: 8 }),
      fc.array(line, { maxLength: 4 }),
      price,
      (items, services, paid) => {
        small = new SmallShop();
        const check = (form: BookingValues, expected: bigint) => {
          const live = estimate(form);
          expect(BigInt(live.total)).toBe(expected);
          expect(live.standing.amount).toBe(Math.abs(live.total - paid));
          expect(BigInt(small.save(form).priceSnapshot.total)).toBe(expected);
        };
        const first = small.form({
          amount: moneyAsTyped(paid),
          items: items.map((each) =>
            small.item({
              packageId: small.addPrice('stitchingPackages', 'P', each.price),
              quantity: `${each.quantity}`,
            }),
          ),
          services: services.map((each) => ({
            id: small.newId(),
            serviceId: small.addPrice('extraServices', 'S', each.price),
            quantity: `${each.quantity}`,
          })),
        });
        const lines = [...items, ...services];
        check(
          first,
          lines.reduce((sum, each) => sum + BigInt(each.price) * BigInt(each.quantity), 0n),
        );

        const second = small.reopen(first.id);
        let expected = 0n;
        [...second.items, ...second.services].forEach((values, position) => {
          const each = lines[position]!;
          if ('packageId' in values)
            small.editPrice('stitchingPackages', values.packageId, { price: each.laterPrice });
          else small.editPrice('extraServices', values.serviceId, { price: each.laterPrice });
          const count = each.laterQuantity ?? each.quantity;
          values.quantity = `${count}`;
          expected += BigInt(count) * BigInt(count <= each.quantity ? each.price : each.laterPrice);
        });
        check(second, expected);
      },
    ),
    { seed: 2, numRuns: 150 },
  );
});
