import { z } from 'zod';

import * as field from './fields';
import { LIMITS } from './limits';

export * from './booking';
export * from './garments';
export * from './settings';

export const CATEGORIES = ['fabric', 'button', 'thread', 'accessory', 'other'] as const;
export const UNITS = ['metre', 'piece', 'spool'] as const;
export const ENTRY_TYPES = ['in', 'out', 'adjust'] as const;

const id = field.id();
const name = field.requiredText('Name', LIMITS.name);
const notes = field.optionalText('Notes', LIMITS.notes);
const active = field.flag('Active');
const price = field.money('Price');
const createdAt = field.instant('Creation time');
const updatedAt = field.instant('Update time');

export const customerSchema = field.record({
  id,
  name,
  phone: field.phone('Phone'),
  altPhone: field.optional(field.phone('Alternate phone')),
  notes,
  createdAt,
  updatedAt,
});

export const stitchingPackageSchema = field.record({
  id,
  name,
  garmentTypeId: field.optional(field.id('Garment type id')),
  price,
  active,
  /** The package that the app makes for items with a one-off price. */
  oneOff: field.optional(field.flag('One-off')),
});

export const extraServiceSchema = field.record({ id, name, price, active });

export const productSchema = field.record({
  id,
  name,
  category: field.oneOf('Category', CATEGORIES),
  unit: field.oneOf('Unit', UNITS),
  // A cache of the entries. Import replays them, so whatever a file holds here will do.
  onHand: z.number().catch(0),
  reorderLevel: field.measure('Reorder level', LIMITS.stock),
  notes,
});

export const stockEntrySchema = field.record({
  id,
  productId: field.id('Product id'),
  type: field.oneOf('Type', ENTRY_TYPES),
  quantity: field.measure('Quantity', LIMITS.stock),
  date: field.day('Date'),
  note: field.optionalText('Note', LIMITS.line),
});

export type Customer = z.infer<typeof customerSchema>;
export type StitchingPackage = z.infer<typeof stitchingPackageSchema>;
export type ExtraService = z.infer<typeof extraServiceSchema>;
export type Product = z.infer<typeof productSchema>;
export type StockEntry = z.infer<typeof stockEntrySchema>;
