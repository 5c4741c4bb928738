import type { Booking } from '../schema/records';
import type { Collection } from '../shop/collections';

const PARTS = ['items', 'services', 'payments', 'returns'] as const;

type RepeatCheck = (collection: Collection, record: { id: string }) => string | undefined;

/** Given a shop's records one by one, it names what each has that an earlier one had too. */
export function repeatCheck(): RepeatCheck {
  const seen = new Map<string, Set<string | number>>();

  function isRepeat(kind: string, value: string | number): boolean {
    const values = seen.get(kind) ?? new Set();
    seen.set(kind, values);
    return values.size === values.add(value).size;
  }

  return (collection, record) => {
    if (isRepeat(collection, record.id)) return 'Its id is used twice';
    if (collection !== 'bookings') return undefined;
    const booking = record as Booking;
    if (isRepeat('number', booking.number)) return 'Its number is used twice';
    const repeated = PARTS.find((part) => booking[part]?.some(({ id }) => isRepeat(part, id)));
    return repeated && `An id in its ${repeated} is used twice`;
  };
}
