import type { Shop } from '@/domain/shop/shop';
import { asBackupText } from 'testing/generateShop';

import type { App } from '../app';
import type { Stop } from '../tour';

/** Visits the unit question and the warnings of an import, from Home and back to it. */
export async function tourOffice(app: App, stop: Stop, shop: Shop): Promise<void> {
  await app.tap('Products');
  await app
    .button(/ on hand/)
    .first()
    .click();
  await app.tap('Edit', 'Piece', 'Save product');
  await stop('unit-question');
  await app.tap('Keep editing', 'Back', 'Discard');
  await app.goHome();

  await app.tap('Settings');
  const older = { ...shop, bookings: shop.bookings.slice(0, -3) };
  await app.pickFile(asBackupText(older));
  await app.offers('Replace all data');
  await stop('import-older');
  await app.tap('Cancel');
  await app.pickFile('name,phone');
  await app.text(/^This file is not a backup/).scrollIntoViewIfNeeded();
  await stop('import-refused');
  await app.goHome();
}
