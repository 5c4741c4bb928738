import type { OnProgress } from '@/domain/shop/progress';
import { newShop, type Shop } from '@/domain/shop/shop';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { bestEffort } from './bestEffort';
import { decodeDrafts, encodeDrafts } from './drafts';
import { SaveFailure, UnusableStore } from './errors';
import type { StoragePlace } from './keyValueStore';
import { createNotes, isNoteKey, type DeviceNotes } from './notes';
import { createProblemLog, type ProblemLog } from './problemLog';
import { readShop, type Stored } from './readShop';
import { draftKeyOf, encodeRoot, pageKeysOf, ROOT_KEY, VERSION_KEY, type Root } from './root';
import { createSafetyCopy, type SafetyCopy } from './safetyCopy';
import { writePages } from './writePages';

/** Its caller runs one method at a time. */
export interface Repository {
  /** Seeds a store that was never used. Otherwise it only reads, and throws unless all is there. */
  load: () => Promise<Shop>;
  /** Writes what differs from the last load or save, as one commit. */
  save: (shop: Shop) => Promise<void>;
  /** Puts another shop in place of whatever is stored, readable or not, as one commit. */
  replace: (shop: Shop, onProgress?: OnProgress) => Promise<void>;
  /** What can wait until after a load or commit: removing old pages and updating the safety copy. */
  tidy: () => Promise<void>;
  /** After an erase: takes the old records out of the safety copy, and waits until they are gone. */
  purge: () => Promise<void>;
  /** Upgraded to the current format. The caller checks their shape. */
  readDrafts: () => Promise<unknown[]>;
  writeDrafts: (drafts: readonly unknown[]) => Promise<void>;
  notes: DeviceNotes;
  log: ProblemLog;
  safetyCopy?: SafetyCopy;
}

interface Sources {
  now: () => Date;
  newId: () => string;
}

export function createRepository(
  { store, marker, safetyStore }: StoragePlace,
  { now, newId }: Sources,
): Repository {
  const safetyCopy = safetyStore && createSafetyCopy(store, safetyStore);
  let stored: Stored | undefined;
  // A rejected write can still land, until a later write to its key succeeds. So pages are removed
  // only while the last write of the root is known to have been ours, and to have worked.
  let lastRootWrite: 'none' | 'succeeded' | 'rejected' = 'none';

  function loaded(): Stored {
    if (!stored) throw new Error('The repository was used before it had loaded');
    return stored;
  }

  async function writeRoot(root: Root): Promise<void> {
    lastRootWrite = 'rejected';
    try {
      await store.write(ROOT_KEY, encodeRoot(root));
    } catch (error) {
      await bestEffort(() => stored && store.write(ROOT_KEY, encodeRoot(stored.root)));
      throw error;
    }
    lastRootWrite = 'succeeded';
  }

  async function commit(
    shop: Shop,
    generation: string,
    base?: Stored,
    onProgress?: OnProgress,
  ): Promise<void> {
    try {
      const pages = await writePages({ store, newId, shop, base, onProgress });
      const savedAt = now().toISOString();
      const root: Root = {
        version: FORMAT,
        generation,
        savedAt,
        settings: shop.settings,
        pages,
      };
      await writeRoot(root);
      stored = { root, shop };
    } catch (error) {
      throw new SaveFailure(error);
    }
  }

  async function replace(shop: Shop, onProgress?: OnProgress): Promise<void> {
    await commit(shop, newId(), undefined, onProgress);
    await bestEffort(marker.set);
    await bestEffort(() => store.write(VERSION_KEY, String(FORMAT)));
  }

  async function wasEverUsed(): Promise<boolean> {
    const [version] = await store.read([VERSION_KEY]);
    return marker.isSet() || version != null || Boolean(await safetyCopy?.exists());
  }

  async function load(): Promise<Shop> {
    stored = await readShop(store);
    lastRootWrite = 'none';
    if (stored) await bestEffort(marker.set);
    else if (await wasEverUsed()) throw new UnusableStore('wiped');
    else await replace(newShop(newId));
    return loaded().shop;
  }

  async function removeStrayPages(): Promise<void> {
    const { root, shop } = loaded();
    const present = new Set(await store.keys());
    // Android can delete its database under a running app. Memory still has the shop.
    if (pageKeysOf(root).some((key) => !present.has(key))) await commit(shop, root.generation);
    if (!present.has(VERSION_KEY)) await store.write(VERSION_KEY, String(FORMAT));

    const wanted = new Set([ROOT_KEY, VERSION_KEY, draftKeyOf(root), ...pageKeysOf(loaded().root)]);
    const strays = [...present].filter((key) => !wanted.has(key) && !isNoteKey(key));
    if (strays.length === 0) return;
    if (lastRootWrite === 'none') await writeRoot(root);
    await store.remove(strays);
  }

  return {
    load,
    save: (shop) =>
      commit(
        shop,
        loaded().root.generation,
        loaded().root.version === FORMAT ? loaded() : undefined,
      ),
    replace,
    tidy: async () => {
      if (lastRootWrite !== 'rejected') await bestEffort(removeStrayPages);
      safetyCopy?.follow(loaded().root);
    },
    purge: async () => safetyCopy?.keepOnly(loaded().root),
    readDrafts: async () => {
      const [text] = await store.read([draftKeyOf(loaded().root)]);
      return text == null ? [] : decodeDrafts(text);
    },
    writeDrafts: (drafts) => {
      const key = draftKeyOf(loaded().root);
      return drafts.length === 0 ? store.remove([key]) : store.write(key, encodeDrafts(drafts));
    },
    notes: createNotes(store),
    log: createProblemLog(createNotes(store), now),
    safetyCopy,
  };
}
