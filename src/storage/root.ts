import { z } from 'zod';

import { settingsSchema } from '@/domain/schema/records';
import { COLLECTIONS, forEachCollection } from '@/domain/shop/collections';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { UnusableStore } from './errors';

export const ROOT_KEY = 'root';
export const VERSION_KEY = 'schemaVersion';

const pageSchema = z.object({ key: z.string(), records: z.int() });

const rootSchema = z.object({
  version: z.int().min(1),
  /** New at each import and erase. The draft is filed under it, so the same commit drops the draft. */
  generation: z.string(),
  savedAt: z.string(),
  settings: settingsSchema,
  pages: z.object(forEachCollection(() => z.array(pageSchema).default([]))),
});

export type Page = z.infer<typeof pageSchema>;

/** The one value that says which pages are the shop. Writing it is the commit. */
export type Root = z.infer<typeof rootSchema>;

/** iOS loses a key if it is killed while the value shrinks to 1,024 characters or fewer. */
export function overwriteSafely(json: string): string {
  return json.padEnd(1_100);
}

export function encodeRoot(root: Root): string {
  return overwriteSafely(JSON.stringify(root));
}

export function decodeRoot(text: string): Root {
  const parsed: { version?: number } = JSON.parse(text);
  if (Number(parsed.version) > FORMAT) throw new UnusableStore('newer');
  return rootSchema.parse(parsed);
}

export function pageKeysOf(root: Root): string[] {
  return COLLECTIONS.flatMap((collection) => root.pages[collection].map(({ key }) => key));
}

export function draftKeyOf(root: Root): string {
  return `draft:${root.generation}`;
}
