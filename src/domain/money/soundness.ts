import { heldOn } from './bill';
import { totalOf } from './pricing';
import { piecesLeft } from '../bookings/pieces';
import { isActive, stagesAhead } from '../bookings/status';
import type { Booking } from '../schema/records';

function partsBelong({ id, items, services, payments, returns = [] }: Booking): boolean {
  return [items, services, payments, returns].every((parts) =>
    parts.every(({ bookingId }) => bookingId === id),
  );
}

function totalAgrees({ items, services, priceSnapshot }: Booking): boolean {
  const sums = totalOf(items, services);
  return (
    sums.items === priceSnapshot.items &&
    sums.services === priceSnapshot.services &&
    sums.total === priceSnapshot.total
  );
}

function lastMoveFits({ status, lastMove }: Booking): boolean {
  if (!lastMove) return true;
  const { from, pieces } = lastMove;
  if (!isActive(from)) return false;
  return pieces ? status === from : status === 'Cancelled' || stagesAhead(from).includes(status);
}

/** What is wrong with a booking whose every field is well formed. Save and import both ask. */
export function bookingProblem(booking: Booking): string | undefined {
  const { status, statusHistory, items, discount = 0, priceSnapshot } = booking;
  if (!partsBelong(booking))
    return 'An item, service, payment or return belongs to another booking';
  if (statusHistory.at(-1)?.status !== status)
    return 'Its status is not the last one in its history';
  if (!lastMoveFits(booking)) return 'Its last move does not lead to its status';
  if (!totalAgrees(booking)) return 'Its saved total does not match its items and services';
  if (discount > priceSnapshot.total) return 'Its discount is more than its total';
  if (heldOn(booking) < 0) return 'More was returned on it than was paid';
  if (items.some((item) => piecesLeft(item) < 0)) return 'More pieces were given than were booked';
  return undefined;
}
