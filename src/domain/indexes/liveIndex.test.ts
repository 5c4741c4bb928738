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

test('it matches whichever list it is asked about, however far warming has come', () => {
  const list = fc
    .tuple(fc.subarray(many.slice(0, 12)), fc.constantFrom(0, 150, 400), fc.boolean())
    .map(([head, more, turned]) => [...(turned ? head.reverse() : head), ...many.slice(12, more)]);
  fc.assert(
    fc.property(fc.array(fc.tuple(list, fc.nat(5), fc.boolean())), (turns) => {
      const { index } = countingIndex();
      for (const [entries, steps, asked] of turns) {
        for (let step = 0; step < steps; step += 1) index.warm(entries);
        if (asked) expect([...index.of(entries)].sort()).toEqual([...entries].sort());
      }
    }),
    { seed: 4 },
  );
});

test('warming does the work in steps, and changes far apart redo only their records', () => {
  const { counter, index } = countingIndex();
  expect(index.warm(many)).toBe(false);
  expect(counter.adds).toBeLessThan(many.length / 10);
  while (!index.warm(many));
  const edited = many.map((entry) => (entry === 3 || entry === 1_900 ? -entry : entry));
  expect(index.of(edited).has(-3)).toBe(true);
  expect(index.of(edited.filter((entry) => entry > 0)).size).toBe(many.length - 3);
  expect(counter.adds).toBe(many.length + 2);
});

test('history is warmed beside the work in hand, and neither is built twice', () => {
  const { counter, index } = countingIndex();
  const inHand = many.filter((entry) => entry % 10 === 0);
  do expect(index.of(inHand).size).toBe(inHand.length);
  while (!index.warm(many));
  expect(index.of(inHand).size).toBe(inHand.length);
  expect(index.of([...many, -1]).size).toBe(many.length + 1);
  expect(counter.adds).toBe(inHand.length + many.length + 1);
});
