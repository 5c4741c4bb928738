import type { ReactElement } from 'react';

import { cancelBooking } from '@/domain/flow/moves';
import { paidOn } from '@/domain/money/pricing';
import type { Booking } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useMoney } from '@/hooks/useStores';

import { ConfirmChange } from '../shared/ConfirmChange';

export type Ending = 'cancel' | 'delete';

/** "2 payments received at shop (₹300, ₹560)", or undefined if there are none. */
export function paymentsInWords(
  { payments }: Booking,
  money: (paise: number) => string,
): string | undefined {
  if (payments.length === 0) return undefined;
  const amounts = payments.map(({ amount }) => money(amount)).join(', ');
  return `${countOf(payments.length, 'payment')} received at shop (${amounts})`;
}

interface Props {
  booking: Booking;
  ending: Ending;
  onDone: () => void;
  onClose: () => void;
}

/** Asks before a booking is cancelled or deleted, and says what happens to its money. */
export function EndBooking({ booking, ending, ...handlers }: Props): ReactElement {
  const money = useMoney();
  const { id, number, status } = booking;
  const paid = paidOn(booking);

  if (ending === 'cancel') {
    return (
      <ConfirmChange
        {...handlers}
        title="Cancel this booking?"
        message={joinPresent(
          [
            `Booking ${number} stays in the history, with nothing due.`,
            paid > 0 && `The ${money(paid)} received at shop stays on record.`,
          ],
          ' ',
        )}
        yes="Cancel booking"
        no="Keep it"
        change={cancelBooking(id, status)}
        confirmation={`Booking ${number} cancelled`}
      />
    );
  }
  const removed = joinPresent([`booking ${number}`, paymentsInWords(booking, money)], ' and its ');
  return (
    <ConfirmChange
      {...handlers}
      title="Delete this booking?"
      message={`This removes ${removed}. It cannot be undone.`}
      yes="Delete"
      no="Keep it"
      change={deleteRecord('bookings', id)}
      confirmation={`Booking ${number} deleted`}
    />
  );
}
