import type { Damage } from '@/domain/salvage/losses';
import { salvage } from '@/domain/salvage/salvage';
import type { OnProgress } from '@/domain/shop/progress';
import type { ChangeContext, Shop } from '@/domain/shop/shop';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { readWhatCanBe, type StoragePlace } from './keyValueStore';
import type { Standing } from './ledger';
import { EMPTY_LAYOUT } from './shelves';
import { survey } from './survey/survey';
import type { Paged } from './writePages';

/** A shop in memory, and the pages that hold some or all of it. */
export interface Held {
  shop: Shop;
  paged: Paged;
}

export interface Examination {
  standing: Standing;
  /** Absent if nothing can be read. */
  held?: Held;
  /** Absent if the store is new, or if every record is known to be there. */
  damage?: Damage;
  /** By the key that each had. */
  damagedTexts: Map<string, string>;
}

/** Reads and checks everything, and writes nothing. An earlier format comes out upgraded. */
export async function examine(
  place: StoragePlace,
  context: ChangeContext,
  onProgress: OnProgress,
): Promise<Examination> {
  const { findings, standing, damagedKeys, isEmpty, wasUsed } = await survey(place);
  const damagedTexts = new Map<string, string>();
  if (!wasUsed) return { standing: { ...standing, pageKeys: [] }, damagedTexts };

  for (const key of damagedKeys) {
    const [text] = await readWhatCanBe(place.store, [key]);
    if (text) damagedTexts.set(key, text);
  }
  if (!findings) {
    const damage = { losses: [], settingsAreLost: false, standIns: 0, isUncertain: false, isEmpty };
    return { standing, damage, damagedTexts };
  }

  const { shop, rejected, realCustomers, ...lost } = await salvage(findings, context, onProgress);
  if (rejected.length > 0) damagedTexts.set('records', JSON.stringify(rejected));
  const { format, savedAt, isUncertain } = findings;
  const paged = {
    generation: findings.generation ?? context.newId(),
    layout: format === FORMAT ? findings.layout : EMPTY_LAYOUT,
  };
  const isWhole =
    lost.losses.length === 0 && lost.standIns === 0 && !lost.settingsAreLost && !isUncertain;
  return {
    standing,
    held: { shop, paged },
    damage: isWhole
      ? undefined
      : { ...lost, kept: { shop, realCustomers, savedAt }, isUncertain, isEmpty },
    damagedTexts,
  };
}
