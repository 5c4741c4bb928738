import { savedItem } from './lines';
import { areSameValues, savedValues, type BookingValues } from './values';
import type { Booking } from '../schema/records';

function withChangedFields<Values extends object>(
  latest: Values,
  opened: Values,
  typed: Values,
): Values {
  const fields = Object.keys(typed) as (keyof Values)[];
  const changed = fields.filter((name) => !areSameValues(typed[name], opened[name]));
  return { ...latest, ...Object.fromEntries(changed.map((name) => [name, typed[name]])) };
}

function withChangedLines<Line extends { id: string }>(
  latest: Line[],
  opened: Line[],
  typed: Line[],
): Line[] {
  const find = (lines: Line[], { id }: Line): Line | undefined =>
    lines.find((line) => line.id === id);
  const kept = typed.flatMap((line) => {
    const [was, now] = [find(opened, line), find(latest, line)];
    if (was && now) return [withChangedFields(now, was, line)];
    return areSameValues(was, line) ? [] : [line];
  });
  return [...kept, ...latest.filter((line) => !find(opened, line) && !find(typed, line))];
}

/** The form for the booking as it now stands, with what the user changed since it opened. */
export function rebased(typed: BookingValues, opened: BookingValues, now: Booking): BookingValues {
  const latest = savedValues(now, typed);
  // An item that has had pieces given is not taken as removed, though a draft may have lost it.
  const removable = opened.items.filter(
    (line) => !savedItem(line, now)?.given || typed.items.some(({ id }) => id === line.id),
  );
  return {
    ...withChangedFields(latest, opened, typed),
    items: withChangedLines(latest.items, removable, typed.items),
    services: withChangedLines(latest.services, opened.services, typed.services),
  };
}
