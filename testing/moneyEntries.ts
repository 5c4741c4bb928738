import { updateBooking } from '@/domain/bookings/update';
import { saveEntry, type EntryInput } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';

import type { SmallShop } from './smallShop';

export function enter(
  small: SmallShop,
  booking: Booking,
  rupees: number,
  more: Partial<EntryInput> = {},
) {
  const entry = { kind: 'payment', id: small.newId(), method: 'Cash', ...more } as const;
  small.apply(saveEntry(booking.id, { ...entry, amount: Math.round(rupees * 100) }));
  return entry.id;
}

export function edit(small: SmallShop, { id }: Booking, fields: Partial<Booking>) {
  small.apply(updateBooking(id, (booking) => ({ ...booking, ...fields })));
}
