import { liveIndex, type LiveIndex } from '../indexes/liveIndex';
import type { Booking } from '../schema/records';
import { fold } from '../values/text';

/** The fields of an item whose text comes up again and again. */
export type ChoiceField = 'fabric' | 'design' | 'collar' | 'cuff' | 'tailor';

/** One fabric, design, collar or cuff, however it has been spelt. */
export interface Choice {
  /** The folded text that its spellings share. */
  key: string;
  uses: number;
  spellings: Spelling[];
}

interface Spelling {
  text: string;
  uses: number;
  choice: Choice;
}

/** A choice that is no longer used stays in it, with no uses. */
interface Tally {
  byKey: Map<string, Choice>;
  /** Folding is slow, so it is done once for each spelling and not for each item. */
  byText: Map<string, Spelling>;
}

function newTally(): Tally {
  return { byKey: new Map(), byText: new Map() };
}

function addSpelling({ byKey, byText }: Tally, text: string): Spelling {
  const key = fold(text);
  const choice = byKey.get(key) ?? { key, uses: 0, spellings: [] };
  const spelling = { text, uses: 0, choice };
  choice.spellings.push(spelling);
  byKey.set(key, choice);
  byText.set(text, spelling);
  return spelling;
}

function count(tally: Tally, text: string | undefined, step: 1 | -1): void {
  if (text === undefined) return;
  const spelling = tally.byText.get(text) ?? addSpelling(tally, text);
  spelling.uses += step;
  spelling.choice.uses += step;
}

function countItems(tallies: Record<ChoiceField, Tally>, { items }: Booking, step: 1 | -1): void {
  for (const { fabric, design, collar, cuff, tailor } of items) {
    count(tallies.fabric, fabric, step);
    count(tallies.design, design, step);
    count(tallies.collar, collar, step);
    count(tallies.cuff, cuff, step);
    count(tallies.tailor, tailor, step);
  }
}

export function choiceIndex(): LiveIndex<Booking, Record<ChoiceField, Tally>> {
  return liveIndex<Booking, Record<ChoiceField, Tally>>({
    create: () => ({
      fabric: newTally(),
      design: newTally(),
      collar: newTally(),
      cuff: newTally(),
      tailor: newTally(),
    }),
    add: (tallies, booking) => countItems(tallies, booking, 1),
    remove: (tallies, booking) => countItems(tallies, booking, -1),
  });
}

export function usualSpelling({ spellings }: Choice): string {
  return spellings.reduce((usual, other) => (other.uses > usual.uses ? other : usual)).text;
}
