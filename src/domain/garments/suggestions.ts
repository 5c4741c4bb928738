import { choiceIndex, usualSpelling, type Choice, type ChoiceField } from './choices';
import { rememberEach } from '../arrays/remember';
import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Shop } from '../shop/shop';
import { fold } from '../values/text';

const MOST_SUGGESTIONS = 8;

/** A blank field offers what is in use now, so the editor opens without reading the whole history. */
const RECENT_BOOKINGS = 1_000;
const recentOf = rememberEach((bookings: Shop['bookings']) => bookings.slice(-RECENT_BOOKINGS));
const RECENT_CHOICES = choiceIndex();
export const ALL_CHOICES = choiceIndex();

const COMMON_CHOICES: Record<ChoiceField, string[]> = {
  fabric: [],
  design: [],
  collar: ['Regular', 'Spread', 'Button-down', 'Mandarin'],
  cuff: ['Round', 'Square', 'Angle cut', 'French'],
  tailor: [],
};

/** The top few in one pass, since a shop can have thousands of different designs. */
function mostUsed(choices: Iterable<Choice>, fits: (key: string) => boolean): Choice[] {
  const top: Choice[] = [];
  let fewest = 0;
  for (const choice of choices) {
    if (choice.uses <= fewest || !fits(choice.key)) continue;
    top.push(choice);
    top.sort((left, right) => right.uses - left.uses).splice(MOST_SUGGESTIONS);
    fewest = top[MOST_SUGGESTIONS - 1]?.uses ?? 0;
  }
  return top;
}

/** This customer's past choices, then the shop's most used, narrowed to what has been typed. */
export function suggestionsFor(
  shop: Shop,
  field: ChoiceField,
  customerId: string,
  typed: string,
): string[] {
  const sought = fold(typed);
  const words = sought.split(' ');
  const fits = (key: string): boolean =>
    key !== sought && words.every((word) => key.includes(word));

  const byKey = new Map<string, string>();
  const offer = (text: string | undefined): void => {
    if (text === undefined || byKey.size === MOST_SUGGESTIONS) return;
    const key = fold(text);
    if (fits(key) && !byKey.has(key)) byKey.set(key, text);
  };
  for (const { items } of customerId === '' ? [] : bookingsOfCustomer(shop, customerId)) {
    for (const item of items) offer(item[field]);
  }
  const tallies =
    sought === '' ? RECENT_CHOICES.of(recentOf(shop.bookings)) : ALL_CHOICES.of(shop.bookings);
  mostUsed(tallies[field].byKey.values(), fits).map(usualSpelling).forEach(offer);
  COMMON_CHOICES[field].forEach(offer);
  return [...byKey.values()];
}
