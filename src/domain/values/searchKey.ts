import { fold } from './text';

/** A text as searches compare it, whatever its punctuation, spacing and variant letters. */
export interface SearchKey {
  /** As it was written. */
  text: string;
  /** Its words, with one space between them. */
  spaced: string;
  joined: string;
}

const PLAIN_WORDS = /^[A-Za-z\d]+(?: [A-Za-z\d]+)*$/;
const PUNCTUATION = /[ -/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e।॥،؛؟۔]+/g;

/** Unicode gives the nine Indian scripts 128 places each, with every letter in the same place. */
export const INDIAN_LETTERS = /[\u0900-\u0d7f]/g;
export const placeInScript = (letter: string): number => letter.charCodeAt(0) % 128;

const NA = 0x28;
const MA = 0x2e;
const isNasalMark = (place: number): boolean => place === 0x01 || place === 0x02;
const isLipSound = (place: number): boolean => place >= 0x2a && place <= MA;
/** The dot below and the vowel killer, which writers put in or leave out. */
const DROPPED_PLACES = [0x3c, 0x4d];
const OTHER_NASALS = [0x19, 0x1e, 0x23, 0x29];

/** Each entry is the usual letter, then the letters that are written for it. */
const VARIANTS = 'ाॉ आऑ ेॅ তৎ রৰ ਂੰ നൺൻ രർ ലൽ ളൾ کك یيىېے ہهھةۃە نں اٱ'.split(' ');
const USUAL_LETTER = new Map(
  VARIANTS.flatMap(([usual = '', ...others]) => others.map((other) => [other, usual] as const)),
);
const VARIANT_LETTERS = new RegExp([...USUAL_LETTER.keys()].join('|'), 'g');
/** Urdu's vowel marks and stretcher, and Punjabi's doubling mark. */
const OPTIONAL_MARKS = /[\u064b-\u065f\u0670\u0640\u0a71]/g;

function plainIndianLetter(letter: string, position: number, text: string): string {
  const place = placeInScript(letter);
  const at = (other: number): string => String.fromCharCode(letter.charCodeAt(0) - place + other);
  if (isNasalMark(place)) return at(isLipSound(placeInScript(text.charAt(position + 1))) ? MA : NA);
  if (OTHER_NASALS.includes(place)) return at(NA);
  return DROPPED_PLACES.includes(place) ? '' : letter;
}

/** The words of a text in the form that searches compare. Blank if it is all punctuation. */
export function searchWords(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return fold(text.normalize('NFKD'))
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => USUAL_LETTER.get(letter) ?? letter)
    .replace(INDIAN_LETTERS, plainIndianLetter)
    .replace(PUNCTUATION, ' ')
    .trim();
}

export function searchKey(text: string): SearchKey {
  const spaced = searchWords(text) || text;
  return { text, spaced, joined: spaced.replace(/ /g, '') };
}

/**
 * Tests keys for one word of `searchWords`. It may run across spaces only from the start of a word,
 * so "dsouza" finds D'Souza, and "shar" does not find Asha Rao.
 */
export function wordMatcher(word: string): (key: SearchKey) => boolean {
  const acrossWords = new RegExp(`(?:^| )${[...word].join(' ?')}`);
  return (key) =>
    key.joined.includes(word) && (key.spaced.includes(word) || acrossWords.test(key.spaced));
}
