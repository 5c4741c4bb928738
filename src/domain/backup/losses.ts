import type { Shop } from '../shop/shop';

export interface Losses {
  /** Bookings that the file lacks, taken after the last one that it has. */
  newer: number;
  /** Bookings that the file has as they were before a later payment, move or edit. */
  changed: number;
}

/** What importing an older backup would undo. */
export function lossesFrom(current: Shop, incoming: Shop): Losses {
  const inFile = new Map(incoming.bookings.map((booking) => [booking.id, booking]));
  const lastTaken = incoming.bookings.reduce(
    (last, { createdAt }) => (createdAt > last ? createdAt : last),
    '',
  );
  const highest = incoming.bookings.at(-1)?.number ?? 0;
  const losses = { newer: 0, changed: 0 };
  for (const { id, number, createdAt, updatedAt } of current.bookings) {
    const earlier = inFile.get(id);
    const isNewer = number > highest || createdAt > lastTaken;
    if (earlier && updatedAt > earlier.updatedAt) losses.changed += 1;
    if (!earlier && isNewer) losses.newer += 1;
  }
  return losses;
}
