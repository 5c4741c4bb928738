import type { Loss } from './losses';
import { withStandIns } from './standIns';
import { withSoundStock } from './stock';
import { checkAgainst, checkAlone } from '../integrity/recordCheck';
import { repeatCheck } from '../integrity/repeats';
import { LIMITS } from '../schema/limits';
import { settingsSchema } from '../schema/records';
import { COLLECTIONS, forEachCollection, type Collection } from '../shop/collections';
import type { OnProgress } from '../shop/progress';
import {
  FIRST_SETTINGS,
  recordCount,
  type ChangeContext,
  type Collections,
  type Shop,
} from '../shop/shop';
import { FORMAT, upgradeRecord } from '../upgrades/upgrades';

const RECORDS_PER_STEP = 100;

/** What was read from a store that is damaged, or in an earlier format. */
export interface Remains {
  format: number;
  settings: unknown;
  candidates: Record<Collection, readonly unknown[]>;
  losses: readonly Loss[];
  /** The highest booking number that anything else shows to have been issued. */
  usedNumbers?: number;
}

export interface Salvage {
  /** Sound by every rule that import checks. */
  shop: Shop;
  losses: Loss[];
  /** The candidates that are no sound record. */
  rejected: unknown[];
  settingsAreLost: boolean;
  standIns: number;
  /** Those that are not stand-ins. */
  realCustomers: number;
}

function numberIn(value: unknown, field: string): number | undefined {
  const number: unknown = Object(value)[field];
  const isPossible =
    Number.isInteger(number) && Number(number) > 0 && Number(number) <= LIMITS.bookingNumber;
  return isPossible ? Number(number) : undefined;
}

function lossOf(collection: Collection, candidate: unknown): Loss {
  const number = collection === 'bookings' ? numberIn(candidate, 'number') : undefined;
  return { collection, count: 1, numbers: number === undefined ? undefined : [number, number] };
}

/** Upgrades and checks every record, keeps the sound ones, and mends what referred to the rest. */
export async function salvage(
  remains: Remains,
  context: ChangeContext,
  onProgress: OnProgress,
): Promise<Salvage> {
  const { format, candidates } = remains;
  const total = recordCount(candidates);
  const repeatIn = repeatCheck();
  const losses = [...remains.losses];
  const rejected: unknown[] = [];
  let read: Collections = forEachCollection(() => []);
  let done = 0;

  for (const collection of COLLECTIONS) {
    const records: unknown[] = [];
    for (const candidate of candidates[collection]) {
      const checked = checkAlone(collection, upgradeRecord(format, collection, candidate, read));
      if ('record' in checked && !repeatIn(collection, checked.record)) {
        // Storage tells by identity that a page need not be written again.
        records.push(format === FORMAT ? candidate : checked.record);
      } else {
        losses.push(lossOf(collection, candidate));
        rejected.push(candidate);
      }
      done += 1;
      if (done % RECORDS_PER_STEP === 0) await onProgress(done / total);
    }
    read = { ...read, [collection]: records };
  }

  const bookings = read.bookings.slice().sort((left, right) => left.number - right.number);
  const linked = withStandIns({ ...read, bookings }, context.now);
  const wholeProducts = new Set(read.products);
  const entriesAreLost = losses.some(({ collection }) => collection === 'stockEntries');
  const mended = {
    ...linked,
    ...withSoundStock(linked, (product) => entriesAreLost && wholeProducts.has(product), context),
  };

  const settings = checkAgainst(settingsSchema, remains.settings);
  const nextBookingNumber = losses.reduce(
    (next, { numbers }) => Math.max(next, (numbers?.[1] ?? 0) + 1),
    Math.max(
      numberIn(remains.settings, 'nextBookingNumber') ?? 1,
      (bookings.at(-1)?.number ?? 0) + 1,
      (remains.usedNumbers ?? 0) + 1,
    ),
  );
  return {
    shop: {
      ...mended,
      settings: { ...('record' in settings ? settings.record : FIRST_SETTINGS), nextBookingNumber },
    },
    losses,
    rejected,
    settingsAreLost: 'problem' in settings,
    standIns: recordCount(mended) - recordCount(read),
    realCustomers: read.customers.length,
  };
}
