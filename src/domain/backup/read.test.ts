import { readFileSync } from 'node:fs';

import { asBackupText, generateShop } from 'testing/generateShop';
import { pickedFile } from 'testing/memoryFiles';
import { exported, imported as shopIn, reimported } from 'testing/reimport';
import { TODAY } from 'testing/smallShop';
import { noProgress } from 'testing/testDevice';

import { readBackup } from './read';

const TEXT = readFileSync('fixtures/backup-v1.json', 'utf8');
const { schemaVersion, exportedAt, ...RECORDS } = JSON.parse(TEXT);
const STRANGER = '11111111-1111-4111-8111-111111111111';

function edited(edit: (file: any) => unknown): string {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

test('the frozen version 1 backup opens whole, and exports as it came', async () => {
  const shop = await shopIn(TEXT);
  expect(shop).toMatchObject({ ...RECORDS, measurementSets: [] });
  expect(JSON.parse(await exported(shop, exportedAt))).toEqual({
    schemaVersion: schemaVersion + 1,
    exportedAt,
    ...shop,
  });
});

test('the frozen version 2 backup opens whole, and exports as it came', async () => {
  const text = readFileSync('fixtures/backup-v2.json', 'utf8');
  expect(JSON.parse(await exported(await shopIn(text)))).toEqual(JSON.parse(text));
});

test.each<BufferEncoding>(['latin1', 'utf16le'])(
  'a file saved as %s is refused, not misread',
  async (encoding) => {
    const file = pickedFile(Buffer.from('{"name":"José"}', encoding));
    await expect(readBackup(file, noProgress)).rejects.toThrow('in a form other than UTF-8');
  },
);

test.each<[string, string]>([
  ['', 'This file is empty'],
  ['name,phone', 'This file is not a backup'],
  [TEXT.slice(0, -40), 'cut short'],
  ['null', 'This file is not a backup'],
  ['[]', 'This file is not a backup'],
  ['{}', 'does not say which version'],
  [`${TEXT}{}`, 'This backup is damaged'],
  [TEXT.replace('"customers"', '"customers":[],"customers"'), 'This backup is damaged'],
  [TEXT.replace('"phone":', '"phone"'), 'This backup is damaged'],
  [TEXT.replace(/}\s*]/, '},]'), 'This backup is damaged'],
])('text that is no backup is refused (%#)', async (text, message) => {
  await expect(shopIn(text)).rejects.toThrow(message);
});

test.each<[string, (file: any) => unknown]>([
  [
    'This file is not a backup: it does not say which version of the app made it',
    (file) => delete file.schemaVersion,
  ],
  [
    'This backup comes from a newer version of the app. Update the app first',
    (file) => (file.schemaVersion = 3),
  ],
  ['does not say which version', (file) => (file.schemaVersion = '1')],
  ['This backup has no settings', (file) => delete file.settings],
  ['This backup has no stock entry list', (file) => delete file.stockEntries],
  ['Settings: currency symbol is required', (file) => (file.settings.currencySymbol = '')],
  [
    'Booking 1: quantity must be from 1 to 99',
    (file) => (file.bookings[0].items[0].quantity = 100),
  ],
  ['Booking 1: quantity must be a number', (file) => (file.bookings[0].items[0].quantity = '2')],
  [
    'Booking 1: amount must be a whole number of paise',
    (file) => (file.bookings[0].payments[0].amount = 300.5),
  ],
  [
    'Booking 1: due date must be a real date, written like 2027-03-10',
    (file) => (file.bookings[0].dueDate = '2027-02-30'),
  ],
  [
    'Booking 1: creation time must be a real date and time',
    (file) => (file.bookings[0].createdAt = '2027-02-30T10:00:00Z'),
  ],
  [
    'Booking 1: due time must be a time, written like 17:30',
    (file) => (file.bookings[0].dueTime = '24:00'),
  ],
  ['Booking 1: a booking needs at least one item', (file) => (file.bookings[0].items = [])],
  ['Booking 1: the list of payments is missing', (file) => delete file.bookings[0].payments],
  [
    'Booking at place 2 in the file: it is damaged, and cannot be read',
    (file) => (file.bookings[1] = null),
  ],
  ['Booking 1: its number is used twice', (file) => (file.bookings[1].number = 1)],
  [
    'Booking 2: an id in its items is used twice',
    (file) => (file.bookings[1].items[0].id = file.bookings[0].items[0].id),
  ],
  ['Customer Meera Joshi: its id is used twice', (file) => file.customers.push(file.customers[0])],
  [
    'Customer Meera Joshi: phone must have 7 to 15 digits',
    (file) => (file.customers[0].phone = '123'),
  ],
  ['Booking 1: its customer is missing', (file) => (file.bookings[0].customerId = STRANGER)],
  ['Booking 1: a package is missing', (file) => (file.bookings[0].items[0].packageId = STRANGER)],
  [
    'Booking 1: a garment type is missing',
    (file) => (file.bookings[0].items[0].garmentTypeId = STRANGER),
  ],
  ['Booking 1: a service is missing', (file) => (file.extraServices = [])],
  [
    'Booking 1: an item, service, payment or return belongs to another booking',
    (file) => (file.bookings[0].payments[0].bookingId = STRANGER),
  ],
  [
    'Package Shirt basic: its garment type is missing',
    (file) => (file.stitchingPackages[0].garmentTypeId = STRANGER),
  ],
  ['Stock entry at place 1 in the file: its product is missing', (file) => (file.products = [])],
  [
    'Booking 1: its status is not the last one in its history',
    (file) => (file.bookings[0].status = 'Cancelled'),
  ],
  [
    'Booking 1: its saved total does not match its items and services',
    (file) => (file.bookings[0].priceSnapshot.total += 1),
  ],
  ['Product Ivory linen: its stock falls below 0 on', (file) => file.stockEntries.shift()],
  [
    'Stock entry at place 1 in the file: quantity can have at most 3 decimal places',
    (file) => (file.stockEntries[0].quantity = 20.0001),
  ],
  [
    'Stock entry at place 1 in the file: quantity must be more than 0',
    (file) => (file.stockEntries[0].quantity = 0),
  ],
])('refused: %s', async (message, edit) => {
  await expect(shopIn(edited(edit))).rejects.toThrow(message);
});

test('a file cut at any place is refused', async () => {
  const text = TEXT.trimEnd();
  for (let length = 1; length < text.length; length += 23) {
    await expect(shopIn(text.slice(0, length))).rejects.toThrow('This backup was cut short');
  }
});

test.each([1, 2, 7])(
  'pieces of %i bytes give the same shop, whatever its text holds',
  async (most) => {
    const text = edited((file) => (file.customers[0].notes = 'सुनीता 🧵 "a\\" }],:{[ \\'));
    const bytes = Buffer.from(text);
    const file = { size: 0, read: async (start: number) => bytes.subarray(start, start + most) };
    const { shop } = await readBackup(file, noProgress);
    expect(shop.customers).toEqual(JSON.parse(text).customers);
    expect(shop).toEqual(await shopIn(text));
  },
);

test('a shop of many pieces comes back whole, in any order of its lists', async () => {
  const shop = generateShop(300, 4, TODAY);
  expect(await reimported(shop)).toEqual(shop);
  const reversed = Object.entries(JSON.parse(asBackupText(shop))).reverse();
  expect(await shopIn(JSON.stringify(Object.fromEntries(reversed)))).toEqual(shop);
});

test.each<[string, string]>([
  [
    'a byte order mark and CRLF',
    `\ufeff${JSON.stringify(JSON.parse(TEXT), null, '\t').replace(/\n/g, '\r\n')}`,
  ],
  [
    'keys in another order',
    JSON.stringify(
      JSON.parse(TEXT, (_key, value) =>
        value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
      ),
    ),
  ],
  [
    'unknown keys',
    edited((file) => (file.extra = file.bookings[0].extra = file.bookings[0].items[0].extra = 1)),
  ],
  [
    'null and blank for no value',
    edited((file) =>
      Object.assign(file.bookings[1], { dueTime: null, trialDate: '', notes: null }),
    ),
  ],
  ['times with an offset', TEXT.replaceAll('T06:30:00.000Z', 'T12:00:00+05:30')],
  ['times with a space and a bare offset', TEXT.replaceAll('T06:30:00.000Z', ' 01:30-0500')],
  ['bookings in another order', edited((file) => file.bookings.reverse())],
  [
    'a wrong or missing onHand',
    edited((file) => (file.products[0].onHand = -7) && delete file.products[1].onHand),
  ],
])('accepted, as the same shop: %s', async (_name, text) => {
  expect(await shopIn(text)).toEqual(await shopIn(TEXT));
});

test('shared phones and a due date before the creation day are accepted', async () => {
  const shop = await shopIn(
    edited((file) => {
      file.customers[1].phone = file.customers[0].phone;
      file.bookings[0].dueDate = '2020-01-01';
    }),
  );
  expect(shop.bookings[0]!.dueDate).toBe('2020-01-01');
});

test.each([
  [1, 4],
  [40, 40],
])('a next number of %i becomes %i', async (inFile, next) => {
  const shop = await shopIn(edited((file) => (file.settings.nextBookingNumber = inFile)));
  expect(shop.settings.nextBookingNumber).toBe(next);
});
