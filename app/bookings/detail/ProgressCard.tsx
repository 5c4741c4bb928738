import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Timeline } from '@/components/Timeline';
import { givenSummary } from '@/domain/bookings/pieces';
import { timelineOf } from '@/domain/bookings/status';
import type { Booking } from '@/domain/schema/records';

import { useLatest } from './useLatest';
import { TakeBackDialog } from '../hand-over/PiecesDialogs';
import { useUndo } from '../UndoQuestion';

const MOST_SHOWN = 12;

export function ProgressCard({ booking }: { booking: Booking }): ReactElement {
  const { id, lastMove } = booking;
  const undo = useUndo(id);
  const [takingBack, setTakingBack] = useState(false);
  const { shown, showAll } = useLatest(timelineOf(booking), MOST_SHOWN, 'Show the whole history');
  const hasGiven = givenSummary(booking) !== undefined;

  return (
    <Card title="Progress">
      {showAll}
      <Timeline steps={shown} />
      {(lastMove || hasGiven) && (
        <ButtonRow>
          {lastMove && (
            <Button
              kind="secondary"
              title={lastMove.pieces ? 'Undo last hand-over' : 'Undo last status'}
              onPress={undo.run}
            />
          )}
          {hasGiven && (
            <Button kind="secondary" title="Take pieces back" onPress={() => setTakingBack(true)} />
          )}
        </ButtonRow>
      )}
      {takingBack && <TakeBackDialog booking={booking} onClose={() => setTakingBack(false)} />}
    </Card>
  );
}
