import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateShop } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

import { SHOP_INDEXES, warmIndexes } from './shopIndexes';
import { searchBookings } from '../garments/searchBookings';

test('every index that the domain declares is in the table', () => {
  const domain = join(__dirname, '..');
  const declared = readdirSync(domain, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap(
      (file) => readFileSync(join(domain, file), 'utf8').match(/\w+(?= = liveIndex\b)/g) ?? [],
    );
  const table = readFileSync(join(__dirname, 'shopIndexes.ts'), 'utf8').split('SHOP_INDEXES')[1];
  expect(declared).toContain('REGISTER');
  expect(declared.filter((name) => !table!.includes(name))).toEqual([]);
});

test('warming history leaves the work in hand searchable, and ends with nothing left to do', () => {
  const whole = generateShop(600, 5, TODAY);
  const inHand = { ...whole, bookings: whole.bookings.filter(({ status }) => status === 'Ready') };
  const ready = searchBookings(inHand, 'Ready', 'silk', TODAY);
  expect(ready.length).toBeGreaterThan(0);

  while (!warmIndexes(whole));
  expect(SHOP_INDEXES.bookings!.filter((index) => !index.warm(whole.bookings))).toEqual([]);
  expect(searchBookings(inHand, 'All', 'silk', TODAY)).toHaveLength(ready.length);
  expect(searchBookings(whole, 'Ready', 'silk', TODAY)).toEqual(ready);
});
