import type { OnProgress } from '@/domain/shop/progress';
import { COLLECTIONS, recordCount, type Shop } from '@/domain/shop/shop';

import { bestEffort } from './bestEffort';
import type { KeyValueStore } from './keyValueStore';
import { planPages } from './paging';
import type { Stored } from './readShop';
import type { Page, Root } from './root';

interface PageWork {
  store: KeyValueStore;
  newId: () => string;
  shop: Shop;
  /** What is stored now, whose unchanged pages are kept. */
  base?: Stored;
  onProgress?: OnProgress;
}

/** Writes the pages that differ, under new keys. Nothing reads them until a root lists them. */
export async function writePages({
  store,
  newId,
  shop,
  base,
  onProgress,
}: PageWork): Promise<Root['pages']> {
  const total = recordCount(shop);
  const pages = {} as Root['pages'];
  const written: string[] = [];
  let done = 0;
  try {
    for (const name of COLLECTIONS) {
      const before = base?.shop[name] ?? [];
      const stored = base?.root.pages[name] ?? [];
      const next: Page[] = [];
      for (const page of before === shop[name] ? stored : planPages(stored, before, shop[name])) {
        if ('key' in page) {
          next.push(page);
          continue;
        }
        const key = `${name}:${newId()}`;
        written.push(key);
        await store.write(key, page.text);
        next.push({ key, records: page.records });
        done += page.records;
        await onProgress?.(done / total);
      }
      pages[name] = next;
    }
    return pages;
  } catch (error) {
    // Otherwise an import that filled the store would leave it full.
    await bestEffort(() => store.remove(written));
    throw error;
  }
}
