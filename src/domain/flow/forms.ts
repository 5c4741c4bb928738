import { z } from 'zod';

import type { HandOver } from './handOver';
import type { Sum } from './moves';
import type { Pieces } from '../bookings/pieces';
import { dueOn } from '../money/bill';
import { typedMoneyOrNone } from '../money/discount';
import { entryFormSchema } from '../money/entryForm';
import * as field from '../schema/fields';
import type { Booking } from '../schema/records';
import { typedMeasureOrBlank, typedMoney } from '../schema/typed';

const { method } = entryFormSchema.shape;

/** Money returned on cancelling. */
export const sumFormSchema = entryFormSchema.pick({ amount: true, method: true });

/** A hand-over for something other than the balance. 0 will do, for work given free. */
export const otherAmountSchema = z.object({
  amount: typedMoney('Amount', field.money('Amount')),
  method,
  rest: z.enum(['discount', 'due']),
});

/** How far the amount as typed falls short of the balance. Below 0, it is more than that. */
export function shortfallOf(booking: Booking, typed: string): number | undefined {
  const amount = otherAmountSchema.shape.amount.safeParse(typed).data;
  return amount === undefined ? undefined : dueOn(booking) - amount;
}

export function otherAmountTerms(
  booking: Booking,
  { rest, ...payment }: z.output<typeof otherAmountSchema>,
): HandOver {
  const shortfall = Math.max(dueOn(booking) - payment.amount, 0);
  return { payment, discount: rest === 'discount' ? shortfall : 0 };
}

export interface PiecesValues {
  /** One count for each line on offer, in their order. */
  counts: string[];
  amount: string;
  method: string;
}

export interface PiecesChoice {
  pieces: Pieces;
  payment: Sum;
}

function typedCount(most: number): z.ZodType<number, string> {
  return typedMeasureOrBlank
    .transform((count) => count ?? 0)
    .pipe(field.wholeNumber('Pieces', 0, most));
}

/** The count one step up or down. It stops at its limits, and restarts from unreadable text. */
export function steppedCount(typed: string, step: 1 | -1, most: number): string {
  const from = Math.trunc(typedMeasureOrBlank.safeParse(typed).data ?? 0);
  return String(Math.min(Math.max(from + step, 0), most));
}

export function piecesValues(offered: Pieces): PiecesValues {
  return { counts: offered.map(() => '0'), amount: '', method: 'Cash' };
}

/** Chooses at least one of the offered pieces, with or without money. */
export function piecesFormSchema(offered: Pieces): z.ZodType<PiecesChoice, PiecesValues> {
  const counts = z.array(z.string()).transform((typed, context) => {
    const pieces = offered.flatMap(({ itemId, quantity: most }, position) => {
      const { data: quantity, error } = typedCount(most).safeParse(typed[position]);
      const message = error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message, path: [position] });
      return quantity ? [{ itemId, quantity }] : [];
    });
    if (pieces.length === 0 && context.issues.length === 0) {
      context.addIssue({ code: 'custom', message: 'Choose at least one piece', path: [0] });
    }
    return pieces;
  });
  return z
    .object({ counts, amount: typedMoneyOrNone('Amount'), method })
    .transform(({ counts: pieces, ...payment }) => ({ pieces, payment }));
}
