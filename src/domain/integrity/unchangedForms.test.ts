import * as fc from 'fast-check';

import { generateShop } from 'testing/generateShop';
import { seededRandom } from 'testing/random';
import { ACTIONS } from 'testing/randomAction';
import { SmallShop, TODAY } from 'testing/smallShop';

import { customerFormSchema, customerValues, saveCustomer } from '../customers/form';
import { saveBooking } from '../editor/save';
import { bookingValues } from '../editor/values';
import { garmentTypeFormSchema, garmentTypeValues, saveGarmentType } from '../garments/types';
import { saveSet } from '../measurements/saveSet';
import { namedAsToday } from '../measurements/sets';
import { entriesOf, saveEntry } from '../money/entries';
import { entryFormSchema, entryValues } from '../money/entryForm';
import { priceEntryFormSchema, priceEntryValues, savePriceEntry } from '../prices/priceLists';
import { saveSettings, settingsFormSchema, settingsValues } from '../settings/form';
import type { Collection } from '../shop/collections';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';
import { saveStockEntry, stockEntryFormSchema, stockEntryValues } from '../stock/entries';
import { productFormSchema, productValues, saveProduct } from '../stock/productForm';

/** Each record's form, opened and saved with all its fields, as if every one had been retyped. */
function unchangedSaves(small: SmallShop): Record<Collection | 'settings', Change[]> {
  const { shop } = small;
  const prices = (list: 'stitchingPackages' | 'extraServices') =>
    shop[list].map((entry) =>
      savePriceEntry(list, priceEntryFormSchema.parse(priceEntryValues(entry.id, entry))),
    );
  return {
    settings: [saveSettings(settingsFormSchema.parse(settingsValues(shop.settings)))],
    customers: shop.customers.map((saved) =>
      saveCustomer(customerFormSchema.parse(customerValues(saved.id, saved))),
    ),
    garmentTypes: shop.garmentTypes.map((saved) =>
      saveGarmentType(garmentTypeFormSchema.parse(garmentTypeValues(saved.id, saved))),
    ),
    stitchingPackages: prices('stitchingPackages'),
    extraServices: prices('extraServices'),
    bookings: shop.bookings.flatMap((saved) => [
      saveBooking(bookingValues(small, saved)),
      ...entriesOf(saved).map((entry) =>
        saveEntry(saved.id, {
          ...entryFormSchema.parse(entryValues(TODAY, entry)),
          id: entry.id,
          kind: entry.kind,
        }),
      ),
    ]),
    measurementSets: shop.measurementSets.map((saved) =>
      saveSet(saved, { wearer: saved.wearer ?? '', takenOn: saved.takenOn, typed: {} }),
    ),
    products: shop.products.map((saved) =>
      saveProduct(productFormSchema.parse(productValues(saved.id, shop.settings, saved))),
    ),
    stockEntries: shop.stockEntries.map((saved) =>
      saveStockEntry(
        stockEntryFormSchema.parse(stockEntryValues(saved.id, saved.productId, TODAY, saved)),
      ),
    ),
  };
}

/** A person's sets are always shown under today's field names, so they are compared under those. */
function everyField(shop: Shop): object {
  const measurementSets = shop.measurementSets.map((set) => ({
    ...set,
    ...namedAsToday(set, findRecord(shop, 'garmentTypes', set.garmentTypeId)),
  }));
  return JSON.parse(
    JSON.stringify({ ...shop, measurementSets }, (key, value) =>
      key === 'updatedAt' ? undefined : value,
    ),
  );
}

test('saving any form unchanged keeps every field, whatever was done before', () => {
  const actions = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 60,
    maxLength: 120,
  });
  fc.assert(
    fc.property(fc.nat(), actions, (seed, names) => {
      const random = seededRandom(seed);
      const small = new SmallShop();
      small.shop = generateShop(6, seed, TODAY);
      for (const name of names) {
        try {
          const change = ACTIONS[name]!(small.shop, random);
          if (change) small.apply(change);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      const before = everyField(small.shop);
      for (const change of Object.values(unchangedSaves(small)).flat()) small.apply(change);
      expect(everyField(small.shop)).toMatchObject(before);
    }),
    { seed: 10, numRuns: 40 },
  );
});
