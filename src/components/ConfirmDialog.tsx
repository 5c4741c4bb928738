import type { ReactElement } from 'react';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  /** The words of the button that goes ahead, and of the one that does not. */
  yes: string;
  no: string;
}

interface Props extends Question {
  onYes: () => void;
  onNo: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({ title, message, yes, no, onYes, onNo }: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onNo}
      actions={
        <ButtonRow>
          <Button kind="secondary" title={no} onPress={onNo} />
          <Button kind="danger" title={yes} onPress={onYes} />
        </ButtonRow>
      }
    >
      <Text tone="softInk">{message}</Text>
    </Dialog>
  );
}

export function DiscardDialog({
  onDiscard,
  onStay,
}: {
  onDiscard: () => void;
  onStay: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you have entered here has not been saved."
      yes="Discard"
      no="Keep editing"
      onYes={onDiscard}
      onNo={onStay}
    />
  );
}
