import { bookingDetailsSchema, itemDetailsSchema, newCustomerSchema } from './fields';
import { readItem, readService, savedItem, type LineReading, type PricedLine } from './lines';
import { isOneOff } from './offers';
import { ONE_OFF_PACKAGE } from './oneOff';
import { bookingProblems } from './problems';
import { rebased } from './rebase';
import type { BookingValues } from './values';
import { withRecord } from '../arrays/edit';
import { saveCustomer } from '../customers/form';
import { withPayment } from '../money/payments';
import { totalOf } from '../money/pricing';
import type { Booking, BookingItem, BookingService } from '../schema/records';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';

function priceOf(reading: LineReading): PricedLine {
  if ('problem' in reading) throw new Refusal(reading.problem);
  return reading;
}

function linesOf(
  values: BookingValues,
  shop: Shop,
  saved: Booking | undefined,
): Pick<Booking, 'items' | 'services' | 'priceSnapshot'> {
  const items = values.items.map((line): BookingItem => {
    const { name, price, quantity, agreed } = priceOf(readItem(line, shop, saved));
    return {
      ...savedItem(line, saved),
      ...itemDetailsSchema.parse(line),
      id: line.id,
      bookingId: values.id,
      garmentTypeId: line.garmentTypeId,
      packageId: line.packageId,
      packageName: name,
      packagePrice: price,
      priceAgreed: agreed,
      quantity,
    };
  });
  const services = values.services.map((line): BookingService => {
    const { name, price, quantity } = priceOf(readService(line, shop, saved));
    return { id: line.id, bookingId: values.id, serviceId: line.serviceId, name, price, quantity };
  });
  return { items, services, priceSnapshot: totalOf(items, services) };
}

function packagesNeededBy({ items }: BookingValues, shop: Shop): Partial<Shop> {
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
    const { now, today } = context;
    const saved = findRecord(shop, 'bookings', typed.id);
    const values = saved && opened ? rebased(typed, opened, saved) : typed;
    const [problem] = bookingProblems(values, shop, today);
    if (problem) throw new Refusal(problem.message, problem.path.join('.'));

    const known = findRecord(shop, 'customers', values.customerId);
    const { amount, paymentNote, ...details } = bookingDetailsSchema.parse(values);
    const number = shop.settings.nextBookingNumber;

    const booking: Booking = {
      ...(saved ?? {
        id: values.id,
        number,
        status: 'Booked',
        statusHistory: [{ status: 'Booked', at: now }],
        createdAt: now,
        payments: [],
      }),
      ...details,
      ...linesOf(values, shop, saved),
      customerId: known?.id ?? values.newCustomerId,
      updatedAt: now,
    };
    const payment = { id: values.paymentId, amount, note: paymentNote };

    return {
      ...(!known &&
        saveCustomer({ ...newCustomerSchema.parse(values.newCustomer), id: values.newCustomerId })(
          shop,
          context,
        )),
      ...packagesNeededBy(values, shop),
      ...(!saved && { settings: { ...shop.settings, nextBookingNumber: number + 1 } }),
      bookings: withRecord(
        shop.bookings,
        amount > 0 ? withPayment(booking, payment, now) : booking,
      ),
    };
  };
}
