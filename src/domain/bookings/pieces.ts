import type { Booking, BookingItem, LastMove } from '../schema/records';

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

/** So many pieces from each of some lines. */
export type Pieces = NonNullable<LastMove['pieces']>;

function piecesBy({ items }: Booking, count: (item: BookingItem) => number): Pieces {
  return items
    .map((item) => ({ itemId: item.id, quantity: count(item) }))
    .filter(({ quantity }) => quantity > 0);
}

export function piecesWithShop(booking: Booking): Pieces {
  return piecesBy(booking, piecesLeft);
}

export function piecesWithCustomer(booking: Booking): Pieces {
  return piecesBy(booking, ({ given = 0 }) => given);
}

/** The booking with these pieces given or, with -1, taken back. */
export function withPiecesGiven(booking: Booking, pieces: Pieces, direction: 1 | -1): Booking {
  const items = booking.items.map((item) => {
    const moved = pieces.find(({ itemId }) => itemId === item.id)?.quantity ?? 0;
    return { ...item, given: Math.max((item.given ?? 0) + direction * moved, 0) || undefined };
  });
  return { ...booking, items };
}
