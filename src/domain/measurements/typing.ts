import { formatFigure, UNIT_NAMES } from './format';
import { figureField, type LengthUnit } from '../schema/records';
import { plainDigits } from '../values/text';
import { readDecimal, type Reading } from '../values/typedNumber';

const UNIT_AFTER: Record<LengthUnit, RegExp> = {
  in: /\s*(?:["”“″]|['’]{2}|in(?:ch(?:es)?)?\.?|इंच)$/i,
  cm: /\s*(?:cms?\.?|सेमी)$/i,
};

const CENTIMETRES_IN_AN_INCH = 2.54;

/** A figure as tailors write it: 15.5, 15 1/2, 15½ or 15.5". */
export function readFigure(typed: string, unit: LengthUnit): Reading {
  const plain = plainDigits(typed);
  if (UNIT_AFTER[unit === 'in' ? 'cm' : 'in'].test(plain)) {
    return { problem: `These measurements are in ${UNIT_NAMES[unit]}` };
  }
  const reading = readDecimal(plain.replace(UNIT_AFTER[unit], ''));
  if ('problem' in reading) return reading;
  const problem = figureField.safeParse(reading.value).error?.issues[0]?.message;
  return problem ? { problem } : reading;
}

/** The keys that a phone's number pad lacks. */
export const FRACTIONS = [0.25, 0.5, 0.75] as const;

/** The text after a fraction key. It replaces any other fraction, and takes its own away again. */
export function withFraction(typed: string, fraction: number, unit: LengthUnit): string {
  const reading = readFigure(typed.replace(/[.,]$/, '') || '0', unit);
  if ('problem' in reading) return typed;
  const whole = Math.floor(reading.value);
  const value = reading.value === whole + fraction ? whole : whole + fraction;
  return value === 0 ? '' : formatFigure(value, unit);
}

/** The same length on the other side of the tape, to the nearest eighth or millimetre. */
export function convertLength(value: number, from: LengthUnit, to: LengthUnit): number {
  if (from === to) return value;
  return to === 'cm'
    ? Math.round(value * CENTIMETRES_IN_AN_INCH * 10) / 10
    : Math.round((value / CENTIMETRES_IN_AN_INCH) * 8) / 8;
}
