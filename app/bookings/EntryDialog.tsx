import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { dueOn } from '@/domain/money/bill';
import { deleteEntry, saveEntry, type EntryKind, type MoneyEntry } from '@/domain/money/entries';
import { entryFormSchema, entryValues, standingWith } from '@/domain/money/entryForm';
import type { Booking } from '@/domain/schema/records';
import { moneyAsTyped } from '@/domain/values/format';
import { useMoney, useRecordId, useToday } from '@/hooks/useStores';

import { MethodField } from './MethodField';
import { excessNotice } from './StandingFigure';
import { FormDialog } from '../shared/FormDialog';

interface Props {
  booking: Booking;
  /** The entry to correct, or the kind of a new one. */
  entry: MoneyEntry | EntryKind;
  onClose: () => void;
}

/** Records, corrects or deletes one payment or return. */
export function EntryDialog({ booking, entry, onClose }: Props): ReactElement {
  const money = useMoney();
  const today = useToday();
  const saved = typeof entry === 'string' ? undefined : entry;
  const kind = typeof entry === 'string' ? entry : entry.kind;
  const id = useRecordId(saved);
  const due = dueOn(booking);

  function underAmount(typed: string, setAmount: (amount: string) => void): ReactElement {
    if (typed !== '' || saved || due <= 0) {
      return <Warning message={excessNotice(standingWith(booking, { kind, id }, typed), money)} />;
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
      noun={kind}
      schema={entryFormSchema}
      firstValues={() => entryValues(today, saved)}
      change={(fields) => saveEntry(booking.id, { ...fields, kind, id })}
      deletion={
        saved && {
          change: deleteEntry(booking.id, kind, id),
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
          <MethodField control={control} name="method" />
          <DateField control={control} name="day" label="Date" required />
          <TextField control={control} name="note" label="Payment note" onSubmit={save} />
        </>
      )}
    </FormDialog>
  );
}
