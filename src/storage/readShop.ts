import { COLLECTIONS, type Collections, type Shop } from '@/domain/shop/shop';
import { upgradeRecord } from '@/domain/upgrades/upgrades';

import { UnusableStore } from './errors';
import type { KeyValueStore } from './keyValueStore';
import { decodeRoot, ROOT_KEY, type Page, type Root } from './root';

/** Few enough that the text of a large shop is never all in memory beside its records. */
const PAGES_PER_READ = 40;

export interface Stored {
  root: Root;
  shop: Shop;
}

function recordsOn(page: Page, text: string | null | undefined): unknown[] {
  const records: unknown = JSON.parse(text ?? 'null');
  if (!Array.isArray(records) || records.length !== page.records)
    throw new UnusableStore('unreadable');
  return records;
}

async function readCollection(store: KeyValueStore, pages: readonly Page[]): Promise<unknown[]> {
  const parsed: unknown[][] = [];
  for (let start = 0; start < pages.length; start += PAGES_PER_READ) {
    const batch = pages.slice(start, start + PAGES_PER_READ);
    const texts = await store.read(batch.map(({ key }) => key));
    batch.forEach((page, position) => parsed.push(recordsOn(page, texts[position])));
  }
  return ([] as unknown[]).concat(...parsed);
}

/**
 * The whole shop, or undefined if the store has no root. It throws rather than return part of one.
 * Records were checked when they were saved, and checking them again would add seconds to a launch.
 */
export async function readShop(store: KeyValueStore): Promise<Stored | undefined> {
  const [rootText] = await store.read([ROOT_KEY]);
  if (rootText == null) return undefined;
  const root = decodeRoot(rootText);
  let read = {} as Collections;
  for (const name of COLLECTIONS) {
    const records = await readCollection(store, root.pages[name]);
    const upgraded = records.map((record) => upgradeRecord(root.version, name, record, read));
    read = { ...read, [name]: upgraded };
  }
  return { root, shop: { ...read, settings: root.settings } };
}
