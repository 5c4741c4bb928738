import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Booking } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

export interface GarmentTally {
  name: string;
  pieces: number;
  /** The latest booking's item of this type. */
  latest: Booking['items'][number];
}

/** What a customer has had made, by garment type, most recent first. */
export function garmentsMadeFor(shop: Shop, customerId: string): GarmentTally[] {
  const byType = new Map<string, GarmentTally>();
  for (const { status, items } of bookingsOfCustomer(shop, customerId)) {
    if (status === 'Cancelled') continue;
    for (const item of items) {
      const { name } = requireRecord(shop, 'garmentTypes', item.garmentTypeId);
      const tally = byType.get(item.garmentTypeId) ?? { name, pieces: 0, latest: item };
      byType.set(item.garmentTypeId, { ...tally, pieces: tally.pieces + item.quantity });
    }
  }
  return [...byType.values()];
}
