import { subjectOf } from './itemFigures';
import { forNewWork, haveSameFigures, isSameSubject, latestSet, type Subject } from './sets';
import { withRecord } from '../arrays/edit';
import { bookingsOfCustomer } from '../bookings/ofCustomer';
import { piecesLeft } from '../bookings/pieces';
import { isActive } from '../bookings/status';
import type { Booking, MeasurementSet } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Change, Shop } from '../shop/shop';

/** The subject's active bookings that lack the latest set, each as it would be with it. */
export function bookingsToUpdate(shop: Shop, subject: Subject): Booking[] {
  const type = findRecord(shop, 'garmentTypes', subject.garmentTypeId);
  const latest = forNewWork(latestSet(shop, subject), type);
  if (!latest) return [];
  return bookingsOfCustomer(shop, subject.customerId)
    .filter(({ status }) => isActive(status))
    .flatMap((booking) => {
      const items = booking.items.map((item) =>
        piecesLeft(item) > 0 &&
        isSameSubject(subjectOf(booking, item), subject) &&
        !haveSameFigures(forNewWork(item.measurements, type), latest)
          ? { ...item, measurements: latest }
          : item,
      );
      const changed = items.some((item, position) => item !== booking.items[position]);
      return changed ? [{ ...booking, items }] : [];
    });
}

/** Whether a set that was just saved is the latest, and some active booking lacks it. */
export function leavesBookingsBehind(shop: Shop, set: MeasurementSet): boolean {
  return latestSet(shop, set) === set && bookingsToUpdate(shop, set).length > 0;
}

export function updateToLatest(subject: Subject, bookingIds: readonly string[]): Change {
  return (shop, { now }) => {
    const chosen = bookingsToUpdate(shop, subject).filter(({ id }) => bookingIds.includes(id));
    if (chosen.length === 0) return {};
    return {
      bookings: chosen.reduce<readonly Booking[]>(
        (bookings, booking) => withRecord(bookings, { ...booking, updatedAt: now }),
        shop.bookings,
      ),
    };
  };
}
