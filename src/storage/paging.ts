import type { Page } from './root';

/** In characters. Two full pages and the root keep one save under 300 KB. */
export const PAGE_LIMIT = 110_000;
/** A split leaves room, since the bookings on a page go on gaining payments and statuses. */
const SPLIT_AT = PAGE_LIMIT * 0.75;

interface Identified {
  id: string;
}

/** A page that stays as it is stored, or the text of one to write. */
export type PlannedPage = Page | { text: string; records: number };

function* newPages(records: readonly Identified[]): Generator<PlannedPage> {
  const waiting: string[] = [];
  let size = 0;

  function take(most: number): PlannedPage {
    let taken = 0;
    let count = 0;
    for (const line of waiting) {
      if (count > 0 && taken + line.length + 1 > most) break;
      taken += line.length + 1;
      count += 1;
    }
    size -= taken;
    return { text: `[${waiting.splice(0, count).join(',')}]`, records: count };
  }

  for (const record of records) {
    const line = JSON.stringify(record);
    waiting.push(line);
    size += line.length + 1;
    while (size > PAGE_LIMIT) yield take(SPLIT_AT);
  }
  if (waiting.length > 0) yield take(PAGE_LIMIT);
}

/**
 * The pages of `after`, given those that hold `before`. A record keeps its page and new records join
 * the last one, so a change to one record rewrites one page.
 */
export function* planPages(
  pages: readonly Page[],
  before: readonly Identified[],
  after: readonly Identified[],
): Generator<PlannedPage> {
  let from = 0;
  let to = 0;
  for (const page of pages) {
    const isLast = page === pages.at(-1);
    const end = from + page.records;
    let same = 0;
    while (from + same < end && before[from + same] === after[to + same]) same += 1;

    if (same === page.records && (!isLast || to + same === after.length)) {
      yield page;
      to += same;
    } else if (!isLast) {
      const ids = new Set(before.slice(from, end).map(({ id }) => id));
      const start = to;
      while (ids.has(after[to]?.id ?? '')) to += 1;
      yield* newPages(after.slice(start, to));
    }
    from = end;
  }
  yield* newPages(after.slice(to));
}
