import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Warning } from '@/components/Notice';
import { LIMITS } from '@/domain/schema/limits';

import { UndoBar } from '../UndoBar';
import type { Lines } from '../useLines';
import { ItemCard } from './ItemCard';

export function Items({
  lines,
  onGoToServices,
}: {
  lines: Lines;
  onGoToServices: () => void;
}): ReactElement {
  const { items } = lines;
  const removal = lines.lastRemoval('items');
  const isFull = items.length >= LIMITS.items;
  // A lone item has no Remove, so its Duplicate shares a row with Add item.
  const isLone = items.length === 1;
  const cards = items.map(({ id }, position) => (
    <ItemCard
      key={id}
      id={id}
      position={position}
      onDuplicate={isFull || isLone ? undefined : () => lines.duplicateItem(position)}
      onRemove={isLone ? undefined : () => lines.removeItem(position)}
      onGoToServices={onGoToServices}
    />
  ));
  if (removal) {
    cards.splice(removal.position, 0, <UndoBar key="undo" removal={removal} onUndo={lines.undo} />);
  }

  return (
    <>
      {cards}
      {isFull ? (
        <Warning message={`A booking can have at most ${LIMITS.items} items`} />
      ) : (
        <ButtonRow>
          {isLone && (
            <Button kind="secondary" title="Duplicate" onPress={() => lines.duplicateItem(0)} />
          )}
          <Button kind="outlined" icon="add" title="Add item" onPress={lines.addItem} />
        </ButtonRow>
      )}
    </>
  );
}
