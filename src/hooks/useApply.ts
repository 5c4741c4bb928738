import type { Change } from '@/domain/shop/shop';

import { confirmDone, messageOf, reportProblem } from './notify';
import { useStores } from './useStores';

/** Saves a change that has no form, and tells the user how it went. */
export type Apply = (change: Change, confirmation?: string, onSaved?: () => void) => void;

export function useApply(): Apply {
  const { shop } = useStores();
  return (change, confirmation, onSaved) => {
    shop
      .apply(change, () => {
        onSaved?.();
        if (confirmation) confirmDone(confirmation);
      })
      .catch((error: unknown) => reportProblem(messageOf(error)));
  };
}
