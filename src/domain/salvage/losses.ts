import { COLLECTION_RULES, COLLECTIONS, type Collection } from '../shop/collections';
import type { Shop } from '../shop/shop';
import { groupDigits } from '../values/format';

/** Records that could not be read: a page of them, or one. */
export interface Loss {
  collection: Collection;
  /** Absent where nothing says how many the page held. */
  count?: number;
  /** For bookings, the numbers between which they lay. */
  numbers?: readonly [first: number, last: number];
  areOpen?: boolean;
}

/** What the user is shown before choosing what to do with a damaged shop. */
export interface Damage {
  /** Absent if nothing can be read. */
  kept?: { shop: Shop; realCustomers: number; savedAt?: string };
  losses: readonly Loss[];
  settingsAreLost: boolean;
  standIns: number;
  /** The latest changes may be missing, and records deleted then may be back. */
  isUncertain: boolean;
  /** The main store has no record at all. */
  isEmpty: boolean;
}

/** More would bury the choices below them, so the rest are given as one count. */
const MOST_RANGES = 12;

type Range = Required<Pick<Loss, 'count' | 'numbers'>> & Pick<Loss, 'areOpen'>;

function isRange(loss: Loss): loss is Loss & Range {
  return loss.numbers !== undefined && loss.count !== undefined;
}

function joinedRanges(ranges: readonly Range[]): Range[] {
  const joined: Range[] = [];
  for (const range of [...ranges].sort((left, right) => left.numbers[0] - right.numbers[0])) {
    const last = joined.at(-1);
    if (last && last.areOpen === range.areOpen && range.numbers[0] <= last.numbers[1] + 1) {
      const numbers = [last.numbers[0], Math.max(last.numbers[1], range.numbers[1])] as const;
      joined[joined.length - 1] = { ...last, numbers, count: last.count + range.count };
    } else joined.push(range);
  }
  return joined;
}

function rangeLine({ numbers: [first, last], count, areOpen }: Range): string {
  if (first === last) return `Booking ${first}`;
  if (count > last - first) return `Bookings ${first} to ${last}`;
  const many = groupDigits(count);
  if (areOpen === undefined) return `Bookings ${first} to ${last}: ${many} of them`;
  return areOpen
    ? `Bookings ${first} to ${last}: the ${many} that were still open`
    : `Bookings ${first} to ${last}: the ${many} that were collected or cancelled`;
}

function countLine(title: string, losses: readonly Pick<Loss, 'count'>[]): string[] {
  if (losses.length === 0) return [];
  if (losses.some(({ count }) => count === undefined)) return [`${title}: an unknown number`];
  return [`${title}: ${groupDigits(losses.reduce((sum, { count = 0 }) => sum + count, 0))}`];
}

/** One line for each thing that is lost, bookings first. */
export function describeLosses({ losses, settingsAreLost }: Damage): string[] {
  const ranges = joinedRanges(losses.filter(isRange));
  const counted = (name: Collection): Loss[] =>
    losses.filter((loss) => loss.collection === name && !isRange(loss));
  return [
    ...ranges.slice(0, MOST_RANGES).map(rangeLine),
    ...countLine(ranges.length > 0 ? 'Other bookings' : 'Bookings', [
      ...ranges.slice(MOST_RANGES),
      ...counted('bookings'),
    ]),
    ...COLLECTIONS.filter((name) => name !== 'bookings').flatMap((name) =>
      countLine(COLLECTION_RULES[name].title, counted(name)),
    ),
    ...(settingsAreLost ? ['The shop details in Settings'] : []),
  ];
}
