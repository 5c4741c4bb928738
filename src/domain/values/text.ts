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

// Joiners and direction marks come along when text is pasted from contacts or a chat.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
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

/** The parts that are present, as one line: "White cotton · Slim fit". */
export function joinPresent(parts: (string | false | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
