import { z } from 'zod';

import { takesPayments } from './entries';
import { paidOn } from './pricing';
import { withoutRecord, withRecord } from '../arrays/edit';
import { updateBooking } from '../bookings/update';
import { paymentSchema, type Booking, type Payment } from '../schema/records';
import { typedMoney, typedOptional } from '../schema/typed';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';

export const paymentFormSchema = z.object({
  id: z.string(),
  amount: typedMoney('Amount', paymentSchema.shape.amount),
  note: typedOptional(paymentSchema.shape.note),
});

export type PaymentInput = Pick<Payment, 'id' | 'amount' | 'note'>;

export { takesPayments };

/** Adds the payment, or corrects the one with its id, which keeps its time. */
export function withPayment(booking: Booking, input: PaymentInput, now: string): Booking {
  const saved = booking.payments.find(({ id }) => id === input.id);
  if (!saved && !takesPayments(booking)) {
    throw new Refusal('A cancelled booking takes no new payments');
  }
  const payment = { ...input, bookingId: booking.id, receivedAt: saved?.receivedAt ?? now };
  return { ...booking, payments: withRecord(booking.payments, payment) };
}

/** What the booking has received apart from one payment, which a form is adding or correcting. */
export function paidApartFrom(booking: Booking, paymentId: string): number {
  return paidOn({ payments: withoutRecord(booking.payments, paymentId) });
}

export function savePayment(bookingId: string, input: PaymentInput): Change {
  return updateBooking(bookingId, (booking, { now }) => withPayment(booking, input, now));
}

export function deletePayment(bookingId: string, paymentId: string): Change {
  return updateBooking(bookingId, (booking) => ({
    ...booking,
    payments: withoutRecord(booking.payments, paymentId),
  }));
}
