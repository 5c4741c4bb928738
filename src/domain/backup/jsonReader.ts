import type { NextPiece } from './text';
import { Refusal } from '../shop/refusal';
import { groupDigits } from '../values/format';

// A whole backup as one string would take twice its size in memory, before it is even parsed. The
// streaming parsers on npm look at each character in JavaScript, which is far too slow without a
// JIT. So regular expressions find where one record ends, and JSON.parse reads that record.

/** Both are well above the largest booking that the limits on its fields allow. */
const MOST_CHARACTERS = 2_000_000;
const MOST_VALUES = 50_000;

function skipping(plain: string): RegExp {
  return new RegExp(String.raw`${plain}*(?:"[^"\\]*(?:\\[^][^"\\]*)*"${plain}*)*`, 'y');
}

const TO_BRACKET = skipping(String.raw`[^"{}[\]]`);
const TO_BRACKET_OR_SEPARATOR = skipping(String.raw`[^"{}[\],:]`);
const SPACE = /\s*/y;

function after(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  pattern.test(text);
  return pattern.lastIndex;
}

/** Undefined if the text runs out first. */
function endOfValue(text: string, start: number): number | undefined {
  let depth = 0;
  let brackets = 0;
  for (let at = start; ; at += 1) {
    at = after(depth === 0 ? TO_BRACKET_OR_SEPARATOR : TO_BRACKET, text, at);
    const mark = text[at];
    if (mark === undefined || mark === '"') return undefined;
    if (mark === '{' || mark === '[') depth += 1;
    else if (depth === 0) return at;
    else depth -= 1;
    if ((brackets += 1) > 2 * MOST_VALUES) throw tooManyValues();
  }
}

function tooManyValues(): Refusal {
  return new Refusal(
    `A record in this file has more than ${groupDigits(MOST_VALUES)} parts, which the app never writes`,
  );
}

export function damaged(): Refusal {
  return new Refusal('This backup is damaged. Get it again, or choose an earlier one');
}

function cutShort(): Refusal {
  return new Refusal('This backup was cut short. Get it again, or choose an earlier one');
}

function parseValue(text: string): unknown {
  let values = 0;
  const counting = (_key: string, value: unknown): unknown => {
    if ((values += 1) > MOST_VALUES) throw tooManyValues();
    return value;
  };
  try {
    return JSON.parse(text, text.length > MOST_VALUES ? counting : undefined);
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}

export interface JsonReader {
  /** The next character that is not a space, or undefined at the end. It stays unread. */
  peek: () => Promise<string | undefined>;
  /** Moves past this mark if it comes next. */
  take: (mark: string) => Promise<boolean>;
  /** The next key or value, parsed. */
  value: () => Promise<unknown>;
  /** Calls `read` for each member of the list or object just opened, and moves past its end. */
  each: (closing: string, read: () => Promise<void>) => Promise<void>;
}

export function jsonReader(nextPiece: NextPiece): JsonReader {
  let text = '';
  let at = 0;

  async function readMore(): Promise<boolean> {
    const piece = await nextPiece();
    text = text.slice(at) + (piece ?? '');
    at = 0;
    return piece !== undefined;
  }

  async function peek(): Promise<string | undefined> {
    do at = after(SPACE, text, at);
    while (at === text.length && (await readMore()));
    return text[at];
  }

  async function take(mark: string): Promise<boolean> {
    const isNext = (text[at] === mark ? mark : await peek()) === mark;
    if (isNext) at += 1;
    return isNext;
  }

  async function value(): Promise<unknown> {
    for (;;) {
      const end = endOfValue(text, at);
      if ((end ?? text.length) - at > MOST_CHARACTERS) {
        throw new Refusal(
          `A record in this file is longer than the limit of ${groupDigits(MOST_CHARACTERS)} characters`,
        );
      }
      if (end !== undefined) return parseValue(text.slice(at, (at = end)));
      if (!(await readMore())) throw cutShort();
    }
  }

  async function each(closing: string, read: () => Promise<void>): Promise<void> {
    if (await take(closing)) return;
    do await read();
    while (await take(','));
    if (!(await take(closing))) throw (await peek()) === undefined ? cutShort() : damaged();
  }

  return { peek, take, value, each };
}
