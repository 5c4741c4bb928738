import type { z } from 'zod';

import { withEdits } from '../arrays/edit';
import { rememberEach } from '../arrays/remember';
import { inNameOrder } from '../arrays/sorted';
import { productSchema, type Product, type Settings } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import { deleteRecord } from '../shop/deletion';
import { findRecord } from '../shop/lookup';
import type { Change, Shop } from '../shop/shop';
import { countOf, formatMeasure } from '../values/format';
import { capitalised } from '../values/text';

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

export function deleteProduct(id: string): Change {
  return deleteRecord('products', id);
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

export function isLowStock({ onHand, reorderLevel }: Product): boolean {
  return onHand <= reorderLevel;
}

export const productsByName = rememberEach((products: readonly Product[]): readonly Product[] =>
  inNameOrder(products),
);

function shareLeft({ onHand, reorderLevel }: Product): number {
  return onHand === 0 ? 0 : onHand / reorderLevel;
}

/** The low products, those with the smallest share of their reorder level first. */
export function lowStockByUrgency(products: readonly Product[]): Product[] {
  return productsByName(products)
    .filter(isLowStock)
    .sort((left, right) => shareLeft(left) - shareLeft(right));
}

export function productKind({ category, unit }: Product): string {
  return `${capitalised(category)}, by the ${unit}`;
}

/** "9 m", "1 piece", "12 spools" */
export function formatStock(quantity: number, unit: Product['unit']): string {
  const word = unit === 'metre' ? 'm' : quantity === 1 ? unit : `${unit}s`;
  return `${formatMeasure(quantity)} ${word}`;
}
