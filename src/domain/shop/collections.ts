import type { z } from 'zod';

import { Refusal } from './refusal';
import {
  bookingSchema,
  customerSchema,
  extraServiceSchema,
  garmentTypeSchema,
  measurementSetSchema,
  productSchema,
  stitchingPackageSchema,
  stockEntrySchema,
  type Booking,
  type Customer,
  type ExtraService,
  type GarmentType,
  type MeasurementSet,
  type Product,
  type StitchingPackage,
  type StockEntry,
} from '../schema/records';
import { groupDigits } from '../values/format';

export interface RecordOf {
  customers: Customer;
  garmentTypes: GarmentType;
  stitchingPackages: StitchingPackage;
  extraServices: ExtraService;
  /** Kept in order of their numbers. */
  bookings: Booking;
  measurementSets: MeasurementSet;
  products: Product;
  /** Kept in the order entered, which breaks ties within a date. */
  stockEntries: StockEntry;
}

export type Collection = keyof RecordOf;

export interface Reference<Entry> {
  to: Collection;
  idsIn: (record: Entry) => readonly string[];
  /** The problem with a record whose reference leads nowhere. */
  missing: string;
  /** The record is deleted along with the one that it refers to. */
  isOwner?: true;
}

interface CollectionRules<Entry> {
  noun: string;
  title: string;
  /** No save goes past this many records, and no import does. */
  most: number;
  /** Asked for when a record is checked, so that a launch need not load zod. */
  schema: () => z.ZodType<Entry>;
  references: readonly Reference<Entry>[];
}

/**
 * What is saved, exported, checked and indexed. Each collection comes after those that it refers
 * to, so reading them in this order can check every reference on the way.
 */
export const COLLECTION_RULES: { [Name in Collection]: CollectionRules<RecordOf[Name]> } = {
  customers: {
    noun: 'customer',
    title: 'Customers',
    most: 100_000,
    schema: () => customerSchema,
    references: [],
  },
  garmentTypes: {
    noun: 'garment type',
    title: 'Garment types',
    most: 2_000,
    schema: () => garmentTypeSchema,
    references: [],
  },
  stitchingPackages: {
    noun: 'package',
    title: 'Packages',
    most: 5_000,
    schema: () => stitchingPackageSchema,
    references: [
      {
        to: 'garmentTypes',
        idsIn: ({ garmentTypeId }) => (garmentTypeId ? [garmentTypeId] : []),
        missing: 'Its garment type is missing',
      },
    ],
  },
  extraServices: {
    noun: 'service',
    title: 'Services',
    most: 5_000,
    schema: () => extraServiceSchema,
    references: [],
  },
  bookings: {
    noun: 'booking',
    title: 'Bookings',
    most: 100_000,
    schema: () => bookingSchema,
    references: [
      {
        to: 'customers',
        idsIn: ({ customerId }) => [customerId],
        missing: 'Its customer is missing',
      },
      {
        to: 'garmentTypes',
        idsIn: ({ items }) => items.map((item) => item.garmentTypeId),
        missing: 'A garment type is missing',
      },
      {
        to: 'stitchingPackages',
        idsIn: ({ items }) => items.map((item) => item.packageId),
        missing: 'A package is missing',
      },
      {
        to: 'extraServices',
        idsIn: ({ services }) => services.map((line) => line.serviceId),
        missing: 'A service is missing',
      },
    ],
  },
  measurementSets: {
    noun: 'measurement set',
    title: 'Measurement sets',
    most: 300_000,
    schema: () => measurementSetSchema,
    references: [
      {
        to: 'customers',
        idsIn: ({ customerId }) => [customerId],
        missing: 'Its customer is missing',
        isOwner: true,
      },
      {
        to: 'garmentTypes',
        idsIn: ({ garmentTypeId }) => [garmentTypeId],
        missing: 'Its garment type is missing',
      },
    ],
  },
  products: {
    noun: 'product',
    title: 'Products',
    most: 20_000,
    schema: () => productSchema,
    references: [],
  },
  stockEntries: {
    noun: 'stock entry',
    title: 'Stock entries',
    most: 300_000,
    schema: () => stockEntrySchema,
    references: [
      {
        to: 'products',
        idsIn: ({ productId }) => [productId],
        missing: 'Its product is missing',
        isOwner: true,
      },
    ],
  },
};

export const COLLECTIONS = Object.keys(COLLECTION_RULES) as readonly Collection[];

export function forEachCollection<Value>(
  valueOf: (collection: Collection) => Value,
): Record<Collection, Value> {
  const entries = COLLECTIONS.map((collection) => [collection, valueOf(collection)]);
  return Object.fromEntries(entries);
}

/** The ways in which the records of one collection refer to those of another. */
export function referencesBetween<From extends Collection>(
  from: From,
  to: Collection,
): Reference<RecordOf[From]>[] {
  return COLLECTION_RULES[from].references.filter((reference) => reference.to === to);
}

export function refuseTooMany(collection: Collection, count: number): void {
  const { title, most } = COLLECTION_RULES[collection];
  if (count > most) throw new Refusal(`${title}: a shop can have at most ${groupDigits(most)}`);
}
