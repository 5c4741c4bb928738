import type { Loss } from '@/domain/salvage/losses';
import { forEachCollection } from '@/domain/shop/collections';

import type { Findings } from './findings';
import { collectionIn, commitIn } from '../keys';
import type { StoragePlace } from '../keyValueStore';
import { pageFrom, readPages, type PageReading } from '../readPages';
import type { Receipt, Stamp, StoredPage } from '../root';
import { collectionOn, forEachShelf, SHELVES, type Shelf, type StoredRecord } from '../shelves';

type WholePage = PageReading & { stored: StoredPage };

function isWhole(reading: PageReading): reading is WholePage {
  return reading.stored !== undefined;
}

function on(shelf: Shelf, pages: readonly WholePage[]): WholePage[] {
  return pages
    .filter(({ stored }) => stored.shelf === shelf)
    .sort((left, right) => left.stored.rank - right.stored.rank);
}

/** The fields that both ways of rebuilding share. Of a record's versions, the newest wins. */
function assembled(
  stamp: Stamp,
  pages: readonly WholePage[],
): Omit<Findings, 'losses' | 'pageKeys' | 'damagedKeys' | 'isUncertain'> {
  const newest = new Map<string, StoredRecord>();
  for (const { stored } of [...pages].sort((a, b) => a.stored.commit - b.stored.commit)) {
    for (const record of stored.records) newest.set(collectionOn(stored.shelf) + record.id, record);
  }
  const layout = forEachShelf((shelf) =>
    on(shelf, pages).map((page) => pageFrom(page, page.stored)),
  );
  const candidates = forEachCollection((name) =>
    SHELVES.filter((shelf) => collectionOn(shelf) === name)
      .flatMap((shelf) => layout[shelf].flatMap(({ records }) => records))
      .filter((record) => newest.get(name + record.id) === record),
  );
  const { version, generation, savedAt, settings } = stamp;
  return { format: version, generation, savedAt, settings, layout, candidates };
}

function shortOf(receipt: Receipt, pages: readonly WholePage[]): Loss[] {
  return SHELVES.flatMap((shelf) => {
    const found = on(shelf, pages).reduce((sum, { stored }) => sum + stored.records.length, 0);
    const count = receipt.records[shelf] - found;
    return count > 0 ? [{ collection: collectionOn(shelf), count }] : [];
  });
}

function byReceipt(receipt: Receipt, readings: readonly PageReading[]): Findings | undefined {
  const strays = new Set(receipt.strays);
  const isLater = ({ key }: PageReading): boolean => commitIn(key) > receipt.commit;
  const candidates = readings.filter((reading) => !strays.has(reading.key));
  const own = candidates
    .filter(isWhole)
    .filter(({ stored }) => stored.generation === receipt.generation);
  const pages = own.filter((page) => !isLater(page));
  const losses = shortOf(receipt, pages);
  const hasLaterPages = candidates.some(isLater);
  // The receipt's own write had failed, and the pages that it counts have since been replaced.
  if (losses.length > 0 && (own.some(isLater) || (hasLaterPages && pages.length === 0))) {
    return undefined;
  }

  // Later pages are from a save that was cut short, or from one whose receipt was.
  const unused = [...candidates.filter((reading) => !isWhole(reading)), ...own.filter(isLater)];
  return {
    ...assembled(receipt, pages),
    usedNumbers: Math.max(0, ...own.map(({ stored }) => stored.settings.nextBookingNumber - 1)),
    losses,
    pageKeys: [...pages, ...unused].map(({ key }) => key),
    damagedKeys: unused.map(({ key }) => key),
    isUncertain: hasLaterPages,
  };
}

function byPagesAlone(readings: readonly PageReading[]): Findings | undefined {
  const whole = readings.filter(isWhole).sort((a, b) => a.stored.commit - b.stored.commit);
  // An import that finishes removes the pages before it, so a later generation is one that did not.
  const pages = whole.filter(({ stored }) => stored.generation === whole[0]?.stored.generation);
  const newest = pages.at(-1)?.stored;
  if (!newest) return undefined;
  const damagedKeys = readings.filter((reading) => !isWhole(reading)).map(({ key }) => key);
  return {
    ...assembled(newest, pages),
    losses: damagedKeys
      .flatMap((key) => collectionIn(key) ?? [])
      .map((collection) => ({ collection })),
    pageKeys: readings.map(({ key }) => key),
    damagedKeys,
    isUncertain: true,
  };
}

/** Works out from these pages what a lost root said. Undefined if none of them is whole. */
export async function rebuild(
  place: StoragePlace,
  keys: readonly string[],
  receipt: Receipt | undefined,
): Promise<Findings | undefined> {
  const readings = await readPages(place, keys);
  return (receipt && byReceipt(receipt, readings)) ?? byPagesAlone(readings);
}
