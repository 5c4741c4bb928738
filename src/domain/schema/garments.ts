import type { z } from 'zod';

import * as field from './fields';
import { LIMITS } from './limits';

export const LENGTH_UNITS = ['in', 'cm'] as const;

/** Numbers a measurement field within its garment type, and is never used again. */
const key = field.wholeNumber('Measurement key', 1, 9_999);
const label = field.requiredText('Measurement name', LIMITS.measurementLabel);

export const wearerField = field.optionalText('For whom', LIMITS.name);

const measurementFieldSchema = field.record({
  key,
  label,
  retired: field.optional(field.flag('Retired')),
});

export const garmentTypeSchema = field.record({
  id: field.id(),
  name: field.requiredText('Name', LIMITS.name),
  active: field.flag('Active'),
  measurementFields: field.optional(
    field.listOf('measurement fields', measurementFieldSchema, LIMITS.measurementFields),
  ),
  /** Collar, cuff and sleeve are not asked for. */
  sleeveless: field.optional(field.flag('Sleeveless')),
});

/** Figures as they were taken. Each carries its label, so no change of fields alters them. */
export const takenFiguresSchema = field.record({
  takenOn: field.day('Measuring date'),
  unit: field.oneOf('Measurement unit', LENGTH_UNITS),
  figures: field.listOf(
    'figures',
    field.record({ key, label, value: field.measure('Measurement', LIMITS.length) }),
    LIMITS.measurementFields,
  ),
});

export const measurementSetSchema = takenFiguresSchema.extend({
  id: field.id(),
  customerId: field.id('Customer id'),
  garmentTypeId: field.id('Garment type id'),
  wearer: wearerField,
});

export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type GarmentType = z.infer<typeof garmentTypeSchema>;
export type MeasurementField = z.infer<typeof measurementFieldSchema>;
export type TakenFigures = z.infer<typeof takenFiguresSchema>;
export type MeasurementSet = z.infer<typeof measurementSetSchema>;
