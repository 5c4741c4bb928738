import { isActive, nextStatus, stagesAhead } from '../bookings/status';
import { updateBooking } from '../bookings/update';
import { withPayment } from '../money/payments';
import { balanceOf } from '../money/pricing';
import type { Booking, Status } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';

// Each move names the status it starts from. A second tap finds another status and does nothing.

/** The booking at a later status. The stages on the way enter its history as passed over. */
export function movedTo(booking: Booking, status: Status, at: string): Booking {
  if (status === booking.status) return booking;
  const ahead = stagesAhead(booking.status);
  const passed = ahead.slice(0, Math.max(ahead.indexOf(status), 0));
  return {
    ...booking,
    status,
    statusHistory: [
      ...booking.statusHistory,
      ...passed.map((stage) => ({ status: stage, at, passedOver: true })),
      { status, at },
    ],
    lastMove: { from: booking.status },
  };
}

function move(
  id: string,
  from: Status,
  targetOf: (booking: Booking) => Status | undefined,
  refusal: string,
): Change {
  return updateBooking(id, (booking, { now }) => {
    if (booking.status !== from) return booking;
    const target = targetOf(booking);
    if (!target) throw new Refusal(refusal);
    return movedTo(booking, target, now);
  });
}

export function advanceBooking(id: string, from: Status): Change {
  return move(id, from, () => nextStatus(from), 'This booking has no further step');
}

export function cancelBooking(id: string, from: Status): Change {
  const target = isActive(from) ? 'Cancelled' : undefined;
  return move(id, from, () => target, 'Only an active booking can be cancelled');
}

export function undoLastStatus(id: string, from: Status): Change {
  return updateBooking(id, (saved, { now }) => {
    if (saved.status !== from) return saved;
    const { lastMove, ...booking } = saved;
    if (!lastMove) throw new Refusal('Only the last status change can be undone');
    const status = lastMove.from;
    const change = { status, at: now, byUndo: true };
    return { ...booking, status, statusHistory: [...booking.statusHistory, change] };
  });
}

/** Takes the balance that the user was shown and marks the booking Collected, as one write. */
export function collectWithBalance(id: string, amount: number): Change {
  return updateBooking(id, (booking, { now, newId }) => {
    if (booking.status !== 'Ready') return booking;
    if (balanceOf(booking) !== amount) throw new Refusal('The balance has changed. Check it again');
    return movedTo(withPayment(booking, { id: newId(), amount }, now), 'Collected', now);
  });
}
