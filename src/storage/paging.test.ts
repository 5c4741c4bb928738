import * as fc from 'fast-check';

import { planPages } from './paging';
import type { Page } from './shelves';

const LIMIT = 1_000;

interface Sized {
  id: string;
  number?: number;
  text: string;
}

/** Plans a save, checks what every save must keep true, and gives the pages and how many were new. */
function saved(pages: Page[], records: Sized[]): [Page[], number] {
  let written = 0;
  const next = [...planPages(pages, records, LIMIT)].map((page) => {
    if (!('json' in page)) return page;
    const { json, ...rest } = page;
    expect(JSON.parse(json)).toEqual(page.records);
    expect(json.length).toBeLessThanOrEqual(LIMIT + 1);
    written += 1;
    return { ...rest, key: 'written' };
  });
  expect(next.flatMap((page) => page.records)).toEqual(records);
  const ranks = next.map(({ rank }) => rank);
  expect(ranks).toEqual([...new Set(ranks)].sort((left, right) => left - right));
  return [next, written];
}

test.each([true, false])(
  'after any edits the pages hold the records in order, and one edit stays local (numbered: %s)',
  (numbered) => {
    const edit = fc.record({
      kind: fc.constantFrom('add', 'add', 'change', 'delete', 'insert'),
      at: fc.nat(),
      size: fc.nat(300),
    });
    const saves = fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), {
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(saves, (all) => {
        let pages: Page[] = [];
        const records: Sized[] = [];
        let made = 0;
        for (const edits of all) {
          for (const { kind, at, size } of edits) {
            const position = kind === 'add' ? records.length : at % (records.length || 1);
            const low = records[position - 1]?.number ?? 0;
            const number = (low + (records[position]?.number ?? low + 2)) / 2;
            const text = 'x'.repeat(size);
            if (kind === 'delete') records.splice(position, 1);
            else if (kind === 'change' && records[position])
              records[position] = { ...records[position], text };
            else
              records.splice(position, 0, {
                id: `r${(made += 1)}`,
                text,
                ...(numbered && { number }),
              });
          }
          const [next, written] = saved(pages, [...records]);
          if (
            edits.length === 1 &&
            (numbered || (edits[0]!.kind !== 'insert' && pages.length > 0))
          ) {
            expect(written).toBeLessThanOrEqual(2);
          }
          pages = next;
        }
      }),
      { seed: 5, numRuns: 60 },
    );
  },
);

test('the few orders that stay open for ever share pages', () => {
  let pages: Page[] = [];
  let open: Sized[] = [];
  for (let number = 1; number <= 1_000; number += 1) {
    [pages] = saved(pages, (open = [...open, { id: `b${number}`, number, text: 'x'.repeat(50) }]));
    const closing = number - 40;
    if (closing % 50 !== 0)
      [pages] = saved(pages, (open = open.filter((each) => each.number !== closing)));
  }
  expect(open).toHaveLength(59);
  expect(pages.length).toBeLessThanOrEqual(10);
});
