import { findRecord } from '../../lookup';
import type { Shop } from '../../shop';
import { paidApartFrom, takesPayments } from '../payments';
import { standingFrom, totalOf, type Standing } from '../pricing';
import { typedAdvance } from './fields';
import { readItem, readService, type LineReading, type PricedLine } from './lines';
import type { BookingValues } from './values';

export interface Estimate {
  /** Each item and service, by its id. */
  lines: Record<string, LineReading>;
  total: number;
  standing: Standing;
  /** A line, or the amount received, cannot be read yet and is left out. */
  incomplete: boolean;
}

function isPriced(reading: LineReading | undefined): reading is PricedLine {
  return reading !== undefined && 'price' in reading;
}

export function estimateOf(values: BookingValues, shop: Shop): Estimate {
  const saved = findRecord(shop, 'bookings', values.id);
  const lines: Estimate['lines'] = {};
  for (const line of values.items) lines[line.id] = readItem(line, shop, saved);
  for (const line of values.services) lines[line.id] = readService(line, shop, saved);

  const items = values.items.map(({ id }) => lines[id]).filter(isPriced);
  const services = values.services.map(({ id }) => lines[id]).filter(isPriced);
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
    incomplete: advance === undefined || !Object.values(lines).every(isPriced),
  };
}
