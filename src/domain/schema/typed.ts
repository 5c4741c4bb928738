import { z } from 'zod';

import { withPhonesApart } from '../values/phone';
import { readMeasure, readMoney, type Reading } from '../values/typedNumber';

// Forms hold text. These read it as a number and hand it to the rule that import also uses.

type Typed<Value> = z.ZodType<Value, string>;

function typedWith(read: (text: string) => Reading): Typed<number | undefined> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });
}

function filledIn(label: string): z.ZodType<number, number | undefined> {
  return z.number(`${label} is required`);
}

export const typedMoneyOrBlank = typedWith(readMoney);
export const typedMeasureOrBlank = typedWith(readMeasure);

export function typedMoney(label: string, rule: z.ZodType<number, number>): Typed<number> {
  return typedMoneyOrBlank.pipe(filledIn(label)).pipe(rule);
}

export function typedMeasure(label: string, rule: z.ZodType<number, number>): Typed<number> {
  return typedMeasureOrBlank.pipe(filledIn(label)).pipe(rule);
}

/** A record's optional field as a form holds it: always text, and blank for no value. */
export function typedOptional<Value>(rule: z.ZodType<Value>): Typed<Value> {
  return z.string().pipe(rule as z.ZodType<Value, string>);
}

/** A form with a phone and an alternate, which takes both typed into the first. */
export function typedWithPhones<Values extends { phone: string; altPhone: string }, Output>(
  form: z.ZodType<Output, Values>,
): z.ZodType<Output, Values> {
  return z.custom<Values>().overwrite(withPhonesApart).pipe(form);
}
