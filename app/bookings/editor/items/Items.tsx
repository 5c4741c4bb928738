import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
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
  if (removal) {
    cards.splice(removal.position, 0, <UndoBar key="undo" removal={removal} onUndo={lines.undo} />);
  }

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
