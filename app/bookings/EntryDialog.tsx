import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { bookedDayOf } from '@/domain/bookings/bookedOn';
import { deleteEntry, saveEntry, type EntryKind, type MoneyEntry } from '@/domain/money/entries';
import {
  entryFormSchema,
  entryValues,
  likelyAmounts,
  standingWith,
} from '@/domain/money/entryForm';
import type { Booking } from '@/domain/schema/records';
import { formatDay } from '@/domain/values/dates';
import { moneyAsTyped } from '@/domain/values/format';
import { useMoney, useRecordId, useToday } from '@/hooks/useStores';

import { excessNotice } from './StandingFigure';
import { SumFields } from './SumFields';
import { FormDialog } from '../shared/FormDialog';

const WORDS = {
  payment: {
    adding: 'Record payment',
    correcting: 'Correct payment',
    amount: 'Amount received at shop',
    note: 'Payment note',
    dialog: { saveTitle: 'Save payment', confirmation: 'Payment saved' },
    deletion: {
      button: 'Delete payment',
      title: 'Delete this payment?',
      confirmation: 'Payment deleted',
    },
    loss: (amount: string) => `${amount} will no longer count as received at shop.`,
  },
  return: {
    adding: 'Record return',
    correcting: 'Correct return',
    amount: 'Amount returned',
    note: 'Return note',
    dialog: { saveTitle: 'Save return', confirmation: 'Return saved' },
    deletion: {
      button: 'Delete return',
      title: 'Delete this return?',
      confirmation: 'Return deleted',
    },
    loss: (amount: string) => `${amount} will no longer count as returned.`,
  },
};

const OFFERS = {
  due: (amount: string) => `All ${amount} due`,
  excess: (amount: string) => `The ${amount} excess`,
  held: (amount: string) => `All ${amount} held`,
};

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
  const [kind, saved] = typeof entry === 'string' ? [entry] : [entry.kind, entry];
  const id = useRecordId(saved);
  const words = WORDS[kind];
  const offers = saved ? [] : likelyAmounts(booking, kind);
  const bookedDay = bookedDayOf(booking);

  function underAmount(typed: string, setAmount: (amount: string) => void): ReactElement {
    if (typed !== '' || offers.length === 0) {
      const standing = kind === 'payment' ? standingWith(booking, kind, typed, id) : undefined;
      return <Warning message={excessNotice(standing, money)} />;
    }
    return (
      <Row wrap>
        {offers.map(({ as, amount }) => (
          <Chip
            key={as}
            title={OFFERS[as](money(amount))}
            onPress={() => setAmount(moneyAsTyped(amount))}
          />
        ))}
      </Row>
    );
  }

  function underDate(day: string): ReactElement {
    const notice = `That is before the booking was made, on ${formatDay(bookedDay)}. You can still save.`;
    return <Warning message={day !== '' && day < bookedDay && notice} />;
  }

  return (
    <FormDialog
      {...words.dialog}
      title={saved ? words.correcting : words.adding}
      schema={entryFormSchema}
      firstValues={() => entryValues(today, saved)}
      // An untouched date is left out, so that a form open across midnight does not back-date.
      change={(fields, edited) => saveEntry(booking.id, { ...fields, day: edited.day, kind, id })}
      deletion={
        saved && {
          ...words.deletion,
          change: deleteEntry(booking.id, kind, id),
          message: words.loss(money(saved.amount)),
        }
      }
      onClose={onClose}
    >
      {(control, save) => (
        <>
          <SumFields
            control={control}
            label={words.amount}
            required
            autoFocus={!saved}
            onSubmit={save}
            below={underAmount}
          />
          <DateField control={control} name="day" label="Date" required below={underDate} />
          <TextField control={control} name="note" label={words.note} onSubmit={save} />
        </>
      )}
    </FormDialog>
  );
}
