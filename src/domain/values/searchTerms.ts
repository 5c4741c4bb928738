import { digitCount, phoneMatcher, phonesIn } from './phone';
import { searchWords, wordMatcher, type SearchKey } from './searchKey';
import { plainDigits } from './text';

/** One part of a query. A record is found when it answers every part. */
export interface Term {
  word: string;
  inText: (key: SearchKey) => boolean;
  /** Only digits are looked for in phones. */
  inPhones?: (listing: string) => boolean;
  /** The booking that it names. */
  number?: number;
}

/** No one types more, and each term takes one bit where many records are searched. */
const MOST_TERMS = 20;
const WHOLE_PHONE_DIGITS = 7;

const PARTS = /# ?(\d+)|(\+?\d[\d\s().,/+\-\u2010-\u2015]*)|[^#+\d]+/g;
const PHONE_ALONE = /^[\d\s().,/+\-\u2010-\u2015]+$/;

function wordTerm(word: string): Term {
  return { word, inText: wordMatcher(word) };
}

function digitsTerm(typed: string): Term {
  const word = typed.replace(/\D/g, '');
  const number = /^[1-9]\d*$/.test(typed) ? Number(typed) : undefined;
  return { ...wordTerm(word), inPhones: phoneMatcher(typed), number };
}

function numberTerm(digits: string): Term {
  return { word: digits, inText: () => false, number: Number(digits) };
}

function wordsOf(text: string): string[] {
  return searchWords(text).split(' ').filter(Boolean);
}

/** Words, "#12" for a booking alone, and phones, each one term whatever it was spaced with. */
export function searchTerms(query: string): Term[] {
  const text = plainDigits(query);
  const terms = [...text.matchAll(PARTS)].flatMap(([part, number, digits]): Term[] => {
    if (number) return [numberTerm(number)];
    if (!digits) return wordsOf(part).map(wordTerm);
    const isPhone =
      PHONE_ALONE.test(text) || digits.startsWith('+') || digitCount(digits) >= WHOLE_PHONE_DIGITS;
    return (isPhone ? phonesIn(digits) : wordsOf(digits)).filter(digitCount).map(digitsTerm);
  });
  // Punctuation by itself is looked for as it is, unless it is the start of a number.
  const onlySigns = terms.length === 0 && !/^[#+]?$/.test(text);
  return onlySigns
    ? [{ word: text, inText: (key) => key.text.includes(text) }]
    : terms.slice(0, MOST_TERMS);
}
