import { givenSummary, piecesWithCustomer, piecesWithShop } from '@/domain/bookings/pieces';
import { payAccount } from '@/domain/books/accountPayment';
import { ONE_OFF_PACKAGE } from '@/domain/editor/oneOff';
import { saveBooking } from '@/domain/editor/save';
import {
  bookingValues,
  itemValues,
  repeatedLines,
  STAGES,
  type BookingValues,
} from '@/domain/editor/values';
import { otherAmountSchema, otherAmountTerms } from '@/domain/flow/forms';
import { handOver, takeBackPieces } from '@/domain/flow/handOver';
import { advanceBooking, cancelBooking } from '@/domain/flow/moves';
import { undoLastMove } from '@/domain/flow/undo';
import { heldOn } from '@/domain/money/bill';
import { discountFormSchema, saveDiscount } from '@/domain/money/discount';
import { deleteEntry, entriesOf, saveEntry, type EntryKind } from '@/domain/money/entries';
import { entryFormSchema } from '@/domain/money/entryForm';
import { METHODS, type Booking } from '@/domain/schema/records';
import type { Change, Shop } from '@/domain/shop/shop';
import { daysAfter } from '@/domain/values/dates';

import type { Random } from './random';
import { anyWearer, withAnyFigures } from './randomMeasuring';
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

const onBooking = (make: (booking: Booking, random: Random, shop: Shop) => Change | undefined) =>
  onAny((shop) => shop.bookings, make);

function filledIn(values: BookingValues, shop: Shop, random: Random): BookingValues {
  const offer = any(shop.stitchingPackages, random);
  const service = any(shop.extraServices, random);
  const added = {
    ...itemValues(random.uuid()),
    garmentTypeId: offer?.garmentTypeId ?? any(shop.garmentTypes, random)?.id ?? '',
    packageId: offer?.id ?? '',
    quantity: String(1 + random.below(99)),
    agreedPrice: random.pick(['', '', '0', ...AMOUNTS]),
    tailor: maybeWord(random),
    wearer: anyWearer(random),
    fabric: maybeWord(random),
    itemNotes: maybeWord(random),
    fabricMetres: random.pick(['', '0', ...MEASURES]),
  };
  return {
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
    discount: random.pick(['', '', '.5']),
    amount: random.pick(['', '0', ...AMOUNTS]),
    method: random.pick(METHODS),
    ...(random.chance(0.2) && {
      bookedOn: daysAfter(TODAY, -random.below(40)),
      oldBillNumber: random.pick(['', 'B-17', '०४२']),
      stage: random.pick(STAGES),
    }),
  };
}

const blankForm = (random: Random, saved?: Booking) =>
  bookingValues({ today: TODAY, newId: random.uuid }, saved);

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

export const BOOKING_ACTIONS: Record<string, Maker> = {
  book: (shop, random) => saveBooking(filledIn(blankForm(random), shop, random)),
  bookMeasured: (shop, random) =>
    saveBooking(withAnyFigures(filledIn(blankForm(random), shop, random), shop, random)),
  bookOneOff: (shop, random) => {
    const form = filledIn(blankForm(random), shop, random);
    const job = {
      packageId: ONE_OFF_PACKAGE.id,
      work: word(random),
      agreedPrice: random.pick(AMOUNTS),
    };
    return saveBooking({ ...form, items: form.items.map((item) => ({ ...item, ...job })) });
  },
  correctFigures: onBooking((booking, random, shop) =>
    saveBooking(withAnyFigures(blankForm(random, booking), shop, random)),
  ),
  editBooking: onBooking((booking, random, shop) =>
    saveBooking(filledIn(blankForm(random, booking), shop, random)),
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
  payAccount: onBooking(({ customerId }, random) => {
    const typed = {
      amount: random.pick(AMOUNTS),
      method: random.pick(METHODS),
      day: TODAY,
      note: '',
    };
    return payAccount(customerId, { ...entryFormSchema.parse(typed), id: random.uuid() });
  }),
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
};
