import { leftAlone } from './moves';
import { withPiecesGiven } from '../bookings/pieces';
import { updateBooking } from '../bookings/update';
import { findEntry, withoutEntry, withReturnsCovered, type MoneyEntry } from '../money/entries';
import type { Booking, Status } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';

export interface MoneyMoved {
  entries: MoneyEntry[];
  discount: number;
}

/** The money that came with the last move, as it stands after any corrections. */
export function moneyOfLastMove(booking: Booking): MoneyMoved | undefined {
  const { lastMove, discount: whole = 0 } = booking;
  const entries = [
    findEntry(booking, 'payment', lastMove?.paymentId),
    findEntry(booking, 'return', lastMove?.returnId),
  ].filter((entry) => entry !== undefined);
  const discount = Math.max(whole - (lastMove?.discountBefore ?? whole), 0);
  return entries.length > 0 || discount > 0 ? { entries, discount } : undefined;
}

function withoutMoney(booking: Booking, { entries, discount }: MoneyMoved): Booking {
  return {
    ...entries.reduce((rest, { kind, id }) => withoutEntry(rest, kind, id), booking),
    discount: (booking.discount ?? 0) - discount || undefined,
  };
}

/** Takes the whole of the last move back. Its money stays on record unless told to go too. */
export function undoLastMove(id: string, from: Status, money: 'stays' | 'goes' = 'stays'): Change {
  return updateBooking(id, (latest, { now }, shop) => {
    if (latest.status !== from) return leftAlone(latest, !latest.lastMove);
    const moved = money === 'goes' && moneyOfLastMove(latest);
    const { lastMove, ...booking } = moved
      ? withReturnsCovered(withoutMoney(latest, moved), shop)
      : latest;
    if (!lastMove) throw new Refusal('Only the last status change can be undone');
    if (lastMove.pieces) return withPiecesGiven(booking, lastMove.pieces, -1);
    const change = { status: lastMove.from, at: now, byUndo: true };
    return { ...booking, status: change.status, statusHistory: [...booking.statusHistory, change] };
  });
}
