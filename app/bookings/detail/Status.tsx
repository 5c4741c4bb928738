import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Timeline } from '@/components/Timeline';
import { nextStatus, STATUS_LABELS, timelineOf } from '@/domain/bookings/status';
import { advanceBooking, undoLastStatus } from '@/domain/flow/moves';
import { balanceOf } from '@/domain/money/pricing';
import type { Booking } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { useApply } from '@/hooks/useApply';

import { CollectDialog } from '../CollectDialog';

export function NextStatusButton({ booking }: { booking: Booking }): ReactElement | null {
  const apply = useApply();
  const [collecting, setCollecting] = useState(false);
  const { id, status } = booking;
  const next = nextStatus(status);
  if (!next) return null;

  const word = STATUS_LABELS[next].toLowerCase();
  const asksAboutMoney = next === 'Collected' && balanceOf(booking) > 0;
  return (
    <>
      <Button
        // A new button for each step, so that a key held down on one does not press the next.
        key={status}
        title={`Mark ${word}`}
        onPress={() =>
          asksAboutMoney ? setCollecting(true) : apply(advanceBooking(id, status), `Marked ${word}`)
        }
      />
      {collecting && <CollectDialog booking={booking} onClose={() => setCollecting(false)} />}
    </>
  );
}

export function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const apply = useApply();
  const { id, status, payments } = booking;
  const earlier = booking.lastMove?.from;
  return (
    <Card title="Progress">
      <Timeline steps={timelineOf(booking)} />
      {earlier && (
        <Button
          kind="secondary"
          title="Undo last status"
          onPress={() =>
            apply(
              undoLastStatus(id, status),
              joinPresent(
                [
                  `Now ${STATUS_LABELS[earlier]} again.`,
                  payments.length > 0 && 'Payments stay as recorded.',
                ],
                ' ',
              ),
            )
          }
        />
      )}
    </Card>
  );
}
