import { customerFormSchema, saveCustomer } from '@/domain/customers/form';
import { garmentTypeFormSchema, saveGarmentType } from '@/domain/garments/types';
import { priceEntryFormSchema, savePriceEntry, type PriceList } from '@/domain/prices/priceLists';
import { CATEGORIES, ENTRY_TYPES, UNITS } from '@/domain/schema/records';
import { saveSettings, settingsFormSchema } from '@/domain/settings/form';
import { deleteRecord } from '@/domain/shop/deletion';
import { deleteStockEntry, saveStockEntry, stockEntryFormSchema } from '@/domain/stock/entries';
import { productFormSchema, saveProduct } from '@/domain/stock/productForm';
import { deleteProduct } from '@/domain/stock/products';
import { daysAfter } from '@/domain/values/dates';

import { BOOKING_ACTIONS } from './randomBookingAction';
import { MEASURING_ACTIONS } from './randomMeasuring';
import {
  AMOUNTS,
  any,
  maybeWord,
  MEASURES,
  onAny,
  phone,
  someId,
  word,
  type Maker,
} from './randomTyping';
import { TODAY } from './smallShop';

const deletion = (collection: Parameters<typeof deleteRecord>[0]) =>
  onAny<{ id: string }>(
    (shop) => shop[collection],
    ({ id }) => deleteRecord(collection, id),
  );

function priceEntry(list: PriceList): Maker {
  return (shop, random) => {
    const isForOne = list === 'stitchingPackages' && random.chance(0.5);
    const garmentTypeId = (isForOne && any(shop.garmentTypes, random)?.id) || '';
    const typed = {
      id: someId(shop[list], random),
      name: word(random),
      price: random.pick(['0', ...AMOUNTS]),
      garmentTypeId,
      active: random.chance(0.9),
    };
    return savePriceEntry(list, priceEntryFormSchema.parse(typed));
  };
}

/** Every change that a user can make, from text as a form would hold it. The rules may refuse one. */
export const ACTIONS: Record<string, Maker> = {
  ...BOOKING_ACTIONS,
  ...MEASURING_ACTIONS,
  deleteSet: deletion('measurementSets'),
  deleteBooking: deletion('bookings'),
  customer: (shop, random) => {
    const typed = {
      id: someId(shop.customers, random),
      name: word(random),
      phone: phone(random),
      altPhone: random.pick(['', phone(random)]),
      notes: maybeWord(random),
    };
    return saveCustomer(customerFormSchema.parse(typed));
  },
  deleteCustomer: deletion('customers'),
  garmentType: (shop, random) =>
    saveGarmentType(
      garmentTypeFormSchema.parse({
        id: someId(shop.garmentTypes, random),
        name: word(random),
        active: random.chance(0.9),
      }),
    ),
  deleteGarmentType: deletion('garmentTypes'),
  package: priceEntry('stitchingPackages'),
  deletePackage: deletion('stitchingPackages'),
  service: priceEntry('extraServices'),
  deleteService: deletion('extraServices'),
  product: (shop, random) => {
    const typed = {
      id: someId(shop.products, random),
      name: word(random),
      category: random.pick(CATEGORIES),
      unit: random.pick(UNITS),
      reorderLevel: random.pick(MEASURES),
      notes: maybeWord(random),
    };
    return saveProduct(productFormSchema.parse(typed));
  },
  deleteProduct: onAny(
    (shop) => shop.products,
    ({ id }) => deleteProduct(id),
  ),
  stockEntry: onAny(
    (shop) => shop.products,
    ({ id }, random, shop) => {
      const own = shop.stockEntries.filter(({ productId }) => productId === id);
      const typed = {
        id: someId(own, random),
        productId: id,
        type: random.pick(ENTRY_TYPES),
        quantity: random.pick(['0', ...MEASURES]),
        date: daysAfter(TODAY, -random.below(4)),
        note: maybeWord(random),
      };
      return saveStockEntry(stockEntryFormSchema.parse(typed));
    },
  ),
  deleteStockEntry: onAny((shop) => shop.stockEntries, deleteStockEntry),
  settings: (_shop, random) =>
    saveSettings(
      settingsFormSchema.parse({
        shopName: maybeWord(random),
        shopPhone: random.pick(['', '022 2345 6789']),
        shopAddress: maybeWord(random),
        slipFooter: maybeWord(random),
        lengthUnit: random.pick(['in', 'cm']),
        currencySymbol: random.pick(['₹', 'Rs', '$']),
        defaultReorderLevel: random.pick(MEASURES),
      }),
    ),
};
