import { figuresFrom, standingOf, type Standing } from './bill';
import type { Booking, BookingItem, BookingService } from '../schema/records';

export type ItemPrice = Pick<BookingItem, 'quantity' | 'packagePrice'>;
export type ServicePrice = Pick<BookingService, 'quantity' | 'price'>;

export function lineAmount(quantity: number, price: number): number {
  return quantity * price;
}

/** The one place where a booking is totalled: for the live estimate, for Save and for import. */
export function totalOf(
  itemLines: readonly ItemPrice[],
  serviceLines: readonly ServicePrice[],
): Booking['priceSnapshot'] {
  const items = itemLines.reduce(
    (sum, line) => sum + lineAmount(line.quantity, line.packagePrice),
    0,
  );
  const services = serviceLines.reduce(
    (sum, line) => sum + lineAmount(line.quantity, line.price),
    0,
  );
  return { items, services, total: items + services };
}

export function paidOn({ payments }: Pick<Booking, 'payments'>): number {
  return payments.reduce((sum, payment) => sum + payment.amount, 0);
}

export function balanceOf(booking: Booking): number {
  return booking.priceSnapshot.total - paidOn(booking);
}

export { standingOf, type Standing };

export function standingFrom(total: number, paid: number, cancelled: boolean): Standing {
  const status = cancelled ? 'Cancelled' : 'Booked';
  return figuresFrom(total, { status, payments: [{ amount: paid }] }).standing;
}
