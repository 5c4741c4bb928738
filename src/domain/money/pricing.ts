import type { Booking } from '../schema/records';

export function lineAmount(quantity: number, price: number): number {
  return quantity * price;
}

/** The totals that are stored with a booking's lines, and that import checks them against. */
export function totalOf(
  itemLines: Booking['items'],
  serviceLines: Booking['services'],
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
