import { z } from 'zod';

import { checkAlone } from '@/domain/integrity/recordCheck';
import type { Loss } from '@/domain/salvage/losses';
import { COLLECTIONS, forEachCollection, type Collection } from '@/domain/shop/collections';
import { formatHas } from '@/domain/upgrades/upgrades';

import type { Findings } from './findings';
import { collectionIn, DRAFT_PREFIX, nameIn } from '../keys';
import { readWhatCanBe, type StoragePlace } from '../keyValueStore';
import { parseOrUndefined } from '../seal';
import { EMPTY_LAYOUT } from '../shelves';

// Format 1 had no checksums. A page is a bare array under a random key, and the root lists the keys.

const listSchema = z.array(z.object({ key: z.string(), records: z.int() }));

const rootSchema = z.object({
  version: z.literal(1),
  generation: z.string(),
  savedAt: z.iso.datetime().optional().catch(undefined),
  settings: z.unknown().optional(),
  pages: z.object(
    forEachCollection((name) => (formatHas(1, name) ? listSchema : listSchema.default([]))),
  ),
});

export type Format1Root = z.infer<typeof rootSchema>;

export function format1RootIn(text: string | undefined): Format1Root | undefined {
  return rootSchema.safeParse(parseOrUndefined(text)).data;
}

/** Where the two stores differ, the version with more sound records is taken. */
async function readPage(
  { store, safetyStore }: StoragePlace,
  collection: Collection,
  key: string,
): Promise<unknown[] | undefined> {
  const texts = [
    ...(await readWhatCanBe(store, [key])),
    ...(await readWhatCanBe(safetyStore, [key])),
  ];
  const [first, second] = [...new Set(texts)].map(parseOrUndefined).filter(Array.isArray);
  if (!first || !second) return first;
  const soundIn = (records: unknown[]): number =>
    records.filter((record) => 'record' in checkAlone(collection, record)).length;
  return soundIn(second) > soundIn(first) ? second : first;
}

/** The damage may be in the root's copy of a key, which then still half matches the real one. */
function meantKey(listed: string, present: readonly string[]): string {
  if (present.includes(listed)) return listed;
  const [start, end] = [listed.slice(0, -18), listed.slice(-18)];
  return (
    (listed.length > 36 && present.find((key) => key.startsWith(start) || key.endsWith(end))) ||
    listed
  );
}

/** A lost page of bookings lay between the last number before it and the first after it. */
function numbersAround(
  bookings: readonly unknown[],
  position: number,
  settings: unknown,
): Loss['numbers'] {
  const before = position === 0 ? 0 : Object(bookings[position - 1]).number;
  const after = Object(bookings[position]).number ?? Object(settings).nextBookingNumber;
  const range = z.tuple([z.int(), z.int()]).safeParse([before + 1, after - 1]).data;
  return range && range[0] <= range[1] ? range : undefined;
}

export async function readFormat1(
  place: StoragePlace,
  root: Format1Root,
  present: readonly string[],
): Promise<Findings> {
  const candidates = forEachCollection((): unknown[] => []);
  const gaps: { collection: Collection; count: number; position: number }[] = [];
  const pageKeys: string[] = [];
  const damagedKeys: string[] = [];

  for (const collection of COLLECTIONS) {
    for (const { key: listed, records: count } of root.pages[collection]) {
      const key = meantKey(listed, present);
      const records = (await readPage(place, collection, key)) ?? [];
      pageKeys.push(key);
      if (records.length < count) {
        gaps.push({
          collection,
          count: count - records.length,
          position: candidates[collection].length,
        });
        damagedKeys.push(key);
      }
      candidates[collection].push(...records);
    }
  }
  const { generation, savedAt, settings } = root;
  const losses = gaps.map(({ position, ...loss }) =>
    loss.collection === 'bookings'
      ? { ...loss, numbers: numbersAround(candidates.bookings, position, settings) }
      : loss,
  );
  return {
    format: 1,
    generation,
    savedAt,
    settings,
    candidates,
    layout: EMPTY_LAYOUT,
    losses,
    pageKeys,
    damagedKeys,
    isUncertain: false,
  };
}

function updatedAt(record: unknown): string {
  return String(Object(record).updatedAt ?? '');
}

/** With no root, only a record's own time of update tells its versions apart. */
export async function rebuildFormat1(
  place: StoragePlace,
  pageKeys: readonly string[],
  present: readonly string[],
): Promise<Findings> {
  const newest = forEachCollection(() => new Map<unknown, unknown>());
  const losses: Loss[] = [];
  const damagedKeys: string[] = [];
  for (const key of pageKeys) {
    const collection = collectionIn(key) as Collection;
    const records = await readPage(place, collection, key);
    if (!records) {
      losses.push({ collection });
      damagedKeys.push(key);
    }
    for (const record of records ?? []) {
      const id: unknown = Object(record).id ?? record;
      const rival = newest[collection].get(id);
      if (!rival || updatedAt(record) > updatedAt(rival)) newest[collection].set(id, record);
    }
  }
  const draftKey = present.find((key) => key.startsWith(DRAFT_PREFIX));
  return {
    format: 1,
    generation: draftKey && nameIn(draftKey),
    settings: undefined,
    candidates: forEachCollection((name) => [...newest[name].values()]),
    layout: EMPTY_LAYOUT,
    losses,
    pageKeys,
    damagedKeys,
    isUncertain: true,
  };
}
