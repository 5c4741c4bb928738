import { createStore, type StoreApi } from 'zustand/vanilla';

import { draftSchema, isSpent, type Draft } from '@/domain/editor/drafts';
import type { Shop } from '@/domain/shop/shop';
import type { Repository } from '@/storage/repository';

import type { Enqueue } from './queue';

/** Unsaved bookings and edits, oldest first. They outlive the app, but they are not records. */
export interface DraftStore extends StoreApi<{ drafts: readonly Draft[] }> {
  load: (shop: Shop) => Promise<void>;
  find: (bookingId: string | undefined) => Draft | undefined;
  /** Adds the draft, or replaces the one for its booking. */
  keep: (draft: Draft) => void;
  drop: (bookingId: string) => void;
  dropSpent: (records: { shop: Shop; isWhole: boolean }) => void;
  clear: () => void;
}

export function createDraftStore(repository: Repository, enqueue: Enqueue): DraftStore {
  const store = createStore<{ drafts: readonly Draft[] }>(() => ({ drafts: [] }));
  const all = (): readonly Draft[] => store.getState().drafts;
  let writeIsQueued = false;

  function set(drafts: readonly Draft[]): void {
    store.setState({ drafts });
    // Keystrokes that arrive while a write waits its turn share that write.
    if (writeIsQueued) return;
    writeIsQueued = true;
    void enqueue(() => {
      writeIsQueued = false;
      return repository.log.attempt('Could not store the drafts', () =>
        repository.writeDrafts(all()),
      );
    });
  }

  function dropWhere(isUnwanted: (draft: Draft) => boolean): void {
    const kept = all().filter((draft) => !isUnwanted(draft));
    if (kept.length < all().length) set(kept);
  }

  const find: DraftStore['find'] = (id) => all().find(({ values }) => values.id === id);
  const dropSpent: DraftStore['dropSpent'] = ({ shop, isWhole }) =>
    dropWhere((draft) => isSpent(draft, shop, isWhole));

  return {
    ...store,
    load: async (shop) => {
      await repository.log.attempt('Could not read the drafts', async () => {
        const stored = await repository.readDrafts();
        store.setState({
          drafts: stored.flatMap((each) => draftSchema.safeParse(each).data ?? []),
        });
        dropSpent({ shop, isWhole: false });
      });
    },
    find,
    keep: (draft) => {
      const earlier = find(draft.values.id);
      set(earlier ? all().map((each) => (each === earlier ? draft : each)) : [...all(), draft]);
    },
    drop: (id) => dropWhere(({ values }) => values.id === id),
    dropSpent,
    clear: () => dropWhere(() => true),
  };
}
