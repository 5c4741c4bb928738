import * as fc from 'fast-check';

import { PAGE_LIMIT, planPages } from './paging';
import type { Page } from './root';

interface Sized {
  id: string;
  text: string;
}

test('after any edits the pages hold the records in order, within the limit', () => {
  const edit = fc.record({
    kind: fc.constantFrom('add', 'add', 'change', 'delete', 'insert'),
    at: fc.nat(),
    size: fc.nat(40_000),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(edit, { minLength: 1, maxLength: 4 }), { maxLength: 25, size: 'max' }),
      (saves) => {
        const texts = new Map<string, string>();
        let pages: Page[] = [];
        let records: Sized[] = [];
        let made = 0;

        for (const edits of saves) {
          const next = [...records];
          for (const { kind, at, size } of edits) {
            const position = at % (next.length || 1);
            const record = { id: `r${(made += 1)}`, text: 'x'.repeat(size) };
            if (kind === 'add') next.push(record);
            else if (kind === 'insert') next.splice(position, 0, record);
            else if (kind === 'delete') next.splice(position, 1);
            else if (next[position]) next[position] = { ...record, id: next[position].id };
          }
          const planned = [...planPages(pages, records, next)];
          if (edits.length === 1 && edits[0]!.kind !== 'insert') {
            expect(pages.filter((page) => !planned.includes(page)).length).toBeLessThanOrEqual(1);
          }
          pages = planned.map((page) => {
            if ('key' in page) return page;
            expect(page.text.length).toBeLessThanOrEqual(PAGE_LIMIT + 1);
            texts.set(`p${texts.size}`, page.text);
            return { key: `p${texts.size - 1}`, records: page.records };
          });
          records = next;
          expect(pages.flatMap(({ key }) => JSON.parse(texts.get(key)!))).toEqual(records);
        }
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});
