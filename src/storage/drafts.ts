import { z } from 'zod';

import { FORMAT, upgradeDraft } from '@/domain/upgrades/upgrades';

import { overwriteSafely } from './keyValueStore';

const storedSchema = z.object({ version: z.int(), drafts: z.array(z.unknown()) });

/** Drafts carry their own version, since they are written apart from any commit. */
export function encodeDrafts(drafts: readonly unknown[]): string {
  return overwriteSafely(JSON.stringify({ version: FORMAT, drafts }));
}

export function decodeDrafts(text: string): unknown[] {
  const stored: unknown = JSON.parse(text);
  // Format 1 kept its one draft bare.
  const { version, drafts } = storedSchema.safeParse(stored).data ?? {
    version: 1,
    drafts: [stored],
  };
  return drafts.map((draft) => upgradeDraft(version, draft));
}
