import type { Page, Shelf, StoredRecord } from './shelves';

/**
 * In characters. A save writes the root and a page for each record that it changes, so pages are
 * small. The root lists every page, so those of the longest shelf are less so.
 */
export function pageLimit(shelf: Shelf): number {
  return shelf === 'bookings' ? 60_000 : 36_000;
}

/** A split leaves room, since the records on a page go on growing. */
const SPLIT_SHARE = 0.8;

/** A page to write, with its records as the text of a JSON array. */
export interface NewPage extends Page {
  json: string;
}

interface Span {
  rank: number;
  /** The rank of the page that follows, if one does. */
  below: number | undefined;
}

function* cutPages(
  records: readonly StoredRecord[],
  limit: number,
  span: Span,
): Generator<NewPage> {
  const lines: string[] = [];
  let { rank } = span;
  let start = 0;
  let waiting = 0;

  function take(most: number): NewPage {
    let size = 0;
    let count = 0;
    for (const line of lines) {
      if (count > 0 && size + line.length + 1 > most) break;
      size += line.length + 1;
      count += 1;
    }
    const json = `[${lines.splice(0, count).join(',')}]`;
    const page = { rank, size, records: records.slice(start, start + count), json };
    rank = span.below === undefined ? rank + 1 : (rank + span.below) / 2;
    start += count;
    waiting -= size;
    return page;
  }

  for (const record of records) {
    const line = JSON.stringify(record);
    lines.push(line);
    waiting += line.length + 1;
    while (waiting > limit) yield take(limit * SPLIT_SHARE);
  }
  if (lines.length > 0) yield take(limit);
}

/** Where the records from `start` on stop being this page's, or undefined if it is unchanged. */
function changedUpTo(
  page: Page,
  next: Page | undefined,
  records: readonly StoredRecord[],
  start: number,
): number | undefined {
  const nextNumber = next?.records[0]?.number ?? 0;
  const joins = (record: StoredRecord | undefined): boolean =>
    record !== undefined && (!next || (record.number ?? Infinity) < nextNumber);

  const own = page.records;
  let end = start;
  while (end - start < own.length && own[end - start] === records[end]) end += 1;
  if (page.key && end - start === own.length && !joins(records[end])) return undefined;

  const ids = new Set(own.map(({ id }) => id));
  while (joins(records[end]) || ids.has(records[end]?.id ?? '')) end += 1;
  return end;
}

/**
 * The pages for these records, given those that are stored. A record keeps its page, a booking joins
 * the page of its number and any other new record the last, so one change rewrites one page.
 */
export function* planPages(
  pages: readonly Page[],
  records: readonly StoredRecord[],
  limit: number,
): Generator<Page | NewPage> {
  if (pages.length === 0) yield* cutPages(records, limit, { rank: 0, below: undefined });
  // Held back, since the next page may have shrunk enough to join it.
  let kept: Page | undefined;
  let start = 0;
  for (const [position, page] of pages.entries()) {
    const next = pages[position + 1];
    const end = changedUpTo(page, next, records, start);
    if (end === undefined) {
      if (kept) yield kept;
      kept = page;
      start += page.records.length;
      continue;
    }
    const changed = records.slice(start, end);
    // Without this, each order that is never collected would in time have a page to itself.
    const joined =
      changed.length > 0 &&
      changed.length < page.records.length &&
      kept &&
      kept.size + JSON.stringify(changed).length <= limit * SPLIT_SHARE
        ? kept
        : undefined;
    if (kept && !joined) yield kept;
    const span = { rank: (joined ?? page).rank, below: next?.rank };
    yield* cutPages((joined?.records ?? []).concat(changed), limit, span);
    kept = undefined;
    start = end;
  }
  if (kept) yield kept;
}
