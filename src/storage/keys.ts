import { COLLECTIONS, type Collection } from '@/domain/shop/collections';

export const ROOT_KEY = 'root';
export const RECEIPT_KEY = 'receipt';
export const VERSION_KEY = 'schemaVersion';
export const NOTE_PREFIX = 'note:';
export const DAMAGED_PREFIX = 'damaged:';
export const DRAFT_PREFIX = 'draft:';

/** Short, since the root lists thousands. Commits are numbered, so no name is used twice. */
export function pageName(commit: number, position: number): string {
  return `${commit.toString(36)}-${position.toString(36)}`;
}

export function pageKey(collection: Collection, name: string): string {
  return `${collection}:${name}`;
}

export function nameIn(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}

/** Undefined for a key that is not a page's. */
export function collectionIn(key: string): Collection | undefined {
  return COLLECTIONS.find((collection) => key.startsWith(`${collection}:`));
}

/** The commit that wrote a page. It is 0 for a page of format 1, and for any other key. */
export function commitIn(key: string): number {
  if (!collectionIn(key)) return 0;
  return parseInt(/^\w+:([0-9a-z]+)-[0-9a-z]+$/.exec(key)?.[1] ?? '0', 36);
}
