import { z } from 'zod';

import { amountOf, heldOn, standingOf, type Standing } from './bill';
import { withoutEntry, type EntryKind, type MoneyEntry } from './entries';
import * as field from '../schema/fields';
import { paymentSchema, type Booking } from '../schema/records';
import { typedMoney, typedOptional } from '../schema/typed';
import { dayOfInstant, type Day } from '../values/dates';
import { moneyAsTyped } from '../values/format';

/** The fields of a payment or a return, as typed. A blank method is one that was never noted. */
export const entryFormSchema = z.object({
  amount: typedMoney('Amount', paymentSchema.shape.amount),
  method: typedOptional(paymentSchema.shape.method),
  day: field.day('Date'),
  note: typedOptional(paymentSchema.shape.note),
});

export type EntryValues = z.input<typeof entryFormSchema>;

export function entryValues(today: Day, saved?: MoneyEntry): EntryValues {
  if (!saved) return { amount: '', method: 'Cash', day: today, note: '' };
  return {
    amount: moneyAsTyped(saved.amount),
    method: saved.method ?? '',
    day: dayOfInstant(saved.at),
    note: saved.note ?? '',
  };
}

/** Where the money would stand if the amount as typed were saved. */
export function standingWith(
  booking: Booking,
  kind: EntryKind,
  typed: string,
  correctedId = '',
): Standing | undefined {
  const amount = entryFormSchema.shape.amount.safeParse(typed).data;
  if (amount === undefined) return undefined;
  const others = withoutEntry(booking, kind, correctedId);
  const list = kind === 'payment' ? 'payments' : 'returns';
  return standingOf({ ...others, [list]: [...(others[list] ?? []), { amount }] });
}

export interface LikelyAmount {
  as: 'due' | 'excess' | 'held';
  amount: number;
}

/** What a new payment or return is most often for. */
export function likelyAmounts(booking: Booking, kind: EntryKind): LikelyAmount[] {
  const standing = standingOf(booking);
  const likely: LikelyAmount[] =
    kind === 'payment'
      ? [{ as: 'due', amount: amountOf('balance', standing) }]
      : [
          { as: 'excess', amount: amountOf('excess', standing) },
          { as: 'held', amount: heldOn(booking) },
        ];
  return likely.filter(({ amount }) => amount > 0);
}
