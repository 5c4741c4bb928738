import type { Booking, BookingItem } from '../schema/records';

export function pieceCount({ items }: Pick<Booking, 'items'>): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
}

/** The pieces of a line that were not handed over early. */
export function piecesLeft({ quantity, given = 0 }: BookingItem): number {
  return quantity - given;
}

/** The pieces that went ahead of the rest. */
export function piecesGiven({ items }: Pick<Booking, 'items'>): number {
  return items.reduce((sum, item) => sum + (item.given ?? 0), 0);
}

/** "2 of 5 given". Undefined where none went early, and once the booking is collected. */
export function givenSummary(booking: Pick<Booking, 'status' | 'items'>): string | undefined {
  const given = piecesGiven(booking);
  if (given === 0 || booking.status === 'Collected') return undefined;
  return `${given} of ${pieceCount(booking)} given`;
}
