import { bookingsOfCustomer } from '../customers/account';
import { liveIndex } from '../lists/liveIndex';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop';
import { fold } from '../text';

const SUGGESTED_FIELDS = ['fabric', 'design', 'collar', 'cuff'] as const;
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

const MOST_SUGGESTIONS = 8;

const COMMON_CHOICES: Record<SuggestedField, string[]> = {
  fabric: [],
  design: [],
  collar: ['Regular', 'Spread', 'Button-down', 'Mandarin'],
  cuff: ['Round', 'Square', 'Angle cut', 'French'],
};

/** One choice, however it has been spelt. */
interface Usage {
  key: string;
  uses: number;
  spellings: Map<string, number>;
}

type Usages = Record<SuggestedField, Map<string, Usage>>;

function tally(usages: Usages, { items }: Booking, step: 1 | -1): void {
  for (const item of items) {
    for (const field of SUGGESTED_FIELDS) {
      const text = item[field];
      if (text === undefined) continue;
      const key = fold(text);
      const usage = usages[field].get(key) ?? { key, uses: 0, spellings: new Map() };
      usage.uses += step;
      usage.spellings.set(text, (usage.spellings.get(text) ?? 0) + step);
      if (usage.uses > 0) usages[field].set(key, usage);
      else usages[field].delete(key);
    }
  }
}

export const CHOICE_USAGE = liveIndex<Booking, Usages>({
  create: () => ({ fabric: new Map(), design: new Map(), collar: new Map(), cuff: new Map() }),
  add: (usages, booking) => tally(usages, booking, 1),
  remove: (usages, booking) => tally(usages, booking, -1),
});

function usualSpelling({ spellings }: Usage): string {
  return [...spellings].reduce((usual, other) => (other[1] > usual[1] ? other : usual))[0];
}

/** The top few in one pass, since a shop can have thousands of different designs. */
function mostUsed(usages: Map<string, Usage>, fits: (key: string) => boolean): Usage[] {
  const top: Usage[] = [];
  let fewest = 0;
  for (const usage of usages.values()) {
    if (usage.uses <= fewest || !fits(usage.key)) continue;
    top.push(usage);
    top.sort((left, right) => right.uses - left.uses).splice(MOST_SUGGESTIONS);
    fewest = top[MOST_SUGGESTIONS - 1]?.uses ?? 0;
  }
  return top;
}

/** This customer's past choices, then the shop's most used, narrowed to what has been typed. */
export function suggestionsFor(
  shop: Shop,
  field: SuggestedField,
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
  for (const { items } of bookingsOfCustomer(shop, customerId)) {
    for (const item of items) offer(item[field]);
  }
  mostUsed(CHOICE_USAGE.of(shop.bookings)[field], fits).map(usualSpelling).forEach(offer);
  COMMON_CHOICES[field].forEach(offer);
  return [...byKey.values()];
}
