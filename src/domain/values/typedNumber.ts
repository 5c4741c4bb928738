import { plainDigits } from './text';

export type Reading = { value: number } | { problem: string };

const CURRENCY_BEFORE = /^(?:[₹₨$€£¥৳]|(?:rs|inr|रु|रू|ரூ|రూ|ರೂ|രൂ|રૂ)\.?)\s*/i;
const CURRENCY_AFTER = /\s*(?:\/[-=]?|₹|rs\.?|rupees?)$/i;
const METRES_AFTER = /\s*(?:m|mtrs?|metres?|meters?)\.?$/i;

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

/** Metres, stock or a count, to three decimals. */
export function readMeasure(typed: string): Reading {
  const reading = readScaled(plainDigits(typed).replace(METRES_AFTER, ''), 3);
  return 'value' in reading ? { value: fromThousandths(reading.value) } : reading;
}

/** Measures are stored as decimals but added as whole thousandths, so that no error builds up. */
export function toThousandths(measure: number): number {
  return Math.round(measure * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}
