import { readFileSync } from 'node:fs';

import { saveBooking } from '@/domain/editor/save';
import { cancelBooking } from '@/domain/flow/moves';
import { saveEntry } from '@/domain/money/entries';
import { frozenFormat1Store } from 'testing/format1Store';
import { generateShop } from 'testing/generateShop';
import { androidStore, bytesOn, copyOfDisk, Run } from 'testing/phoneStores';
import { imported } from 'testing/reimport';
import { SmallShop, TODAY } from 'testing/smallShop';
import { noProgress, TestDevice } from 'testing/testDevice';

import { memoryMarker, memoryStore } from './memoryStore';
import { createRepository, type Repository } from './repository';

function repositoryOn(device: TestDevice<any>) {
  return createRepository(device.place, device.services());
}

async function load(repository: Repository) {
  const { shop, readHistory } = await repository.open(noProgress);
  return (await readHistory?.(noProgress)) ?? shop;
}

test('a first launch seeds garment types and settings, once', async () => {
  const device = new TestDevice();
  const first = await load(repositoryOn(device));
  expect(first.garmentTypes.map(({ name }) => name)).toEqual([
    'Shirt',
    'Trouser',
    'Kurta',
    'Blouse',
    'Other',
  ]);
  expect(first.settings).toMatchObject({ currencySymbol: '₹', nextBookingNumber: 1 });
  expect(await load(repositoryOn(device))).toEqual(first);
});

test('the frozen version 1 store opens whole, with its draft', async () => {
  const backup = JSON.parse(readFileSync('fixtures/backup-v1.json', 'utf8'));
  const { shop, draft } = await new TestDevice(memoryStore(frozenFormat1Store()), {
    marker: memoryMarker(true),
  }).launch();
  expect({
    schemaVersion: 1,
    exportedAt: backup.exportedAt,
    ...shop.getState().shop,
  }).toMatchObject({ ...backup, measurementSets: [] });
  expect(draft.getState().drafts[0]?.values).toMatchObject({
    notes: 'Half typed',
    items: [{ fabric: 'Grey twill' }],
  });
});

test('the frozen version 2 store opens whole, with its draft', async () => {
  const values = new Map<string, string>(
    Object.entries(JSON.parse(readFileSync('fixtures/store-v2.json', 'utf8'))),
  );
  const { shop, draft } = await new TestDevice(memoryStore(values)).launch();
  expect(shop.getState().shop).toEqual(
    await imported(readFileSync('fixtures/backup-v2.json', 'utf8')),
  );
  expect(draft.getState().drafts).toMatchObject([{ values: { notes: 'Half typed' } }]);
});

test('in a large shop on Android every value can be read, and a save writes under 300 KB', async () => {
  const disk = copyOfDisk();
  const device = new TestDevice(androidStore(disk, new Run()));
  const small = new SmallShop();
  small.shop = generateShop(3_000, 1, TODAY);
  await repositoryOn(device).replace(small.shop);
  expect(bytesOn(disk)).toBeGreaterThan(4_000_000);

  const repository = repositoryOn(device);
  small.shop = await load(repository);
  const { id: packageId, garmentTypeId } = small.shop.stitchingPackages[0]!;
  const newCustomer = { name: 'Leela', phone: '9811122333', altPhone: '' };
  const booking = small.form({
    customerId: '',
    addingCustomer: true,
    newCustomer,
    items: [small.item({ packageId, garmentTypeId })],
    services: [],
  });

  for (const change of [
    saveBooking(booking),
    saveEntry(small.shop.bookings[700]!.id, { kind: 'payment', id: small.newId(), amount: 1 }),
    cancelBooking(small.shop.bookings.find(({ status }) => status === 'Ready')!.id, 'Ready'),
  ]) {
    const write = jest.spyOn(device.store, 'write').mockClear();
    await repository.save(small.apply(change));
    expect(
      write.mock.calls.reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0),
    ).toBeLessThan(300_000);
  }
  expect(JSON.stringify((await load(repositoryOn(device))).bookings)).toBe(
    JSON.stringify(small.shop.bookings),
  );
});

test('the largest booking that the limits allow stays under 1 MB', async () => {
  const small = new SmallShop();
  // A control character takes six bytes in JSON, more than any letter.
  const text = (length: number) => '\u0001'.repeat(length);
  const line = text(120);
  const item = () =>
    small.item({
      fabric: line,
      design: line,
      collar: line,
      cuff: line,
      sizeAdjustment: line,
      sleeveAlteration: line,
      itemNotes: text(500),
    });
  const booking = small.book({
    items: Array.from({ length: 50 }, item),
    notes: text(2_000),
    completionNotes: text(2_000),
  });
  const payments = Array.from({ length: 200 }, () => ({
    id: small.newId(),
    bookingId: booking.id,
    amount: 1,
    note: line,
    receivedAt: booking.createdAt,
  }));
  const statusHistory = Array.from({ length: 2_000 }, () => ({
    status: 'InProgress' as const,
    at: booking.createdAt,
  }));

  const device = new TestDevice();
  await repositoryOn(device).replace({
    ...small.shop,
    bookings: [{ ...booking, payments, statusHistory }],
  });
  expect(
    Math.max(...[...device.store.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(1_000_000);
});

test('an import that overfills the store gives its room back', async () => {
  const disk = copyOfDisk();
  const repository = repositoryOn(new TestDevice(androidStore(disk, new Run(), 300_000)));
  await load(repository);
  const before = copyOfDisk(disk);
  await expect(repository.replace(generateShop(400, 1, TODAY))).rejects.toThrow(
    'Could not save — storage full or unavailable',
  );
  disk.values.delete('note:problems');
  expect(disk).toEqual(before);
});

test('a store that vanishes under a running app is written again from memory', async () => {
  const device = new TestDevice();
  const repository = repositoryOn(device);
  const small = new SmallShop();
  await repository.replace(small.shop);
  device.store.values.clear();
  small.book();
  await repository.save(small.shop);
  await repository.tidy();
  expect(await load(repositoryOn(device))).toEqual(small.shop);
});
