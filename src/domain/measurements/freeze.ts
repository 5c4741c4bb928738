import { figuresOfLine, type ItemFigures } from './itemFigures';
import { setsOfCustomer } from './ofCustomer';
import { forNewWork, haveSameFigures, historyOf, latestSet, nextSequence } from './sets';
import type { MeasuredForm } from './typedSheets';
import { withoutRecord, withRecord } from '../arrays/edit';
import { bookedDayOf } from '../bookings/bookedOn';
import { isActive } from '../bookings/status';
import type { Booking, BookingItem, MeasurementSet, TakenFigures } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { ChangeContext, Shop } from '../shop/shop';
import type { Day } from '../values/dates';

interface ItemBeingSaved extends ItemFigures {
  id: string;
  booking: Booking;
}

interface Frozen {
  measurements: TakenFigures | undefined;
  sets: Shop['measurementSets'];
}

/** The set that was taken for this item, if the item still holds it. */
function ownSet({ before }: ItemBeingSaved, shop: Shop): MeasurementSet | undefined {
  return (
    before &&
    setsOfCustomer(shop, before.booking.customerId).find(
      (set) => set.itemId === before.item.id && haveSameFigures(set, before.item.measurements),
    )
  );
}

/** A set taken with the booking is corrected where it stands, and follows the booking's date. */
function correctedInPlace(item: ItemBeingSaved, shop: Shop): Frozen | undefined {
  const { booking, before, saved, kept, sheet, reading } = item;
  const own = ownSet(item, shop);
  if (!own || !before || !saved || reading.figures.length === 0) return undefined;

  const takenOn = own.takenOn === bookedDayOf(before.booking) ? bookedDayOf(booking) : own.takenOn;
  if (kept && (kept !== saved.measurements || takenOn === own.takenOn)) return undefined;
  const measurements = { ...(kept ?? { unit: sheet.unit, figures: reading.figures }), takenOn };
  return { measurements, sets: withRecord(shop.measurementSets, { ...own, ...measurements }) };
}

function measuringDay({ booking, before }: ItemBeingSaved, today: Day): Day {
  const held = before?.item.measurements;
  if (before && !held && isActive(booking.status)) return today;
  const booked = bookedDayOf(booking);
  return held && held.takenOn > booked ? held.takenOn : booked;
}

/** The item is being corrected, and the person has been measured anew since it was booked. */
function isOvertaken({ booking, before, saved, subject }: ItemBeingSaved, shop: Shop): boolean {
  const latest = latestSet(shop, subject);
  if (!before || !latest || latest.takenOn < bookedDayOf(booking)) return false;
  const type = findRecord(shop, 'garmentTypes', subject.garmentTypeId);
  return !haveSameFigures(forNewWork(latest, type), forNewWork(saved?.measurements, type));
}

function freezeItem(item: ItemBeingSaved, shop: Shop, { today, newId }: ChangeContext): Frozen {
  const { id, booking, subject, typedSheet, sheet, reading, kept } = item;
  const corrected = correctedInPlace(item, shop);
  if (corrected) return corrected;

  const misplaced = typedSheet?.moved && !item.saved ? ownSet(item, shop) : undefined;
  const sets = misplaced ? withoutRecord(shop.measurementSets, misplaced.id) : shop.measurementSets;
  if (kept || reading.figures.length === 0) return { measurements: kept, sets };

  const takenOn = measuringDay(item, today);
  const measurements = { takenOn, unit: sheet.unit, figures: reading.figures };
  const isOnAnotherItem = historyOf(shop, subject).some(
    (set) =>
      haveSameFigures(set, measurements) && booking.items.some((other) => other.id === set.itemId),
  );
  if (isOnAnotherItem || isOvertaken(item, shop)) return { measurements, sets };

  const set: MeasurementSet = {
    id: newId(),
    ...subject,
    ...measurements,
    sequence: nextSequence(shop, subject.customerId),
    itemId: id,
  };
  return { measurements, sets: [...sets, set] };
}

/** The booking with a copy of its figures on each item, and the sets if any are new or corrected. */
export function freezeMeasurements(
  booking: Booking,
  form: MeasuredForm,
  shop: Shop,
  context: ChangeContext,
): { booking: Booking; changed: Partial<Shop> } {
  // Every item is read before any set is added, so each gets what the form showed for it.
  const read = booking.items.map((item) => ({ item, figures: figuresOfLine(item, form, shop) }));

  let sets = shop.measurementSets;
  const items = read.map(({ item, figures }): BookingItem => {
    const beingSaved = { ...figures, id: item.id, booking };
    const frozen = freezeItem(beingSaved, { ...shop, measurementSets: sets }, context);
    sets = frozen.sets;
    return { ...item, wearer: figures.subject.wearer, measurements: frozen.measurements };
  });
  return {
    booking: { ...booking, items },
    changed: sets === shop.measurementSets ? {} : { measurementSets: sets },
  };
}
