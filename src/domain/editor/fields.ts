import { z } from 'zod';

import { customerFormSchema } from '../customers/form';
import { typedMoneyOrNone } from '../money/discount';
import { money, requiredText } from '../schema/fields';
import { LIMITS } from '../schema/limits';
import { bookingItemSchema, bookingSchema, paymentSchema } from '../schema/records';
import { typedMeasure, typedMeasureOrBlank, typedMoney, typedWithPhones } from '../schema/typed';
import { readMeasure } from '../values/typedNumber';

// How the editor's text becomes values, by the records' own field rules.

export const typedQuantity = typedMeasure('Quantity', bookingItemSchema.shape.quantity);

/** The quantity one step up or down. It stops at the limits, and restarts from unreadable text. */
export function steppedQuantity(typed: string, step: 1 | -1): string {
  const reading = readMeasure(typed);
  const from = 'value' in reading ? reading.value : 0;
  const next = step === 1 ? Math.floor(from) + 1 : Math.ceil(from) - 1;
  return String(Math.min(Math.max(next, 1), LIMITS.quantity));
}

export const typedAdvance = typedMoneyOrNone('Amount');
export const typedDiscount = typedMoneyOrNone('Discount');

/** What an item saves beside its garment, package, price and quantity. */
export const itemDetailsSchema = bookingItemSchema
  .pick({
    fabric: true,
    design: true,
    collar: true,
    cuff: true,
    buttonFitting: true,
    sizeAdjustment: true,
    sleeveAlteration: true,
    fabricMetres: true,
    tailor: true,
    wearer: true,
    itemNotes: true,
  })
  .extend({
    fabricMetres: typedMeasureOrBlank.pipe(
      bookingItemSchema.shape.fabricMetres as z.ZodType<number | undefined, number | undefined>,
    ),
  });

export const typedAgreedPrice = typedMoney('Agreed price', money('Agreed price'));
export const oneOffSchema = z.object({
  work: z
    .string()
    .trim()
    .min(1, 'Say what the work is')
    .pipe(requiredText('The work', LIMITS.name)),
});

export const newCustomerSchema = typedWithPhones(
  customerFormSchema.pick({ name: true, phone: true, altPhone: true }),
);

export const completionSchema = bookingSchema.pick({
  dueDate: true,
  dueTime: true,
  trialDate: true,
  completionNotes: true,
  notes: true,
});

export const paymentPartSchema = z.object({
  discount: typedDiscount,
  amount: typedAdvance,
  method: paymentSchema.shape.method,
  paymentNote: paymentSchema.shape.note,
});

export const oldBookSchema = bookingSchema.pick({ bookedOn: true, oldBillNumber: true });
