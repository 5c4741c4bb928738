import { z } from 'zod';

import { withEdits } from '../arrays/edit';
import { piecesLeft } from '../bookings/pieces';
import { activeBookings } from '../bookings/queries';
import { garmentTypeSchema, type GarmentType, type MeasurementField } from '../schema/records';
import { startingFields } from '../schema/standardSets';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';
import { fold } from '../values/text';

export interface GarmentTypeValues extends GarmentType {
  measurementFields: MeasurementField[];
  sleeveless: boolean;
}

export function garmentTypeValues(id: string, saved?: GarmentType): GarmentTypeValues {
  return {
    id,
    name: saved?.name ?? '',
    active: saved?.active ?? true,
    measurementFields: saved?.measurementFields ?? [],
    sleeveless: saved?.sleeveless ?? false,
  };
}

export const garmentTypeFormSchema = garmentTypeSchema
  .extend({ id: z.string() })
  .superRefine(({ measurementFields: fields = [] }, context) => {
    for (const [position, field] of fields.entries()) {
      const twin = fields.find(
        (other, place) =>
          other !== field &&
          (other.retired || place < position) &&
          fold(other.label) === fold(field.label),
      );
      if (!twin || field.retired || field.label === '') continue;
      context.addIssue({
        code: 'custom',
        path: ['measurementFields', position, 'label'],
        message: twin.retired
          ? `${twin.label} is retired. Bring it back below, with its figures`
          : `There is already a measurement called ${twin.label}`,
      });
    }
  }) as z.ZodType<GarmentType, GarmentTypeValues>;

function refuseNamesake(shop: Shop, id: string, name: string): void {
  const namesake = shop.garmentTypes.find(
    (type) => type.id !== id && fold(type.name) === fold(name),
  );
  if (!namesake) return;
  const hint = namesake.active ? '' : '. It is inactive: switch it on under Garments';
  throw new Refusal(`There is already a garment type called ${namesake.name}${hint}`, 'name');
}

/** A type with no fields that is given the name of a standard set starts with that set. */
export function saveGarmentType(input: GarmentType, edited: Partial<GarmentType> = input): Change {
  return (shop) => {
    const saved = findRecord(shop, 'garmentTypes', input.id);
    const { name, measurementFields = [] } = saved ? { ...saved, ...edited } : input;
    const isNamedAnew = name !== saved?.name;
    if (isNamedAnew) refuseNamesake(shop, input.id, name);
    const start = isNamedAnew && measurementFields.length === 0 ? startingFields(name) : {};
    return {
      garmentTypes: withEdits(shop.garmentTypes, { ...input, ...start }, { ...edited, ...start }),
    };
  };
}

/** How many pieces of each garment type, by its id, the shop still has of its active bookings. */
export function piecesInWork(shop: Shop): Map<string, number> {
  const pieces = new Map<string, number>();
  for (const { items } of activeBookings(shop.bookings)) {
    for (const item of items) {
      pieces.set(item.garmentTypeId, (pieces.get(item.garmentTypeId) ?? 0) + piecesLeft(item));
    }
  }
  return pieces;
}
