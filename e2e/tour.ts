import type { Shop } from '@/domain/shop/shop';

import type { App } from './app';
import { tourBusyShop, tourEmptyShop } from './tours/basics';
import { tourBooks } from './tours/books';
import { tourEditorParts } from './tours/editor';
import { tourMeasurements } from './tours/measurements';
import { tourMoney } from './tours/money';
import { tourOffice } from './tours/office';
import { tourPapers } from './tours/papers';
import { tourSearch } from './tours/search';
import { tourStorage } from './tours/storage';

export type Stop = (name: string) => Promise<void>;

export interface Tour {
  name: string;
  /** Goes from Home back to Home, and stops at each screen and dialog on the way. */
  visit: (app: App, stop: Stop, shop: Shop) => Promise<void>;
  freshInstall?: true;
}

/** Between them, these show every screen and dialog. Each can be taken by itself. */
export const TOURS: Tour[] = [
  { name: 'a fresh install', visit: tourEmptyShop, freshInstall: true },
  { name: 'the counter', visit: tourBusyShop },
  { name: 'the editor', visit: tourEditorParts },
  { name: 'measurements', visit: tourMeasurements },
  { name: 'searching', visit: tourSearch },
  { name: 'money', visit: tourMoney },
  { name: 'the books', visit: tourBooks },
  { name: 'the office', visit: tourOffice },
  { name: 'papers', visit: tourPapers },
  { name: 'recovery', visit: tourStorage },
];

export async function takeTour(app: App, tour: Tour, shop: Shop, stop: Stop): Promise<void> {
  if (!tour.freshInstall) {
    await app.import(shop);
    await app.restart();
  }
  await tour.visit(app, stop, shop);
}
