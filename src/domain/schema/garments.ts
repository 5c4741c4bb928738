import { z } from 'zod';

import * as field from './fields';
import { LIMITS } from './limits';

export const LENGTH_UNITS = ['in', 'cm'] as const;

/** Numbers a measurement field within its garment type, and is never used again. */
const key = field.wholeNumber('Measurement key', 1, 9_999);
const label = field.requiredText('Measurement name', LIMITS.measurementLabel);

export const wearerField = field.optionalText('For whom', LIMITS.name);

const inches = field.measure('Usual measurement', LIMITS.length);

export const figureField = field.measure('Measurement', LIMITS.length);

function keyedList<Entry extends { key: number }>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  const most = LIMITS.measurementFields;
  return z
    .array(entry, 'The list of measurements is missing')
    .max(most, `A garment can have at most ${most} measurements`)
    .refine(
      (entries) => new Set(entries.map(({ key }) => key)).size === entries.length,
      'A measurement is listed twice',
    );
}

const measurementFieldSchema = field.record({
  key,
  label,
  /** For an adult, in inches. Only a guide. */
  usual: field.optional(field.record({ from: inches, to: inches })),
  retired: field.optional(field.flag('Retired')),
});

export const garmentTypeSchema = field.record({
  id: field.id(),
  name: field.requiredText('Name', LIMITS.name),
  active: field.flag('Active'),
  measurementFields: field.optional(keyedList(measurementFieldSchema)),
  /** Collar, cuff and sleeve are not asked for. */
  sleeveless: field.optional(field.flag('Sleeveless')),
});

/** Figures as they were taken. Each carries its label, so no change of fields alters them. */
export const takenFiguresSchema = field.record({
  takenOn: field.day('Measuring date'),
  unit: field.oneOf('Measurement unit', LENGTH_UNITS),
  figures: keyedList(field.record({ key, label, value: figureField })),
});

export const measurementSetSchema = takenFiguresSchema.extend({
  id: field.id(),
  customerId: field.id('Customer id'),
  garmentTypeId: field.id('Garment type id'),
  wearer: wearerField,
  /** Counts up within a customer's sets, and orders those of one day. */
  sequence: field.wholeNumber('Measurement sequence', 1, LIMITS.bookingNumber),
  /** The booking item that it was taken for. The set outlives the item. */
  itemId: field.optional(field.id('Item id')),
});

export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type GarmentType = z.infer<typeof garmentTypeSchema>;
export type MeasurementField = z.infer<typeof measurementFieldSchema>;
export type TakenFigures = z.infer<typeof takenFiguresSchema>;
export type Figure = TakenFigures['figures'][number];
export type MeasurementSet = z.infer<typeof measurementSetSchema>;
