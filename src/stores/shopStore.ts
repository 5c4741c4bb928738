import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyChange } from '@/domain/integrity/applyChange';
import type { OnProgress } from '@/domain/shop/progress';
import { newShop, type Change, type Shop } from '@/domain/shop/shop';
import { dayOf, type Day } from '@/domain/values/dates';
import type { Repository } from '@/storage/repository';

import type { Enqueue } from './queue';
import type { Services } from './services';

export interface ShopState {
  shop: Shop;
  today: Day;
  /** False while history is still being read behind the work in hand. */
  isWhole: boolean;
}

export interface ShopStore extends StoreApi<ShopState> {
  load: () => Promise<void>;
  whenWhole: () => Promise<Shop>;
  /**
   * The one path of every change: check it, save it, and only then show it. `onSaved` runs in the
   * same moment as the showing, so a form that it closes is not first redrawn with the new records.
   */
  apply: (change: Change, onSaved?: () => void) => Promise<void>;
  replace: (shop: Shop, onProgress?: OnProgress) => Promise<void>;
  refreshToday: () => void;
}

export function createShopStore(
  repository: Repository,
  enqueue: Enqueue,
  { now, newId }: Services,
): ShopStore {
  // No screen sees this first shop: the app waits for `load`.
  const store = createStore<ShopState>(() => ({
    shop: newShop(() => ''),
    today: dayOf(now()),
    isWhole: false,
  }));

  function show(shop: Shop): void {
    store.setState({ shop, today: dayOf(now()), isWhole: true });
    void enqueue(repository.tidy);
  }

  return {
    ...store,
    load: () => enqueue(async () => show(await repository.load())),
    whenWhole: async () => store.getState().shop,
    apply: (change, onSaved) =>
      enqueue(async () => {
        const moment = now();
        const before = store.getState().shop;
        const after = applyChange(before, change, {
          now: moment.toISOString(),
          today: dayOf(moment),
          newId,
        });
        if (after !== before) {
          await repository.save(after);
          show(after);
        }
        onSaved?.();
      }),
    replace: (shop, onProgress) =>
      enqueue(async () => {
        await repository.replace(shop, onProgress);
        show(shop);
      }),
    refreshToday: () => {
      const today = dayOf(now());
      if (today !== store.getState().today) store.setState({ today });
    },
  };
}
