import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { YesOrNo, type YesOrNoProps } from './YesOrNo';

export interface Question extends Pick<YesOrNoProps, 'yes' | 'no'> {
  title: string;
  message: string;
  /** A button for a gentler way out, above the two answers. */
  otherwise?: ReactNode;
}

/** Asks before something is destroyed. Open it only from a tap, never because something changed. */
export function ConfirmDialog({
  title,
  message,
  otherwise,
  ...answers
}: Question & YesOrNoProps): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={answers.onNo}
      actions={
        <>
          {otherwise}
          <YesOrNo key={title + message} {...answers} />
        </>
      }
    >
      <Text tone="softInk">{message}</Text>
    </Dialog>
  );
}

interface DiscardProps {
  onDiscard: () => void;
  onStay: () => void;
  /** Offers to put the form aside, where that can be done. */
  onKeepDraft?: () => void;
}

export function DiscardDialog({ onDiscard, onStay, onKeepDraft }: DiscardProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you have entered here has not been saved."
      yes="Discard"
      no="Keep editing"
      otherwise={onKeepDraft && <Button title="Keep as draft" onPress={onKeepDraft} />}
      onYes={onDiscard}
      onNo={onStay}
    />
  );
}
