import { isActive, nextStatus, stagesAhead } from '../bookings/status';
import { updateBooking } from '../bookings/update';
import { withEntry } from '../money/entries';
import type { Booking, Method, Status } from '../schema/records';
import { Refusal } from '../shop/refusal';
import type { Change } from '../shop/shop';

// Each move names the status it starts from. A second tap finds its work done, and does nothing.

/** For a booking that is no longer as the user saw it. It is left alone, and a repeat is no fault. */
export function leftAlone(booking: Booking, isRepeat: boolean): Booking {
  if (!isRepeat) throw new Refusal('This booking has changed. Check it again');
  return booking;
}

/** Money that changes hands as part of a move. */
export interface Sum {
  amount: number;
  method?: Method;
}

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

export function advanceBooking(id: string, from: Status): Change {
  return updateBooking(id, (booking, { now }) => {
    const next = nextStatus(from);
    if (booking.status !== from) return leftAlone(booking, booking.status === next);
    if (!next) throw new Refusal('This booking has no further step');
    return movedTo(booking, next, now);
  });
}

/** Whatever is held and not returned here stays with the shop. */
export function cancelBooking(id: string, from: Status, returned?: Sum): Change {
  return updateBooking(id, (booking, context, shop) => {
    if (booking.status !== from) return leftAlone(booking, booking.status === 'Cancelled');
    if (!isActive(from)) throw new Refusal('Only an active booking can be cancelled');
    const cancelled = movedTo(booking, 'Cancelled', context.now);
    if (!returned) return cancelled;
    const returnId = context.newId();
    return {
      ...withEntry(cancelled, { ...returned, kind: 'return', id: returnId }, context, shop),
      lastMove: { from, returnId },
    };
  });
}
