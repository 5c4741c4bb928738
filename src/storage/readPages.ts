import type { Loss } from '@/domain/salvage/losses';

import { readWhatCanBe, type StoragePlace } from './keyValueStore';
import { keyOfListed, type ListedPage, type Root, type StoredPage } from './root';
import { unseal, type Digest } from './seal';
import { collectionOn, EMPTY_LAYOUT, type Layout, type Page, type Shelf } from './shelves';

/** Few enough that a key press never waits long behind the text of one read. */
const PAGES_PER_READ = 8;

export interface PageReading {
  key: string;
  /** Absent if neither store has the page whole. */
  stored?: StoredPage;
  size: number;
  isFromCopy?: boolean;
}

async function openPage(
  digest: Digest,
  key: string,
  text: string | undefined,
): Promise<StoredPage | undefined> {
  const stored = await unseal<StoredPage>(digest, text);
  return stored?.key === key ? stored : undefined;
}

async function fromEitherStore(
  { digest, safetyStore }: StoragePlace,
  key: string,
  text: string | undefined,
): Promise<PageReading> {
  const stored = await openPage(digest, key, text);
  if (stored) return { key, stored, size: text?.length ?? 0 };
  const [spare] = await readWhatCanBe(safetyStore, [key]);
  const size = spare?.length ?? 0;
  return { key, stored: await openPage(digest, key, spare), size, isFromCopy: true };
}

/** `atOnce` is quicker, for when there is little to read and no screen to keep moving. */
export type Pace = 'atOnce' | 'inSteps';

/** Takes each page from whichever store has it whole. */
export async function readPages(
  place: StoragePlace,
  keys: readonly string[],
  pace: Pace = 'inSteps',
): Promise<PageReading[]> {
  async function readBatch(batch: readonly string[]): Promise<PageReading[]> {
    const texts = await readWhatCanBe(place.store, batch);
    return Promise.all(batch.map((key, position) => fromEitherStore(place, key, texts[position])));
  }

  const batches: Promise<PageReading[]>[] = [];
  for (let start = 0; start < keys.length; start += PAGES_PER_READ) {
    batches.push(readBatch(keys.slice(start, start + PAGES_PER_READ)));
    if (pace === 'inSteps') await batches.at(-1);
  }
  return (await Promise.all(batches)).flat();
}

export function pageFrom({ key, size, isFromCopy }: PageReading, stored: StoredPage): Page {
  return { key: isFromCopy ? undefined : key, rank: stored.rank, size, records: stored.records };
}

function lossOf(shelf: Shelf, [, count, first, last]: ListedPage): Loss {
  const collection = collectionOn(shelf);
  if (first === undefined || last === undefined) return { collection, count };
  return { collection, count, numbers: [first, last], areOpen: shelf === 'openBookings' };
}

export interface ShelvesReading {
  layout: Layout;
  losses: Loss[];
  lostKeys: string[];
}

/** Reads these shelves of a root. The others are as they are in `base`. */
export async function readShelves(
  place: StoragePlace,
  root: Root,
  shelves: readonly Shelf[],
  { base = EMPTY_LAYOUT, pace }: { base?: Layout; pace?: Pace } = {},
): Promise<ShelvesReading> {
  const listed = shelves.flatMap((shelf) => root.pages[shelf].map((page) => ({ shelf, page })));
  const keys = listed.map(({ shelf, page }) => keyOfListed(shelf, page));
  const readings = await readPages(place, keys, pace);

  const found = new Map(shelves.map((shelf) => [shelf, [] as Page[]]));
  const losses: Loss[] = [];
  const lostKeys: string[] = [];
  listed.forEach(({ shelf, page }, position) => {
    const reading = readings[position] as PageReading;
    if (reading.stored?.generation === root.generation) {
      found.get(shelf)?.push(pageFrom(reading, reading.stored));
    } else {
      losses.push(lossOf(shelf, page));
      lostKeys.push(reading.key);
    }
  });
  return { layout: { ...base, ...Object.fromEntries(found) }, losses, lostKeys };
}
