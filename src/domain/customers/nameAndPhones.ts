import { digitCount, isIndianMobile, phonesIn } from '../values/phone';
import { plainDigits } from '../values/text';

export interface NameAndPhones {
  name: string;
  phone: string;
  altPhone: string;
}

/** Fewer stay in the name, as in "Flat 12". */
const FEWEST_DIGITS = 5;

const SIGNS = String.raw`\s().,;/\\|&+\-\u2010-\u2015`;
const NO_LETTERS = new RegExp(`^[\\d${SIGNS}]+$`);
const LABEL = String.raw`(?:\b(?:ph|phone|mob|mobile|tel)\b[.:\s]*)?`;
const DIGITS = new RegExp(`${LABEL}(\\(?\\+?\\d(?:(?:[${SIGNS}]|or|and)*\\d)*\\)?)`, 'gi');
const LOOSE_ENDS = /^[\s,;:/|&\-\u2010-\u2015]+|[\s,;:/|&(+\-\u2010-\u2015]+$/g;

/** In "Ravi 2 90000 11111" the digits run together, but the 2 belongs to the name. */
function withoutStray(phone: string): { stray: string; phone: string } {
  const [, stray = '', rest = ''] = /^(?!00)(\d{1,4})\s+(.*)/.exec(phone) ?? [];
  return isIndianMobile(rest) && !isIndianMobile(phone)
    ? { stray, phone: rest }
    : { stray: '', phone };
}

/** Moves the phones in a run of digits to the list, and returns what belongs to the name. */
function takePhones(run: string, phones: string[]): string {
  const left = phonesIn(run).map((part) => {
    // After a slash, a few digits are the end of a second number, which the user is asked to finish.
    const isEnding = phones.length > 0 && run.replace(/\s/g, '').endsWith(`/${part}`);
    if (digitCount(part) < FEWEST_DIGITS && !isEnding) return part;
    const { stray, phone } = withoutStray(part);
    phones.push(phone);
    return stray;
  });
  return ` ${left.join(' ')}`;
}

function withPhones(name: string, [phone = '', ...others]: string[]): NameAndPhones {
  // A third number stays in sight beside the second, where saving points it out.
  return { name, phone, altPhone: others.join(' / ') };
}

/** Reads "Asha", "90000 54321" or "Asha 90000 54321 / 90000 12345" as a new customer's fields. */
export function splitNameAndPhones(typed: string): NameAndPhones {
  const plain = plainDigits(typed);
  if (NO_LETTERS.test(plain) && /\d/.test(plain)) return withPhones('', phonesIn(plain));
  const phones: string[] = [];
  const rest = plain.replace(DIGITS, (written, run: string) =>
    digitCount(run) < FEWEST_DIGITS ? written : takePhones(run, phones),
  );
  if (phones.length === 0) return withPhones(typed.trim(), []);
  return withPhones(rest.replace(/\s+/g, ' ').replace(LOOSE_ENDS, ''), phones);
}
