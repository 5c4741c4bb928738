import type { Remains } from '@/domain/salvage/salvage';

import type { Layout } from '../shelves';

/** All that a store still holds of its shop. The records have yet to be checked. */
export interface Findings extends Remains {
  generation: string | undefined;
  savedAt?: string;
  /** The pages that a commit can keep as they are. */
  layout: Layout;
  /** The pages that are the shop, or that may be. */
  pageKeys: readonly string[];
  /** The values that could not be used, whose text is to be kept. */
  damagedKeys: readonly string[];
  /** Nothing shows whether these pages are the last commit. */
  isUncertain: boolean;
}
