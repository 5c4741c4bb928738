import type { OnProgress } from '@/domain/shop/progress';
import { contextAt, newShop, type Shop } from '@/domain/shop/shop';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { createDamagedTexts } from './damagedTexts';
import { decodeDrafts, encodeDrafts } from './drafts';
import { DamagedStore } from './errors';
import { examine, type Held } from './examine';
import { DRAFT_PREFIX, ROOT_KEY, VERSION_KEY } from './keys';
import { readWhatCanBe, type StoragePlace } from './keyValueStore';
import { createLedger } from './ledger';
import { createNotes, type DeviceNotes } from './notes';
import { createProblemLog, type ProblemLog } from './problemLog';
import { readShelves } from './readPages';
import { keysListedIn, type Root } from './root';
import { createSafetyCopy } from './safetyCopy';
import { unseal } from './seal';
import {
  EMPTY_LAYOUT,
  HISTORY,
  IN_HAND,
  isAllWritten,
  SHELVES,
  shopInHand,
  withHistory,
  withoutKeys,
} from './shelves';
import type { Paged } from './writePages';

export interface Opened {
  shop: Shop;
  /** Present while the shop lacks its history. Nothing may be saved until it has finished. */
  readHistory?: (onProgress: OnProgress) => Promise<Shop>;
}

/**
 * Its caller runs one method at a time, apart from drafts, notes and the log. `open` and
 * `readHistory` throw a DamagedStore rather than pass part of a shop as the whole.
 */
export interface Repository {
  /** Seeds a store that was never used, and upgrades one in an earlier format. */
  open: (onProgress: OnProgress) => Promise<Opened>;
  /** After a DamagedStore: makes what could be read the shop, as one commit. */
  keepSalvage: (onProgress?: OnProgress) => Promise<Shop>;
  /** Writes what differs from the stored shop, as one commit. */
  save: (shop: Shop) => Promise<void>;
  /** Puts another shop in place of whatever is stored, readable or not, as one commit. */
  replace: (shop: Shop, onProgress?: OnProgress) => Promise<void>;
  /** Puts a new shop in place of whatever is stored, and keeps no damaged text. */
  erase: () => Promise<Shop>;
  /** What can wait until after a load or commit: old pages, mended pages and the safety copy. */
  tidy: () => Promise<void>;
  /** After an erase: waits until the old records have left the safety copy. */
  purge: () => Promise<void>;
  /** Upgraded to the current format. The caller checks their shape. */
  readDrafts: () => Promise<unknown[]>;
  writeDrafts: (drafts: readonly unknown[]) => Promise<void>;
  notes: DeviceNotes;
  log: ProblemLog;
  /** Sets the one listener, which is told after each update of the safety copy. */
  watchSafetyCopy: (listener: (isFailing: boolean) => void) => void;
}

interface Sources {
  now: () => Date;
  newId: () => string;
}

export function createRepository(place: StoragePlace, { now, newId }: Sources): Repository {
  const { store, safetyStore, marker, digest } = place;
  const notes = createNotes(place);
  const log = createProblemLog(notes, now);
  const ledger = createLedger(place, now, log);
  const damagedTexts = createDamagedTexts(store, newId);
  const spoiledKeys = new Set<string>();
  let onHealth: (isFailing: boolean) => void = () => undefined;
  const safetyCopy =
    safetyStore &&
    createSafetyCopy(place, safetyStore, {
      log,
      onHealth: (isFailing) => onHealth(isFailing),
      onDamagedPage: (key) => spoiledKeys.add(key),
    });

  let generation = '';
  /** The whole shop. Absent while history is unread, and while a recovery waits for its choice. */
  let held: Held | undefined;
  let salvaged: Held | undefined;

  const draftKey = (): string => DRAFT_PREFIX + generation;

  function hold(next: Held): Shop {
    [held, salvaged, generation] = [next, undefined, next.paged.generation];
    log.startStoring();
    return next.shop;
  }

  const newGeneration = (): Paged => ({ generation: newId(), layout: EMPTY_LAYOUT });

  async function commit(
    shop: Shop,
    base: Paged,
    onProgress?: OnProgress,
    first = damagedTexts.setAside,
  ): Promise<Shop> {
    const layout = await ledger.commit(shop, base, { onProgress, first });
    return hold({ shop, paged: { generation: base.generation, layout, shop } });
  }

  function replace(shop: Shop, onProgress?: OnProgress): Promise<Shop> {
    return commit(shop, newGeneration(), onProgress);
  }

  /** The damaged text goes ahead of the commit, since no later launch would remove it. */
  async function erase(): Promise<Shop> {
    const shop = await commit(newShop(newId), newGeneration(), undefined, damagedTexts.erase);
    damagedTexts.hold(new Map());
    return shop;
  }

  async function examineAll(onProgress: OnProgress): Promise<Shop> {
    const found = await examine(place, contextAt(now(), newId), (done) => onProgress(done / 2));
    ledger.adopt(found.standing);
    damagedTexts.hold(found.damagedTexts);
    if (found.damage) {
      salvaged = found.held;
      log.record('Found records that could not be read');
      throw new DamagedStore(found.damage);
    }
    if (!found.held) return replace(newShop(newId));
    if (found.damagedTexts.size > 0 || !found.standing.rootText)
      log.record('Rebuilt the list of pages');
    const { shop, paged } = found.held;
    // With no room for this the shop still opens, and each save tries again.
    return commit(shop, paged, (done) => onProgress(0.5 + done / 2)).catch(() =>
      hold({ shop, paged }),
    );
  }

  async function open(onProgress: OnProgress): Promise<Opened> {
    [held, salvaged] = [undefined, undefined];
    const [rootText] = await readWhatCanBe(store, [ROOT_KEY]);
    const root = await unseal<Root>(digest, rootText);
    if (root?.version !== FORMAT) return { shop: await examineAll(onProgress) };
    const inHand = await readShelves(place, root, IN_HAND, { pace: 'atOnce' });
    if (inHand.losses.length > 0) return { shop: await examineAll(onProgress) };

    generation = root.generation;
    const part = shopInHand(inHand.layout, root.settings);
    const readHistory = async (onExamining: OnProgress): Promise<Shop> => {
      const { layout, losses } = await readShelves(place, root, HISTORY, { base: inHand.layout });
      if (losses.length > 0) return examineAll(onExamining);
      ledger.adopt({ root, rootText, pageKeys: keysListedIn(root), lastCommit: root.commit });
      const shop = withHistory(part, layout);
      return hold({ shop, paged: { generation, layout, shop } });
    };
    const hasHistory = HISTORY.some((shelf) => root.pages[shelf].length > 0);
    return hasHistory ? { shop: part, readHistory } : { shop: await readHistory(onProgress) };
  }

  function whole(): Held {
    if (!held) throw new Error('The repository was used before it had the whole shop');
    return held;
  }

  async function tidyStore(): Promise<void> {
    const present = new Set(await ledger.sweep());
    const { shop, paged } = whole();
    // Android can delete its database under a running app. Memory still has the shop.
    const layout = withoutKeys(paged.layout, (key) => !present.has(key) || spoiledKeys.has(key));
    held = { shop, paged: { ...paged, layout } };
    if (!ledger.latest()) return;
    if (!SHELVES.every((shelf) => isAllWritten(layout[shelf]))) {
      await commit(shop, held.paged);
      log.record('Mended a damaged page');
      await ledger.sweep();
    }
    const oldDrafts = [...present].filter(
      (key) => key.startsWith(DRAFT_PREFIX) && key !== draftKey(),
    );
    if (oldDrafts.length > 0 && !ledger.isInDoubt()) await store.remove(oldDrafts);
    const [version] = await store.read([VERSION_KEY]);
    if (version !== String(FORMAT)) await store.write(VERSION_KEY, String(FORMAT));
  }

  return {
    open,
    keepSalvage: async (onProgress) =>
      salvaged ? commit(salvaged.shop, salvaged.paged, onProgress) : whole().shop,
    save: async (shop) => void (await commit(shop, whole().paged)),
    replace: async (shop, onProgress) => void (await replace(shop, onProgress)),
    erase,
    tidy: async () => {
      if (!held) return;
      await log.attempt('Could not mark the store as used', marker.set);
      await log.attempt('Could not tidy the store', tidyStore);
      const latest = ledger.latest();
      if (latest) safetyCopy?.follow(latest);
    },
    purge: async () => {
      const latest = ledger.latest();
      if (latest) await safetyCopy?.keepOnly(latest);
    },
    readDrafts: async () => {
      const [text] = await store.read([draftKey()]);
      return text == null ? [] : decodeDrafts(text);
    },
    writeDrafts: (drafts) =>
      drafts.length === 0
        ? store.remove([draftKey()])
        : store.write(draftKey(), encodeDrafts(drafts)),
    notes,
    log,
    watchSafetyCopy: (listener) => {
      onHealth = listener;
    },
  };
}
