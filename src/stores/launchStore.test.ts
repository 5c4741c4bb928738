import { saveBooking } from '@/domain/editor/save';
import { memoryMarker, memoryStore } from '@/storage/memoryStore';
import { SmallShop } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

async function usedAndroid() {
  const small = new SmallShop();
  const safetyStore = memoryStore();
  const device = new TestDevice(memoryStore(), { safetyStore });
  const stores = await device.launch();
  await stores.wholeShop.replaceWith(small.shop);
  await stores.shop.apply(saveBooking(small.form({ notes: 'Secret' })));
  await settle();
  return { small, device, safetyStore, stores, saved: stores.shop.getState().shop };
}

test('a wiped store opens recovery, which writes nothing until the safety copy is kept', async () => {
  const { device, safetyStore, saved } = await usedAndroid();
  device.store.values.clear();
  const copied = new Map(safetyStore.values);

  const { launch } = await device.launch();
  await launch.open();
  await settle();
  expect(launch.getState().phase).toMatchObject({
    problem: 'wiped',
    damage: {
      losses: [],
      isUncertain: true,
      kept: { savedAt: device.services().now().toISOString() },
    },
  });
  expect([device.store.values.size, safetyStore.values]).toEqual([0, copied]);

  await launch.keepWhatCanBeRead();
  expect(launch.getState().phase.name).toBe('ready');
  safetyStore.values.clear();
  expect((await device.launch()).shop.getState().shop).toEqual(saved);
});

test('a newer format is left alone, but one changed digit does not pass for it', async () => {
  const { device } = await usedAndroid();
  const { values } = device.store;
  const newer = () => values.get('root')!.replace('"version":2', '"version":3');
  values.set('root', newer());
  expect((await device.launch()).launch.getState().phase.name).toBe('ready');

  values.set('root', newer()).set('schemaVersion', '3');
  const before = new Map(values);
  expect((await device.launch()).launch.getState().phase).toEqual({
    name: 'recovery',
    problem: 'newer',
  });
  expect(values).toEqual(before);
});

test('a failed read is no first launch, and Try again can get past it', async () => {
  const { device, saved } = await usedAndroid();
  jest.spyOn(device.store, 'read').mockRejectedValue(new Error('Locked'));
  const { launch, shop } = await device.launch();
  jest.restoreAllMocks();
  expect(launch.getState().phase).toMatchObject({ problem: 'unreadable' });
  await launch.open();
  expect(shop.getState().shop).toEqual(saved);
});

test.each(['the marker', 'the version key', 'the safety copy'])(
  '%s alone shows that a store without a root was used',
  async (witness) => {
    const { safetyStore } = await usedAndroid();
    const store = memoryStore(
      new Map(witness === 'the version key' ? [['schemaVersion', '1']] : []),
    );
    const place = {
      marker: memoryMarker(witness === 'the marker'),
      safetyStore: witness === 'the safety copy' ? safetyStore : undefined,
    };
    expect((await new TestDevice(store, place).launch()).launch.getState().phase).toMatchObject({
      problem: 'wiped',
    });
  },
);

test('a first launch that cannot write says so', async () => {
  const device = new TestDevice();
  device.store.failWrite();
  expect((await device.launch()).launch.getState().phase.name).toBe('storageUnavailable');
});

test('a save does not wait for the safety copy', async () => {
  const { small, safetyStore, stores } = await usedAndroid();
  jest.spyOn(safetyStore, 'write').mockReturnValue(new Promise(() => undefined));
  await stores.shop.apply(saveBooking(small.form()));
  await stores.shop.apply(saveBooking(small.form()));
  expect(stores.shop.getState().shop.bookings).toHaveLength(3);
});

test('erase leaves no record, draft or cached file, in the store or the safety copy', async () => {
  const { small, device, safetyStore, stores } = await usedAndroid();
  stores.draft.keep({ values: small.form({ notes: 'Secret' }) });
  await settle();
  const everything = () => [...device.store.values.values(), ...safetyStore.values.values()].join();
  expect(everything()).toMatch(/Secret.*Secret.*Secret/s);

  await stores.wholeShop.erase();
  expect(everything()).not.toMatch(/Secret|Asha|Shirt basic/);
  expect(device.cacheClears).toBe(2);
  expect((await device.launch()).shop.getState().shop.settings.nextBookingNumber).toBe(1);
});
