import { isActive, nextStatus } from '../bookings/status';
import type { Booking, LastMove, Method, StatusChange } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Collections } from '../shop/shop';

/** The two notes that format 1 offered in one tap. Any other could mean anything. */
const METHODS_BY_NOTE = new Map<string | undefined, Method>([
  ['cash', 'Cash'],
  ['upi at the counter', 'UPI'],
]);

export function methodOfNote(note: string | undefined): Method | undefined {
  return METHODS_BY_NOTE.get(note?.trim().toLowerCase());
}

/** Format 1 did not record an undo. It is any change but a step forward or a cancel. */
function isUndo(before: StatusChange | undefined, { status }: StatusChange): boolean {
  if (!before) return false;
  const isCancel = status === 'Cancelled' && isActive(before.status);
  return !isCancel && status !== nextStatus(before.status);
}

function lastMoveOf({ statusHistory, payments }: Booking): LastMove | undefined {
  const [before, last] = statusHistory.slice(-2);
  if (!before || !last || isUndo(before, last)) return undefined;
  // A hand-over that took the balance gave its payment the very time of the move.
  const payment = payments.at(-1);
  const tookMoney =
    last.status === 'Collected' && payment?.receivedAt === last.at && before.at !== last.at;
  return tookMoney ? { from: before.status, paymentId: payment.id } : { from: before.status };
}

/** Format 1 to 2: package names, methods and recorded undos. No amount changes. */
export function bookingToFormat2(booking: Booking, earlier: Collections): Booking {
  const { items, payments, statusHistory } = booking;
  const lastMove = lastMoveOf(booking);
  return {
    ...booking,
    items: items.map((item) => ({
      ...item,
      packageName: findRecord(earlier, 'stitchingPackages', item.packageId)?.name,
    })),
    payments: payments.map((payment) => {
      const method = methodOfNote(payment.note);
      return method ? { ...payment, method } : payment;
    }),
    statusHistory: statusHistory.map((change, position) =>
      isUndo(statusHistory[position - 1], change) ? { ...change, byUndo: true } : change,
    ),
    ...(lastMove && { lastMove }),
  };
}
