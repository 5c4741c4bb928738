import { z } from 'zod';

import { usualDueDate } from './dueDate';
import { isOneOff } from './oneOff';
import { typedSheetSchema } from '../measurements/typedSheets';
import type { Booking, BookingItem, BookingService } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { ChangeContext, Shop } from '../shop/shop';
import { formatMeasure, moneyAsTyped } from '../values/format';

export const STAGES = ['Booked', 'InProgress', 'Ready', 'Collected'] as const;

// Every field but an id has a blank to fall back on, so a draft from before it existed still opens.
const text = z.string().catch('');
const flag = z.boolean().catch(false);

/** A field that has the name and type of a saved item's field is filled from it. */
const itemValuesSchema = z.object({
  id: z.string(),
  garmentTypeId: text,
  packageId: text,
  /** The user has not tapped this package, so another garment gets a fresh choice. */
  packageChosenByApp: flag,
  /** What a one-off job is. */
  work: text,
  /** Blank for the package's price. */
  agreedPrice: text,
  /** What was agreed on the booking that this line repeats, in paise. */
  priceLastTime: z.number().nullable().catch(null),
  quantity: text,
  fabric: text,
  design: text,
  collar: text,
  cuff: text,
  buttonFitting: flag,
  sizeAdjustment: text,
  sleeveAlteration: text,
  fabricMetres: text,
  tailor: text,
  wearer: text,
  itemNotes: text,
});

const serviceValuesSchema = z.object({ id: z.string(), serviceId: text, quantity: text });

/** The editor's contents exactly as typed, in the order of the screen. A draft stores the same. */
export const bookingValuesSchema = z.object({
  // Made when the form opens, so that saving twice writes the same records twice.
  id: z.string(),
  paymentId: z.string(),
  newCustomerId: z.string(),
  isEdit: flag,

  customerId: text,
  customerQuery: text,
  addingCustomer: flag,
  newCustomer: z.object({ name: text, phone: text, altPhone: text }),
  items: z.array(itemValuesSchema),
  /** Measurements typed for the items. Those that are only brought in are not held here. */
  sheets: z.array(typedSheetSchema).catch(() => []),
  services: z.array(serviceValuesSchema),
  dueDate: text,
  dueTime: text,
  trialDate: text,
  completionNotes: text,
  notes: text,
  discount: text,
  amount: text,
  method: z.string().catch('Cash'),
  paymentNote: text,
  bookedOn: text,
  oldBillNumber: text,
  /** How far a new booking from the old book has already come. */
  stage: z.enum(STAGES).catch('Booked'),
});

export type ItemValues = z.infer<typeof itemValuesSchema>;
export type ServiceValues = z.infer<typeof serviceValuesSchema>;
export type BookingValues = z.infer<typeof bookingValuesSchema>;
export type BookingLines = Pick<BookingValues, 'items' | 'services'>;

export type FormContext = Pick<ChangeContext, 'today' | 'newId'>;

export function itemValues(id: string, item?: BookingItem): ItemValues {
  return itemValuesSchema.parse({
    ...item,
    id,
    work: item && isOneOff(item) && item.packageName,
    agreedPrice: item?.priceAgreed && moneyAsTyped(item.packagePrice),
    quantity: String(item?.quantity ?? 1),
    fabricMetres: item?.fabricMetres !== undefined && formatMeasure(item.fabricMetres),
  });
}

export function serviceValues(
  id: string,
  line: Pick<BookingService, 'serviceId' | 'quantity'>,
): ServiceValues {
  return { id, serviceId: line.serviceId, quantity: String(line.quantity) };
}

type FormIds = Pick<BookingValues, 'paymentId' | 'newCustomerId'>;

export function savedValues(saved: Booking, { paymentId, newCustomerId }: FormIds): BookingValues {
  return bookingValuesSchema.parse({
    ...saved,
    paymentId,
    newCustomerId,
    isEdit: true,
    newCustomer: {},
    items: saved.items.map((item) => itemValues(item.id, item)),
    services: saved.services.map((line) => serviceValues(line.id, line)),
    discount: saved.discount && moneyAsTyped(saved.discount),
  });
}

/** A new booking's form has none, even in the moment after it is saved. */
export function bookingInEdit(
  { id, isEdit }: Pick<BookingValues, 'id' | 'isEdit'>,
  shop: Shop,
): Booking | undefined {
  return isEdit ? findRecord(shop, 'bookings', id) : undefined;
}

/** The form for a saved booking or, without one, for a new booking. */
export function bookingValues({ today, newId }: FormContext, saved?: Booking): BookingValues {
  if (saved) return savedValues(saved, { paymentId: newId(), newCustomerId: newId() });
  return bookingValuesSchema.parse({
    id: newId(),
    paymentId: newId(),
    newCustomerId: newId(),
    newCustomer: {},
    items: [itemValues(newId())],
    services: [],
    dueDate: usualDueDate(today),
  });
}

/** Form values are plain data, with their fields always in one order. */
export function areSameValues<Values>(one: Values, other: Values): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Whether nothing has been chosen or typed in these lines yet. */
export function areLinesBlank({ items, services }: BookingLines): boolean {
  return services.length === 0 && items.every((item) => areSameValues(item, itemValues(item.id)));
}

function repeatedItem(item: BookingItem, id: string): ItemValues {
  const line = { ...itemValues(id, item), tailor: '' };
  // A one-off job has no list price to go back to.
  if (!item.priceAgreed || isOneOff(item)) return line;
  return { ...line, agreedPrice: '', priceLastTime: item.packagePrice };
}

/** A booking's items and services as new lines, which therefore take today's prices. */
export function repeatedLines(booking: Booking, newId: () => string): BookingLines {
  return {
    items: booking.items.map((item) => repeatedItem(item, newId())),
    services: booking.services.map((line) => serviceValues(newId(), line)),
  };
}
