import { isolated } from './text';
import { toThousandths } from './typedNumber';

/** Indian grouping, done here because `Intl` differs from phone to phone. */
export function groupDigits(whole: number): string {
  return String(whole).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

function paisePart(paise: number): string {
  return paise % 100 === 0 ? '' : `.${String(paise % 100).padStart(2, '0')}`;
}

/** Paise as "₹1,23,750", "₹649.50" or "-₹150.50". */
export function formatMoney(paise: number, symbol: string): string {
  if (paise < 0) return `-${formatMoney(-paise, symbol)}`;
  return isolated(`${symbol}${groupDigits(Math.floor(paise / 100))}${paisePart(paise)}`);
}

/** Paise as the text of a form field or a spreadsheet's cell: "649.50". */
export function moneyAsTyped(paise: number): string {
  if (paise < 0) return `-${moneyAsTyped(-paise)}`;
  return `${Math.floor(paise / 100)}${paisePart(paise)}`;
}

/** Ungrouped, because "1,250" beside a measure with three decimals reads two ways. */
export function formatMeasure(measure: number): string {
  return String(toThousandths(measure) / 1000);
}

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${groupDigits(count)} ${count === 1 ? noun : plural}`;
}
