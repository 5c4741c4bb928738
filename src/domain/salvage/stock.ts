import { LIMITS } from '../schema/limits';
import type { Product, StockEntry } from '../schema/records';
import type { ChangeContext, Collections } from '../shop/shop';
import { availableFor, firstShortfall, levelAfter, replay } from '../stock/replay';
import { fromThousandths, toThousandths } from '../values/typedNumber';

const NOTE = 'Stands in for lost entries';

type Stock = Pick<Collections, 'products' | 'stockEntries'>;

/** Puts an "in" before each entry that would take the level below 0. */
function withoutShortfalls(own: readonly StockEntry[], newId: () => string): StockEntry[] {
  const entries = [...own];
  for (;;) {
    const steps = replay(entries);
    const out = firstShortfall(steps)?.entry;
    if (!out) return entries;
    const lacking = toThousandths(out.quantity) - toThousandths(availableFor(out, steps));
    const quantity = Math.min(fromThousandths(lacking), LIMITS.stock);
    entries.splice(entries.indexOf(out), 0, {
      ...out,
      id: newId(),
      type: 'in',
      quantity,
      note: NOTE,
    });
  }
}

/**
 * Makes each product's entries add up again. Where entries are lost, a product that was read whole
 * still knows its level, and an adjustment brings its history back to that.
 */
export function withSoundStock(
  { products, stockEntries }: Stock,
  knowsItsLevel: (product: Product) => boolean,
  { today, newId }: ChangeContext,
): Stock {
  const byProduct = new Map<string, StockEntry[]>(products.map(({ id }) => [id, []]));
  for (const entry of stockEntries) byProduct.get(entry.productId)?.push(entry);

  const remade = new Map<string, StockEntry[]>();
  const levelled = products.map((product) => {
    const own = byProduct.get(product.id) ?? [];
    const entries = withoutShortfalls(own, newId);
    const { id: productId, onHand: quantity } = product;
    const canAdjust = knowsItsLevel(product) && quantity >= 0 && quantity <= LIMITS.stock;
    if (canAdjust && levelAfter(replay(entries)) !== quantity) {
      const date = entries.reduce(
        (latest, entry) => (entry.date > latest ? entry.date : latest),
        today,
      );
      entries.push({ id: newId(), productId, type: 'adjust', quantity, date, note: NOTE });
    }
    if (entries.length > own.length) remade.set(productId, entries);
    const onHand = levelAfter(replay(entries));
    return onHand === product.onHand ? product : { ...product, onHand };
  });
  return {
    products: levelled,
    stockEntries: stockEntries
      .filter(({ productId }) => !remade.has(productId))
      .concat(...remade.values()),
  };
}
