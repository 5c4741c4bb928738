import * as fc from 'fast-check';

import { seededRandom } from 'testing/random';
import { reimported } from 'testing/reimport';
import { TODAY } from 'testing/smallShop';

import { withSoundStock } from './stock';
import { ENTRY_TYPES } from '../schema/records';
import { newShop } from '../shop/shop';
import { daysAfter } from '../values/dates';

test('whichever entries are left, they all stay, the level is the known one, and import agrees', async () => {
  const entry = fc.record({
    type: fc.constantFrom(...ENTRY_TYPES),
    quantity: fc.integer({ min: 1, max: 9_000 }).map((thousandths) => thousandths / 1000),
    date: fc.integer({ min: -3, max: 0 }).map((days) => daysAfter(TODAY, days)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 12 }), fc.nat(20), async (left, onHand) => {
      const newId = seededRandom(3).uuid;
      const product = {
        id: newId(),
        name: 'Linen',
        category: 'fabric',
        unit: 'metre',
        onHand,
        reorderLevel: 1,
      } as const;
      const stockEntries = left.map((each) => ({ ...each, id: newId(), productId: product.id }));
      const mended = withSoundStock({ products: [product], stockEntries }, () => true, {
        now: '',
        today: TODAY,
        newId,
      });
      expect(mended.stockEntries.filter(({ note }) => !note)).toEqual(stockEntries);
      expect((await reimported({ ...newShop(newId), ...mended })).products).toEqual([product]);
    }),
    { seed: 4, numRuns: 100 },
  );
});
