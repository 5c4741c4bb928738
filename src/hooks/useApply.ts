import { useCallback } from 'react';

import type { Change } from '@/domain/shop';

import { confirmDone, messageOf, reportProblem } from './notify';
import { useStores } from './useStores';

/** Saves a change that has no form, and tells the user how it went. True if it was saved. */
export type Apply = (change: Change, confirmation?: string) => Promise<boolean>;

export function useApply(): Apply {
  const { shop } = useStores();
  return useCallback(
    async (change, confirmation) => {
      try {
        await shop.apply(change);
      } catch (error) {
        reportProblem(messageOf(error));
        return false;
      }
      if (confirmation) confirmDone(confirmation);
      return true;
    },
    [shop],
  );
}
