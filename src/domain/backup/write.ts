import type { OnProgress } from '../shop/progress';
import { COLLECTIONS, recordCount, type Shop } from '../shop/shop';
import { FORMAT } from '../upgrades/upgrades';

/** Few, since the daily backup runs between the taps of someone at the counter. */
const RECORDS_PER_PIECE = 25;

/** Hands over the backup in pieces, a record to a line, so that it is never one huge string. */
export async function writeBackup(
  shop: Shop,
  exportedAt: string,
  append: (text: string) => void,
  onProgress: OnProgress,
): Promise<void> {
  const total = recordCount(shop);
  let written = 0;

  const heading = { schemaVersion: FORMAT, exportedAt, settings: shop.settings };
  append(JSON.stringify(heading).slice(0, -1));
  for (const collection of COLLECTIONS) {
    const records = shop[collection];
    append(`,\n"${collection}":[`);
    for (let start = 0; start < records.length; start += RECORDS_PER_PIECE) {
      const lines = records
        .slice(start, start + RECORDS_PER_PIECE)
        .map((record) => JSON.stringify(record));
      append(`${start === 0 ? '' : ','}\n${lines.join(',\n')}`);
      written += lines.length;
      await onProgress(written / total);
    }
    append('\n]');
  }
  append('}\n');
}
