import type { StockEntry } from '../schema/records';
import { compareText } from '../values/text';
import { fromThousandths, toThousandths } from '../values/typedNumber';

export interface StockStep {
  entry: StockEntry;
  /** On hand after this entry. */
  level: number;
}

/** One product's history: by date, then in the order entered, which the stable sort keeps. */
export function replay(entries: readonly StockEntry[]): StockStep[] {
  let thousandths = 0;
  return entries
    .slice()
    .sort((left, right) => compareText(left.date, right.date))
    .map((entry) => {
      const quantity = toThousandths(entry.quantity);
      if (entry.type === 'adjust') thousandths = quantity;
      else thousandths += entry.type === 'in' ? quantity : -quantity;
      return { entry, level: fromThousandths(thousandths) };
    });
}

export function levelAfter(steps: readonly StockStep[]): number {
  return steps.at(-1)?.level ?? 0;
}

export function firstShortfall(steps: readonly StockStep[]): StockStep | undefined {
  return steps.find(({ level }) => level < 0);
}

/** The most that this out entry could take. Later outs count too, up to the next adjust. */
export function availableFor(out: StockEntry, steps: readonly StockStep[]): number {
  let lowest = Infinity;
  for (const { entry, level } of steps.slice(steps.findIndex((step) => step.entry === out))) {
    if (entry.type === 'adjust') break;
    lowest = Math.min(lowest, level);
  }
  return fromThousandths(toThousandths(lowest) + toThousandths(out.quantity));
}

/** Only an adjust may be 0, since a shelf can be counted empty. */
export function entryQuantityProblem({
  type,
  quantity,
}: Pick<StockEntry, 'type' | 'quantity'>): string | undefined {
  return quantity === 0 && type !== 'adjust' ? 'Quantity must be more than 0' : undefined;
}
