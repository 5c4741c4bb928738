import { givenSummary, piecesWithCustomer, piecesWithShop } from '@/domain/bookings/pieces';
import { customerFormSchema, saveCustomer } from '@/domain/customers/form';
import { saveBooking } from '@/domain/editor/save';
import {
  bookingValues,
  itemValues,
  repeatedLines,
  type BookingValues,
} from '@/domain/editor/values';
import { otherAmountSchema, otherAmountTerms } from '@/domain/flow/forms';
import { handOver, takeBackPieces } from '@/domain/flow/handOver';
import { advanceBooking, cancelBooking } from '@/domain/flow/moves';
import { undoLastMove } from '@/domain/flow/undo';
import { garmentTypeFormSchema, saveGarmentType } from '@/domain/garments/types';
import { heldOn } from '@/domain/money/bill';
import { discountFormSchema, saveDiscount } from '@/domain/money/discount';
import { deleteEntry, entriesOf, saveEntry, type EntryKind } from '@/domain/money/entries';
import { entryFormSchema } from '@/domain/money/entryForm';
import { priceEntryFormSchema, savePriceEntry, type PriceList } from '@/domain/prices/priceLists';
import { CATEGORIES, ENTRY_TYPES, METHODS, UNITS, type Booking } from '@/domain/schema/records';
import { saveSettings, settingsFormSchema } from '@/domain/settings/form';
import { deleteRecord } from '@/domain/shop/deletion';
import type { Change, Shop } from '@/domain/shop/shop';
import { deleteStockEntry, saveStockEntry, stockEntryFormSchema } from '@/domain/stock/entries';
import { deleteProduct, productFormSchema, saveProduct } from '@/domain/stock/products';
import { daysAfter } from '@/domain/values/dates';

import type { Random } from './random';
import { TODAY } from './smallShop';

const WORDS = [
  'White cotton',
  ' padded ',
  'सुनीता',
  'a "quote" \\ and\nline',
  '🧵 thread',
  '<b>%s</b>',
  'null',
  '\ud83d',
];
const AMOUNTS = ['300', '19.99', '1,25,000', '४५०', '.5'];
const MEASURES = ['0.1', '0.2', '0.3', '2,5', '10'];

type Maker = (shop: Shop, random: Random) => Change | undefined;

const word = (random: Random) => `${random.pick(WORDS)}${random.below(50)}`;
const maybeWord = (random: Random) => (random.chance(0.5) ? random.pick(WORDS) : '');
const phone = (random: Random) =>
  `${random.pick(['', '+91 ', '0'])}90000-${10_000 + random.below(20)}`;

function any<Entry>(list: readonly Entry[], random: Random): Entry | undefined {
  return list.length > 0 ? random.pick(list) : undefined;
}

/** The id of a saved record, to edit it, or a new one. */
function someId(list: readonly { id: string }[], random: Random): string {
  return (random.chance(0.4) && any(list, random)?.id) || random.uuid();
}

function onAny<Entry>(
  listOf: (shop: Shop) => readonly Entry[],
  make: (entry: Entry, random: Random, shop: Shop) => Change | undefined,
): Maker {
  return (shop, random) => {
    const entry = any(listOf(shop), random);
    return entry && make(entry, random, shop);
  };
}

const onBooking = (make: (booking: Booking, random: Random, shop: Shop) => Change | undefined) =>
  onAny((shop) => shop.bookings, make);
const deletion = (collection: Parameters<typeof deleteRecord>[0]) =>
  onAny<{ id: string }>(
    (shop) => shop[collection],
    ({ id }) => deleteRecord(collection, id),
  );

function filledIn(values: BookingValues, shop: Shop, random: Random): Change {
  const offer = any(shop.stitchingPackages, random);
  const service = any(shop.extraServices, random);
  const added = {
    ...itemValues(random.uuid()),
    garmentTypeId: offer?.garmentTypeId ?? any(shop.garmentTypes, random)?.id ?? '',
    packageId: offer?.id ?? '',
    quantity: String(1 + random.below(99)),
    fabric: maybeWord(random),
    itemNotes: maybeWord(random),
    fabricMetres: random.pick(['', '0', ...MEASURES]),
  };
  return saveBooking({
    ...values,
    customerId: (random.chance(0.6) && any(shop.customers, random)?.id) || '',
    addingCustomer: true,
    newCustomer: { name: word(random), phone: phone(random) },
    items: [
      ...values.items.filter(({ packageId }) => packageId !== '' && random.chance(0.7)),
      added,
    ],
    services:
      service && random.chance(0.5)
        ? [{ id: random.uuid(), serviceId: service.id, quantity: '2' }]
        : values.services,
    dueDate: daysAfter(TODAY, random.below(9)),
    dueTime: random.pick(['', '17:30']),
    trialDate: random.pick(['', TODAY]),
    notes: maybeWord(random),
    amount: random.pick(['', '0', ...AMOUNTS]),
  });
}

const blankForm = (random: Random, saved?: Booking) =>
  bookingValues({ today: TODAY, newId: random.uuid }, saved);

function priceEntry(list: PriceList): Maker {
  return (shop, random) => {
    const garmentTypeId = (random.chance(0.5) && any(shop.garmentTypes, random)?.id) || '';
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

function moneyEntry(kind: EntryKind): Maker {
  return onBooking((booking, random) => {
    const typed = {
      amount: random.pick(AMOUNTS),
      method: random.pick(['', ...METHODS]),
      day: daysAfter(TODAY, -random.below(3)),
      note: maybeWord(random),
    };
    const id = someId(
      entriesOf(booking).filter((entry) => entry.kind === kind),
      random,
    );
    return saveEntry(booking.id, { ...entryFormSchema.parse(typed), kind, id });
  });
}

/** Every change that a user can make, from text as a form would hold it. The rules may refuse one. */
export const ACTIONS: Record<string, Maker> = {
  book: (shop, random) => filledIn(blankForm(random), shop, random),
  editBooking: onBooking((booking, random, shop) =>
    filledIn(blankForm(random, booking), shop, random),
  ),
  bookAgain: onBooking((booking, random) =>
    saveBooking({
      ...blankForm(random),
      ...repeatedLines(booking, random.uuid),
      customerId: booking.customerId,
    }),
  ),
  advance: onBooking(({ id, status }) => advanceBooking(id, status)),
  cancel: onBooking((booking, random) => {
    const returned = { amount: random.below(heldOn(booking) + 1), method: random.pick(METHODS) };
    return cancelBooking(booking.id, booking.status, returned.amount > 0 ? returned : undefined);
  }),
  undo: onBooking(({ id, status }, random) =>
    undoLastMove(id, status, random.pick(['stays', 'goes'] as const)),
  ),
  handOver: onBooking((booking, random) => {
    const typed = {
      amount: random.pick(['0', ...AMOUNTS]),
      method: random.pick(METHODS),
      rest: random.pick(['discount', 'due']),
    };
    return handOver(booking, otherAmountTerms(booking, otherAmountSchema.parse(typed)));
  }),
  handOverSome: onBooking((booking, random) =>
    handOver(booking, {
      pieces: piecesWithShop(booking)
        .slice(0, 1)
        .map((line) => ({ ...line, quantity: 1 })),
      payment: { amount: random.below(3) * 10_000, method: 'Cash' },
    }),
  ),
  takeBackPieces: onAny(
    (shop) => shop.bookings.filter(givenSummary),
    (booking) => takeBackPieces(booking, piecesWithCustomer(booking).slice(0, 1)),
  ),
  pay: moneyEntry('payment'),
  returnMoney: moneyEntry('return'),
  deleteMoneyEntry: onBooking((booking, random) => {
    const entry = any(entriesOf(booking), random);
    return entry && deleteEntry(booking.id, entry.kind, entry.id);
  }),
  discount: onBooking(({ id }, random) =>
    saveDiscount(
      id,
      discountFormSchema.parse({ discount: random.pick(['', ...AMOUNTS]) }).discount,
    ),
  ),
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
