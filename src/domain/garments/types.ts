import { z } from 'zod';

import { withRecord } from '../arrays/edit';
import { activeBookings } from '../bookings/queries';
import { garmentTypeSchema, type GarmentType } from '../schema/records';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';
import { fold } from '../values/text';

export const garmentTypeFormSchema = garmentTypeSchema.extend({ id: z.string() });

export function saveGarmentType(input: GarmentType): Change {
  return (shop) => {
    const renamed = findRecord(shop, 'garmentTypes', input.id)?.name !== input.name;
    const namesake = shop.garmentTypes.find(
      ({ id, name }) => id !== input.id && fold(name) === fold(input.name),
    );
    if (renamed && namesake) {
      const hint = namesake.active ? '' : '. It is inactive: switch it on under Garments';
      throw new Refusal(`There is already a garment type called ${namesake.name}${hint}`, 'name');
    }
    return { garmentTypes: withRecord(shop.garmentTypes, input) };
  };
}

/** How many pieces of each garment type, by its id, are in active bookings. */
export function piecesInWork(shop: Shop): Map<string, number> {
  const pieces = new Map<string, number>();
  for (const { items } of activeBookings(shop.bookings)) {
    for (const { garmentTypeId, quantity } of items) {
      pieces.set(garmentTypeId, (pieces.get(garmentTypeId) ?? 0) + quantity);
    }
  }
  return pieces;
}
