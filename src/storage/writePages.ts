import type { OnProgress } from '@/domain/shop/progress';
import { recordCount, type Shop } from '@/domain/shop/shop';

import { pageKey, pageName } from './keys';
import type { StoragePlace } from './keyValueStore';
import { pageLimit, planPages } from './paging';
import type { Stamp, StoredPage } from './root';
import { seal } from './seal';
import {
  collectionOn,
  isAllWritten,
  recordsAfter,
  recordsFor,
  SHELVES,
  type Layout,
  type Page,
} from './shelves';

/** A shop and the pages that it came from. */
export interface Paged {
  generation: string;
  layout: Layout;
  /** Absent where the pages may hold other records than the shop in memory does. */
  shop?: Shop;
}

interface PageWork {
  shop: Shop;
  stamp: Stamp;
  /** Its unchanged pages are kept. */
  base: Paged;
  /** Gains each key before it is written. */
  attempted: string[];
  onProgress?: OnProgress;
}

/** One "₹" would make the engine hold a whole page at two bytes a character, and read it slower. */
function inAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Writes the pages that differ, under new keys. Nothing reads them until a root lists them. */
export async function writePages(
  { store, digest }: StoragePlace,
  { shop, stamp, base, attempted, onProgress }: PageWork,
): Promise<Layout> {
  const total = recordCount(shop);
  const layout = { ...base.layout };
  let done = 0;
  for (const shelf of SHELVES) {
    const collection = collectionOn(shelf);
    const records =
      base.shop && isAllWritten(layout[shelf])
        ? recordsAfter(base.shop, shop, shelf, layout[shelf])
        : recordsFor(shop, shelf);
    if (!records) continue;
    const pages: Page[] = [];
    for (const planned of planPages(layout[shelf], records, pageLimit(shelf))) {
      if (!('json' in planned)) {
        pages.push(planned);
        continue;
      }
      const { json, ...page } = planned;
      const key = pageKey(collection, pageName(stamp.commit, attempted.length));
      const heading: Omit<StoredPage, 'records'> = { key, shelf, rank: page.rank, ...stamp };
      const text = await seal(
        digest,
        `${inAscii(JSON.stringify(heading)).slice(0, -1)},"records":${json}}`,
      );
      attempted.push(key);
      await store.write(key, text);
      pages.push({ ...page, key });
      done += page.records.length;
      await onProgress?.(done / total);
    }
    layout[shelf] = pages;
  }
  return layout;
}
