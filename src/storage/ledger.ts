import type { OnProgress } from '@/domain/shop/progress';
import type { Shop } from '@/domain/shop/shop';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { SaveFailure } from './errors';
import { collectionIn, commitIn, RECEIPT_KEY, ROOT_KEY } from './keys';
import type { StoragePlace } from './keyValueStore';
import type { ProblemLog } from './problemLog';
import { listingOf, sealForOverwriting, type Receipt, type Root, type Stamp } from './root';
import { forEachShelf, keysIn, type Layout } from './shelves';
import { writePages, type Paged } from './writePages';

/** What a launch found in the main store. */
export interface Standing {
  rootText: string | undefined;
  /** Absent unless the main store has it whole, in the current format. */
  root?: Root;
  /** The pages that are the shop, or that may be. Any other page is a leftover. */
  pageKeys: Iterable<string>;
  /** No lower than the number of any commit that the safety copy has seen. */
  lastCommit: number;
}

interface CommitSteps {
  /** Runs once leftovers have been cleared, before any page is written. */
  first: () => Promise<void>;
  onProgress?: OnProgress;
}

/** Makes commits, and knows which pages must stay for them. */
export interface Ledger {
  adopt: (standing: Standing) => void;
  /** The last commit, unless the store has had none in the current format. */
  latest: () => { root: Root; text: string } | undefined;
  commit: (shop: Shop, base: Paged, how: CommitSteps) => Promise<Layout>;
  /** A rejected root may yet land. */
  isInDoubt: () => boolean;
  /** Removes the pages that no root can list, which needs no room. Gives the keys it found. */
  sweep: () => Promise<readonly string[]>;
}

function receiptFor({ pages, ...stamp }: Root, strays: Iterable<string>): Receipt {
  const records = forEachShelf((shelf) => pages[shelf].reduce((sum, [, count]) => sum + count, 0));
  return { ...stamp, records, strays: [...strays] };
}

export function createLedger(place: StoragePlace, now: () => Date, log: ProblemLog): Ledger {
  const { store, digest } = place;
  let root: Root | undefined;
  let rootText: string | undefined;
  let live: Set<string> | undefined;
  let lastCommit = 0;
  let strays = new Set<string>();
  let hasSwept = false;
  let receiptIsCurrent = false;
  // A rejected write can still land, until a later write to its key succeeds. Till then, the pages
  // of a rejected root must stay.
  const inDoubt = new Set<string>();

  async function writeRoot(text: string): Promise<void> {
    await store.write(ROOT_KEY, text);
    inDoubt.clear();
  }

  async function writeReceipt(): Promise<void> {
    if (!root || receiptIsCurrent) return;
    const receipt = receiptFor(root, strays);
    receiptIsCurrent = await log.attempt('Could not write the receipt of a save', async () =>
      store.write(RECEIPT_KEY, await sealForOverwriting(digest, receipt)),
    );
  }

  async function removeStrays(): Promise<void> {
    const unwanted = [...strays].filter((key) => !inDoubt.has(key));
    if (unwanted.length === 0) return;
    if (await log.attempt('Could not remove old pages', () => store.remove(unwanted))) {
      for (const key of unwanted) strays.delete(key);
    }
  }

  async function sweep(): Promise<readonly string[]> {
    const keys = await store.keys();
    const unlisted = keys.filter((key) => !live?.has(key));
    lastCommit = unlisted.reduce((last, key) => Math.max(last, commitIn(key)), lastCommit);
    hasSwept = true;
    // A store that could not be looked at has no page that is known to be a leftover.
    if (!live) return keys;
    strays = new Set(unlisted.filter(collectionIn));
    await writeReceipt();
    await removeStrays();
    await writeReceipt();
    return keys;
  }

  async function publish(stamp: Stamp, layout: Layout, attempted: string[]): Promise<void> {
    const next: Root = { ...stamp, pages: forEachShelf((shelf) => layout[shelf].map(listingOf)) };
    const text = await sealForOverwriting(digest, next);
    for (const key of [ROOT_KEY, ...attempted]) inDoubt.add(key);
    try {
      await writeRoot(text);
    } catch (error) {
      await log.attempt('Could not put the root back', () => rootText && writeRoot(rootText));
      throw error;
    }
    const listed = keysIn(layout);
    for (const key of live ?? []) if (!listed.has(key)) strays.add(key);
    [root, rootText, live, receiptIsCurrent] = [next, text, listed, false];
  }

  async function commit(
    shop: Shop,
    base: Paged,
    { first, onProgress }: CommitSteps,
  ): Promise<Layout> {
    const attempted: string[] = [];
    try {
      // This makes room, and finds the numbers that unfinished commits have used.
      if (!hasSwept) await sweep();
      await first();
      lastCommit += 1;
      const stamp: Stamp = {
        version: FORMAT,
        generation: base.generation,
        commit: lastCommit,
        savedAt: now().toISOString(),
        settings: shop.settings,
      };
      const layout = await writePages(place, { shop, stamp, base, attempted, onProgress });
      await publish(stamp, layout, attempted);
      await writeReceipt();
      return layout;
    } catch (error) {
      log.record('Could not save', error);
      // Otherwise an import that filled the store would leave it full.
      for (const key of attempted) strays.add(key);
      await removeStrays();
      throw new SaveFailure(error);
    }
  }

  return {
    adopt: (standing) => {
      ({ root, rootText } = standing);
      live = new Set(standing.pageKeys);
      lastCommit = Math.max(lastCommit, standing.lastCommit);
      strays = new Set();
      hasSwept = false;
      receiptIsCurrent = false;
    },
    latest: () => (root && rootText ? { root, text: rootText } : undefined),
    commit,
    isInDoubt: () => inDoubt.size > 0,
    sweep,
  };
}
