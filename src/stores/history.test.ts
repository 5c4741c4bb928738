import { isActive } from '@/domain/bookings/status';
import { generateShop } from 'testing/generateShop';
import { phaseOf, shopOf } from 'testing/phone';
import { SmallShop, TODAY } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

import { createAppStores } from './appStores';

const SHOP = generateShop(1_000, 1, TODAY);

async function usedDevice() {
  const device = new TestDevice();
  await (await device.launch()).wholeShop.replaceWith(SHOP);
  await settle();
  return device;
}

async function startOnly(device: TestDevice) {
  const stores = createAppStores(device.services());
  await stores.start();
  await settle();
  return stores;
}

function loseOldBookings({ store: { values } }: TestDevice) {
  values.delete([...values].find(([, text]) => text.includes('"shelf":"bookings"'))![0]);
}

test('a launch reads every open booking, and no page of history', async () => {
  const device = await usedDevice();
  const read = jest.spyOn(device.store, 'read');
  const stores = await startOnly(device);

  const bookings = SHOP.bookings.filter(({ status }) => isActive(status));
  expect(bookings[0]!.number).toBeLessThan(200);
  expect(stores.shop.getState()).toMatchObject({ isWhole: false });
  expect(shopOf(stores)).toEqual({ ...SHOP, bookings, measurementSets: [], stockEntries: [] });
  const texts = (await Promise.all(read.mock.results.map(({ value }) => value))).flat().join();
  expect(texts).not.toMatch(/"shelf":"(bookings|measurementSets|stockEntries)"/);
});

test('history arrives in one step, and leaves the other lists as they were', async () => {
  const stores = await startOnly(await usedDevice());
  const before = shopOf(stores);
  const listener = jest.fn();
  stores.shop.subscribe(listener);
  const after = await stores.shop.whenWhole();
  expect(after).toEqual(SHOP);
  expect(after.customers).toBe(before.customers);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a change waits for the whole shop, and an import is not overtaken by history', async () => {
  const device = await usedDevice();
  const seen: number[] = [];
  await (await startOnly(device)).shop.apply(({ bookings }) => (seen.push(bookings.length), {}));
  expect(seen).toEqual([1_000]);

  const { shop, wholeShop } = await startOnly(device);
  const small = new SmallShop();
  await Promise.all([shop.whenWhole(), wholeShop.replaceWith(small.shop)]);
  expect(await shop.whenWhole()).toBe(small.shop);
});

test('damage in history opens recovery, refuses the waiting save, and keeps what was typed', async () => {
  const device = await usedDevice();
  loseOldBookings(device);
  const stores = await startOnly(device);
  expect(phaseOf(stores).name).toBe('ready');

  const draft = { values: new SmallShop().form({ notes: 'Half typed' }) };
  stores.draft.keep(draft);
  const change = jest.fn();
  await expect(stores.shop.apply(change)).rejects.toThrow('Some of your records could not be read');
  expect(change).not.toHaveBeenCalled();
  expect(phaseOf(stores).name).toBe('recovery');

  const phases: string[] = [];
  stores.launch.subscribe(({ phase }) => phases.push(phase.name));
  await stores.launch.open();
  expect(phases).not.toContain('ready');

  await stores.launch.keepWhatCanBeRead();
  expect(stores.draft.getState().drafts).toEqual([draft]);
  expect((await device.launch()).draft.getState().drafts).toEqual([draft]);
});
