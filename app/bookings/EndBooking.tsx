import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { isActive } from '@/domain/bookings/status';
import { figuresOf } from '@/domain/money/bill';
import type { Booking } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { joinPresent } from '@/domain/values/text';
import { useMoney } from '@/hooks/useStores';

import { CancelDialog } from './CancelDialog';
import { ConfirmChange } from '../shared/ConfirmChange';

export type Ending = 'cancel' | 'delete';

/** What deleting the booking does to the books, or undefined if it never had any money. */
export function deletionWarning(
  booking: Booking,
  money: (paise: number) => string,
): string | undefined {
  const { paid, returned } = figuresOf(booking);
  if (paid === 0) return undefined;
  return returned > 0
    ? `Deleting it takes ${money(paid)} received at shop and ${money(returned)} returned out of the day book, past days included.`
    : `Deleting it takes ${money(paid)} received at shop out of the day book, past days included.`;
}

interface Props {
  booking: Booking;
  ending: Ending;
  /** Says how it ended, since the question about deleting also offers to cancel. */
  onDone: (ending: Ending) => void;
  onClose: () => void;
}

/** Asks before a booking is cancelled or deleted, and says what happens to its money. */
export function EndBooking({ booking, ending: first, onDone, onClose }: Props): ReactElement {
  const money = useMoney();
  const [ending, setEnding] = useState(first);
  const { id, number, status } = booking;
  const handlers = { onDone: () => onDone(ending), onClose };
  if (ending === 'cancel') return <CancelDialog booking={booking} {...handlers} />;

  const mayCancel = isActive(status);
  return (
    <ConfirmChange
      {...handlers}
      title="Delete this booking?"
      message={joinPresent(
        [
          `This removes booking ${number}, and cannot be undone.`,
          deletionWarning(booking, money),
          mayCancel && 'If the order is off, cancel it and it stays on record.',
        ],
        ' ',
      )}
      otherwise={
        mayCancel && (
          <Button kind="outlined" title="Cancel booking" onPress={() => setEnding('cancel')} />
        )
      }
      yes="Delete"
      no="Keep it"
      change={deleteRecord('bookings', id)}
      confirmation={`Booking ${number} deleted`}
    />
  );
}
