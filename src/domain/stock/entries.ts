import type { z } from 'zod';

import {
  availableFor,
  entryQuantityProblem,
  firstShortfall,
  levelAfter,
  replay,
  type StockStep,
} from './replay';
import { withoutRecord, withRecord } from '../arrays/edit';
import { stockEntrySchema, type StockEntry } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import { findRecord, requireRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';
import { formatDay, type Day } from '../values/dates';
import { formatMeasure } from '../values/format';

export const stockEntryFormSchema = stockEntrySchema.extend({
  quantity: typedMeasure('Quantity', stockEntrySchema.shape.quantity),
  note: typedOptional(stockEntrySchema.shape.note),
});

export type StockEntryValues = z.input<typeof stockEntryFormSchema>;

export function stockEntryValues(
  id: string,
  productId: string,
  today: Day,
  saved?: StockEntry,
): StockEntryValues {
  return {
    id,
    productId,
    type: saved?.type ?? 'in',
    quantity: saved ? formatMeasure(saved.quantity) : '',
    date: saved?.date ?? today,
    note: saved?.note ?? '',
  };
}

export function historyOf(entries: readonly StockEntry[], productId: string): StockStep[] {
  return replay(entries.filter((entry) => entry.productId === productId));
}

/** Takes the entries only if the product's level stays at or above 0 through its whole history. */
function withEntries(
  shop: Shop,
  productId: string,
  stockEntries: readonly StockEntry[],
  written?: StockEntry,
): Partial<Shop> {
  const product = requireRecord(shop, 'products', productId);
  const steps = historyOf(stockEntries, productId);
  const shortfall = firstShortfall(steps);
  if (shortfall) {
    const available = written?.type === 'out' ? availableFor(written, steps) : -1;
    throw new Refusal(
      written && available >= 0 && available < written.quantity
        ? `Only ${formatMeasure(available)} available`
        : `That would take the stock below 0 on ${formatDay(shortfall.entry.date)}`,
      written && 'quantity',
    );
  }
  return {
    stockEntries,
    products: withRecord(shop.products, { ...product, onHand: levelAfter(steps) }),
  };
}

export function saveStockEntry(entry: StockEntry): Change {
  return (shop, { today }) => {
    const problem = entryQuantityProblem(entry);
    if (problem) throw new Refusal(problem, 'quantity');
    if (entry.date > today && entry.date !== findRecord(shop, 'stockEntries', entry.id)?.date) {
      throw new Refusal('Date cannot be in the future', 'date');
    }
    return withEntries(shop, entry.productId, withRecord(shop.stockEntries, entry), entry);
  };
}

export function deleteStockEntry({ id, productId }: StockEntry): Change {
  return (shop) => withEntries(shop, productId, withoutRecord(shop.stockEntries, id));
}
