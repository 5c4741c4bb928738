import { createStore, type StoreApi } from 'zustand/vanilla';

import { bookingValuesSchema, type BookingValues } from '@/domain/editor/values';
import { findRecord } from '@/domain/shop/lookup';
import type { Shop } from '@/domain/shop/shop';
import { bestEffort } from '@/storage/bestEffort';
import type { Repository } from '@/storage/repository';

import type { Enqueue } from './queue';

/** The unsaved new booking, if there is one. It outlives the app, but it is not a record. */
export interface DraftStore extends StoreApi<{ draft: BookingValues | undefined }> {
  load: (shop: Shop) => Promise<void>;
  keep: (draft: BookingValues | undefined) => void;
}

export function createDraftStore(repository: Repository, enqueue: Enqueue): DraftStore {
  const store = createStore<{ draft: BookingValues | undefined }>(() => ({ draft: undefined }));
  let writeIsQueued = false;

  function keep(draft: BookingValues | undefined): void {
    if (draft === store.getState().draft) return;
    store.setState({ draft });
    // Keystrokes that arrive while a write waits its turn share that write.
    if (writeIsQueued) return;
    writeIsQueued = true;
    void enqueue(() => {
      writeIsQueued = false;
      const latest = store.getState().draft;
      return bestEffort(() => repository.writeDrafts(latest ? [latest] : []));
    });
  }

  function load(shop: Shop): Promise<void> {
    return bestEffort(async () => {
      const [stored] = await repository.readDrafts();
      if (stored === undefined) return;
      const draft = bookingValuesSchema.parse(stored);
      store.setState({ draft });
      // The app was killed between saving the booking and clearing its draft.
      if (findRecord(shop, 'bookings', draft.id)) keep(undefined);
    });
  }

  return { ...store, load, keep };
}
