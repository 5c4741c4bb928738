import type { Change } from '@/domain/shop/shop';

import { confirmDone, messageOf, reportProblem, type ToastAction } from './notify';
import { useWrite } from './useWrite';

/** Saves a change that has no form, and tells the user how it went. */
export type Apply = (
  change: Change,
  confirmation?: string,
  onSaved?: () => void,
  ...actions: ToastAction[]
) => void;

export function useApply(): Apply {
  const write = useWrite();
  return (change, confirmation, onSaved, ...actions) => {
    write(change, () => {
      onSaved?.();
      if (confirmation) confirmDone(confirmation, ...actions);
    }).catch((error: unknown) => reportProblem(messageOf(error)));
  };
}
