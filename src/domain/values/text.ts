// The zero of each script that Indian keyboards offer. Its other nine digits follow it.
const ZEROS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x1c50,
  0xabf0, 0xff10,
];

const WESTERN_DIGIT = new Map(
  ZEROS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit) => [String.fromCharCode(zero + digit), String(digit)]),
  ),
);

const OTHER_DIGITS = new RegExp(`[${[...WESTERN_DIGIT.keys()].join('')}]`, 'g');

// Joiners, soft hyphens, direction marks and fillers come along when text is pasted.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\0-\b\x0e-\x1f\x7f-\x9f\u2800\ufffc]/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[^ -~]/;

/** The text with Western digits, and without invisible marks or outer spaces. */
export function plainDigits(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(OTHER_DIGITS, (digit) => WESTERN_DIGIT.get(digit) ?? digit)
    .trim();
}

/** The form in which texts are compared: no case, Latin accents, curly quotes or spare spaces. */
export function fold(text: string): string {
  const plain = BEYOND_ASCII.test(text)
    ? plainDigits(text).normalize('NFD').replace(LATIN_ACCENTS, '').replace(/[‘’]/g, "'")
    : text;
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function compareText(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

const ANY_DIGIT = /\d/;
const NUMBERS = /(\d+)(\.\d+)?/g;

/** Pads its numbers, so that comparing it as text puts 8 before 10. */
export function withNumbersByValue(text: string): string {
  if (!ANY_DIGIT.test(text)) return text;
  return text.replace(
    NUMBERS,
    (_, whole: string, decimals = '') => whole.padStart(15, '0') + decimals,
  );
}

/** Orders names as people do: Zip 6, Zip 8, zip 10. */
export function sortKey(text: string): string {
  return withNumbersByValue(fold(text));
}

/** Keeps Urdu from pulling the numbers beside it into its own order. Other text is left as it is. */
export function isolated(text: string): string {
  // The mark in front keeps a line that starts with Urdu running from the left.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** For words that are spoken, or compared with what is spoken, where direction means nothing. */
export function unisolated(text: string): string {
  return text.replace(/\u200e\u2068|\u2069/g, '');
}

/** The parts that are present, as one line to show: "White cotton · Slim fit". */
export function joinPresent(parts: (string | false | undefined)[], separator = ' · '): string {
  const present = parts.filter((part): part is string => Boolean(part));
  return (present.length > 1 ? present.map(isolated) : present).join(separator);
}
