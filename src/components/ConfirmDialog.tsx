import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  /** The words of the button that goes ahead, and of the one that does not. */
  yes: string;
  no: string;
  /** A button for a gentler way out, above those two. */
  otherwise?: ReactNode;
}

interface Props extends Question {
  onYes: () => void;
  onNo: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({
  title,
  message,
  yes,
  no,
  otherwise,
  onYes,
  onNo,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onNo}
      actions={
        <>
          {otherwise}
          <ButtonRow>
            <Button kind="secondary" title={no} onPress={onNo} />
            <Button kind="danger" title={yes} onPress={onYes} />
          </ButtonRow>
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
