import type { z } from 'zod';

import { formatStock } from './products';
import { withEdits } from '../arrays/edit';
import { productSchema, type Product, type Settings } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import { findRecord } from '../shop/lookup';
import type { Change, Shop } from '../shop/shop';
import { countOf, formatMeasure } from '../values/format';

export const productFormSchema = productSchema.omit({ onHand: true }).extend({
  reorderLevel: typedMeasure('Reorder level', productSchema.shape.reorderLevel),
  notes: typedOptional(productSchema.shape.notes),
});

export type ProductValues = z.input<typeof productFormSchema>;

export function productValues(id: string, settings: Settings, saved?: Product): ProductValues {
  return {
    id,
    name: saved?.name ?? '',
    category: saved?.category ?? 'fabric',
    unit: saved?.unit ?? 'metre',
    reorderLevel: formatMeasure(saved?.reorderLevel ?? settings.defaultReorderLevel),
    notes: saved?.notes ?? '',
  };
}

export type ProductInput = Omit<Product, 'onHand'>;

export function saveProduct(input: ProductInput, edited: Partial<ProductInput> = input): Change {
  return (shop) => ({ products: withEdits(shop.products, { ...input, onHand: 0 }, edited) });
}

/** What a change of unit would relabel, for the user to confirm. Undefined if there is nothing. */
export function relabelling(shop: Shop, { id, unit }: ProductInput): string | undefined {
  const saved = findRecord(shop, 'products', id);
  if (!saved || saved.unit === unit) return undefined;
  const entries = shop.stockEntries.filter(({ productId }) => productId === id).length;
  if (entries === 0) return undefined;
  const [before, after] = [saved.unit, unit].map((each) => formatStock(saved.onHand, each));
  return `${before} on hand will read ${after}. The reorder level and ${countOf(entries, 'stock entry', 'stock entries')} are relabelled too. No quantity is converted.`;
}
