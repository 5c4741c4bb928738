import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { pieceCount, piecesGiven } from '@/domain/bookings/pieces';
import { sumFormSchema } from '@/domain/flow/forms';
import { cancelBooking, type Sum } from '@/domain/flow/moves';
import { heldOn } from '@/domain/money/bill';
import { standingWith } from '@/domain/money/entryForm';
import type { Booking, Method } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { useApply } from '@/hooks/useApply';
import { useMoney } from '@/hooks/useStores';

import { MethodField } from './MethodField';
import { SumFields } from './SumFields';
import { useUndo } from './UndoQuestion';
import { FormDialog } from '../shared/FormDialog';

const TITLE = 'Cancel this booking?';

interface Props {
  booking: Booking;
  onDone: () => void;
  onClose: () => void;
}

/** Asks before a booking is cancelled, and what becomes of any money that it holds. */
export function CancelDialog({ booking, onDone, onClose }: Props): ReactElement {
  const money = useMoney();
  const apply = useApply();
  const undo = useUndo(booking.id);
  const choice = useForm<{ method: Method }>({ defaultValues: { method: 'Cash' } });
  const [returnsPart, setReturnsPart] = useState(false);

  const { id, number, status } = booking;
  const held = heldOn(booking);
  const given = piecesGiven(booking);
  const givenNotice =
    given > 0 && `The customer already has ${given} of its ${pieceCount(booking)} pieces.`;
  const confirmation = `Booking ${number} cancelled`;
  const cancel = (returned?: Sum): void =>
    apply(cancelBooking(id, status, returned), confirmation, onDone, undo);

  function whatIsKept(typed: string): ReactElement {
    const kept = standingWith({ ...booking, status: 'Cancelled' }, 'return', typed)?.amount ?? held;
    return <Caption>{`The shop keeps ${money(kept)} of ${money(held)}.`}</Caption>;
  }

  if (held === 0) {
    return (
      <ConfirmDialog
        title={TITLE}
        message={joinPresent(
          [`Booking ${number} stays in the history, with nothing due.`, givenNotice],
          ' ',
        )}
        yes="Cancel booking"
        no="Keep it"
        onYes={() => cancel()}
        onNo={onClose}
      />
    );
  }
  if (returnsPart) {
    return (
      <FormDialog
        title="Return part, and cancel"
        saveTitle="Return this, cancel"
        closeTitle="Go back"
        confirmation={confirmation}
        toastAction={undo}
        schema={sumFormSchema}
        firstValues={() => ({ amount: '', method: choice.getValues('method') })}
        change={(returned) => cancelBooking(id, status, returned)}
        onSaved={onDone}
        onClose={() => setReturnsPart(false)}
      >
        {(control) => (
          <SumFields
            control={control}
            label="Amount returned"
            required
            autoFocus
            below={whatIsKept}
          />
        )}
      </FormDialog>
    );
  }
  return (
    <Dialog
      title={TITLE}
      savesAtOneTap
      onDismiss={onClose}
      actions={<Button kind="bare" title="Not now" onPress={onClose} />}
    >
      <Text tone="softInk">
        {`Booking ${number} holds ${money(held)} received at shop. Money that you keep can still be returned later.`}
      </Text>
      <Warning message={givenNotice} />
      <MethodField control={choice.control} name="method" label="Returned by" />
      <Column gap="close">
        <Button
          kind="danger"
          title={`${money(held)} returned, cancel`}
          onPress={() => cancel({ amount: held, method: choice.getValues('method') })}
        />
        <Button kind="danger" title={`Keep ${money(held)}, cancel`} onPress={() => cancel()} />
        <Button kind="secondary" title="Return part of it" onPress={() => setReturnsPart(true)} />
      </Column>
    </Dialog>
  );
}
