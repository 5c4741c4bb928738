import { SmallShop } from 'testing/smallShop';

import { estimateOf } from './estimate';
import { packageChoices, withGarment, withPackage } from './offers';
import { ONE_OFF_PACKAGE } from './oneOff';
import { itemValues, repeatedLines, type BookingValues, type ItemValues } from './values';
import { billOf } from '../money/bill';

let small: SmallShop;
beforeEach(() => {
  small = new SmallShop();
});

/** The total of the form, which must also be the total that it saves. */
function total(form: BookingValues): number {
  const live = estimateOf(form, small.shop);
  expect(billOf(small.shop, small.save(form))).toMatchObject({
    total: live.total,
    standing: live.standing,
  });
  return live.total / 100;
}

function edited(id: string, edit: Partial<ItemValues>): BookingValues {
  const form = small.reopen(id);
  return { ...form, items: [{ ...form.items[0]!, ...edit }] };
}

const setListPrice = (price: number) =>
  small.editPrice('stitchingPackages', small.shirtBasic, { price });

describe('an agreed price of ₹350', () => {
  let id: string;
  beforeEach(() => {
    const form = small.form({
      items: [small.item({ quantity: '2', agreedPrice: '350' })],
      discount: '10',
    });
    expect(total(form)).toBe(760);
    id = form.id;
  });

  test('holds through more pieces and a new list price, until the list price is asked for', () => {
    expect(small.shop.stitchingPackages[0]!.price).toBe(40_000);
    setListPrice(65_000);
    expect(total(edited(id, { quantity: '3' }))).toBe(1_110);
    expect(total(edited(id, { agreedPrice: '' }))).toBe(2_010);
    expect(small.booking(id).items[0]!.priceAgreed).toBeUndefined();
  });

  test('goes with another package, and comes back with the saved one', () => {
    const [saved] = small.booking(id).items;
    const trouser = withGarment(small.reopen(id).items[0]!, small.trouser, small.shop, saved);
    expect(trouser).toMatchObject({ packageId: small.trouserBasic, agreedPrice: '' });
    expect(withGarment(trouser, small.shirt, small.shop, saved)).toEqual(small.reopen(id).items[0]);
  });

  test('is only offered to a repeat, which takes no discount', () => {
    const repeat = small.form(repeatedLines(small.booking(id), small.newId));
    expect(repeat.items[0]!.priceLastTime).toBe(35_000);
    expect(total(repeat)).toBe(860);
    expect(small.booking(repeat.id).discount).toBeUndefined();
  });
});

test('after a rise to ₹650, fewer pieces keep their price and more are priced again', () => {
  const [lowered, raised] = [small.book().id, small.book().id];
  setListPrice(65_000);
  expect(total(edited(lowered, { quantity: '1' }))).toBe(460);
  expect(estimateOf(edited(raised, { quantity: '3' }), small.shop).total).toBe(201_000);
  expect(total(edited(raised, { quantity: '3', agreedPrice: '400' }))).toBe(1_260);
});

test('a line keeps the name of its package until it is priced again', () => {
  const { id } = small.book();
  small.editPrice('stitchingPackages', small.shirtBasic, { name: 'Shirt plain' });
  const names = [{ fabric: 'Linen' }, { quantity: '1' }, { quantity: '2' }].map(
    (edit) => small.save(edited(id, edit)).items[0]!.packageName,
  );
  expect(names).toEqual(['Shirt basic', 'Shirt basic', 'Shirt plain']);
});

test('one-off jobs share one package, which is never offered, and each has its own name', () => {
  const job = (work: string, agreedPrice: string) =>
    small.form({
      items: [small.item({ packageId: ONE_OFF_PACKAGE.id, work, agreedPrice })],
      services: [],
    });
  expect(() => small.save(job('Hem', ''))).toThrow('Agreed price is required');
  expect(() => small.save(job(' ', '80'))).toThrow('Say what the work is');
  expect([total(job('Hem', '80')), total(job('Patch', '0'))]).toEqual([80, 0]);

  const [hem] = small.shop.bookings;
  expect(billOf(small.shop, hem!).lines).toMatchObject([{ name: 'Hem', garment: 'Shirt' }]);
  expect(total(small.form(repeatedLines(hem!, small.newId)))).toBe(80);
  expect(small.shop.stitchingPackages.filter(({ oneOff }) => oneOff)).toHaveLength(1);
  expect(packageChoices(small.item(), small.shop, undefined)).toMatchObject([
    { name: 'Shirt basic' },
  ]);
});

test('a discount lowers the balance, and the total cannot fall below it', () => {
  const form = small.form({ discount: '60', amount: '300' });
  expect(estimateOf(form, small.shop)).toMatchObject({
    discount: 6_000,
    standing: { amount: 50_000 },
  });
  expect(total(form)).toBe(860);

  const tooLow = { ...edited(form.id, { agreedPrice: '0' }), services: [] };
  expect(estimateOf(tooLow, small.shop)).toMatchObject({ discount: 0, incomplete: true });
  expect(() => small.save(tooLow)).toThrow(
    expect.objectContaining({
      field: 'discount',
      message: 'A discount of ₹60 is more than the total of ₹0',
    }),
  );
  expect(small.save({ ...small.reopen(form.id), discount: '' }).discount).toBeUndefined();
});

describe('the package after a tap on a garment', () => {
  const tap = (line: ItemValues, garment: string) =>
    withGarment(line, garment, small.shop, undefined);
  const other = () => small.shop.garmentTypes.at(-1)!.id;

  test('is never a free one', () => {
    small.addPrice('stitchingPackages', 'Alteration', 0);
    const first = tap(itemValues('1'), other());
    expect([first.packageId, tap(first, small.shirt).packageId]).toEqual(['', small.shirtBasic]);
  });

  test('is chosen again if the app chose it, and stays if the user did', () => {
    const plain = small.addPrice('stitchingPackages', 'Plain', 10_000);
    const first = tap(itemValues('1'), other());
    expect(first.packageId).toBe(plain);
    expect(tap(first, small.shirt).packageId).toBe(small.shirtBasic);
    expect(tap(withPackage(first, plain, undefined), small.shirt).packageId).toBe(plain);
  });

  test('is left to the user where the garment has several', () => {
    small.addPrice('stitchingPackages', 'Shirt lined', 60_000, small.shirt);
    expect(tap(itemValues('1'), small.shirt).packageId).toBe('');
  });
});
