import type { z } from 'zod';

import * as field from './fields';
import { LENGTH_UNITS } from './garments';
import { LIMITS } from './limits';

export const SLIP_SIZES = ['A5', 'roll58', 'roll80'] as const;

export const settingsSchema = field.record({
  shopName: field.optionalText('Shop name', LIMITS.name).transform((text) => text ?? ''),
  currencySymbol: field.requiredText('Currency symbol', LIMITS.currencySymbol),
  defaultReorderLevel: field.measure('Default reorder level', LIMITS.stock),
  nextBookingNumber: field.wholeNumber('Next booking number', 0, LIMITS.bookingNumber + 1),
  shopPhone: field.optional(field.phone('Shop phone')),
  shopAddress: field.optionalText('Shop address', LIMITS.address),
  slipFooter: field.optionalText('Footer line', LIMITS.line),
  /** The paper that slips and job tickets were last set to print on. */
  slipSize: field.optional(field.oneOf('Slip size', SLIP_SIZES)),
  /** For new measurements. Absent means inches. */
  lengthUnit: field.optional(field.oneOf('Measurement unit', LENGTH_UNITS)),
});

export type Settings = z.infer<typeof settingsSchema>;
