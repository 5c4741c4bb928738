import { memoryMarker } from '@/storage/memoryStore';
import { CHANGES, IMPORTED } from 'testing/everyChange';
import { runSchedules, type Open } from 'testing/faultSchedules';
import { androidStore, browserStore, copyOfDisk, iosStore, Run } from 'testing/phoneStores';
import { settle, TestDevice } from 'testing/testDevice';

test.each([
  ['Android', androidStore, 700],
  ['iOS', iosStore, 500],
  ['a browser', browserStore, 300],
])(
  'on %s, no kill or failure at any step of any change leaves a damaged shop',
  async (_platform, open, least) => {
    const { count, damage } = await runSchedules(open, CHANGES);
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThanOrEqual(least);
  },
);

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
  const { damage } = await runSchedules(rootFirst, { book: CHANGES.book! });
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
