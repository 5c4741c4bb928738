import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Column } from '@/components/layout';

interface Props {
  card: ReactElement;
  onEdit: () => void;
  onDelete: () => void;
  /** What follows the buttons, down to the heading of the list. */
  children: ReactNode;
}

/** The top of a page that shows one record above a list of its history. */
export function RecordHeader({ card, onEdit, onDelete, children }: Props): ReactElement {
  return (
    <Column gap="between">
      {card}
      <ButtonRow>
        <Button kind="secondary" icon="edit" title="Edit" onPress={onEdit} />
        <Button kind="danger" title="Delete" onPress={onDelete} />
      </ButtonRow>
      {children}
    </Column>
  );
}
