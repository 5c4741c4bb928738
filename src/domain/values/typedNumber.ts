import { plainDigits } from './text';

export type Reading = { value: number } | { problem: string };

const CURRENCY_BEFORE = /^(?:[₹₨$€£¥৳]|(?:rs|inr|रु|रू|ரூ|రూ|ರೂ|രൂ|રૂ)\.?)\s*/i;
const CURRENCY_AFTER = /\s*(?:\/[-=]?|₹|rs\.?|rupees?)$/i;
const METRES_AFTER = /\s*(?:m|mtrs?|metres?|meters?)\.?$/i;

const FRACTION_SIGN = /[¼-¾⅐-⅞]/;
const FRACTION = /^(?:(\d+)[\s\-‐-–]+)?(\d+) ?[/⁄] ?(\d+)$/;

const DECIMAL_COMMA = /^\d*,\d{1,2}$/;
const INDIAN_GROUPS = /^[1-9]\d?(,\d\d)*,\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/;

function shapeProblem(text: string): string | undefined {
  if (text === '') return 'Enter a number';
  if (/^[-−–]/.test(text)) return 'A number here cannot be negative';
  if (/^[\d.,]+\s[\d.,\s]+$/.test(text)) return 'Remove the space inside the number';
  if (/[^\d.,]/.test(text) || !/\d/.test(text)) return 'Use digits only, with no letters or signs';
  if (text.indexOf('.') !== text.lastIndexOf('.')) return 'Use only one decimal point';
  return undefined;
}

/** Reads a whole number of hundredths or thousandths from the digits, never through a float. */
function readScaled(text: string, decimals: 2 | 3): Reading {
  const problem = shapeProblem(text);
  if (problem) return { problem };

  const mark = DECIMAL_COMMA.test(text) ? ',' : '.';
  const [grouped = '', fraction = ''] = text.split(mark);
  const whole = grouped.replace(/,/g, '');

  if (decimals === 3 && /^\d{1,3},\d{3}$/.test(text)) {
    return { problem: `${text} is ambiguous: type ${whole} or ${text.replace(',', '.')}` };
  }
  const wellGrouped =
    whole === grouped || INDIAN_GROUPS.test(grouped) || WESTERN_GROUPS.test(grouped);
  if (!wellGrouped || fraction.includes(',')) {
    return { problem: 'A comma is out of place: type the number without commas' };
  }
  if (fraction.length > decimals) return { problem: `Use at most ${decimals} decimal places` };

  const scaled = Number(whole + fraction.padEnd(decimals, '0'));
  return Number.isSafeInteger(scaled) ? { value: scaled } : { problem: 'That number is too large' };
}

/** Money as people write it, in paise. */
export function readMoney(typed: string): Reading {
  return readScaled(plainDigits(typed).replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, ''), 2);
}

/**
 * A typed amount without the shop's own currency symbol before or after it. A money field gives its
 * form this text, so no schema needs the symbol, and a draft still reads after the symbol changes.
 */
export function withoutSymbol(typed: string, symbol: string): string {
  if ('value' in readMoney(typed)) return typed;
  const literal = plainDigits(symbol)
    .replace(/(.)\.$/, '$1')
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  // A dot after letters ends an abbreviation, as in Rs.50.
  const written = `${literal}${/[a-z]$|\.$/i.test(symbol) ? '\\.?' : ''}`;
  const amount = plainDigits(typed).replace(new RegExp(`^${written}|${written}$`, 'i'), '');
  return /\d/.test(amount) ? amount.trim() : typed;
}

/** In thousandths. Undefined when the text is not written as a fraction. */
function readFraction(text: string): Reading | undefined {
  const spelt = text.replace(FRACTION_SIGN, (sign) => ` ${sign.normalize('NFKD')}`).trim();
  const [, whole, above, below] = FRACTION.exec(spelt) ?? [];
  if (!above || !below) return undefined;

  if (Number(above) >= Number(below)) {
    const last = above.slice(-1);
    const lacksSpace = !whole && above.length > 1 && last !== '0' && Number(last) < Number(below);
    return {
      problem: lacksSpace
        ? `${text} is ambiguous: type ${above.slice(0, -1)} ${last}/${below}, with a space`
        : `${text} is ambiguous: type it like 2 1/2 or 2.5`,
    };
  }
  const part = (Number(above) * 1000) / Number(below);
  if (!Number.isInteger(part)) return { problem: 'Use halves, quarters, eighths or a decimal' };
  const units = readScaled(whole ?? '0', 3);
  return 'value' in units ? { value: units.value + part } : units;
}

/** A number with no unit, to three decimals or with a fraction: 2.5, 2 1/2, 2-1/2 or 2½. */
export function readDecimal(typed: string): Reading {
  const text = plainDigits(typed);
  const reading = readFraction(text) ?? readScaled(text, 3);
  return 'value' in reading ? { value: fromThousandths(reading.value) } : reading;
}

/** Metres, stock or a count. */
export function readMeasure(typed: string): Reading {
  return readDecimal(plainDigits(typed).replace(METRES_AFTER, ''));
}

/** Measures are stored as decimals but added as whole thousandths, so that no error builds up. */
export function toThousandths(measure: number): number {
  return Math.round(measure * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}
