import { memoryMarker } from '@/storage/memoryStore';
import { CHANGES, IMPORTED, START } from 'testing/everyChange';
import { runLaunchSchedules, runSchedules } from 'testing/faultSchedules';
import { format1Store } from 'testing/format1Store';
import { generateShop } from 'testing/generateShop';
import { Phone, type Open } from 'testing/phone';
import {
  androidStore,
  BACK_ENDS,
  browserStore,
  copyOfDisk,
  iosStore,
  Run,
} from 'testing/phoneStores';
import { TODAY } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

/** Its root is longer than a value that iOS keeps in its manifest, and an erased shop's is not. */
const LARGE = generateShop(700, 1, TODAY);
const eraseLarge = async (open: Open) =>
  runSchedules(await Phone.holding(open, LARGE), { erase: CHANGES.erase! }, 6);

describe.each(BACK_ENDS)('on %s, no kill or failure at any step', (_platform, open) => {
  test('of any change leaves a damaged shop', async () => {
    const { count, damage } = await runSchedules(await Phone.holding(open, START), CHANGES);
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(400);
  });

  test('of erasing a large shop does', async () => {
    const { count, damage } = await eraseLarge(open);
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(15);
  });

  test('of an upgrade keeps the shop or its draft from opening', async () => {
    const { count, damage } = await runLaunchSchedules(await Phone.storing(open, format1Store(60)));
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(40);
  });
});

test('the schedules catch a root that is not padded for iOS', async () => {
  const unpadded: Open = (disk, run) => {
    const store = iosStore(disk, run);
    return { ...store, write: (key, value) => store.write(key, value.trimEnd()) };
  };
  expect((await eraseLarge(unpadded)).damage.join()).toContain('the store cannot be opened');
});

test('the schedules catch a commit that writes its root before its pages', async () => {
  const rootFirst: Open = (disk, run) => {
    const store = browserStore(disk, run);
    const held: [string, string][] = [];
    return {
      ...store,
      write: async (key, value) => {
        if (key.includes(':')) return void held.push([key, value]);
        await store.write(key, value);
        for (const page of held.splice(0)) await store.write(...page);
      },
    };
  };
  const { damage } = await runSchedules(await Phone.holding(rootFirst, START), {
    book: CHANGES.book!,
  });
  expect(damage).toContain('book, kill at step 1: the store cannot be opened');
});

test.each([
  ['Android', androidStore],
  ['iOS', iosStore],
])('on %s, a first launch killed at any step is still a first launch', async (_platform, open) => {
  for (let at = 0; at < 10; at += 1) {
    const disk = copyOfDisk();
    const run = new Run();
    run.outcomeOf = (step) => (step === at ? 'kill' : 'works');
    const marker = memoryMarker();
    await new TestDevice(open(disk, run), { marker }).launch();
    const { launch, shop } = await new TestDevice(open(disk, new Run()), { marker }).launch();
    expect([launch.getState().phase.name, shop.getState().shop.garmentTypes.length]).toEqual([
      'ready',
      5,
    ]);
  }
});

test('Try again after a failed import does not remove pages that a late root then needs', async () => {
  const disk = copyOfDisk();
  const run = new Run();
  const device = new TestDevice(browserStore(disk, run));
  const stores = await device.launch();
  const write = device.store.write;
  jest.spyOn(device.store, 'write').mockImplementation((key, value) => {
    run.outcomeOf = () =>
      key !== 'root'
        ? 'works'
        : value.includes('Sample Tailors')
          ? 'rejected, lands later'
          : 'rejected';
    return write(key, value);
  });
  await expect(stores.wholeShop.replaceWith(IMPORTED)).rejects.toThrow('Could not save');
  jest.restoreAllMocks();
  run.outcomeOf = () => 'works';
  await stores.launch.open();
  await settle();
  run.landLateWrites();
  expect((await device.launch()).launch.getState().phase.name).toBe('ready');
});
