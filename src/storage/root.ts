import { rememberEach } from '@/domain/arrays/remember';
import type { Settings } from '@/domain/schema/records';

import { nameIn, pageKey } from './keys';
import { overwriteSafely } from './keyValueStore';
import { seal, type Digest } from './seal';
import { collectionOn, SHELVES, type Page, type Shelf } from './shelves';

/** What a commit says of itself in the root, in the receipt and on each page that it writes. */
export interface Stamp {
  version: number;
  /** New at each import and erase. Drafts are filed under it, so the same commit drops them. */
  generation: string;
  commit: number;
  savedAt: string;
  settings: Settings;
}

/** For bookings it also has the first and last numbers, to say what a lost page held. */
export type ListedPage = [name: string, records: number, first?: number, last?: number];

/** The one value that says which pages are the shop. Writing it is the commit. */
export interface Root extends Stamp {
  pages: Record<Shelf, ListedPage[]>;
}

/** Written after the root, and far smaller. With it, the pages alone say what the root said. */
export interface Receipt extends Stamp {
  records: Record<Shelf, number>;
  /** Pages that were still in the store at this commit, but are no part of the shop. */
  strays: string[];
}

export interface StoredPage extends Stamp, Pick<Page, 'rank' | 'records'> {
  key: string;
  shelf: Shelf;
}

/** Remembered, since every save lists every page. */
export const listingOf = rememberEach(({ key = '', records }: Page): ListedPage => {
  const first = records[0]?.number;
  return first === undefined
    ? [nameIn(key), records.length]
    : [nameIn(key), records.length, first, records.at(-1)?.number];
});

export function keyOfListed(shelf: Shelf, [name]: ListedPage): string {
  return pageKey(collectionOn(shelf), name);
}

export function keysListedIn({ pages }: Root): string[] {
  return SHELVES.flatMap((shelf) => pages[shelf].map((page) => keyOfListed(shelf, page)));
}

export async function sealForOverwriting(digest: Digest, value: Root | Receipt): Promise<string> {
  return overwriteSafely(await seal(digest, JSON.stringify(value)));
}
