import type { Change, Shop } from '@/domain/shop/shop';

import type { Random } from './random';

const WORDS = [
  'White cotton',
  ' padded ',
  'सुनीता',
  'a "quote" \\ and\nline',
  '🧵 thread',
  '<b>%s</b>',
  'null',
  '\ud83d',
];
export const AMOUNTS = ['300', '19.99', '1,25,000', '४५०', '.5'];
export const MEASURES = ['0.1', '0.2', '0.3', '2,5', '10'];

export type Maker = (shop: Shop, random: Random) => Change | undefined;

export const word = (random: Random) => `${random.pick(WORDS)}${random.below(50)}`;
export const maybeWord = (random: Random) => (random.chance(0.5) ? random.pick(WORDS) : '');
export const phone = (random: Random) =>
  `${random.pick(['', '+91 ', '0'])}90000-${10_000 + random.below(20)}`;

export function any<Entry>(list: readonly Entry[], random: Random): Entry | undefined {
  return list.length > 0 ? random.pick(list) : undefined;
}

/** The id of a saved record, to edit it, or a new one. */
export function someId(list: readonly { id: string }[], random: Random): string {
  return (random.chance(0.4) && any(list, random)?.id) || random.uuid();
}

export function onAny<Entry>(
  listOf: (shop: Shop) => readonly Entry[],
  make: (entry: Entry, random: Random, shop: Shop) => Change | undefined,
): Maker {
  return (shop, random) => {
    const entry = any(listOf(shop), random);
    return entry && make(entry, random, shop);
  };
}
