import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Text } from '@/components/Text';
import { LIMITS } from '@/domain/schema/limits';

import type { Lines, Undo } from '../useLines';
import { ItemCard } from './ItemCard';

function UndoBar({ undo }: { undo: Undo }): ReactElement {
  return (
    <Inset>
      <Row spread>
        <Text role="alert">{undo.message}</Text>
        <Column>
          <Button kind="outlined" title="Undo" onPress={undo.run} />
        </Column>
      </Row>
    </Inset>
  );
}

export function Items({
  lines,
  onGoToServices,
}: {
  lines: Lines;
  onGoToServices: () => void;
}): ReactElement {
  const { items, undo } = lines;
  const isFull = items.length >= LIMITS.items;
  const cards = items.map(({ id }, position) => (
    <ItemCard
      key={id}
      id={id}
      position={position}
      onDuplicate={isFull ? undefined : () => lines.duplicateItem(position)}
      onRemove={items.length === 1 ? undefined : () => lines.removeItem(position)}
      onGoToServices={onGoToServices}
    />
  ));
  if (undo) cards.splice(undo.position, 0, <UndoBar key="undo" undo={undo} />);

  return (
    <>
      {cards}
      {isFull ? (
        <Warning message={`A booking can have at most ${LIMITS.items} items`} />
      ) : (
        <Button kind="outlined" icon="add" title="Add item" onPress={lines.addItem} />
      )}
    </>
  );
}
