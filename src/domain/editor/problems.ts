import { z } from 'zod';

import { bookedOnProblem, dueDateProblem } from './dueDate';
import { estimateOf } from './estimate';
import {
  completionSchema,
  itemDetailsSchema,
  newCustomerSchema,
  oldBookSchema,
  oneOffSchema,
  paymentPartSchema,
  typedAdvance,
} from './fields';
import type { LineReading } from './lines';
import { isOneOff } from './oneOff';
import { bookingInEdit, type BookingValues } from './values';
import { figuresProblem } from '../measurements/itemFigures';
import { takesPayments } from '../money/entries';
import { LIMITS } from '../schema/limits';
import type { Booking } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import type { Day } from '../values/dates';

export interface FormProblem {
  path: PropertyKey[];
  message: string;
}

function fieldProblems(schema: z.ZodType, values: unknown, ...under: PropertyKey[]): FormProblem[] {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ path: [...under, ...path], message }));
}

function lineProblems(reading: LineReading | undefined, ...under: PropertyKey[]): FormProblem[] {
  return reading && 'problem' in reading
    ? [{ path: [...under, reading.field], message: reading.problem }]
    : [];
}

function problemIf(message: string | false | undefined, ...path: PropertyKey[]): FormProblem[] {
  return message ? [{ path, message }] : [];
}

function customerProblems(values: BookingValues, shop: Shop): FormProblem[] {
  if (findRecord(shop, 'customers', values.customerId)) return [];
  if (values.addingCustomer)
    return fieldProblems(newCustomerSchema, values.newCustomer, 'newCustomer');
  const typedNothing = values.customerQuery.trim() === '';
  return problemIf(
    typedNothing
      ? "Type the customer's name or phone"
      : 'Choose a customer below, or add a new one',
    'customerQuery',
  );
}

function paymentObstacle(saved: Booking): string | undefined {
  if (!takesPayments(saved)) return 'A cancelled booking takes no new payments. Clear this amount';
  if (saved.payments.length < LIMITS.payments) return undefined;
  return `A booking can have at most ${LIMITS.payments} payments`;
}

/** Everything that stops the form from being saved, from the top of the screen down. */
export function bookingProblems(values: BookingValues, shop: Shop, today: Day): FormProblem[] {
  const saved = bookingInEdit(values, shop);
  const { lines, discountProblem } = estimateOf(values, shop);
  const dates = { ...values, today, saved };
  const paying = typedAdvance.safeParse(values.amount).data;

  return [
    ...customerProblems(values, shop),
    ...values.items.flatMap((line, position) => [
      ...lineProblems(lines.items[line.id], 'items', position),
      ...(isOneOff(line) ? fieldProblems(oneOffSchema, line, 'items', position) : []),
      ...fieldProblems(itemDetailsSchema, line, 'items', position),
      ...problemIf(figuresProblem(line, values, shop), 'items', position, 'wearer'),
    ]),
    ...values.services.flatMap((line, position) =>
      lineProblems(lines.services[line.id], 'services', position),
    ),
    ...problemIf(dueDateProblem(dates), 'dueDate'),
    ...fieldProblems(completionSchema, values),
    ...problemIf(discountProblem, 'discount'),
    ...fieldProblems(paymentPartSchema, values),
    ...problemIf(Boolean(paying) && saved && paymentObstacle(saved), 'amount'),
    ...problemIf(
      paying === 0 &&
        values.paymentNote.trim() !== '' &&
        'Enter the amount received at shop, or clear this note',
      'paymentNote',
    ),
    ...problemIf(bookedOnProblem(dates), 'bookedOn'),
    ...fieldProblems(oldBookSchema, values),
  ];
}

/** The editor's schema. It asks for the latest records each time that it runs. */
export function bookingFormSchema(
  latest: () => { shop: Shop; today: Day },
): z.ZodType<BookingValues, BookingValues> {
  return z.custom<BookingValues>().superRefine((values, context) => {
    const { shop, today } = latest();
    for (const problem of bookingProblems(values, shop, today)) {
      context.addIssue({ code: 'custom', ...problem });
    }
  });
}
