import { SmallShop } from 'testing/smallShop';

import { deleteStockEntry, saveStockEntry, stockEntryFormSchema } from './entries';
import { productValues, relabelling, saveProduct } from './productForm';
import { deleteProduct, isLowStock, lowStockByUrgency, productsByName } from './products';
import type { StockEntry } from '../schema/records';

let small: SmallShop;
let productId: string;

function addProduct(name: string, reorderLevel: number): string {
  const id = small.newId();
  small.apply(saveProduct({ id, name, category: 'fabric', unit: 'metre', reorderLevel }));
  return id;
}

function enter(
  type: StockEntry['type'],
  quantity: number,
  day = 10,
  id = small.newId(),
): StockEntry {
  const entry = { id, productId, type, quantity, date: `2027-03-${String(day).padStart(2, '0')}` };
  small.apply(saveStockEntry(entry));
  return entry;
}

const product = () => small.shop.products[0]!;

beforeEach(() => {
  small = new SmallShop();
  productId = addProduct('Cotton', 10);
});

test('12 less 3 is 9 and low, and then 10 is too many', () => {
  enter('in', 12);
  expect(isLowStock(product())).toBe(false);
  enter('out', 3);
  expect([product().onHand, isLowStock(product())]).toEqual([9, true]);
  expect(() => enter('out', 10)).toThrow(/^Only 9 available$/);
});

test('0.3 less 0.1 and 0.2 is exactly 0', () => {
  enter('in', 0.3);
  enter('out', 0.1);
  enter('out', 0.2);
  expect(product().onHand).toBe(0);
});

test('no add, edit or delete may take the history below 0', () => {
  const delivery = enter('in', 10, 1);
  const sale = enter('out', 8, 5);
  expect(() => enter('out', 5, 3)).toThrow('Only 2 available on 3 Mar 2027');
  expect(() => enter('out', 11, 5, sale.id)).toThrow('Only 10 available');
  for (const refused of [
    () => small.apply(deleteStockEntry(delivery)),
    () => enter('in', 7, 1, delivery.id),
    () => enter('in', 10, 6, delivery.id),
    () => enter('adjust', 7, 3),
  ]) {
    expect(refused).toThrow('That would take the stock below 0 on 5 Mar 2027');
  }
  expect(product().onHand).toBe(2);
});

test('an adjust sets the level, may be 0, and shields what follows it', () => {
  enter('in', 4, 1);
  enter('adjust', 20, 5);
  enter('out', 19, 6);
  expect(() => enter('out', 5, 2)).toThrow('Only 4 available');
  enter('out', 4, 2);
  expect(product().onHand).toBe(1);
  enter('adjust', 0);
  expect(product().onHand).toBe(0);
});

test('a future date, a zero movement and a huge quantity are refused', () => {
  expect(() => enter('in', 1, 11)).toThrow('Date cannot be in the future');
  expect(() => enter('in', 0)).toThrow('Quantity must be more than 0');
  expect(
    stockEntryFormSchema.shape.quantity.safeParse('1000000.001').error?.issues[0]?.message,
  ).toBe('Quantity must be from 0 to 10,00,000');
});

test('editing a product keeps its level, and deleting it takes its entries', () => {
  enter('in', 4);
  small.apply(saveProduct({ ...product(), name: 'Linen' }));
  expect(product()).toMatchObject({ name: 'Linen', onHand: 4 });
  expect(small.apply(deleteProduct(productId))).toMatchObject({ products: [], stockEntries: [] });
});

test('the lowest against their reorder level come first', () => {
  enter('in', 10);
  for (const [name, reorderLevel, onHand] of [
    ['Buttons', 500, 50],
    ['Thread', 4, 2],
    ['Plenty', 1, 2],
    ['Empty', 0, 0],
  ] as const) {
    productId = addProduct(name, reorderLevel);
    enter('adjust', onHand);
  }
  expect(lowStockByUrgency(small.shop.products).map(({ name }) => name)).toEqual([
    'Empty',
    'Buttons',
    'Thread',
    'Cotton',
  ]);
});

test('the default reorder level is for new products only', () => {
  const { settings } = small.shop;
  expect([
    productValues('', settings).reorderLevel,
    productValues('', settings, product()).reorderLevel,
  ]).toEqual(['5', '10']);
});

test('a change of unit says what it relabels, if the product has any stock entry', () => {
  const inPieces = () => relabelling(small.shop, { ...product(), unit: 'piece' });
  expect(inPieces()).toBeUndefined();
  enter('in', 8);
  enter('out', 2.5);
  expect(inPieces()).toBe(
    '5.5 m on hand will read 5.5 pieces. The reorder level and 2 stock entries are relabelled too. No quantity is converted.',
  );
  expect(relabelling(small.shop, { ...product(), name: 'Linen' })).toBeUndefined();
});

test('an edit of a product or an entry leaves alone what changed since its form opened', () => {
  const [opened, entry] = [product(), enter('in', 4)];
  small.apply(saveProduct(opened, { notes: 'Top shelf' }));
  small.apply(saveProduct({ ...opened, name: 'Linen' }, { name: 'Linen' }));
  small.apply(saveStockEntry(entry, { quantity: 6 }));
  small.apply(saveStockEntry({ ...entry, note: 'Bill 12' }, { note: 'Bill 12' }));
  expect(product()).toMatchObject({ name: 'Linen', notes: 'Top shelf', onHand: 6 });
});

test('numbers in names sort by their value', () => {
  for (const inches of [22, 8, 10, 6]) addProduct(`Zip ${inches} inch`, 0);
  expect(productsByName(small.shop.products).map(({ name }) => name)).toEqual([
    'Cotton',
    ...[6, 8, 10, 22].map((inches) => `Zip ${inches} inch`),
  ]);
});
