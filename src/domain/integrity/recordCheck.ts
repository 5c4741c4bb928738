import type { z } from 'zod';

import { totalOf } from '../money/pricing';
import * as records from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Collection, Collections, RecordOf } from '../shop/shop';
import { entryQuantityProblem } from '../stock/replay';

// What makes one record sound. Import and every save ask the same questions, so whatever is saved
// can be exported and imported again.

const SCHEMAS: { [Name in Collection]: z.ZodType<RecordOf[Name]> } = {
  customers: records.customerSchema,
  garmentTypes: records.garmentTypeSchema,
  stitchingPackages: records.stitchingPackageSchema,
  extraServices: records.extraServiceSchema,
  bookings: records.bookingSchema,
  products: records.productSchema,
  stockEntries: records.stockEntrySchema,
};

function bookingProblem(booking: records.Booking, shop: Collections): string | undefined {
  const { items, services, payments, priceSnapshot } = booking;
  if (!findRecord(shop, 'customers', booking.customerId)) return 'Its customer is missing';
  for (const item of items) {
    if (!findRecord(shop, 'garmentTypes', item.garmentTypeId)) return 'A garment type is missing';
    if (!findRecord(shop, 'stitchingPackages', item.packageId)) return 'A package is missing';
  }
  if (services.some((line) => !findRecord(shop, 'extraServices', line.serviceId))) {
    return 'A service is missing';
  }
  if ([...items, ...services, ...payments].some((part) => part.bookingId !== booking.id)) {
    return 'An item, service or payment belongs to another booking';
  }
  if (booking.statusHistory.at(-1)?.status !== booking.status) {
    return 'Its status is not the last one in its history';
  }
  const sums = totalOf(items, services);
  const agrees =
    sums.items === priceSnapshot.items &&
    sums.services === priceSnapshot.services &&
    sums.total === priceSnapshot.total;
  return agrees ? undefined : 'Its saved total does not match its items and services';
}

type Check<Entry> = (record: Entry, shop: Collections) => string | undefined;

const FURTHER_CHECKS: { [Name in Collection]?: Check<RecordOf[Name]> } = {
  bookings: bookingProblem,
  stitchingPackages: ({ garmentTypeId }, shop) =>
    garmentTypeId && !findRecord(shop, 'garmentTypes', garmentTypeId)
      ? 'Its garment type is missing'
      : undefined,
  stockEntries: (entry, shop) =>
    findRecord(shop, 'products', entry.productId)
      ? entryQuantityProblem(entry)
      : 'Its product is missing',
};

export type Checked<Entry> = { record: Entry } | { problem: string };

export function checkAgainst<Entry>(schema: z.ZodType<Entry>, candidate: unknown): Checked<Entry> {
  const parsed = schema.safeParse(candidate);
  return parsed.success
    ? { record: parsed.data }
    : { problem: parsed.error.issues[0]?.message ?? parsed.error.message };
}

export function checkRecord<Name extends Collection>(
  shop: Collections,
  collection: Name,
  candidate: unknown,
): Checked<RecordOf[Name]> {
  const checked = checkAgainst<RecordOf[Name]>(SCHEMAS[collection], candidate);
  if ('problem' in checked) return checked;
  const problem = FURTHER_CHECKS[collection]?.(checked.record, shop);
  return problem ? { problem } : checked;
}
