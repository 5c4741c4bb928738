import { formatMoney } from '../values/format';

export function discountProblem(
  discount: number,
  total: number,
  symbol: string,
): string | undefined {
  if (discount <= total) return undefined;
  return `A discount of ${formatMoney(discount, symbol)} is more than the total of ${formatMoney(total, symbol)}`;
}
