import { z } from 'zod';

import { withEdits } from '../arrays/edit';
import { stitchingPackageSchema, type StitchingPackage } from '../schema/records';
import { typedMoney, typedOptional } from '../schema/typed';
import type { Change, Shop } from '../shop/shop';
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

export function savePriceEntry(
  list: PriceList,
  input: PriceEntry,
  edited: Partial<PriceEntry> = input,
): Change {
  const forList = <Fields extends Partial<PriceEntry>>(fields: Fields): Fields =>
    list === 'extraServices' ? { ...fields, garmentTypeId: undefined } : fields;
  return (shop) => ({ [list]: withEdits<PriceEntry>(shop[list], forList(input), forList(edited)) });
}

/** In the order entered, without the package that the app makes, which is not the shop's to change. */
export function ownEntries(shop: Shop, list: PriceList): PriceEntry[] {
  return shop[list].filter((entry: PriceEntry) => !entry.oneOff);
}
