import * as fc from 'fast-check';

import { Refusal } from '@/domain/shop/refusal';
import type { Shop } from '@/domain/shop/shop';
import { generateShop } from 'testing/generateShop';
import { seededRandom } from 'testing/random';
import { ACTIONS } from 'testing/randomAction';
import { imported } from 'testing/reimport';
import { TODAY } from 'testing/smallShop';
import { noProgress, TestDevice } from 'testing/testDevice';

import { createAppStores } from './appStores';

/** Day by day, in BigInt thousandths, sharing nothing with the app's replay. */
function replayedLevel({ stockEntries }: Shop, productId: string): number {
  const own = stockEntries.filter((entry) => entry.productId === productId);
  let level = 0n;
  for (const day of [...new Set(own.map(({ date }) => date))].sort()) {
    for (const { type, quantity } of own.filter(({ date }) => date === day)) {
      const amount = BigInt(quantity.toFixed(3).replace('.', ''));
      level = { in: level + amount, out: level - amount, adjust: amount }[type];
      expect(level).toBeGreaterThanOrEqual(0n);
    }
  }
  return Number(level) / 1000;
}

test('after any actions, a restart, and export, erase and import, give back the same shop', async () => {
  const often = [
    'book',
    'book',
    'package',
    'advance',
    'advance',
    'advance',
    'product',
    'stockEntry',
    'stockEntry',
    'stockEntry',
  ];
  const names = fc.array(fc.constantFrom(...Object.keys(ACTIONS), ...often), {
    minLength: 30,
    maxLength: 120,
    size: 'max',
  });
  const succeeded = new Set<string>();

  await fc.assert(
    fc.asyncProperty(names, fc.nat(), async (actions, seed) => {
      const random = seededRandom(seed);
      const device = new TestDevice();
      device.newId = random.uuid;
      const { shop, wholeShop } = await device.launch();
      for (const name of actions) {
        const change = ACTIONS[name]!(shop.getState().shop, random);
        if (!change) continue;
        await shop.apply(change).then(
          () => succeeded.add(name),
          (error) => expect(error).toBeInstanceOf(Refusal),
        );
      }
      const before = shop.getState().shop;
      for (const { id, onHand } of before.products) expect(onHand).toBe(replayedLevel(before, id));
      expect((await device.launch()).shop.getState().shop).toEqual(before);

      await wholeShop.backups.share(noProgress);
      // As a real file would be: through UTF-8.
      device.file = Buffer.from(device.file!).toString();
      await wholeShop.erase();
      expect(shop.getState().shop.customers).toEqual([]);
      await wholeShop.replaceWith((await wholeShop.pickBackup(noProgress))!.shop);
      expect((await device.launch()).shop.getState().shop).toEqual(before);
    }),
    { seed: 6, numRuns: 40 },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
});

test('a cancelled picker and a refused file change nothing', async () => {
  const device = new TestDevice();
  const { wholeShop } = await device.launch();
  const before = new Map(device.store.values);
  expect(await wholeShop.pickBackup(noProgress)).toBeUndefined();
  device.file = '{}';
  await expect(wholeShop.pickBackup(noProgress)).rejects.toThrow(Refusal);
  expect(device.store.values).toEqual(before);
});

test('an export straight after launch holds the history too', async () => {
  const device = new TestDevice();
  const whole = generateShop(400, 2, TODAY);
  await (await device.launch()).wholeShop.replaceWith(whole);
  const { start, shop, wholeShop } = createAppStores(device.services());
  await start();
  expect(shop.getState().isWhole).toBe(false);
  await wholeShop.backups.share(noProgress);
  expect(await imported(device.file!)).toEqual(whole);
});
