import { z } from 'zod';

import { withRecord } from '../arrays/edit';
import { stitchingPackageSchema, type StitchingPackage } from '../schema/records';
import { typedMoney, typedOptional } from '../schema/typed';
import type { Change } from '../shop/shop';
import { moneyAsTyped } from '../values/format';

export type PriceList = 'stitchingPackages' | 'extraServices';

/** An entry of either list. Only packages have a garment type. */
export type PriceEntry = StitchingPackage;

export const priceEntryFormSchema = z.object({
  id: z.string(),
  name: stitchingPackageSchema.shape.name,
  price: typedMoney('Price', stitchingPackageSchema.shape.price),
  garmentTypeId: typedOptional(stitchingPackageSchema.shape.garmentTypeId),
  active: z.boolean(),
});

export type PriceEntryValues = z.input<typeof priceEntryFormSchema>;

export function priceEntryValues(id: string, known: Partial<PriceEntry> = {}): PriceEntryValues {
  return {
    id,
    name: known.name ?? '',
    price: known.price === undefined ? '' : moneyAsTyped(known.price),
    garmentTypeId: known.garmentTypeId ?? '',
    active: known.active ?? true,
  };
}

export function savePriceEntry(list: PriceList, { garmentTypeId, ...entry }: PriceEntry): Change {
  return (shop) =>
    list === 'stitchingPackages'
      ? { stitchingPackages: withRecord(shop.stitchingPackages, { ...entry, garmentTypeId }) }
      : { extraServices: withRecord(shop.extraServices, entry) };
}
