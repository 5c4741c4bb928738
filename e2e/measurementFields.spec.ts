import { expect, test } from './app';
import { measuredShop, openCustomer, startBooking } from './measuredShop';

test.beforeEach(({ app }) => app.import(measuredShop().shop));

test('a type’s fields are added, renamed, moved and retired, and its figures survive', async ({
  app,
  page,
}) => {
  await app.tap('Garments', 'Garment types', /^Shirt, /);
  await app.type({ 'Name of measurement 2': 'Seena' });
  await app.tap('Move Seena up', 'Retire Neck', 'Retire Hip', 'Add measurement');
  await page.keyboard.type('cuff');
  await app.tap('Save type');
  await app.sees('There is already a measurement called Cuff');
  await app.type({ 'Name of measurement 7': 'Bicep' });
  await app.tap('Bring back Hip', 'Save type');
  await app.sees('Type saved');

  await openCustomer(app, 'Asha');
  await app.sees('Seena 40', 'Neck 15½');
  await app.tap(/^Measure again/);
  await expect(app.field('Seena')).toBeFocused();
  const boxes = page.getByRole('dialog').locator('input[inputmode=decimal]');
  expect(await boxes.evaluateAll((all) => all.map((box) => box.ariaLabel))).toEqual([
    'Seena',
    'Length',
    'Stomach',
    'Hip',
    'Shoulder',
    'Sleeve',
    'Cuff',
    'Bicep',
  ]);
  await app.tap('Cancel', /^Booking 1,/);
  await app.sees('Chest 38', 'Neck 15½');
});

test('a type with nothing to measure adopts a set from the sheet', async ({ app }) => {
  await startBooking(app, 'Meena');
  await app.button('Other').first().click();
  await app.tap('Measurements…', 'Choose what to measure', 'Salwar set', 'Save type');
  await app.type({ Length: '39', Bottom: '12' });
  await app.tap('Done', /^Customisations/);
  await app.sees('Length 39', 'Bottom 12');
  await expect(app.field('Size adjustment')).toBeVisible();
  await expect(app.field('Collar')).toHaveCount(0);
});

test('deleting a type that a draft uses says so', async ({ app }) => {
  await startBooking(app, 'Meena');
  await app.tap(
    'Kurta',
    'Back',
    'Keep as draft',
    'Garments',
    'Garment types',
    /^Kurta, /,
    'Delete type',
  );
  await app.sees(/An unsaved draft uses this garment type/);
});
