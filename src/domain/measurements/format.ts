import type { LengthUnit, TakenFigures } from '../schema/records';
import { formatDay } from '../values/dates';
import { formatMeasure } from '../values/format';
import { toThousandths } from '../values/typedNumber';

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const THOUSANDTHS_IN_AN_EIGHTH = 125;

export const UNIT_NAMES: Record<LengthUnit, string> = { in: 'inches', cm: 'centimetres' };

/** As a tape reads: "15½" in inches, "39.5" in centimetres. */
export function formatFigure(value: number, unit: LengthUnit): string {
  const eighths = toThousandths(value) / THOUSANDTHS_IN_AN_EIGHTH;
  if (unit === 'cm' || !Number.isInteger(eighths) || eighths === 0) return formatMeasure(value);
  return `${Math.floor(eighths / 8) || ''}${EIGHTHS[eighths % 8]}`;
}

/** "15½ in". */
export function formatLength(value: number, unit: LengthUnit): string {
  return `${formatFigure(value, unit)} ${unit}`;
}

/** "Measured 10 Mar 2027, in inches". */
export function describeTaking({ takenOn, unit }: TakenFigures): string {
  return `Measured ${formatDay(takenOn)}, in ${UNIT_NAMES[unit]}`;
}
