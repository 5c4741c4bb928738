import * as fc from 'fast-check';

import { liveIndex } from './liveIndex';

function countingIndex() {
  const counter = { adds: 0 };
  const index = liveIndex<number, Set<number>>({
    create: () => new Set(),
    add: (set, entry) => {
      counter.adds += 1;
      set.add(entry);
    },
    remove: (set, entry) => set.delete(entry),
  });
  return { counter, index };
}

const many = Array.from({ length: 2_000 }, (_, position) => position);

test('it matches whichever list it is asked about', () => {
  fc.assert(
    fc.property(fc.array(fc.subarray(many.slice(0, 12))), (lists) => {
      const { index } = countingIndex();
      for (const list of lists) expect(index.of(list)).toEqual(new Set(list));
    }),
    { seed: 4 },
  );
});

test('warming does the work in steps, and a change redoes one record', () => {
  const { counter, index } = countingIndex();
  expect(index.warm(many)).toBe(false);
  expect(counter.adds).toBeLessThan(many.length / 2);
  while (!index.warm(many));
  expect(index.of(many.map((entry) => (entry === 700 ? -1 : entry))).has(-1)).toBe(true);
  expect(counter.adds).toBe(many.length + 1);
});
