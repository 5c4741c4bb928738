import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { YesOrNo } from '@/components/YesOrNo';
import { STATUS_LABELS } from '@/domain/bookings/status';
import { moneyOfLastMove, undoLastMove } from '@/domain/flow/undo';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import type { ToastAction } from '@/hooks/notify';
import { useApply } from '@/hooks/useApply';
import { useMoney, useShop, useStores } from '@/hooks/useStores';

import { sumInWords } from './sumInWords';

// A toast's Undo outlives the dialog that offered it, so the question is kept apart from them all.
const useAsked = create<{ asked?: Booking }>(() => ({}));

function close(): void {
  useAsked.setState({ asked: undefined });
}

function confirmationFor({ number, status, lastMove }: Booking): string {
  if (lastMove?.pieces) return 'Pieces taken back';
  return `Booking ${number} is ${STATUS_LABELS[lastMove?.from ?? status]} again`;
}

/** Undoes a booking's last move: at once, or after a question if money came with the move. */
export function useUndo(bookingId: string): ToastAction {
  const { shop } = useStores();
  const apply = useApply();
  function run(): void {
    const booking = findRecord(shop.getState().shop, 'bookings', bookingId);
    if (!booking) return;
    if (moneyOfLastMove(booking)) useAsked.setState({ asked: booking });
    else apply(undoLastMove(bookingId, booking.status), confirmationFor(booking));
  }
  return { title: 'Undo', run };
}

function Question({ asked }: { asked: Booking }): ReactElement | null {
  const money = useMoney();
  const apply = useApply();
  const booking = findRecord(useShop(), 'bookings', asked.id);
  // The question is about one move, and must never come up by itself for a later one.
  const moved = booking && booking.lastMove === asked.lastMove && moneyOfLastMove(booking);
  if (!moved) return null;

  const undo = (itsMoney: 'stays' | 'goes') => (): void =>
    apply(undoLastMove(asked.id, booking.status, itsMoney), confirmationFor(booking), close);

  return (
    <Dialog
      title={booking.status === 'Cancelled' ? 'Undo the cancelling?' : 'Undo the hand-over?'}
      savesAtOneTap
      onDismiss={close}
      actions={
        <>
          <YesOrNo
            yes="Undo, and remove the money"
            no="Undo, but keep the money"
            onYes={undo('goes')}
            onNo={undo('stays')}
          />
          <Button kind="bare" title="Not now" onPress={close} />
        </>
      }
    >
      <Text tone="softInk">This money was recorded with it. Should it be removed as well?</Text>
      <Inset>
        {moved.entries.map((entry) => (
          <Text key={entry.kind} as="amount">
            {sumInWords(entry.kind, money(entry.amount), entry.method)}
          </Text>
        ))}
        {moved.discount > 0 && <Text as="amount">{`${money(moved.discount)} discount`}</Text>}
      </Inset>
    </Dialog>
  );
}

/** Mounted once, beside the screens. */
export function UndoQuestion(): ReactElement | null {
  const { asked } = useAsked();
  return asked ? <Question asked={asked} /> : null;
}
