import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { Caption } from '@/components/Text';
import { discountFormSchema, saveDiscount, standingWithDiscount } from '@/domain/money/discount';
import type { Booking } from '@/domain/schema/records';
import { moneyAsTyped } from '@/domain/values/format';
import { useMoney } from '@/hooks/useStores';

import { FormDialog } from '../../shared/FormDialog';
import { standingWords } from '../StandingFigure';

interface Props {
  booking: Booking;
  onClose: () => void;
}

export function DiscountDialog({ booking, onClose }: Props): ReactElement {
  const money = useMoney();
  const { id, discount: saved } = booking;

  function outcome(typed: string): ReactElement | undefined {
    const standing = standingWithDiscount(booking, typed);
    return standing && <Caption aria-live="polite">{standingWords(standing, money)}</Caption>;
  }

  return (
    <FormDialog
      title={saved ? 'Correct discount' : 'Add discount'}
      saveTitle="Save discount"
      confirmation="Discount saved"
      schema={discountFormSchema}
      firstValues={() => ({ discount: saved ? moneyAsTyped(saved) : '' })}
      change={({ discount }) => saveDiscount(id, discount)}
      deletion={
        saved
          ? {
              button: 'Delete discount',
              title: 'Delete this discount?',
              message: `${money(saved)} will be charged again.`,
              confirmation: 'Discount deleted',
              change: saveDiscount(id, 0),
            }
          : undefined
      }
      onClose={onClose}
    >
      {(control, save) => (
        <TextField
          control={control}
          name="discount"
          label="Discount"
          kind="money"
          autoFocus
          onSubmit={save}
          below={outcome}
        />
      )}
    </FormDialog>
  );
}
