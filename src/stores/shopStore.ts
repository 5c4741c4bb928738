import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyChange } from '@/domain/integrity/applyChange';
import type { OnProgress } from '@/domain/shop/progress';
import { Refusal } from '@/domain/shop/refusal';
import { contextAt, newShop, type Change, type Shop } from '@/domain/shop/shop';
import { dayOf, type Day } from '@/domain/values/dates';
import { warmIndexes } from '@/domain/warming/shopIndexes';
import type { Opened, Repository } from '@/storage/repository';

import { pause, type Enqueue } from './queue';
import type { Services } from './services';

export interface ShopState {
  shop: Shop;
  today: Day;
  /** False while history is still being read behind the work in hand. */
  isWhole: boolean;
  /** The safety copy has missed the latest saves, try after try. */
  safetyCopyIsFailing: boolean;
}

interface LoadWatchers {
  /** Told only if every record has to be checked, as in an upgrade. */
  onProgress: OnProgress;
  onHistoryFailure: (error: unknown) => void;
}

export interface ShopStore extends StoreApi<ShopState> {
  /** Shows the work in hand. */
  load: (watchers: LoadWatchers) => Promise<void>;
  /** The latest shop, once it is whole. The first call starts to read history, and may reject. */
  whenWhole: () => Promise<Shop>;
  /**
   * The one path of every change: check it, save it, and only then show it. `onSaved` runs in the
   * same moment as the showing, so a form that it closes is not first redrawn with the new records.
   */
  apply: (change: Change, onSaved?: () => void) => Promise<void>;
  replace: (shop: Shop, onProgress?: OnProgress) => Promise<void>;
  erase: () => Promise<void>;
  keepSalvage: (onProgress?: OnProgress) => Promise<void>;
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
    safetyCopyIsFailing: false,
  }));
  let startHistory: (() => Promise<void>) | undefined;
  let history: Promise<void> | undefined;

  repository.watchSafetyCopy((safetyCopyIsFailing) => {
    if (safetyCopyIsFailing !== store.getState().safetyCopyIsFailing)
      store.setState({ safetyCopyIsFailing });
  });

  function show(shop: Shop): void {
    store.setState({ shop, today: dayOf(now()), isWhole: true });
    void enqueue(repository.tidy);
  }

  /** Outside the queue, so that drafts are written meanwhile. */
  async function bringInHistory(
    readHistory: NonNullable<Opened['readHistory']>,
    onFailure: LoadWatchers['onHistoryFailure'],
  ): Promise<void> {
    try {
      // The first thing typed after launch is a customer's name, which needs no history.
      while (!warmIndexes({ customers: store.getState().shop.customers })) await pause();
      const shop = await readHistory(pause);
      // Otherwise the screens would build every index in the frame that shows the whole shop.
      while (!warmIndexes(shop)) await pause();
      show(shop);
    } catch (error) {
      onFailure(error);
    }
  }

  async function whenWhole(): Promise<Shop> {
    await (history ??= startHistory?.());
    const { shop, isWhole } = store.getState();
    if (!isWhole) throw new Refusal('Some of your records could not be read');
    return shop;
  }

  /** For what takes the place of the shop: history must not arrive on top of it. */
  function insteadOfHistory(task: () => Promise<Shop>): Promise<void> {
    const run = (): Promise<void> => enqueue(async () => show(await task()));
    return store.getState().isWhole ? run() : whenWhole().then(run, run);
  }

  function applyNow(change: Change, onSaved?: () => void): Promise<void> {
    return enqueue(async () => {
      const before = store.getState().shop;
      const after = applyChange(before, change, contextAt(now(), newId));
      if (after !== before) {
        await repository.save(after);
        show(after);
      }
      onSaved?.();
    });
  }

  return {
    ...store,
    load: ({ onProgress, onHistoryFailure }) =>
      enqueue(async () => {
        [startHistory, history] = [undefined, undefined];
        store.setState({ isWhole: false });
        const { shop, readHistory } = await repository.open(onProgress);
        if (!readHistory) return show(shop);
        startHistory = () => bringInHistory(readHistory, onHistoryFailure);
        store.setState({ shop, today: dayOf(now()) });
      }),
    whenWhole,
    apply: (change, onSaved) =>
      store.getState().isWhole
        ? applyNow(change, onSaved)
        : whenWhole().then(() => applyNow(change, onSaved)),
    replace: (shop, onProgress) =>
      insteadOfHistory(async () => {
        await repository.replace(shop, onProgress);
        return shop;
      }),
    erase: () => insteadOfHistory(repository.erase),
    keepSalvage: (onProgress) => insteadOfHistory(() => repository.keepSalvage(onProgress)),
    refreshToday: () => {
      const today = dayOf(now());
      if (today !== store.getState().today) store.setState({ today });
    },
  };
}
