import { bookingValues, type BookingValues, type FormContext } from './values';
import { bookedDayOf } from '../bookings/bookedOn';
import { oldBillKey, REGISTER } from '../garments/registerIndex';
import { paymentEntry, withEntry } from '../money/entries';
import type { Booking, Payment } from '../schema/records';
import type { ChangeContext, Shop } from '../shop/shop';
import { dayOfInstant, type Day } from '../values/dates';

/** Whether the form opens with the old book's fields showing. */
export function needsOldBook(
  values: BookingValues,
  saved: Booking | undefined,
  today: Day,
): boolean {
  const { bookedOn, oldBillNumber, stage } = values;
  const isMisdated = saved !== undefined && bookedDayOf(saved) > today;
  return bookedOn !== '' || oldBillNumber !== '' || stage !== 'Booked' || isMisdated;
}

/** The form for the next page of the old book. A book is in order of date, so the day carries over. */
export function nextOldOrder({ bookedOn }: BookingValues, context: FormContext): BookingValues {
  return { ...bookingValues(context), bookedOn };
}

/** Another booking that has this old bill number: most often, the same page entered twice. */
export function bookingWithOldBill(shop: Shop, typed: string, ownId: string): Booking | undefined {
  const key = oldBillKey(typed);
  return [...(REGISTER.of(shop.bookings).byOldBill.get(key) ?? [])].find(
    // The index also lists "B-104" under 104.
    ({ id, oldBillNumber = '' }) => id !== ownId && oldBillKey(oldBillNumber) === key,
  );
}

/** The payment that was entered with the booking and still has its day. */
export function advanceOf(booking: Booking): Payment | undefined {
  const [first] = booking.payments;
  if (!first) return undefined;
  const cameWithIt = first.dayOnly
    ? dayOfInstant(first.receivedAt) === bookedDayOf(booking)
    : first.receivedAt === booking.createdAt;
  return cameWithIt ? first : undefined;
}

/** An edited booking whose advance has followed a correction of Booked on. */
export function withAdvanceMoved(
  edited: Booking,
  saved: Booking,
  context: ChangeContext,
  shop: Shop,
): Booking {
  const [advance, day] = [advanceOf(saved), bookedDayOf(edited)];
  if (!advance || day === bookedDayOf(saved) || day > context.today) return edited;
  const { kind, id, amount, method, note } = paymentEntry(advance);
  return withEntry(edited, { kind, id, amount, method, note, day }, context, shop);
}
