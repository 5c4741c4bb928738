import { typedAdvance } from './fields';
import { isPriced, readItem, readService, type LineReading } from './lines';
import type { BookingLines, BookingValues } from './values';
import { paidApartFrom, takesPayments } from '../money/payments';
import { standingFrom, totalOf, type Standing } from '../money/pricing';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

export interface Estimate {
  /** Each line by its id. The lists are apart, since an imported item and service may share one. */
  lines: Record<keyof BookingLines, Record<string, LineReading>>;
  total: number;
  standing: Standing;
  /** A line, or the amount received, cannot be read yet and is left out. */
  incomplete: boolean;
}

export function estimateOf(values: BookingValues, shop: Shop): Estimate {
  const saved = findRecord(shop, 'bookings', values.id);
  const lines: Estimate['lines'] = { items: {}, services: {} };
  for (const line of values.items) lines.items[line.id] = readItem(line, shop, saved);
  for (const line of values.services) lines.services[line.id] = readService(line, shop, saved);

  const items = Object.values(lines.items).filter(isPriced);
  const services = Object.values(lines.services).filter(isPriced);
  const { total } = totalOf(
    items.map(({ quantity, price }) => ({ quantity, packagePrice: price })),
    services,
  );

  const advance = typedAdvance.safeParse(values.amount).data;
  const paid = (saved ? paidApartFrom(saved, values.paymentId) : 0) + (advance ?? 0);
  return {
    lines,
    total,
    standing: standingFrom(total, paid, saved !== undefined && !takesPayments(saved)),
    incomplete:
      advance === undefined ||
      items.length + services.length < values.items.length + values.services.length,
  };
}
