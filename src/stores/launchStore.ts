import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Damage } from '@/domain/salvage/losses';
import type { OnProgress } from '@/domain/shop/progress';
import { DamagedStore, NewerStore, SaveFailure } from '@/storage/errors';
import type { Repository } from '@/storage/repository';

import type { DraftStore } from './draftStore';
import { pause } from './queue';
import type { DeviceStorage } from './services';
import type { ShopStore } from './shopStore';

/** A small shop is checked before a progress screen could be read. */
const QUIET_CHECK_MS = 300;

export interface Recovery {
  name: 'recovery';
  problem: 'unreadable' | 'wiped' | 'newer';
  /** Absent if the store could not be looked at. */
  damage?: Damage;
}

export type Phase =
  | { name: 'opening' }
  | { name: 'checking'; percent: number }
  | { name: 'openElsewhere' }
  | { name: 'storageUnavailable' }
  | { name: 'ready' }
  | Recovery;

export interface LaunchStore extends StoreApi<{ phase: Phase }> {
  /** Opens the stored shop, or finds out why it cannot. Also serves as "Try again". */
  open: () => Promise<void>;
  keepWhatCanBeRead: (onProgress?: OnProgress) => Promise<void>;
}

interface Parts {
  storage: DeviceStorage;
  repository: Repository;
  shop: ShopStore;
  draft: DraftStore;
}

export function createLaunchStore({ storage, repository, shop, draft }: Parts): LaunchStore {
  const store = createStore<{ phase: Phase }>(() => ({ phase: { name: 'opening' } }));
  const enter = (phase: Phase): void => store.setState({ phase });
  let claimed = false;
  let hasDrafts = false;
  let opening: Promise<void> | undefined;

  function phaseAfter(error: unknown): Phase {
    if (error instanceof NewerStore) return { name: 'recovery', problem: 'newer' };
    if (error instanceof DamagedStore) {
      const { damage } = error;
      return { name: 'recovery', problem: damage.isEmpty ? 'wiped' : 'unreadable', damage };
    }
    repository.log.record('Could not open the records', error);
    return !claimed || error instanceof SaveFailure
      ? { name: 'storageUnavailable' }
      : { name: 'recovery', problem: 'unreadable' };
  }

  function progressOfCheck(): OnProgress {
    let quietUntil = performance.now() + QUIET_CHECK_MS;
    return async (done) => {
      if (performance.now() < quietUntil) return;
      enter({ name: 'checking', percent: Math.floor(done * 100) });
      await pause();
      quietUntil = performance.now() + QUIET_CHECK_MS;
    };
  }

  async function showShop(): Promise<void> {
    // After damage in history, the drafts in memory are the latest.
    if (!hasDrafts) await draft.load(shop.getState().shop);
    hasDrafts = true;
    enter({ name: 'ready' });
  }

  async function open(): Promise<void> {
    const isRetry = store.getState().phase.name === 'recovery';
    const fail = (error: unknown): void => enter(phaseAfter(error));
    try {
      if (!claimed) await storage.claim(() => enter({ name: 'openElsewhere' }));
      claimed = true;
      await shop.load({ onProgress: progressOfCheck(), onHistoryFailure: fail });
    } catch (error) {
      return fail(error);
    }
    // A second try waits for history, so that Home does not show only to vanish again.
    await (isRetry ? shop.whenWhole().then(showShop, () => undefined) : showShop());
  }

  return {
    ...store,
    open: () =>
      (opening ??= open().finally(() => {
        opening = undefined;
      })),
    keepWhatCanBeRead: async (onProgress) => {
      await shop.keepSalvage(onProgress);
      await showShop();
    },
  };
}
