import { generateShop } from 'testing/generateShop';
import { reimported } from 'testing/reimport';
import { SmallShop, TODAY } from 'testing/smallShop';
import { noProgress } from 'testing/testDevice';

import { lossesFrom } from './losses';
import { readBackup } from './read';
import { refuseOversizedBackup, sizeWarning } from './size';
import { savePriceEntry } from '../prices/priceLists';
import { LIMITS } from '../schema/limits';
import { COLLECTION_RULES } from '../shop/collections';

const uuid = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** A file without an end, so only an early refusal can pass. */
function endless(start: string, part: (number: number) => string) {
  let number = 0;
  const more = () => Array.from({ length: 500 }, () => part((number += 1))).join('');
  const file = {
    size: 0,
    bytesRead: 0,
    read: async (at: number) => {
      const bytes = Buffer.from(at === 0 ? `{"schemaVersion":2,${start}` : more());
      file.bytesRead += bytes.length;
      return bytes;
    },
  };
  return file;
}

test.each<[string, string, (number: number) => string]>([
  [
    'longer than the limit of 20,00,000 characters',
    '"customers":[{"notes":"',
    () => 'x'.repeat(500),
  ],
  ['Customer at place 1 in the file: id is missing or damaged', '"customers":[', () => '{},'],
  ['Stock entry at place 1 in the file: id is missing or damaged', '"stockEntries":[', () => '{},'],
  ['more than 50,000 parts', '"extra":[', () => '{},'.repeat(50)],
  ['This file is not a backup', '', (number) => `"key${number}":1,`],
  [
    'Garment types: a shop can have at most 2,000',
    '"customers":[],"garmentTypes":[',
    (number) => `{"id":"${uuid(number)}","name":"Type","active":true},`,
  ],
  ['more than 50,000 parts', `"bookings":[{"items":[${'1,'.repeat(60_000)}1]},`, () => ' '],
])('refused from its first few megabytes: %s', async (message, start, part) => {
  const file = endless(start, part);
  await expect(readBackup(file, noProgress)).rejects.toThrow(message);
  expect(file.bytesRead).toBeLessThan(3e6);
});

test('a file past 400 MB is refused by its size', () => {
  expect(() => refuseOversizedBackup(400 * 1024 * 1024)).not.toThrow();
  expect(() => refuseOversizedBackup(400 * 1024 * 1024 + 1)).toThrow('the limit of 400 MB');
});

test('a list that is full imports, and the app will not add to it', async () => {
  const small = new SmallShop();
  const service = (number: number) => ({ id: uuid(number), name: 'Hem', price: 0, active: true });
  const { most } = COLLECTION_RULES.extraServices;
  small.shop = {
    ...small.shop,
    extraServices: Array.from({ length: most }, (_, at) => service(at)),
  };
  expect((await reimported(small.shop)).extraServices).toHaveLength(most);
  expect(() => small.apply(savePriceEntry('extraServices', service(most)))).toThrow(
    'at most 5,000',
  );
  small.editPrice('extraServices', uuid(0), { price: 100 });
  expect(sizeWarning(small.shop)).toBe(
    'Services: the shop has 5,000, and the app holds at most 5,000.',
  );
});

test('the largest booking that can be saved is within the limits on a record', async () => {
  const small = new SmallShop();
  const booking = small.book({ services: [] });
  // JSON writes this character as six.
  const text = (length: number) => '\u0001'.repeat(length);
  const texts = (length: number, ...names: string[]) =>
    Object.fromEntries(names.map((name) => [name, text(length)]));
  const many = <Entry>(length: number, entry: (at: number) => Entry) =>
    Array.from({ length }, (_, at) => entry(at));
  const figures = many(LIMITS.measurementFields, (at) => ({
    key: at + 1,
    label: text(LIMITS.measurementLabel),
    value: 10.125,
  }));
  const money = (at: number) => ({
    id: uuid(at),
    bookingId: booking.id,
    amount: 1,
    method: 'Other' as const,
    note: text(LIMITS.line),
  });
  const largest = {
    ...booking,
    ...texts(LIMITS.notes, 'notes', 'completionNotes'),
    priceSnapshot: { items: 0, services: 0, total: 0 },
    items: many(LIMITS.items, (at) => ({
      ...booking.items[0]!,
      ...texts(
        LIMITS.line,
        'fabric',
        'design',
        'collar',
        'cuff',
        'sizeAdjustment',
        'sleeveAlteration',
      ),
      ...texts(LIMITS.name, 'packageName', 'tailor', 'wearer'),
      id: uuid(at),
      packagePrice: 0,
      itemNotes: text(LIMITS.itemNotes),
      measurements: { takenOn: TODAY, unit: 'in' as const, figures },
    })),
    payments: many(LIMITS.payments, (at) => ({ ...money(at), receivedAt: booking.createdAt })),
    returns: many(LIMITS.payments, (at) => ({ ...money(at), returnedAt: booking.createdAt })),
    statusHistory: many(LIMITS.statusChanges, () => booking.statusHistory[0]!),
  };
  small.apply(() => ({ bookings: [largest] }));
  expect((await reimported(small.shop)).bookings).toEqual([largest]);
});

test('a shop is warned at four fifths of a limit, and not at 50,000 bookings', () => {
  const shop = generateShop(100, 1, TODAY);
  const times = <Entry>(count: number, list: readonly Entry[]) =>
    Array.from({ length: count }, () => list).flat();
  const grown = (count: number, bookings = shop.bookings) =>
    sizeWarning({
      ...shop,
      bookings: times(count, bookings),
      measurementSets: times(count, shop.measurementSets),
    });
  expect(grown(500)).toBeUndefined();
  expect(grown(800)).toBe('Bookings: the shop has 80,000, and the app holds at most 1,00,000.');
  expect(sizeWarning({ ...shop, garmentTypes: times(2_001, shop.garmentTypes.slice(0, 1)) })).toBe(
    'Garment types: the shop has 2,001. Its backups cannot be imported until it has at most 2,000.',
  );
  const wordy = shop.bookings.map((booking) => ({ ...booking, notes: 'क'.repeat(2000) }));
  expect(grown(400, wordy)).toMatch(
    /^A backup is now about 3\d\d MB. The app cannot import one over 400 MB.$/,
  );
});

test('an older backup would remove the bookings since, and undo changes to its own', () => {
  const small = new SmallShop();
  const first = small.book();
  small.book();
  const backup = small.shop;
  expect(lossesFrom(backup, backup)).toEqual({ newer: 0, changed: 0 });
  small.today = '2027-03-11';
  small.save({ ...small.reopen(first.id), notes: 'Rush' });
  small.book();
  small.book();
  expect(lossesFrom(small.shop, backup)).toEqual({ newer: 2, changed: 1 });
  expect(lossesFrom(backup, small.shop)).toEqual({ newer: 0, changed: 0 });
});
