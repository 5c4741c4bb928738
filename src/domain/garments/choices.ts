import { searchKey, type SearchKey } from '../values/searchKey';

/** The fields of an item whose text comes up again and again. */
export type ChoiceField = 'fabric' | 'design' | 'collar' | 'cuff' | 'tailor';

/** One fabric, design, collar, cuff or name, however it has been spelt. */
export interface Choice {
  key: SearchKey;
  /** Its place in its tally's list, counted from 1, so that 0 can stand for no text. */
  slot: number;
  uses: number;
  spellings: Spelling[];
}

interface Spelling {
  text: string;
  uses: number;
  choice: Choice;
}

/** The choices made in one field. One that is no longer used stays in it, with no uses. */
export interface Tally {
  choices: Choice[];
  byKey: Map<string, Choice>;
  /** Making a key is slow, so it is done once for each spelling and not for each item. */
  byText: Map<string, Spelling>;
}

export function newTally(): Tally {
  return { choices: [], byKey: new Map(), byText: new Map() };
}

function addChoice({ choices, byKey }: Tally, key: SearchKey): Choice {
  const choice = { key, slot: choices.length + 1, uses: 0, spellings: [] };
  choices.push(choice);
  byKey.set(key.spaced, choice);
  return choice;
}

function addSpelling(tally: Tally, text: string): Spelling {
  const key = searchKey(text);
  const choice = tally.byKey.get(key.spaced) ?? addChoice(tally, key);
  const spelling = { text, uses: 0, choice };
  choice.spellings.push(spelling);
  tally.byText.set(text, spelling);
  return spelling;
}

/** Counts one use of a text, or takes one back. Returns the slot of its choice. */
export function count(tally: Tally, text: string | undefined, step: 1 | -1): number {
  if (text === undefined) return 0;
  const spelling = tally.byText.get(text) ?? addSpelling(tally, text);
  spelling.uses += step;
  spelling.choice.uses += step;
  return spelling.choice.slot;
}

export function usualSpelling({ spellings }: Choice): string {
  return spellings.reduce((usual, other) => (other.uses > usual.uses ? other : usual)).text;
}
