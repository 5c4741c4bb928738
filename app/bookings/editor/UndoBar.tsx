import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Removal } from '@/domain/editor/removals';

interface Props {
  removal: Removal;
  onUndo: (removal: Removal) => void;
}

export function UndoBar({ removal, onUndo }: Props): ReactElement {
  return (
    <Inset>
      <Row spread>
        <Text role="alert">{removal.message}</Text>
        <Column>
          <Button kind="outlined" title="Undo" onPress={() => onUndo(removal)} />
        </Column>
      </Row>
    </Inset>
  );
}
