import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { LIMITS } from './limits';
import { formatMoney, groupDigits } from '../values/format';
import { cleanPhone, phonesIn } from '../values/phone';
import { fromThousandths, toThousandths } from '../values/typedNumber';

// The rules for single fields. Forms and import both use them, so each message names its field.

export type Rule<Value> = z.ZodType<Value, Value>;

export function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, 'It is damaged, and cannot be read');
}

export function id(label = 'Id'): Rule<string> {
  return z.guid(`${label} is missing or damaged`);
}

function anyText(label: string): z.ZodString {
  return z.string({
    error: ({ input }) => `${label} ${input == null ? 'is required' : 'must be text'}`,
  });
}

function boundedText(label: string, most: number): z.ZodString {
  return anyText(label)
    .trim()
    .refine(
      // An emoji is two units of `length` but one character to its writer.
      (text) => text.length <= most || [...text].length <= most,
      `${label} must be at most ${groupDigits(most)} characters`,
    );
}

export function requiredText(label: string, most: number): Rule<string> {
  return boundedText(label, most).min(1, `${label} is required`);
}

export type Optional<Value> = z.ZodOptional<z.ZodType<Value | undefined>>;

/** Absent, null and blank all mean that the field has no value. */
export function optional<Value>(rule: z.ZodType<Value>): Optional<Value> {
  const isBlank = (value: unknown): boolean =>
    value == null || (typeof value === 'string' && value.trim() === '');
  return z.preprocess((value) => (isBlank(value) ? undefined : value), rule.optional()).optional();
}

export function optionalText(label: string, most: number): Optional<string> {
  return optional(boundedText(label, most));
}

export function phone(label: string): Rule<string> {
  return anyText(label)
    .refine(
      (text) => phonesIn(text).length < 2,
      `${label} takes one number, and this is more than one`,
    )
    .overwrite(cleanPhone)
    .min(1, `${label} is required`)
    .regex(/^\+?\d*$/, `${label} may hold only digits, with + at the start`)
    .regex(/^\+?\d{7,15}$/, `${label} must have 7 to 15 digits`);
}

export function wholeNumber(label: string, least: number, most: number): Rule<number> {
  const range = `${label} must be from ${least} to ${groupDigits(most)}`;
  return z
    .number({
      error: ({ input }) => (typeof input === 'string' ? `${label} must be a number` : range),
    })
    .min(least, range)
    .max(most, range)
    .int(`${label} must be a whole number from ${least} to ${groupDigits(most)}`);
}

export function money(label: string): z.ZodNumber {
  return z
    .number(`${label} must be a number of paise`)
    .min(0, `${label} cannot be negative`)
    .max(LIMITS.money, `${label} must be at most ${formatMoney(LIMITS.money, '')}`)
    .int(`${label} must be a whole number of paise`);
}

export function measure(label: string, most: number): Rule<number> {
  const range = `${label} must be from 0 to ${groupDigits(most)}`;
  return z
    .number(`${label} must be a number`)
    .min(0, range)
    .max(most, range)
    .refine(
      (value) => fromThousandths(toThousandths(value)) === value,
      `${label} can have at most 3 decimal places`,
    );
}

export function day(label: string): Rule<string> {
  const notADay = `${label} must be a real date, written like 2027-03-10`;
  return z.iso
    .date({
      error: ({ input }) => (input == null || input === '' ? `${label} is required` : notADay),
    })
    .refine((text) => text === '' || text >= '1900', `${label} must be in the year 1900 or later`);
}

export function timeOfDay(label: string): Rule<string> {
  const message = `${label} must be a time, written like 17:30`;
  return z.string(message).regex(/^([01]\d|2[0-3]):[0-5]\d$/, message);
}

const DATE_AND_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(Z|[+-]\d\d:?\d\d)?$/;

/** The app writes times in UTC and compares them as text, so a file's other forms become that. */
function inUtc(text: string): string {
  if ((text[10] === 'T' && text.endsWith('Z')) || !DATE_AND_TIME.test(text)) return text;
  const moment = parseISO(text);
  // A time at the very edge of the calendar has no such form, and is kept as it came.
  const year = moment.getUTCFullYear();
  return year >= 0 && year <= 9999 ? moment.toISOString() : text;
}

export function instant(label: string): Rule<string> {
  const message = `${label} must be a real date and time, written like 2027-03-10T06:30:00Z`;
  return z
    .string(message)
    .max(40, message)
    .overwrite(inUtc)
    .check(z.iso.datetime({ offset: true, local: true, error: message }));
}

export function flag(label: string): Rule<boolean> {
  return z.boolean(`${label} must be on or off, written as true or false`);
}

export function oneOf<const Word extends string>(
  label: string,
  words: readonly Word[],
): Rule<Word> {
  return z.literal(words, `${label} must be one of ${words.join(', ')}`);
}

export function listOf<Entry extends z.ZodType>(
  plural: string,
  entry: Entry,
  most: number,
): z.ZodArray<Entry> {
  return z
    .array(entry, `The list of ${plural} is missing`)
    .max(most, `A booking can have at most ${groupDigits(most)} ${plural}`);
}
