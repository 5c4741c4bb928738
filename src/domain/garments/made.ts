import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Booking, BookingItem } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

export interface GarmentTally {
  name: string;
  pieces: number;
  /** The latest booking's item of this type. */
  latest: BookingItem;
}

/** A piece is made once its booking is ready, or once it has been handed over ahead of the rest. */
function piecesMade({ status }: Booking, { quantity, given = 0 }: BookingItem): number {
  return status === 'Ready' || status === 'Collected' ? quantity : given;
}

/** What a customer has had made, by garment type, most recent first. */
export function garmentsMadeFor(shop: Shop, customerId: string): GarmentTally[] {
  const byType = new Map<string, GarmentTally>();
  for (const booking of bookingsOfCustomer(shop, customerId)) {
    for (const item of booking.items) {
      const pieces = piecesMade(booking, item);
      if (pieces === 0) continue;
      const { name } = requireRecord(shop, 'garmentTypes', item.garmentTypeId);
      const tally = byType.get(item.garmentTypeId) ?? { name, pieces: 0, latest: item };
      byType.set(item.garmentTypeId, { ...tally, pieces: tally.pieces + pieces });
    }
  }
  return [...byType.values()];
}
