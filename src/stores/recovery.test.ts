import { describeLosses } from '@/domain/salvage/losses';
import { deleteRecord } from '@/domain/shop/deletion';
import type { Change } from '@/domain/shop/shop';
import { IMPORTED } from 'testing/everyChange';
import { format1Store } from 'testing/format1Store';
import { generateShop } from 'testing/generateShop';
import { phaseOf, Phone, shopOf } from 'testing/phone';
import { androidStore, browserStore, bytesOn, Run, type Disk } from 'testing/phoneStores';
import { reimported } from 'testing/reimport';
import { TODAY } from 'testing/smallShop';
import { settle } from 'testing/testDevice';

import type { AppStores } from './appStores';
import type { Recovery } from './launchStore';

const SHOP = generateShop(400, 1, TODAY);

const keysWith = ({ values }: Disk, part: string) =>
  [...values].filter(([, text]) => text.includes(part)).map(([key]) => key);
const pageOn = (disk: Disk, shelf: string) => keysWith(disk, `"shelf":"${shelf}"`)[0]!;
const linesOf = (stores: AppStores) => describeLosses((phaseOf(stores) as Recovery).damage!);
const edit = ({ values }: Disk, key: string, from: string | RegExp, to: string) =>
  values.set(key, values.get(key)!.replace(from, to));

const noteOn =
  (position: number, notes: string): Change =>
  ({ bookings }) => ({ bookings: bookings.with(position, { ...bookings.at(position)!, notes }) });

test('one changed digit of a payment is noticed, and the user is told which bookings it costs', async () => {
  const phone = await Phone.holding(browserStore, SHOP);
  const key = pageOn(phone.disk, 'bookings');
  const numbers = JSON.parse(phone.disk.values.get(key)!).records.map((each: any) => each.number);
  edit(phone.disk, key, /"amount":\d/, '"amount":9');
  const damagedText = phone.disk.values.get(key)!;

  const stores = await phone.launch();
  expect(linesOf(stores)).toEqual([expect.stringMatching(`^Bookings 1 to ${numbers.at(-1)}(:|$)`)]);
  await stores.launch.keepWhatCanBeRead();
  expect(shopOf(stores).bookings).toEqual(
    SHOP.bookings.filter(({ number }) => !numbers.includes(number)),
  );

  await stores.wholeShop.replaceWith(IMPORTED);
  await settle();
  expect([...phone.disk.values.values()]).toContain(damagedText);
  await stores.wholeShop.erase();
  expect(keysWith(phone.disk, '"amount"')).toEqual([]);
});

test('bookings outlive their customers and packages, and products their stock entries', async () => {
  const phone = await Phone.holding(browserStore, SHOP);
  for (const shelf of ['customers', 'stitchingPackages', 'stockEntries']) {
    phone.disk.values.delete(pageOn(phone.disk, shelf));
  }
  expect(linesOf(await phone.launch())).toEqual([
    expect.stringMatching(/^Customers: \d+$/),
    `Packages: ${SHOP.stitchingPackages.length}`,
    `Stock entries: ${SHOP.stockEntries.length}`,
  ]);
  const shop = await reimported(shopOf(await phone.launchAndKeep()));
  expect([shop.bookings, shop.products]).toEqual([SHOP.bookings, SHOP.products]);
  expect(shop.customers.find(({ id }) => id === shop.bookings[0]!.customerId)?.name).toBe(
    'Lost customer 1',
  );
  expect(shop.stitchingPackages[0]).toMatchObject({ name: 'Lost package 1', active: false });
});

test('a lost root is rebuilt unasked, and neither a deleted booking nor an old version returns', async () => {
  const phone = await Phone.holding(browserStore, SHOP);
  const run = new Run();
  const stores = await phone.launch(run);
  const step = run.step.bind(run);
  // Old pages stay, as when their removal keeps failing.
  jest.spyOn(run, 'step').mockImplementation((key, change) => {
    if (key.includes(':') && phone.disk.values.has(key.split(',')[0]!)) throw new Error('Busy');
    step(key, change);
  });
  await stores.shop.apply(noteOn(5, 'Older'));
  await stores.shop.apply(noteOn(5, 'Newest'));
  await stores.shop.apply(deleteRecord('bookings', SHOP.bookings.at(-1)!.id));
  await settle();
  expect(keysWith(phone.disk, '"Older"')).toHaveLength(1);

  phone.disk.values.delete('root');
  const rebuilt = await phone.launch();
  expect([phaseOf(rebuilt).name, shopOf(rebuilt)]).toEqual(['ready', shopOf(stores)]);
});

test('a damaged page of the safety copy is mended at the next launch', async () => {
  const phone = await Phone.holding(androidStore, SHOP);
  const whole = new Map(phone.safetyDisk.values);
  phone.safetyDisk.values.set(pageOn(phone.disk, 'bookings'), '');
  const { log } = await phone.launch();
  expect(phone.safetyDisk.values).toEqual(whole);
  expect(await log.read()).toMatchObject([{ what: 'Mended a page of the safety copy' }]);
});

test('a page that is damaged as it is written stays out of the copy, and the next save mends it', async () => {
  const phone = await Phone.holding(androidStore, SHOP);
  const stores = await phone.launch();
  const { values } = phone.disk;
  const set = values.set.bind(values);
  jest.spyOn(values, 'set').mockImplementationOnce((key) => set(key, 'Garbled'));
  for (const position of [0, 200]) {
    await stores.shop.apply(noteOn(position, 'Later'));
    await settle();
  }
  expect([...keysWith(phone.disk, 'Garbled'), ...keysWith(phone.safetyDisk, 'Garbled')]).toEqual(
    [],
  );
  expect(shopOf(await phone.launch())).toEqual(shopOf(stores));
});

test('a safety copy that keeps failing is reported, and still gives back an old page', async () => {
  const phone = await Phone.holding(androidStore, SHOP);
  const oldPage = pageOn(phone.disk, 'bookings');
  const stores = await phone.launch();
  const full = jest.spyOn(phone.safetyDisk.values, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  for (const position of [-1, -50, -200]) {
    await stores.shop.apply(noteOn(position, 'Later'));
    await settle();
  }
  expect(stores.shop.getState().safetyCopyIsFailing).toBe(true);
  full.mockRestore();

  for (const lost of [[oldPage], ['root']]) {
    const damaged = phone.copy();
    await damaged.store.remove(lost);
    const mended = await damaged.launch();
    expect([phaseOf(mended).name, shopOf(mended)]).toEqual(['ready', shopOf(stores)]);
    damaged.safetyDisk.values.clear();
    expect(phaseOf(await damaged.launch()).name).toBe('ready');
  }

  await stores.shop.apply(noteOn(0, 'With room again'));
  await settle();
  expect(stores.shop.getState().safetyCopyIsFailing).toBe(false);
});

test.each(['nothing', 'a page', 'the root'])(
  'the leftovers of a killed import are cleared from a full disk, with %s lost',
  async (lost) => {
    const phone = await Phone.holding(androidStore, SHOP);
    const products = pageOn(phone.disk, 'products');
    const run = new Run();
    const { wholeShop } = await phone.launch(run);
    run.steps = 0;
    run.outcomeOf = (step) => (step < 20 ? 'works' : 'kill');
    await expect(wholeShop.replaceWith(generateShop(400, 2, TODAY))).rejects.toThrow();
    phone.safetyDisk.values.clear();
    await phone.store.remove({ nothing: [], 'a page': [products], 'the root': ['root'] }[lost]!);

    // Past full, so that not even the root can be written over.
    const stores = await phone.launch(new Run(), bytesOn(phone.disk) - 10_000);
    if (lost !== 'nothing') await stores.launch.keepWhatCanBeRead();
    expect(shopOf(stores).bookings).toEqual(SHOP.bookings);
    await stores.shop.apply(noteOn(0, 'Saved'));
    expect(shopOf(await phone.launch()).bookings[0]?.notes).toBe('Saved');
  },
);

describe('erasing a damaged shop', () => {
  async function damaged(): Promise<Phone> {
    const phone = await Phone.holding(androidStore, SHOP);
    phone.safetyDisk.values.clear();
    edit(phone.disk, pageOn(phone.disk, 'customers'), '"name"', '"namd"');
    return phone;
  }

  test('needs no room for the damaged text, and no later save brings it back', async () => {
    const phone = await damaged();
    const { wholeShop } = await phone.launch(new Run(), bytesOn(phone.disk) + 20_000);
    await wholeShop.erase();
    await wholeShop.replaceWith(IMPORTED);
    expect(keysWith(phone.disk, '"namd"')).toEqual([]);
  });

  test('leaves no damaged text behind an empty shop, wherever it is killed', async () => {
    const kept = await damaged();
    await kept.launchAndKeep();
    for (let killAt = 0, wasKilled = true; wasKilled; killAt += 1) {
      const [phone, run] = [kept.copy(), new Run()];
      const { wholeShop } = await phone.launch(run);
      run.steps = 0;
      run.outcomeOf = (step) => (step < killAt ? 'works' : 'kill');
      await wholeShop.erase().catch(() => undefined);
      wasKilled = run.steps > killAt;
      const isErased = shopOf(await phone.launch()).bookings.length === 0;
      expect(isErased ? keysWith(phone.disk, '"namd"') : []).toEqual([]);
    }
  });
});

describe('a store of format 1', () => {
  const stored = () => Phone.storing(browserStore, format1Store(80));
  const keyOf = ({ disk }: Phone, collection: string, position = 0) =>
    [...disk.values.keys()].filter((key) => key.startsWith(`${collection}:`))[position]!;

  test('of several pages is upgraded on the disk, with its draft', async () => {
    const phone = await stored();
    const upgraded = await phone.launch();
    expect(shopOf(upgraded).bookings).toHaveLength(80);
    expect([...phone.disk.values.values()].filter((text) => text.startsWith('['))).toEqual([]);
    const again = await phone.launch();
    expect(shopOf(again)).toEqual(shopOf(upgraded));
    expect(again.draft.getState().drafts).toMatchObject([{ values: { notes: 'Half typed' } }]);
  });

  test('with no room to upgrade opens, and is upgraded by the first save that has room', async () => {
    const phone = await stored();
    const run = new Run();
    run.outcomeOf = () => 'rejected';
    const stores = await phone.launch(run);
    await expect(stores.shop.apply(noteOn(0, 'No room'))).rejects.toThrow('storage full');
    run.outcomeOf = () => 'works';
    await stores.shop.apply(noteOn(0, 'Room'));
    expect(shopOf(await phone.launch())).toEqual(shopOf(stores));
  });

  test('loses only its unsound records and missing pages, and then exports a file that imports', async () => {
    const phone = await stored();
    edit(phone.disk, keyOf(phone, 'products'), '"name"', '"namd"');
    edit(phone.disk, keyOf(phone, 'customers'), /"id":"./, '"id":"z');
    phone.disk.values.delete(keyOf(phone, 'bookings', 1));
    expect(linesOf(await phone.launch())).toEqual([
      'Bookings 26 to 50',
      'Customers: 1',
      'Products: 1',
    ]);
    const shop = await reimported(shopOf(await phone.launchAndKeep()));
    expect([shop.bookings.length, shop.settings.nextBookingNumber]).toEqual([55, 81]);
    expect(keysWith(phone.disk, '"namd"')).toEqual([expect.stringMatching(/^damaged:/)]);
  });

  test('takes an unsound record from the safety copy without asking', async () => {
    const phone = await Phone.storing(androidStore, format1Store(80));
    edit(phone.disk, keyOf(phone, 'products'), '"name"', '"namd"');
    expect(shopOf(await phone.launch())).toEqual(shopOf(await (await stored()).launch()));
  });
});
