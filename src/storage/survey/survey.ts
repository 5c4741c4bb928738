import { forEachCollection } from '@/domain/shop/collections';
import { FORMAT } from '@/domain/upgrades/upgrades';

import type { Findings } from './findings';
import { format1RootIn, readFormat1, rebuildFormat1 } from './format1';
import { rebuild } from './rebuild';
import { NewerStore } from '../errors';
import { collectionIn, commitIn, RECEIPT_KEY, ROOT_KEY, VERSION_KEY } from '../keys';
import { readWhatCanBe, type StoragePlace } from '../keyValueStore';
import type { Standing } from '../ledger';
import { readShelves } from '../readPages';
import { keysListedIn, type Receipt, type Root } from '../root';
import { parseOrUndefined, unseal } from '../seal';
import { recordsOn, SHELVES } from '../shelves';

export interface Survey {
  /** Absent if neither store has anything of a shop. */
  findings?: Findings;
  standing: Standing;
  damagedKeys: readonly string[];
  /** The main store has no page at all. */
  isEmpty: boolean;
  /** A commit is known to have been made here. */
  wasUsed: boolean;
}

async function readListed(place: StoragePlace, root: Root): Promise<Findings> {
  const { layout, losses, lostKeys } = await readShelves(place, root, SHELVES);
  const { version, generation, savedAt, settings } = root;
  const closed = forEachCollection((name) => recordsOn(layout[name]));
  return {
    format: version,
    generation,
    savedAt,
    settings,
    candidates: { ...closed, bookings: closed.bookings.concat(recordsOn(layout.openBookings)) },
    layout,
    losses,
    pageKeys: keysListedIn(root),
    damagedKeys: lostKeys,
    isUncertain: false,
  };
}

function highestCommit(keys: readonly string[]): number {
  return keys.reduce((last, key) => Math.max(last, commitIn(key)), 0);
}

interface Clues {
  keys: readonly string[];
  copyKeys: readonly string[];
  receipt: Receipt | undefined;
}

/** The safety copy may trail by any number of saves, so its root is used only if none is newer. */
async function withoutRoot(
  place: StoragePlace,
  { keys, copyKeys, receipt }: Clues,
): Promise<Findings | undefined> {
  const own = keys.filter(collectionIn);
  const [copyText] = await readWhatCanBe(place.safetyStore, [ROOT_KEY]);
  const copyRoot = await unseal<Root>(place.digest, copyText);
  const lastCommit = Math.max(receipt?.commit ?? 0, highestCommit(own));
  if (copyRoot && copyRoot.commit >= lastCommit && copyRoot.version <= FORMAT) {
    return { ...(await readListed(place, copyRoot)), isUncertain: !receipt };
  }

  const pageKeys = own.length > 0 ? own : copyKeys.filter(collectionIn);
  const ofFormat1 = pageKeys.filter((key) => commitIn(key) === 0);
  // Without a receipt, newer pages beside those of format 1 are an upgrade that did not finish.
  if (receipt || ofFormat1.length === 0) return rebuild(place, pageKeys, receipt);

  const oldRoot = format1RootIn(copyText);
  const copied = new Set(copyKeys);
  return oldRoot && ofFormat1.every((key) => copied.has(key))
    ? { ...(await readFormat1(place, oldRoot, copyKeys)), isUncertain: true }
    : rebuildFormat1(place, ofFormat1, keys);
}

/** Reads all that both stores hold, for a launch that cannot simply trust the root. */
export async function survey(place: StoragePlace): Promise<Survey> {
  const { store, safetyStore, digest, marker } = place;
  const keys = await store.keys();
  const copyKeys = (await safetyStore?.keys().catch(() => undefined)) ?? [];
  const [rootText, receiptText, version] = await readWhatCanBe(store, [
    ROOT_KEY,
    RECEIPT_KEY,
    VERSION_KEY,
  ]);
  const root = await unseal<Root>(digest, rootText);
  const receipt = await unseal<Receipt>(digest, receiptText);

  // One changed digit can also claim a newer format, so a root that is not whole needs a witness.
  const claimed = Number(Object(parseOrUndefined(rootText)).version);
  if (claimed > FORMAT && (root || Number(version) === claimed)) throw new NewerStore();
  if (!root && receipt && receipt.version > FORMAT) throw new NewerStore();

  const oldRoot = root ? undefined : format1RootIn(rootText);
  let findings: Findings | undefined;
  if (root) findings = await readListed(place, root);
  else if (oldRoot) findings = await readFormat1(place, oldRoot, keys);
  else findings = await withoutRoot(place, { keys, copyKeys, receipt });

  const ownPages = keys.filter(collectionIn);
  const lastCommit = Math.max(highestCommit(copyKeys), root?.commit ?? 0, receipt?.commit ?? 0);
  // A first launch that was killed leaves a page of garment types, and nothing else.
  const showsUse = (key: string): boolean =>
    [ROOT_KEY, RECEIPT_KEY, VERSION_KEY].includes(key) ||
    (collectionIn(key) ?? 'garmentTypes') !== 'garmentTypes';
  return {
    findings,
    standing: { rootText, lastCommit, pageKeys: findings?.pageKeys ?? ownPages },
    damagedKeys: [...(findings?.damagedKeys ?? ownPages), ...(root || oldRoot ? [] : [ROOT_KEY])],
    isEmpty: ownPages.length === 0,
    wasUsed: marker.isSet() || copyKeys.length > 0 || keys.some(showsUse),
  };
}
