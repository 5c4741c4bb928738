import { areLinesBlank, areSameValues, type BookingLines } from './values';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

/** Lines that left the form. Undoing it touches no other line, whatever has been typed since. */
export interface Removal {
  message: string;
  /** Beside which list, and where in it, the offer to undo is shown. */
  list: keyof BookingLines;
  position: number;
  removed: BookingLines;
  /** The ids of the lines that took their place. */
  replacedBy: string[];
}

export function itemRemoval({ items }: BookingLines, position: number): Removal {
  return {
    message: `Item ${position + 1} removed`,
    list: 'items',
    position,
    removed: { items: items.slice(position, position + 1), services: [] },
    replacedBy: [],
  };
}

/** Undefined where ticking the service again gives back all that was there. */
export function serviceRemoval(
  { services }: BookingLines,
  serviceId: string,
  shop: Shop,
): Removal | undefined {
  const name = findRecord(shop, 'extraServices', serviceId)?.name;
  const removed = services.filter((line) => line.serviceId === serviceId);
  if (name === undefined || removed.every(({ quantity }) => quantity === '1')) return undefined;
  return {
    message: `${name} removed`,
    list: 'services',
    position: services.findIndex((line) => line.serviceId === serviceId),
    removed: { items: [], services: removed },
    replacedBy: [],
  };
}

function withoutIds({ items, services }: BookingLines): object[] {
  return [...items, ...services].map((line) => ({ ...line, id: '' }));
}

/** Undefined where the lines are the same already, as after a second tap. */
export function replacement(before: BookingLines, after: BookingLines): Removal | undefined {
  if (areSameValues(withoutIds(before), withoutIds(after))) return undefined;
  return {
    message: areLinesBlank(before) ? 'Last order copied' : 'Your items were replaced',
    list: 'items',
    position: 0,
    removed: before,
    replacedBy: [...after.items, ...after.services].map(({ id }) => id),
  };
}

export function undone(lines: BookingLines, removal: Removal): BookingLines {
  const { position, removed, replacedBy } = removal;
  function restored<Line extends { id: string }>(kept: Line[], back: Line[]): Line[] {
    const others = kept.filter(({ id }) => !replacedBy.includes(id));
    return [...others.slice(0, position), ...back, ...others.slice(position)];
  }
  // A service that was ticked again meanwhile must not be charged twice.
  const untouched = lines.services.filter(
    (line) => !removed.services.some(({ serviceId }) => serviceId === line.serviceId),
  );
  return {
    items: restored(lines.items, removed.items),
    services: restored(untouched, removed.services),
  };
}
