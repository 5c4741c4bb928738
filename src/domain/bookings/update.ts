import { withRecord } from '../arrays/edit';
import type { Booking } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Change, ChangeContext, Shop } from '../shop/shop';

/** Changes the latest copy of one booking. Handing the same booking back changes nothing. */
export function updateBooking(
  id: string,
  update: (booking: Booking, context: ChangeContext, shop: Shop) => Booking,
): Change {
  return (shop, context) => {
    const booking = requireRecord(shop, 'bookings', id);
    const updated = update(booking, context, shop);
    if (updated === booking) return {};
    return { bookings: withRecord(shop.bookings, { ...updated, updatedAt: context.now }) };
  };
}
