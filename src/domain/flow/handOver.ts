import { leftAlone, movedTo, type Sum } from './moves';
import { piecesGiven, piecesLeft, withPiecesGiven, type Pieces } from '../bookings/pieces';
import { isActive } from '../bookings/status';
import { updateBooking } from '../bookings/update';
import { standingOf } from '../money/bill';
import { withEntry } from '../money/entries';
import type { Booking, LastMove } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';

export interface HandOver {
  /** Left out for all that is still with the shop. */
  pieces?: Pieces;
  payment?: Sum;
  returned?: Sum;
  /** Knocked off, on top of any discount that the booking has. */
  discount?: number;
}

function hasMovedOn(latest: Booking, shown: Booking): boolean {
  return latest.status !== shown.status || piecesGiven(latest) !== piecesGiven(shown);
}

function hasSameStanding(latest: Booking, shown: Booking): boolean {
  const [is, was] = [standingOf(latest), standingOf(shown)];
  return is.kind === was.kind && is.amount === was.amount;
}

function isAllThatIsLeft(booking: Booking, pieces: Pieces): boolean {
  return withPiecesGiven(booking, pieces, 1).items.every((item) => piecesLeft(item) === 0);
}

/** Whether there is more to settle than the status: money either way. */
export function handOverAsks(booking: Booking): boolean {
  return standingOf(booking).amount > 0;
}

/**
 * Gives the customer their clothes and settles the money, as one write and one undo. `shown` is the
 * booking as the user saw it when choosing.
 */
export function handOver(shown: Booking, terms: HandOver = {}): Change {
  const { pieces, payment, returned, discount } = terms;
  return updateBooking(shown.id, (latest, context, shop) => {
    const isLast = !pieces || isAllThatIsLeft(shown, pieces);
    if (hasMovedOn(latest, shown)) {
      const isRepeat = isLast
        ? latest.status === 'Collected'
        : piecesGiven(latest) > piecesGiven(shown);
      return leftAlone(latest, isRepeat);
    }
    if (!isActive(latest.status)) throw new Refusal('Only an active booking can be handed over');
    if (!hasSameStanding(latest, shown))
      throw new Refusal('The balance has changed. Check it again');

    const lastMove: LastMove = { from: latest.status };
    let booking = latest;
    if (isLast) {
      booking = movedTo(booking, 'Collected', context.now);
    } else {
      lastMove.pieces = pieces;
      booking = withPiecesGiven(booking, pieces, 1);
    }
    if (payment?.amount) {
      lastMove.paymentId = context.newId();
      const entry = { ...payment, kind: 'payment', id: lastMove.paymentId } as const;
      booking = withEntry(booking, entry, context, shop);
    }
    if (returned?.amount) {
      lastMove.returnId = context.newId();
      const entry = { ...returned, kind: 'return', id: lastMove.returnId } as const;
      booking = withEntry(booking, entry, context, shop);
    }
    if (discount) {
      lastMove.discountBefore = booking.discount ?? 0;
      booking = { ...booking, discount: lastMove.discountBefore + discount };
    }
    return { ...booking, lastMove };
  });
}

/** Puts right pieces that were marked as given, however long ago. Money stays as it is. */
export function takeBackPieces(shown: Booking, pieces: Pieces): Change {
  return updateBooking(shown.id, (latest) => {
    if (hasMovedOn(latest, shown)) {
      return leftAlone(latest, piecesGiven(latest) < piecesGiven(shown));
    }
    // Undoing the last early hand-over as well would take its pieces back twice.
    const lastMove = latest.lastMove?.pieces ? undefined : latest.lastMove;
    return { ...withPiecesGiven(latest, pieces, -1), lastMove };
  });
}
