import { create } from 'zustand';

import type { Change } from '@/domain/shop/shop';

import { useStores } from './useStores';

/** Counts the user's changes. They are written in order, so the unfinished ones are the last. */
export const useWriteCount = create(() => ({ begun: 0, ended: 0 }));

/** Holds open forms and dialogs until the work is over, or until it calls `end` sooner. */
export async function whileWriting(work: (end: () => void) => Promise<void>): Promise<void> {
  const turn = useWriteCount.getState().begun + 1;
  const end = (): void => {
    if (useWriteCount.getState().ended < turn) useWriteCount.setState({ ended: turn });
  };
  useWriteCount.setState({ begun: turn });
  try {
    await work(end);
  } finally {
    end();
  }
}

/** Saves a change. The hold ends in the same draw that shows it. */
export function useWrite(): (change: Change, onSaved: () => void) => Promise<void> {
  const { shop } = useStores();
  return (change, onSaved) =>
    whileWriting((end) =>
      shop.apply(change, () => {
        end();
        onSaved();
      }),
    );
}
