import { readEnvelope } from './envelope';
import { createIntake } from './intake';
import { jsonReader } from './jsonReader';
import { refusalOf } from './recordRefusal';
import { piecesOf } from './text';
import type { PickedFile } from '../files/files';
import { checkAgainst } from '../integrity/recordCheck';
import { instant } from '../schema/fields';
import { settingsSchema, type Product, type StockEntry } from '../schema/records';
import type { OnProgress } from '../shop/progress';
import { Refusal } from '../shop/refusal';
import type { Collections, Shop } from '../shop/shop';
import { firstShortfall, levelAfter, replay } from '../stock/replay';
import { formatDay } from '../values/dates';

export interface Backup {
  shop: Shop;
  exportedAt?: string;
}

function restocked({ products, stockEntries }: Collections): Product[] {
  const byProduct = new Map<string, StockEntry[]>(products.map(({ id }) => [id, []]));
  for (const entry of stockEntries) byProduct.get(entry.productId)?.push(entry);
  return products.map((product) => {
    const steps = replay(byProduct.get(product.id) ?? []);
    const shortfall = firstShortfall(steps);
    if (shortfall) {
      const day = formatDay(shortfall.entry.date);
      throw refusalOf(`product ${product.name}`, `Its stock falls below 0 on ${day}`);
    }
    return { ...product, onHand: levelAfter(steps) };
  });
}

/** Checks a whole file and returns the shop in it. The first problem is thrown as a Refusal. */
export async function readBackup(file: PickedFile, onProgress: OnProgress): Promise<Backup> {
  const intake = createIntake();
  // Reading and checking go together, unless the file has its lists in another order.
  let done = 0;
  const report = (read: number): Promise<void> =>
    onProgress((done = Math.max(done, (read * (1 + intake.checkedShare())) / 2)));

  const heading = await readEnvelope(jsonReader(piecesOf(file, report)), intake);
  if (heading.settings == null) throw new Refusal('This backup has no settings');
  const settings = checkAgainst(settingsSchema, heading.settings);
  if ('problem' in settings) throw refusalOf('settings', settings.problem);
  const read = await intake.finish(heading.format, () => report(1));

  const bookings = read.bookings.slice().sort((left, right) => left.number - right.number);
  const afterHighest = (bookings.at(-1)?.number ?? 0) + 1;
  const nextBookingNumber = Math.max(settings.record.nextBookingNumber, afterHighest);
  return {
    shop: {
      ...read,
      bookings,
      products: restocked(read),
      settings: { ...settings.record, nextBookingNumber },
    },
    exportedAt: instant('Export time').safeParse(heading.exportedAt).data,
  };
}
