import { z } from 'zod';

import type { Booking, BookingItem, BookingService } from '../schema/records';
import type { ChangeContext } from '../shop/shop';
import { daysAfter, type Day } from '../values/dates';
import { formatMeasure } from '../values/format';
import { joinPresent } from '../values/text';

const text = z.string();

const itemValuesSchema = z.object({
  id: text,
  garmentTypeId: text,
  packageId: text,
  quantity: text,
  fabric: text,
  design: text,
  collar: text,
  cuff: text,
  buttonFitting: z.boolean(),
  sizeAdjustment: text,
  sleeveAlteration: text,
  fabricMetres: text,
  itemNotes: text,
});

const serviceValuesSchema = z.object({ id: text, serviceId: text, quantity: text });

/** The editor's contents exactly as typed, in the order of the screen. A draft stores the same. */
export const bookingValuesSchema = z.object({
  // Made when the form opens, so that saving twice writes the same records twice.
  id: text,
  paymentId: text,
  newCustomerId: text,

  customerId: text,
  customerQuery: text,
  addingCustomer: z.boolean(),
  newCustomer: z.object({ name: text, phone: text }),
  items: z.array(itemValuesSchema),
  services: z.array(serviceValuesSchema),
  dueDate: text,
  dueTime: text,
  trialDate: text,
  completionNotes: text,
  amount: text,
  paymentNote: text,
  notes: text,
});

export type ItemValues = z.infer<typeof itemValuesSchema>;
export type ServiceValues = z.infer<typeof serviceValuesSchema>;
export type BookingValues = z.infer<typeof bookingValuesSchema>;
export type BookingLines = Pick<BookingValues, 'items' | 'services'>;

type FormContext = Pick<ChangeContext, 'today' | 'newId'>;

const USUAL_DAYS_TO_DUE = 7;

export function dueDateChoices(today: Day): { label: string; day: Day }[] {
  return [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: daysAfter(today, 1) },
    { label: 'In 3 days', day: daysAfter(today, 3) },
    { label: 'In a week', day: daysAfter(today, USUAL_DAYS_TO_DUE) },
    { label: 'In 2 weeks', day: daysAfter(today, 14) },
  ];
}

export function itemValues(id: string, item?: BookingItem): ItemValues {
  return {
    id,
    garmentTypeId: item?.garmentTypeId ?? '',
    packageId: item?.packageId ?? '',
    quantity: String(item?.quantity ?? 1),
    fabric: item?.fabric ?? '',
    design: item?.design ?? '',
    collar: item?.collar ?? '',
    cuff: item?.cuff ?? '',
    buttonFitting: item?.buttonFitting ?? false,
    sizeAdjustment: item?.sizeAdjustment ?? '',
    sleeveAlteration: item?.sleeveAlteration ?? '',
    fabricMetres: item?.fabricMetres === undefined ? '' : formatMeasure(item.fabricMetres),
    itemNotes: item?.itemNotes ?? '',
  };
}

export function serviceValues(
  id: string,
  line: Pick<BookingService, 'serviceId' | 'quantity'>,
): ServiceValues {
  return { id, serviceId: line.serviceId, quantity: String(line.quantity) };
}

/** The fields that fold away behind `customisationSummary`. */
export const CUSTOMISATIONS: readonly string[] = [
  'collar',
  'cuff',
  'buttonFitting',
  'sizeAdjustment',
  'sleeveAlteration',
  'fabricMetres',
  'itemNotes',
] satisfies (keyof ItemValues)[];

export function customisationSummary(item: ItemValues): string {
  const named = (typed: string, noun: string): string => typed.trim() && `${typed.trim()} ${noun}`;
  return joinPresent([
    named(item.collar, 'collar'),
    named(item.cuff, 'cuff'),
    item.buttonFitting && 'Button fitting',
    item.sizeAdjustment.trim(),
    item.sleeveAlteration.trim(),
    named(item.fabricMetres, 'm'),
    item.itemNotes.trim(),
  ]);
}

/** Whether nothing has been chosen or typed in these lines yet. */
export function areLinesBlank({ items, services }: BookingLines): boolean {
  const blank = itemValues('');
  const fields = itemValuesSchema.keyof().exclude(['id']).options;
  return (
    services.length === 0 &&
    items.every((item) => fields.every((name) => item[name] === blank[name]))
  );
}

/** The form for a saved booking or, without one, for a new booking. */
export function bookingValues({ today, newId }: FormContext, saved?: Booking): BookingValues {
  return {
    id: saved?.id ?? newId(),
    paymentId: newId(),
    newCustomerId: newId(),
    customerId: saved?.customerId ?? '',
    customerQuery: '',
    addingCustomer: false,
    newCustomer: { name: '', phone: '' },
    items: saved?.items.map((item) => itemValues(item.id, item)) ?? [itemValues(newId())],
    services: saved?.services.map((line) => serviceValues(line.id, line)) ?? [],
    dueDate: saved?.dueDate ?? daysAfter(today, USUAL_DAYS_TO_DUE),
    dueTime: saved?.dueTime ?? '',
    trialDate: saved?.trialDate ?? '',
    completionNotes: saved?.completionNotes ?? '',
    amount: '',
    paymentNote: '',
    notes: saved?.notes ?? '',
  };
}

/** A booking's items and services as new lines, which therefore take today's prices. */
export function repeatedLines(booking: Booking, newId: () => string): BookingLines {
  return {
    items: booking.items.map((item) => itemValues(newId(), item)),
    services: booking.services.map((line) => serviceValues(newId(), line)),
  };
}
