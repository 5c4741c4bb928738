import { z } from 'zod';

import * as field from './fields';
import { takenFiguresSchema, wearerField } from './garments';
import { LIMITS } from './limits';

export const STATUSES = ['Booked', 'InProgress', 'Ready', 'Collected', 'Cancelled'] as const;
export const METHODS = ['Cash', 'UPI', 'Other'] as const;

const id = field.id();
const bookingId = field.id('Booking id');
const quantity = field.wholeNumber('Quantity', 1, LIMITS.quantity);
const status = field.oneOf('Status', STATUSES);
const subtotal = z.int('The saved total must be a whole number of paise');

export const bookingItemSchema = field.record({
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
  /** As it was when the item was priced. For a one-off price, what the work is. */
  packageName: field.optionalText('Package name', LIMITS.name),
  /** The price was typed for this booking, so no change of quantity or list price moves it. */
  priceAgreed: field.optional(field.flag('Agreed price')),
  /** The pieces taken ahead of the rest. The last hand-over leaves it alone: Collected means all. */
  given: field.optional(field.wholeNumber('Pieces given', 1, LIMITS.quantity)),
  tailor: field.optionalText('Tailor', LIMITS.name),
  wearer: wearerField,
  measurements: field.optional(takenFiguresSchema),
});

const bookingServiceSchema = field.record({
  id,
  bookingId,
  serviceId: field.id('Service id'),
  name: field.requiredText('Service name', LIMITS.name),
  price: field.money('Price'),
  quantity,
});

const moneyEntry = {
  id,
  bookingId,
  amount: field.money('Amount').min(1, 'Amount must be more than 0'),
  /** Absent where it was not noted. */
  method: field.optional(field.oneOf('Method', METHODS)),
  note: field.optionalText('Payment note', LIMITS.line),
  /** It was entered for an earlier day, so its time of day means nothing. */
  dayOnly: field.optional(field.flag('Day only')),
};

export const paymentSchema = field.record({
  ...moneyEntry,
  receivedAt: field.instant('Payment time'),
});

const moneyReturnSchema = field.record({
  ...moneyEntry,
  returnedAt: field.instant('Return time'),
});

const statusChangeSchema = field.record({
  status,
  at: field.instant('Status time'),
  /** Nobody marked this stage: the booking went through it on the way to a later one. */
  passedOver: field.optional(field.flag('Passed over')),
  byUndo: field.optional(field.flag('By undo')),
});

/** All that the latest move did, so that Undo can take it back as one. */
const lastMoveSchema = field.record({
  from: status,
  paymentId: field.optional(field.id('Payment id')),
  returnId: field.optional(field.id('Return id')),
  /** Present if the move gave a discount. */
  discountBefore: field.optional(field.money('Earlier discount')),
  /** Present if the move handed over only some pieces, and so left the status as it was. */
  pieces: field.optional(
    field.listOf('items', field.record({ itemId: field.id('Item id'), quantity }), LIMITS.items),
  ),
});

export const bookingSchema = field.record({
  id,
  number: field.wholeNumber('Booking number', 1, LIMITS.bookingNumber),
  customerId: field.id('Customer id'),
  status,
  dueDate: field.day('Due date'),
  dueTime: field.optional(field.timeOfDay('Due time')),
  trialDate: field.optional(field.day('Trial date')),
  completionNotes: field.optionalText('Completion notes', LIMITS.notes),
  notes: field.optionalText('Notes', LIMITS.notes),
  priceSnapshot: z.object(
    { items: subtotal, services: subtotal, total: subtotal },
    'The saved total is missing',
  ),
  createdAt: field.instant('Creation time'),
  updatedAt: field.instant('Update time'),
  statusHistory: field.listOf('status changes', statusChangeSchema, LIMITS.statusChanges),
  /** Absent when there is nothing to undo. */
  lastMove: field.optional(lastMoveSchema),
  items: field
    .listOf('items', bookingItemSchema, LIMITS.items)
    .min(1, 'A booking needs at least one item'),
  services: field.listOf('services', bookingServiceSchema, LIMITS.services),
  payments: field.listOf('payments', paymentSchema, LIMITS.payments),
  returns: field.optional(field.listOf('returns', moneyReturnSchema, LIMITS.payments)),
  discount: field.optional(field.money('Discount')),
  /** The day the order was really taken, where that is not the day of `createdAt`. */
  bookedOn: field.optional(field.day('Booked on')),
  oldBillNumber: field.optionalText('Old bill number', LIMITS.oldBillNumber),
});

export type BookingItem = z.infer<typeof bookingItemSchema>;
export type BookingService = z.infer<typeof bookingServiceSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type MoneyReturn = z.infer<typeof moneyReturnSchema>;
export type StatusChange = z.infer<typeof statusChangeSchema>;
export type LastMove = z.infer<typeof lastMoveSchema>;
export type Method = (typeof METHODS)[number];
export type Booking = z.infer<typeof bookingSchema>;
export type Status = Booking['status'];
