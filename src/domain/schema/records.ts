import { z } from 'zod';

import * as field from './fields';
import { LIMITS } from './limits';

export const STATUSES = ['Booked', 'InProgress', 'Ready', 'Collected', 'Cancelled'] as const;
export const CATEGORIES = ['fabric', 'button', 'thread', 'accessory', 'other'] as const;
export const UNITS = ['metre', 'piece', 'spool'] as const;
export const ENTRY_TYPES = ['in', 'out', 'adjust'] as const;

function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, 'This is not a record');
}

const id = field.id();
const name = field.requiredText('Name', LIMITS.name);
const notes = field.optionalText('Notes', LIMITS.notes);
const active = field.flag('Active');
const price = field.money('Price');
const quantity = field.wholeNumber('Quantity', 1, LIMITS.quantity);
const status = field.oneOf('Status', STATUSES);
const bookingId = field.id('Booking id');
const createdAt = field.instant('Creation time');
const updatedAt = field.instant('Update time');
const subtotal = z.int('The saved total must be a whole number of paise');

export const customerSchema = record({
  id,
  name,
  phone: field.phone('Phone'),
  altPhone: field.optional(field.phone('Alternate phone')),
  notes,
  createdAt,
  updatedAt,
});

export const garmentTypeSchema = record({ id, name, active });

export const stitchingPackageSchema = record({
  id,
  name,
  garmentTypeId: field.optional(field.id('Garment type id')),
  price,
  active,
});

export const extraServiceSchema = record({ id, name, price, active });

export const bookingItemSchema = record({
  id,
  bookingId,
  garmentTypeId: field.id('Garment type id'),
  packageId: field.id('Package id'),
  packagePrice: field.money('Package price'),
  quantity,
  fabric: field.optionalText('Fabric', LIMITS.line),
  design: field.optionalText('Design', LIMITS.line),
  collar: field.optionalText('Collar', LIMITS.line),
  cuff: field.optionalText('Cuff', LIMITS.line),
  buttonFitting: field.flag('Button fitting'),
  sizeAdjustment: field.optionalText('Size adjustment', LIMITS.line),
  sleeveAlteration: field.optionalText('Sleeve alteration', LIMITS.line),
  fabricMetres: field.optional(field.measure('Fabric metres', LIMITS.fabricMetres)),
  itemNotes: field.optionalText('Item notes', LIMITS.itemNotes),
});

const bookingServiceSchema = record({
  id,
  bookingId,
  serviceId: field.id('Service id'),
  name: field.requiredText('Service name', LIMITS.name),
  price,
  quantity,
});

export const paymentSchema = record({
  id,
  bookingId,
  amount: field.money('Amount').min(1, 'Amount must be more than 0'),
  note: field.optionalText('Payment note', LIMITS.line),
  receivedAt: field.instant('Payment time'),
});

export const bookingSchema = record({
  id,
  number: field.wholeNumber('Booking number', 1, LIMITS.bookingNumber),
  customerId: field.id('Customer id'),
  status,
  dueDate: field.day('Due date'),
  dueTime: field.optional(field.timeOfDay('Due time')),
  trialDate: field.optional(field.day('Trial date')),
  completionNotes: field.optionalText('Completion notes', LIMITS.notes),
  notes,
  priceSnapshot: z.object(
    { items: subtotal, services: subtotal, total: subtotal },
    'The saved total is missing',
  ),
  createdAt,
  updatedAt,
  statusHistory: field.listOf(
    'status changes',
    record({ status, at: field.instant('Status time') }),
    LIMITS.statusChanges,
  ),
  items: field
    .listOf('items', bookingItemSchema, LIMITS.items)
    .min(1, 'A booking needs at least one item'),
  services: field.listOf('services', bookingServiceSchema, LIMITS.services),
  payments: field.listOf('payments', paymentSchema, LIMITS.payments),
});

export const productSchema = record({
  id,
  name,
  category: field.oneOf('Category', CATEGORIES),
  unit: field.oneOf('Unit', UNITS),
  // A cache of the entries. Import replays them, so whatever a file holds here will do.
  onHand: z.number().catch(0),
  reorderLevel: field.measure('Reorder level', LIMITS.stock),
  notes,
});

export const stockEntrySchema = record({
  id,
  productId: field.id('Product id'),
  type: field.oneOf('Type', ENTRY_TYPES),
  quantity: field.measure('Quantity', LIMITS.stock),
  date: field.day('Date'),
  note: field.optionalText('Note', LIMITS.line),
});

export const settingsSchema = record({
  shopName: field.optionalText('Shop name', LIMITS.name).transform((text) => text ?? ''),
  currencySymbol: field.requiredText('Currency symbol', LIMITS.currencySymbol),
  defaultReorderLevel: field.measure('Default reorder level', LIMITS.stock),
  nextBookingNumber: field.wholeNumber('Next booking number', 0, LIMITS.bookingNumber + 1),
});

export type Customer = z.infer<typeof customerSchema>;
export type GarmentType = z.infer<typeof garmentTypeSchema>;
export type StitchingPackage = z.infer<typeof stitchingPackageSchema>;
export type ExtraService = z.infer<typeof extraServiceSchema>;
export type BookingItem = z.infer<typeof bookingItemSchema>;
export type BookingService = z.infer<typeof bookingServiceSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type Status = Booking['status'];
export type Product = z.infer<typeof productSchema>;
export type StockEntry = z.infer<typeof stockEntrySchema>;
export type Settings = z.infer<typeof settingsSchema>;
