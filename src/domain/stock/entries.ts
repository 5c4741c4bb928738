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
  refusalFor: (shortfall: StockStep, steps: readonly StockStep[]) => Refusal,
): Partial<Shop> {
  const product = requireRecord(shop, 'products', productId);
  const steps = historyOf(stockEntries, productId);
  const shortfall = firstShortfall(steps);
  if (shortfall) throw refusalFor(shortfall, steps);
  return {
    stockEntries,
    products: withRecord(shop.products, { ...product, onHand: levelAfter(steps) }),
  };
}

function belowZero({ entry }: StockStep): string {
  return `That would take the stock below 0 on ${formatDay(entry.date)}`;
}

/** Undefined if a smaller quantity would not help. */
function onlyAvailable(
  entry: StockEntry,
  steps: readonly StockStep[],
  today: Day,
): string | undefined {
  if (entry.type !== 'out') return undefined;
  const available = availableFor(entry, steps);
  if (available < 0 || available >= entry.quantity) return undefined;
  return entry.date < today
    ? `Only ${formatMeasure(available)} available on ${formatDay(entry.date)}`
    : `Only ${formatMeasure(available)} available`;
}

export function saveStockEntry(input: StockEntry, edited: Partial<StockEntry> = input): Change {
  return (shop, { today }) => {
    const saved = findRecord(shop, 'stockEntries', input.id);
    const entry = saved ? { ...saved, ...edited } : input;
    const problem = entryQuantityProblem(entry);
    if (problem) throw new Refusal(problem, 'quantity');
    if (entry.date > today && entry.date !== saved?.date) {
      throw new Refusal('Date cannot be in the future', 'date');
    }
    return withEntries(
      shop,
      entry.productId,
      withRecord(shop.stockEntries, entry),
      (shortfall, steps) =>
        new Refusal(onlyAvailable(entry, steps, today) ?? belowZero(shortfall), 'quantity'),
    );
  };
}

export function deleteStockEntry({ id, productId }: StockEntry): Change {
  return (shop) =>
    withEntries(
      shop,
      productId,
      withoutRecord(shop.stockEntries, id),
      (shortfall) => new Refusal(belowZero(shortfall)),
    );
}
