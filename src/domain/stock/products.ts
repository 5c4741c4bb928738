import { rememberEach } from '../arrays/remember';
import { inNameOrder } from '../arrays/sorted';
import type { Product } from '../schema/records';
import { deleteRecord } from '../shop/deletion';
import type { Change } from '../shop/shop';
import { formatMeasure } from '../values/format';
import { capitalised } from '../values/text';

export function deleteProduct(id: string): Change {
  return deleteRecord('products', id);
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
