import { openEnvelope } from './envelope';
import { checkAgainst, checkRecord } from '../integrity/recordCheck';
import { instant } from '../schema/fields';
import { LIMITS } from '../schema/limits';
import { settingsSchema, type Booking, type Product, type StockEntry } from '../schema/records';
import { RECORD_NOUNS } from '../shop/lookup';
import type { OnProgress } from '../shop/progress';
import { Refusal } from '../shop/refusal';
import {
  COLLECTIONS,
  recordCount,
  type Collection,
  type Collections,
  type Shop,
} from '../shop/shop';
import { firstShortfall, levelAfter, replay } from '../stock/replay';
import { upgradeRecord } from '../upgrades/upgrades';
import { formatDay } from '../values/dates';
import { capitalised } from '../values/text';

export interface Backup {
  shop: Shop;
  exportedAt?: string;
}

const RECORDS_PER_STEP = 100;

function refusal(record: string, problem: string): Refusal {
  return new Refusal(
    `${capitalised(record)}: ${problem.charAt(0).toLowerCase()}${problem.slice(1)}`,
  );
}

/** Names a record as the shopkeeper knows it, from whatever of it can be read. */
function nameOf(collection: Collection, candidate: unknown, position: number): string {
  const { number, name }: Record<string, unknown> = Object(candidate);
  const noun = RECORD_NOUNS[collection];
  if (collection === 'bookings' && typeof number === 'number') return `${noun} ${number}`;
  if (typeof name === 'string' && name.trim() !== '')
    return `${noun} ${name.slice(0, LIMITS.name)}`;
  return `${noun} at position ${position + 1}`;
}

function isRepeat(seen: Set<string>, key: string): boolean {
  return seen.size === seen.add(key).size;
}

function repeatProblem(
  seen: Set<string>,
  collection: Collection,
  record: { id: string },
): string | undefined {
  if (isRepeat(seen, `${collection} ${record.id}`)) return 'Its id is used twice';
  if (collection !== 'bookings') return undefined;
  const booking = record as Booking;
  if (isRepeat(seen, `number ${booking.number}`)) return 'Its number is used twice';
  const repeated = (['items', 'services', 'payments'] as const).find((part) =>
    booking[part].some(({ id }) => isRepeat(seen, `${part} ${id}`)),
  );
  return repeated && `An id in its ${repeated} is used twice`;
}

function restocked({ products, stockEntries }: Collections): Product[] {
  const byProduct = new Map<string, StockEntry[]>(products.map(({ id }) => [id, []]));
  for (const entry of stockEntries) byProduct.get(entry.productId)?.push(entry);
  return products.map((product) => {
    const steps = replay(byProduct.get(product.id) ?? []);
    const shortfall = firstShortfall(steps);
    if (shortfall) {
      const day = formatDay(shortfall.entry.date);
      throw refusal(`product ${product.name}`, `Its stock falls below 0 on ${day}`);
    }
    return { ...product, onHand: levelAfter(steps) };
  });
}

/** Checks a whole file and returns the shop in it. The first problem is thrown as a Refusal. */
export async function readBackup(text: string, onProgress: OnProgress): Promise<Backup> {
  const file = openEnvelope(text);
  const settings = checkAgainst(settingsSchema, file.settings);
  if ('problem' in settings) throw refusal('settings', settings.problem);

  const total = recordCount(file);
  const seen = new Set<string>();
  // Filled in an order in which a record refers only to collections that are already whole.
  let read = {} as Collections;
  let done = 0;

  for (const collection of COLLECTIONS) {
    const records: unknown[] = [];
    for (const [position, candidate] of file[collection].entries()) {
      const checked = checkRecord(
        read,
        collection,
        upgradeRecord(file.schemaVersion, collection, candidate, read),
      );
      const problem =
        'problem' in checked ? checked.problem : repeatProblem(seen, collection, checked.record);
      if (problem) throw refusal(nameOf(collection, candidate, position), problem);
      if ('record' in checked) records.push(checked.record);
      done += 1;
      if (done % RECORDS_PER_STEP === 0) await onProgress(done / total);
    }
    read = { ...read, [collection]: records };
  }

  const bookings = read.bookings.slice().sort((left, right) => left.number - right.number);
  const afterHighest = (bookings.at(-1)?.number ?? 0) + 1;
  const nextBookingNumber = Math.max(settings.record.nextBookingNumber, afterHighest);
  return {
    shop: {
      ...read,
      bookings,
      products: restocked(read),
      settings: { ...settings.record, nextBookingNumber },
    },
    exportedAt: instant('Export time').safeParse(file.exportedAt).data,
  };
}
