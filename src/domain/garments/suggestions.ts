import {
  count,
  newTally,
  usualSpelling,
  type Choice,
  type ChoiceField,
  type Tally,
} from './choices';
import { REGISTER } from './registerIndex';
import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Booking } from '../schema/records';
import type { Shop } from '../shop/shop';
import { searchKey, type SearchKey } from '../values/searchKey';
import { searchTerms } from '../values/searchTerms';

const MOST_SUGGESTIONS = 8;
/** A blank field offers what is in use now, and not a cloth or a tailor of years ago. */
const RECENT_BOOKINGS = 300;

const COMMON_CHOICES: Record<ChoiceField, string[]> = {
  fabric: [],
  design: [],
  collar: ['Regular', 'Spread', 'Button-down', 'Mandarin'],
  cuff: ['Round', 'Square', 'Angle cut', 'French'],
  tailor: [],
};

/** The top few in one pass, since a shop can have thousands of different designs. */
function mostUsed(choices: Iterable<Choice>, fits: (key: SearchKey) => boolean): Choice[] {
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

function tallyOf(bookings: readonly Booking[], field: ChoiceField): Tally {
  const tally = newTally();
  for (const { items } of bookings) for (const item of items) count(tally, item[field], 1);
  return tally;
}

/** This customer's past choices, then the shop's most used, narrowed to what has been typed. */
export function suggestionsFor(
  shop: Shop,
  field: ChoiceField,
  customerId: string,
  typed: string,
): string[] {
  const sought = searchKey(typed).spaced;
  // In a design's name, # is only punctuation.
  const terms = searchTerms(typed.replace(/#/g, ' '));
  const fits = (key: SearchKey): boolean =>
    terms.every((term) => term.inText(key)) && key.spaced !== sought;

  const theirs = tallyOf(bookingsOfCustomer(shop, customerId).slice(0, RECENT_BOOKINGS), field);
  const everyones =
    terms.length === 0
      ? tallyOf(shop.bookings.slice(-RECENT_BOOKINGS), field)
      : REGISTER.of(shop.bookings).tallies[field];

  const offers = newTally();
  for (const text of [
    ...theirs.choices.map(({ key }) => key.text),
    ...mostUsed(everyones.choices, fits).map(usualSpelling),
    ...COMMON_CHOICES[field],
  ]) {
    count(offers, text, 1);
  }
  return offers.choices
    .filter(({ key }) => fits(key))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ key }) => key.text);
}
