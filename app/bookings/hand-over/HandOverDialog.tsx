import { useEffect, useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { piecesGiven, pieceCount } from '@/domain/bookings/pieces';
import { isActive } from '@/domain/bookings/status';
import { handOver, type HandOver } from '@/domain/flow/handOver';
import { dueOn, standingOf, type Standing } from '@/domain/money/bill';
import { findRecord } from '@/domain/shop/lookup';
import { useApply } from '@/hooks/useApply';
import { useMoney, useShop } from '@/hooks/useStores';

import { HandOverSummary } from './HandOverSummary';
import { OtherAmountDialog } from './OtherAmountDialog';
import { SomePiecesDialog } from './PiecesDialogs';
import { sumInWords } from '../sumInWords';
import { useUndo } from '../UndoQuestion';

const ONE_TAP_METHODS = ['Cash', 'UPI'] as const;

interface Choice {
  title: string;
  terms?: HandOver;
}

/** The ways to settle in one tap. The last leaves the money as it stands. */
function choicesFor({ kind, amount }: Standing, written: string): Choice[] {
  if (amount === 0) return [{ title: 'Hand over, nothing due' }];
  if (kind === 'balance') {
    return [
      ...ONE_TAP_METHODS.map((method) => ({
        title: sumInWords('payment', written, method),
        terms: { payment: { amount, method } },
      })),
      { title: 'Hand over, balance still due' },
    ];
  }
  return [
    ...ONE_TAP_METHODS.map((method) => ({
      title: sumInWords('return', written, method),
      terms: { returned: { amount, method } },
    })),
    { title: `Hand over, keep the ${written}` },
  ];
}

interface Props {
  id: string;
  onClose: () => void;
}

export function HandOverDialog({ id, onClose }: Props): ReactElement | null {
  const money = useMoney();
  const apply = useApply();
  const undo = useUndo(id);
  const booking = findRecord(useShop(), 'bookings', id);
  const [detour, setDetour] = useState<'amount' | 'pieces'>();

  // A slow write that began before this opened can end the booking under it.
  const hasEnded = !booking || !isActive(booking.status);
  useEffect(() => {
    if (hasEnded) onClose();
  }, [hasEnded, onClose]);
  if (hasEnded) return null;

  const confirmation = `Booking ${booking.number} collected`;
  const steps = { booking, onSaved: onClose, onClose: () => setDetour(undefined) };
  if (detour === 'amount') return <OtherAmountDialog {...steps} confirmation={confirmation} />;
  if (detour === 'pieces') return <SomePiecesDialog {...steps} />;

  const standing = standingOf(booking);
  return (
    <Dialog
      title="Hand over"
      savesAtOneTap
      onDismiss={onClose}
      actions={<Button kind="bare" title="Not now" onPress={onClose} />}
    >
      <HandOverSummary booking={booking} />
      <Column gap="close">
        {choicesFor(standing, money(standing.amount)).map(({ title, terms }) => (
          <Button
            key={title}
            kind={terms || standing.amount === 0 ? 'primary' : 'outlined'}
            title={title}
            onPress={() => apply(handOver(booking, terms), confirmation, onClose, undo)}
          />
        ))}
        <ButtonRow>
          {dueOn(booking) > 0 && (
            <Button kind="secondary" title="Another amount" onPress={() => setDetour('amount')} />
          )}
          {pieceCount(booking) - piecesGiven(booking) > 1 && (
            <Button kind="secondary" title="Only some pieces" onPress={() => setDetour('pieces')} />
          )}
        </ButtonRow>
      </Column>
    </Dialog>
  );
}
