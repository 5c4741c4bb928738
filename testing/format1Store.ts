import { readFileSync } from 'node:fs';

import { seededRandom } from './random';

const PAGE_RECORDS = 25;

export const frozenFormat1Store = (): Map<string, string> =>
  new Map(Object.entries(JSON.parse(readFileSync('fixtures/store-v1.json', 'utf8'))));

/** The frozen store, draft and all, with its bookings repeated to fill several pages. */
export function format1Store(bookings: number): Map<string, string> {
  const values = frozenFormat1Store();
  const { uuid } = seededRandom(11);
  const root = JSON.parse(values.get('root')!);
  const [{ key: frozenKey }] = root.pages.bookings;
  const models = JSON.parse(values.get(frozenKey)!);
  values.delete(frozenKey);

  const all = Array.from({ length: bookings }, (_, position) => {
    const model = models[position % models.length];
    const id = uuid();
    const own = (parts: object[]) => parts.map((part) => ({ ...part, id: uuid(), bookingId: id }));
    const { items, services, payments } = model;
    return {
      ...model,
      id,
      number: position + 1,
      items: own(items),
      services: own(services),
      payments: own(payments),
    };
  });
  root.settings.nextBookingNumber = bookings + 1;
  root.pages.bookings = [];
  while (all.length > 0) {
    const records = all.splice(0, PAGE_RECORDS);
    const key = `bookings:${uuid()}`;
    values.set(key, JSON.stringify(records));
    root.pages.bookings.push({ key, records: records.length });
  }
  return values.set('root', JSON.stringify(root).padEnd(1_100));
}
