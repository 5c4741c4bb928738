import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Shop } from '@/domain/shop/shop';
import { SaveFailure, UnusableStore, type StoreProblem } from '@/storage/errors';
import type { Repository } from '@/storage/repository';

import type { DraftStore } from './draftStore';
import type { DeviceStorage } from './services';
import type { ShopStore } from './shopStore';

export interface Recovery {
  name: 'recovery';
  problem: StoreProblem;
  safetyCopy?: { shop: Shop; savedAt: string };
}

export type Phase =
  | { name: 'opening' }
  | { name: 'openElsewhere' }
  | { name: 'storageUnavailable' }
  | { name: 'ready' }
  | Recovery;

export interface LaunchStore extends StoreApi<{ phase: Phase }> {
  /** Opens the stored shop, or finds out why it cannot. Also serves as "Try again". */
  open: () => Promise<void>;
}

interface Parts {
  storage: DeviceStorage;
  repository: Repository;
  shop: ShopStore;
  draft: DraftStore;
}

export function createLaunchStore({ storage, repository, shop, draft }: Parts): LaunchStore {
  const store = createStore<{ phase: Phase }>(() => ({ phase: { name: 'opening' } }));
  let claimed = false;

  async function recoveryFrom(error: unknown): Promise<Phase> {
    if (!claimed || error instanceof SaveFailure) return { name: 'storageUnavailable' };
    const copy = await repository.safetyCopy?.read().catch(() => undefined);
    return {
      name: 'recovery',
      problem: error instanceof UnusableStore ? error.problem : 'unreadable',
      safetyCopy: copy && { shop: copy.shop, savedAt: copy.root.savedAt },
    };
  }

  async function open(): Promise<void> {
    try {
      if (!claimed) await storage.claim(() => store.setState({ phase: { name: 'openElsewhere' } }));
      claimed = true;
      await shop.load();
      await draft.load(shop.getState().shop);
      store.setState({ phase: { name: 'ready' } });
    } catch (error) {
      store.setState({ phase: await recoveryFrom(error) });
    }
  }

  return { ...store, open };
}
