import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import {
  deletePayment,
  paymentFormSchema,
  paymentValues,
  savePayment,
  standingWith,
} from '@/domain/money/payments';
import { balanceOf } from '@/domain/money/pricing';
import type { Booking, Payment } from '@/domain/schema/records';
import { moneyAsTyped } from '@/domain/values/format';
import { useMoney, useRecordId } from '@/hooks/useStores';

import { FormDialog } from '../../shared/FormDialog';
import { paymentMethods } from '../PaymentMethods';
import { excessNotice } from '../StandingFigure';

interface Props {
  booking: Booking;
  saved?: Payment;
  onClose: () => void;
}

export function PaymentDialog({ booking, saved, onClose }: Props): ReactElement {
  const money = useMoney();
  const id = useRecordId(saved);
  const due = balanceOf(booking);

  function underAmount(typed: string, setAmount: (amount: string) => void): ReactElement {
    if (typed !== '' || saved || due <= 0) {
      return <Warning message={excessNotice(standingWith(booking, id, typed), money)} />;
    }
    return (
      <Row>
        <Chip title={`All ${money(due)} due`} onPress={() => setAmount(moneyAsTyped(due))} />
      </Row>
    );
  }

  return (
    <FormDialog
      title={saved ? 'Correct payment' : 'Record payment'}
      noun="payment"
      schema={paymentFormSchema}
      firstValues={() => paymentValues(id, saved)}
      change={(payment) => savePayment(booking.id, payment)}
      deletion={
        saved && {
          change: deletePayment(booking.id, id),
          message: `${money(saved.amount)} will no longer count as received at shop.`,
        }
      }
      onClose={onClose}
    >
      {(control, save) => (
        <>
          <TextField
            control={control}
            name="amount"
            label="Amount received at shop"
            kind="number"
            required
            autoFocus
            onSubmit={save}
            below={underAmount}
          />
          <TextField
            control={control}
            name="note"
            label="Payment note"
            onSubmit={save}
            below={paymentMethods}
          />
        </>
      )}
    </FormDialog>
  );
}
