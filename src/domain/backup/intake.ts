import type { Receiver } from './envelope';
import { nameOf, refusalOf } from './recordRefusal';
import { checkAgainst, checkRecord } from '../integrity/recordCheck';
import { repeatCheck } from '../integrity/repeats';
import * as field from '../schema/fields';
import { COLLECTION_RULES, forEachCollection, refuseTooMany } from '../shop/collections';
import { Refusal } from '../shop/refusal';
import { COLLECTIONS, type Collection, type Collections } from '../shop/shop';
import { formatHas, upgradeRecord } from '../upgrades/upgrades';

const RECORDS_PER_STEP = 100;

const anyRecordSchema = field.record({ id: field.id() });

interface List {
  checked: unknown[];
  /** Records that came before a list which their check needs. */
  early: unknown[];
  hasEnded: boolean;
}

export interface Intake extends Receiver {
  /** The share of the records so far that are checked. */
  checkedShare: () => number;
  /** Checks the records that came early, and gives them all. */
  finish: (format: number, onStep: () => Promise<void>) => Promise<Collections>;
}

/**
 * Upgrades and checks the records of a file. In the order that the app writes, each is checked as
 * it arrives, so that only the shop itself stays in memory.
 */
export function createIntake(): Intake {
  const lists = forEachCollection((): List => ({ checked: [], early: [], hasEnded: false }));
  const repeatIn = repeatCheck();
  const counts = { arrived: 0, checked: 0 };
  // The lists that are checked to their end. A record refers only to those before its own.
  let whole: Partial<Collections> = {};
  let fileFormat: number | undefined;

  function check(format: number, collection: Collection, candidate: unknown): void {
    const { checked } = lists[collection];
    const earlier = whole as Collections;
    const result = checkRecord(
      earlier,
      collection,
      upgradeRecord(format, collection, candidate, earlier),
    );
    const problem = 'problem' in result ? result.problem : repeatIn(collection, result.record);
    if (problem) throw refusalOf(nameOf(collection, candidate, checked.length), problem);
    if ('record' in result) checked.push(result.record);
    counts.checked += 1;
  }

  function keepForLater(collection: Collection, candidate: unknown): void {
    const { early } = lists[collection];
    // Enough to refuse a long list of rubbish at its start.
    const result = checkAgainst(anyRecordSchema, candidate);
    if ('problem' in result) {
      throw refusalOf(nameOf(collection, candidate, early.length), result.problem);
    }
    early.push(candidate);
  }

  function isDue(collection: Collection): boolean {
    return COLLECTIONS.find((name) => !whole[name]) === collection;
  }

  return {
    checkedShare: () => counts.checked / Math.max(1, counts.arrived),
    format: (format) => {
      fileFormat = format;
      for (const name of COLLECTIONS) {
        if (!formatHas(format, name)) whole = { ...whole, [name]: [] };
      }
    },
    record: (collection, candidate) => {
      const { checked, early } = lists[collection];
      refuseTooMany(collection, checked.length + early.length + 1);
      counts.arrived += 1;
      if (fileFormat && isDue(collection)) check(fileFormat, collection, candidate);
      else keepForLater(collection, candidate);
    },
    endOfList: (collection) => {
      lists[collection].hasEnded = true;
      if (fileFormat && isDue(collection)) {
        whole = { ...whole, [collection]: lists[collection].checked };
      }
    },
    finish: async (format, onStep) => {
      const missing = COLLECTIONS.find((name) => !lists[name].hasEnded && formatHas(format, name));
      if (missing) {
        throw new Refusal(`This backup has no ${COLLECTION_RULES[missing].noun} list`);
      }
      for (const collection of COLLECTIONS) {
        const { checked, early } = lists[collection];
        // Taken from the end, so that each is freed once its checked copy is made.
        early.reverse();
        while (early.length > 0) {
          check(format, collection, early.pop());
          if (counts.checked % RECORDS_PER_STEP === 0) await onStep();
        }
        whole = { ...whole, [collection]: checked };
      }
      return whole as Collections;
    },
  };
}
