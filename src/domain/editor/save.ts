import { estimateOf, type Estimate } from './estimate';
import {
  completionSchema,
  itemDetailsSchema,
  newCustomerSchema,
  oldBookSchema,
  paymentPartSchema,
} from './fields';
import { savedItem, type LineReading, type PricedLine } from './lines';
import { withAdvanceMoved } from './oldBook';
import { isOneOff, ONE_OFF_PACKAGE } from './oneOff';
import { bookingProblems } from './problems';
import { rebased } from './rebase';
import type { BookingValues } from './values';
import { withRecord } from '../arrays/edit';
import { saveCustomer } from '../customers/form';
import { movedTo } from '../flow/moves';
import { freezeMeasurements } from '../measurements/freeze';
import { withEntry } from '../money/entries';
import { totalOf } from '../money/pricing';
import type { Booking, BookingItem, BookingService } from '../schema/records';
import { findRecord, requireRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, ChangeContext, Shop } from '../shop/shop';

function priceOf(reading: LineReading | undefined): PricedLine {
  if (!reading || 'problem' in reading) throw new Error('A line was saved without its check');
  return reading;
}

function linesOf(
  values: BookingValues,
  { lines }: Estimate,
  saved: Booking | undefined,
): Pick<Booking, 'items' | 'services' | 'priceSnapshot'> {
  if (saved?.items.some(({ id, given }) => given && !lines.items[id])) {
    throw new Refusal('An item cannot be removed once some of its pieces have been given');
  }
  const items = values.items.map((line): BookingItem => {
    const { id, name, price, quantity, agreed } = priceOf(lines.items[line.id]);
    return {
      ...savedItem(line, saved),
      ...itemDetailsSchema.parse(line),
      id,
      bookingId: values.id,
      garmentTypeId: line.garmentTypeId,
      packageId: line.packageId,
      packageName: name,
      packagePrice: price,
      priceAgreed: agreed,
      quantity,
    };
  });
  const services = values.services.map(({ id, serviceId }): BookingService => {
    const { name, price, quantity } = priceOf(lines.services[id]);
    return { id, bookingId: values.id, serviceId, name, price, quantity };
  });
  return { items, services, priceSnapshot: totalOf(items, services) };
}

function bookingFrom(
  values: BookingValues,
  saved: Booking | undefined,
  shop: Shop,
  context: ChangeContext,
): Booking {
  const { now } = context;
  const estimate = estimateOf(values, shop);
  const { discount, amount, method, paymentNote: note } = paymentPartSchema.parse(values);
  let booking: Booking = {
    ...(saved ?? {
      id: values.id,
      number: shop.settings.nextBookingNumber,
      status: 'Booked',
      statusHistory: [{ status: 'Booked', at: now }],
      createdAt: now,
      payments: [],
    }),
    ...completionSchema.parse(values),
    ...oldBookSchema.parse(values),
    ...linesOf(values, estimate, saved),
    customerId: findRecord(shop, 'customers', values.customerId)?.id ?? values.newCustomerId,
    discount: discount || undefined,
    updatedAt: now,
  };

  if (saved) booking = withAdvanceMoved(booking, saved, context, shop);
  if (amount > 0) {
    const day = values.isEdit ? undefined : booking.bookedOn;
    const payment = { kind: 'payment', id: values.paymentId, amount, method, note, day } as const;
    booking = withEntry(booking, payment, context, shop);
  }
  if (!saved) return movedTo(booking, values.stage, now);
  return estimate.allGiven ? movedTo(booking, 'Collected', now) : booking;
}

function customerNeededBy(values: BookingValues): Change {
  return (shop, context) => {
    if (findRecord(shop, 'customers', values.customerId)) return {};
    const customer = { ...newCustomerSchema.parse(values.newCustomer), id: values.newCustomerId };
    return saveCustomer(customer)(shop, context);
  };
}

function packageNeededBy({ items }: BookingValues, shop: Shop): Partial<Shop> {
  return items.some(isOneOff) && !findRecord(shop, 'stitchingPackages', ONE_OFF_PACKAGE.id)
    ? { stitchingPackages: [...shop.stitchingPackages, ONE_OFF_PACKAGE] }
    : {};
}

/**
 * Creates or updates a booking, with its new customer and its payment, as one change. Whatever the
 * form does not hold, or still holds as it `opened`, comes from the latest record.
 */
export function saveBooking(typed: BookingValues, opened?: BookingValues): Change {
  return (shop, context) => {
    const saved = (typed.isEdit ? requireRecord : findRecord)(shop, 'bookings', typed.id);
    const values = saved && opened ? rebased(typed, opened, saved) : typed;
    const [problem] = bookingProblems(values, shop, context.today);
    if (problem) throw new Refusal(problem.message, problem.path.join('.'));

    const unmeasured = bookingFrom(values, saved, shop, context);
    const { booking, changed } = freezeMeasurements(unmeasured, values, shop, context);
    return {
      ...changed,
      ...customerNeededBy(values)(shop, context),
      ...packageNeededBy(values, shop),
      ...(!saved && { settings: { ...shop.settings, nextBookingNumber: booking.number + 1 } }),
      bookings: withRecord(shop.bookings, booking),
    };
  };
}
