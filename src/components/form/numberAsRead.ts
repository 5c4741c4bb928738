import { formatMeasure, formatMoney } from '@/domain/values/format';
import { unisolated } from '@/domain/values/text';
import { readMeasure, readMoney, withoutSymbol } from '@/domain/values/typedNumber';

const PLAIN_NUMBER = /^\s*\d*\.?\d*\s*$/;

/** What typed money will be saved as, if that is not plainly what was typed: ₹12 for "12,00". */
export function moneyAsRead(typed: string, symbol: string): string | undefined {
  const reading = readMoney(withoutSymbol(typed, symbol));
  if (PLAIN_NUMBER.test(typed) || !('value' in reading)) return undefined;
  const shown = formatMoney(reading.value, symbol);
  return [typed, symbol + typed].includes(unisolated(shown)) ? undefined : shown;
}

/** The same for metres and stock: 2.5 for "2 1/2". */
export function measureAsRead(typed: string): string | undefined {
  const reading = readMeasure(typed);
  return PLAIN_NUMBER.test(typed) || !('value' in reading)
    ? undefined
    : formatMeasure(reading.value);
}
