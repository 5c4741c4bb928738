import { plainDigits } from './text';

const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
const INDIAN_DIGITS = 10;
/** Trying every cut is slow on a pasted page, which no field would take anyway. */
const LONGEST_TO_SPLIT = 200;

const PUNCTUATION = /[\s().,/\-\u2010-\u2015\u2212]/g;
const BETWEEN_PHONES = /\s*(?:[/\\,;|&،]|\bor\b|\band\b)\s*|\s+(?=\(?\+)/i;
const FOREIGN_CODE = /^\(?(?:\+|00)(?!91)/;
const STORED_PREFIX = /^(?:(?:\+|00?)?91(?=0?\d{10}$)0*|\+0*|0+)/;
const WITH_TRUNK_ZERO = /^0[1-9]\d{9}$/;
const INDIAN_MOBILE = /^[6-9]\d{9}$/;

/** One phone as it is stored: digits with an optional +. */
export function cleanPhone(typed: string): string {
  return plainDigits(typed).replace(PUNCTUATION, '');
}

/** What two ways of writing one number share: no +, Indian country code or leading zero. */
export function phoneKey(phone: string): string {
  return phone.replace(STORED_PREFIX, '');
}

export function digitCount(text: string): number {
  return text.replace(/\D/g, '').length;
}

export function isIndianMobile(typed: string): boolean {
  return INDIAN_MOBILE.test(phoneKey(cleanPhone(typed)));
}

function couldBeOne(typed: string): boolean {
  return FOREIGN_CODE.test(typed)
    ? digitCount(typed.replace(/^\(?00/, '')) <= MOST_DIGITS
    : phoneKey(cleanPhone(typed)).length <= INDIAN_DIGITS;
}

/** Numbers with only spaces or dashes between them part after a whole number, or in the middle. */
function splitAtGaps(typed: string): string[] {
  if (couldBeOne(typed)) return [typed];
  const cuts = [...typed.matchAll(/[\s.\-\u2010-\u2015]+/g)].map(({ 0: gap, index }) => ({
    left: typed.slice(0, index),
    right: typed.slice(index + gap.length),
  }));
  const shorterSide = ({ left, right }: (typeof cuts)[number]): number =>
    Math.min(digitCount(left), digitCount(right));
  // Small towns have six-digit numbers, and two such groups are not how one phone is written.
  const fewest = cuts.length === 1 ? FEWEST_DIGITS - 1 : FEWEST_DIGITS;
  const possible = cuts
    .filter((cut) => shorterSide(cut) >= fewest)
    .sort((one, other) => shorterSide(other) - shorterSide(one));
  const cut =
    possible.find(({ right }) => WITH_TRUNK_ZERO.test(cleanPhone(right))) ??
    cuts.find(({ left }) => isIndianMobile(left)) ??
    possible.find(({ right }) => isIndianMobile(right)) ??
    possible[0];
  return cut ? [cut.left, ...splitAtGaps(cut.right)] : [typed];
}

/** Each number in a phone field, as it was written. "022/23456789" is one: a code and its number. */
export function phonesIn(typed: string): string[] {
  if (/^\+?\d+$/.test(typed)) return [typed];
  const text = plainDigits(typed).replace(/\s+/g, ' ');
  if (text.length > LONGEST_TO_SPLIT) return [text];
  const parts: string[] = [];
  for (const part of text.split(BETWEEN_PHONES).filter(Boolean)) {
    const code = parts.at(-1);
    const joined = `${code} ${part}`;
    if (code && digitCount(code) < FEWEST_DIGITS && couldBeOne(joined)) parts.splice(-1, 1, joined);
    else parts.push(part);
  }
  return parts.flatMap(splitAtGaps).filter(Boolean);
}

/** A second number typed beside the phone becomes the alternate, where there is none yet. */
export function withPhonesApart<Values extends { phone: string; altPhone: string }>(
  values: Values,
): Values {
  const phones = phonesIn(values.phone);
  const [phone, altPhone] = phones;
  const twoWhole = phones.length === 2 && phones.every((one) => digitCount(one) >= FEWEST_DIGITS);
  return twoWhole && values.altPhone.trim() === '' ? { ...values, phone, altPhone } : values;
}

/** The text in which `phoneMatcher` looks for a stored phone: its key, then any zeros it began with. */
export function phoneListing(phone: string): string {
  return phone.startsWith('0') ? ` ${phoneKey(phone)}/${phone}` : ` ${phoneKey(phone)}`;
}

// Bare digits are a prefix only when enough follow: most often 0098 or 91 is how a phone ends.
const TYPED_PREFIX = /^(?:\+910?|\+|00910?(?=\d{3})|91(?=\d{5})|00(?=[1-9]\d{6})|0(?=[1-9]\d{4}))/;

/** Tests listings against any part of a number, typed with or without its prefix. */
export function phoneMatcher(typed: string): (listing: string) => boolean {
  const phone = cleanPhone(typed);
  const digits = phone.replace(/\+/g, '');
  if (!TYPED_PREFIX.test(phone)) return (listing) => listing.includes(digits);
  const start = phone.replace(TYPED_PREFIX, ' ');
  return (listing) => listing.includes(start) || listing.includes(digits);
}
