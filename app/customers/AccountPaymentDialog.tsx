import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Divided, Inset } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { BillLine } from '@/components/Figure';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { STATUS_LABELS } from '@/domain/bookings/status';
import { payAccount, splitOf, type Share } from '@/domain/books/accountPayment';
import { accountOf } from '@/domain/money/account';
import { entryFormSchema, entryValues, type EntryValues } from '@/domain/money/entryForm';
import { moneyAsTyped } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useRecordId, useShop, useToday } from '@/hooks/useStores';

import { SumFields } from '../bookings/SumFields';
import { FormDialog } from '../shared/FormDialog';

function ShareLine({ share: { booking, amount, stillDue } }: { share: Share }): ReactElement {
  const money = useMoney();
  return (
    <BillLine
      name={`Booking ${booking.number}`}
      detail={joinPresent([
        STATUS_LABELS[booking.status],
        stillDue === 0 ? 'Paid in full' : `${money(stillDue)} still due`,
      ])}
      amount={money(amount)}
    />
  );
}

interface PreviewProps<Output> {
  customerId: string;
  control: Control<EntryValues, unknown, Output>;
}

function Preview<Output>({ customerId, control }: PreviewProps<Output>): ReactElement {
  const money = useMoney();
  const sum = entryFormSchema.shape.amount.safeParse(useWatch({ control, name: 'amount' })).data;
  const { shares, stillOutstanding } = splitOf(useShop(), customerId, sum ?? 0);
  if (sum === undefined)
    return <Caption>Collected bookings are paid off first, then the oldest.</Caption>;
  if (stillOutstanding < 0) {
    return <Warning message={`That is ${money(-stillOutstanding)} more than the customer owes.`} />;
  }
  return (
    <Inset>
      <Divided>
        {shares.map((share) => (
          <ShareLine key={share.booking.id} share={share} />
        ))}
        <Caption>{`${money(stillOutstanding)} will be outstanding.`}</Caption>
      </Divided>
    </Inset>
  );
}

interface Props {
  customerId: string;
  onClose: () => void;
}

/** Takes one sum against all that a customer owes, and shows first where it will go. */
export function AccountPaymentDialog({ customerId, onClose }: Props): ReactElement {
  const money = useMoney();
  const today = useToday();
  const id = useRecordId(undefined);
  const { outstanding } = accountOf(useShop(), customerId);
  return (
    <FormDialog
      title="Record payment"
      saveTitle="Save payment"
      confirmation="Payment saved"
      schema={entryFormSchema}
      firstValues={() => entryValues(today)}
      // An untouched date means today, even if the form has been open since before midnight.
      change={(fields, edited) => payAccount(customerId, { ...fields, day: edited.day, id })}
      onClose={onClose}
    >
      {(control, save) => (
        <>
          <SumFields
            control={control}
            label="Amount received at shop"
            required
            autoFocus
            onSubmit={save}
            below={(typed, setAmount) =>
              typed === '' && (
                <Row>
                  <Chip
                    title={`All ${money(outstanding)} due`}
                    onPress={() => setAmount(moneyAsTyped(outstanding))}
                  />
                </Row>
              )
            }
          />
          <Preview customerId={customerId} control={control} />
          <DateField control={control} name="day" label="Date" required />
          <TextField control={control} name="note" label="Payment note" onSubmit={save} />
        </>
      )}
    </FormDialog>
  );
}
