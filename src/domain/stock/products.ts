import type { z } from 'zod';

import { withoutRecord, withRecord } from '../arrays/edit';
import { rememberEach } from '../arrays/remember';
import { productSchema, type Product, type Settings } from '../schema/records';
import { typedMeasure, typedOptional } from '../schema/typed';
import { findRecord } from '../shop/lookup';
import type { Change } from '../shop/shop';
import { formatMeasure } from '../values/format';
import { capitalised, compareText, fold } from '../values/text';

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

export function saveProduct(input: Omit<Product, 'onHand'>): Change {
  return (shop) => {
    const onHand = findRecord(shop, 'products', input.id)?.onHand ?? 0;
    return { products: withRecord(shop.products, { ...input, onHand }) };
  };
}

export function deleteProduct(id: string): Change {
  return (shop) => ({
    products: withoutRecord(shop.products, id),
    stockEntries: shop.stockEntries.filter(({ productId }) => productId !== id),
  });
}

export function isLowStock({ onHand, reorderLevel }: Product): boolean {
  return onHand <= reorderLevel;
}

export const productsByName = rememberEach((products: readonly Product[]): readonly Product[] =>
  products
    .map((product) => ({ product, key: fold(product.name) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ product }) => product),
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
