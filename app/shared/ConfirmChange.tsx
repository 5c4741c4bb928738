import type { ReactElement } from 'react';

import { ConfirmDialog, type Question } from '@/components/ConfirmDialog';
import type { Change } from '@/domain/shop/shop';
import { useApply } from '@/hooks/useApply';

export interface GuardedChange extends Question {
  change: Change;
  confirmation: string;
}

interface Props extends GuardedChange {
  onDone: () => void;
  onClose: () => void;
}

/** Asks, and saves the change on a yes. If the save fails, the question stays open. */
export function ConfirmChange({
  change,
  confirmation,
  onDone,
  onClose,
  ...question
}: Props): ReactElement {
  const apply = useApply();
  return (
    <ConfirmDialog {...question} onNo={onClose} onYes={() => apply(change, confirmation, onDone)} />
  );
}
