import { formatFigure, formatLength, UNIT_NAMES } from './format';
import { valueIn } from './sets';
import { convertLength, readFigure } from './typing';
import type {
  Figure,
  GarmentType,
  LengthUnit,
  MeasurementField,
  TakenFigures,
} from '../schema/records';
import type { Shop } from '../shop/shop';
import { formatDay } from '../values/dates';
import { isolated } from '../values/text';

/** The text of each field that was typed in, by its key. A field not named keeps its start. */
export type Typed = Record<string, string>;

export interface SheetRow extends MeasurementField {
  /** What the field holds until something is typed. */
  start: string;
}

/** One set, laid out for measuring. */
export interface Sheet {
  unit: LengthUnit;
  rows: SheetRow[];
  /** The figures shown beside the fields, and compared with what is typed. */
  last: TakenFigures | undefined;
}

export function shopUnit(shop: Shop): LengthUnit {
  return shop.settings.lengthUnit ?? 'in';
}

interface Layout {
  unit: LengthUnit;
  start: TakenFigures | undefined;
  last: TakenFigures | undefined;
  /** Typed on an earlier visit to the sheet. */
  typed?: Typed;
}

/** A retired field has a row only while it holds a figure. */
export function layOutSheet(
  type: GarmentType | undefined,
  { unit, start, last, typed = {} }: Layout,
): Sheet {
  const fields = type?.measurementFields ?? [];
  const unlisted = start?.figures.filter(({ key }) => !fields.some((field) => field.key === key));

  function startOf(key: number): string {
    const value = valueIn(start, key);
    if (!start || value === undefined) return '';
    return formatFigure(convertLength(value, start.unit, unit), unit);
  }

  const rows = [...fields, ...(unlisted ?? [])]
    .map((field): SheetRow => ({ ...field, start: typed[field.key] ?? startOf(field.key) }))
    .filter((row) => !row.retired || row.start !== '');
  return { unit, rows, last };
}

export function textIn(row: SheetRow, typed: Typed): string {
  return typed[row.key] ?? row.start;
}

export function blanksFor({ rows }: Sheet): Typed {
  return Object.fromEntries(rows.map(({ key }) => [key, '']));
}

/** The figure beside a row, with its unit only where that is not the sheet's. */
export function lastFigureOf({ key }: SheetRow, { unit, last }: Sheet): string | undefined {
  const value = valueIn(last, key);
  if (!last || value === undefined) return undefined;
  return (last.unit === unit ? formatFigure : formatLength)(value, last.unit);
}

export function describeSheet({ unit, last }: Sheet): string {
  const inUnit = `In ${UNIT_NAMES[unit]}.`;
  return last ? `${inUnit} Last measured ${formatDay(last.takenOn)}.` : inUnit;
}

// Between two fittings a grown body changes by less than this share, or by less than these inches.
const FAR_SHARE = 0.1;
const FAR_INCHES = 1.5;
// Children and half-round measures are normal, so only less than half an adult's is remarked on.
const SHARE_OF_SMALLEST = 0.45;
const SHARE_OF_LARGEST = 1.3;

function noteOn(
  { key, label, usual }: SheetRow,
  value: number,
  { unit, last }: Sheet,
): string | undefined {
  const inches = convertLength(value, unit, 'in');
  const before = valueIn(last, key);
  if (last && before !== undefined) {
    const inchesBefore = convertLength(before, last.unit, 'in');
    const change = Math.abs(inches - inchesBefore);
    if (change <= Math.max(FAR_INCHES, inchesBefore * FAR_SHARE)) return undefined;
    const write = last.unit === unit ? formatFigure : formatLength;
    return `${isolated(label)} was ${write(before, last.unit)}, now ${write(value, unit)}`;
  }
  if (
    !usual ||
    (inches >= usual.from * SHARE_OF_SMALLEST && inches <= usual.to * SHARE_OF_LARGEST)
  ) {
    return undefined;
  }
  const [from, to] = [usual.from, usual.to].map((end) =>
    Math.round(convertLength(end, 'in', unit)),
  );
  return `${isolated(label)} is usually ${from} to ${to} ${unit} for an adult`;
}

export interface RowReading {
  value?: number;
  problem?: string;
  /** Worth a second look, but it stops nothing. */
  note?: string;
}

export function readRow(row: SheetRow, text: string, sheet: Sheet): RowReading {
  if (text.trim() === '') return {};
  const reading = readFigure(text, sheet.unit);
  return 'problem' in reading ? reading : { ...reading, note: noteOn(row, reading.value, sheet) };
}

export interface SheetReading {
  figures: Figure[];
  notes: string[];
  /** What is wrong with the first figure that cannot be read. */
  unreadable?: string;
}

export function readSheet(sheet: Sheet, typed: Typed = {}): SheetReading {
  const reading: SheetReading = { figures: [], notes: [] };
  for (const row of sheet.rows) {
    const { key, label } = row;
    const { value, problem, note } = readRow(row, textIn(row, typed), sheet);
    if (value !== undefined) reading.figures.push({ key, label, value });
    if (note) reading.notes.push(note);
    if (problem) reading.unreadable ??= `${isolated(label)}: ${problem}`;
  }
  return reading;
}
