import { create } from 'zustand';

import type { Change } from '@/domain/shop/shop';

import { useStores } from './useStores';

/** Counts the user's changes. They are written in order, so the unfinished ones are the last. */
export const useWriteCount = create(() => ({ begun: 0, ended: 0 }));

/** Saves a change, and lets open forms and dialogs know for as long as that takes. */
export function useWrite(): (change: Change, onSaved: () => void) => Promise<void> {
  const { shop } = useStores();
  return (change, onSaved) => {
    const turn = useWriteCount.getState().begun + 1;
    const end = (): void =>
      useWriteCount.setState(({ ended }) => ({ ended: Math.max(ended, turn) }));
    useWriteCount.setState({ begun: turn });
    return shop
      .apply(change, () => {
        end();
        onSaved();
      })
      .catch((error: unknown) => {
        end();
        throw error;
      });
  };
}
