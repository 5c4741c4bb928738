import { unparse } from 'papaparse';

import { monthBookOf, timeOfRow } from './dayBook';
import type { TextFile } from '../files/files';
import { methodLabel } from '../money/entries';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import type { Month } from '../values/dates';

const COLUMNS = [
  'date',
  'time',
  'booking',
  'old bill number',
  'customer',
  'kind',
  'method',
  'amount',
  'note',
];

/** Without it Excel reads the file in the computer's old code page, and garbles Hindi. */
const BYTE_ORDER_MARK = '\ufeff';

/** papaparse's own pattern misses a text that has a line break in it. */
const STARTS_LIKE_A_FORMULA = /^[=+\-@\t\r]/;

export function monthCsv(shop: Shop, month: Month): TextFile {
  const lines = monthBookOf(shop, month).days.flatMap(({ day, rows }) =>
    rows.map((row) => [
      day,
      timeOfRow(row),
      row.booking.number,
      row.booking.oldBillNumber,
      requireRecord(shop, 'customers', row.booking.customerId).name,
      row.entry.kind,
      methodLabel(row.entry.method),
      // As a number, or a return's minus sign would be taken for the start of a formula.
      row.signed / 100,
      row.entry.note,
    ]),
  );
  return {
    name: `day-book-${month}.csv`,
    mediaType: 'text/csv',
    text: BYTE_ORDER_MARK + unparse([COLUMNS, ...lines], { escapeFormulae: STARTS_LIKE_A_FORMULA }),
  };
}
