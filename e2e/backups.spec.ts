import { readFile } from 'node:fs/promises';

import { asBackupText } from 'testing/generateShop';
import { SmallShop } from 'testing/smallShop';

import { expect, test, type App } from './app';

async function bookAgain(app: App) {
  await app.tap('Bookings', /^Booking 1,/, 'Book again', 'Save booking');
  await app.offers('Record payment');
  await app.goHome();
}

let small: SmallShop;

test.beforeEach(async ({ app }) => {
  small = new SmallShop();
  small.book();
  await app.import(small.shop);
});

test("Home counts a day's bookings that no backup holds, and one tap makes one", async ({
  app,
  page,
}) => {
  await bookAgain(app);
  await bookAgain(app);
  await app.lacks(/^Back up now/);
  await page.clock.setSystemTime(new Date('2027-03-11T09:00:00+05:30'));
  await app.restart();
  const started = page.waitForEvent('download');
  await app.tap('Back up now, 2 bookings are newer than the backup of 10 Mar 2027.');
  const download = await started;
  expect(download.suggestedFilename()).toBe('garment-shop-2027-03-11.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).bookings).toHaveLength(3);
  await app.sees('The file was made. Check that it arrived where you sent it.');
  await app.lacks(/^Back up now/);
  await app.tap('Settings');
  await app.sees(/^The last backup file was made on 11 Mar 2027/);
  await app.restart();
  await app.lacks(/^Back up now/);
});

test('an older backup says what it would remove', async ({ app }) => {
  await bookAgain(app);
  await bookAgain(app);
  await app.tap('Settings');
  await app.pickFile(asBackupText(small.shop));
  await app.sees('This would remove 2 newer bookings that the file does not have.');
  await app.tap('Cancel', 'Back');
  await app.offers('Booked: 3');
});

test('a backup from the first release imports whole, and exports in the current format', async ({
  app,
}) => {
  const text = await readFile('fixtures/backup-v1.json', 'utf8');
  await app.import(text);
  await app.tap('Settings');
  const { schemaVersion, exportedAt, ...records } = JSON.parse(text);
  expect(JSON.parse((await app.export()).text)).toMatchObject({ ...records, schemaVersion: 2 });
});

test('a file that is cut short says so, and changes nothing', async ({ app }) => {
  await app.tap('Settings');
  await app.pickFile(asBackupText(small.shop).slice(0, -200));
  await app.sees(/^This backup was cut short/, 'Nothing on this phone was changed.');
});
