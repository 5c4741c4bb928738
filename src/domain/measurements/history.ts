import { formatFigure, formatLength } from './format';
import { setsOfCustomer } from './ofCustomer';
import { isSameWearer, namedAsToday, valueIn, wearersOf } from './sets';
import { convertLength } from './typing';
import type { GarmentType, MeasurementSet, TakenFigures } from '../schema/records';
import type { Shop } from '../shop/shop';
import { isolated } from '../values/text';

export interface WearerSets {
  /** Blank for the customer. */
  wearer: string;
  /** The latest set of each garment type, the most recent first. */
  sets: MeasurementSet[];
}

/** The customer first, then the others. */
export function latestSetsByWearer(shop: Shop, customerId: string): WearerSets[] {
  const all = setsOfCustomer(shop, customerId);
  return ['', ...wearersOf(shop, customerId)]
    .map((wearer) => ({
      wearer,
      sets: all
        .filter((set) => isSameWearer(set.wearer, wearer))
        .filter(
          ({ garmentTypeId }, position, theirs) =>
            theirs.findIndex((set) => set.garmentTypeId === garmentTypeId) === position,
        ),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** What differs between two sets, as "Chest 40 to 41½". */
export function changesBetween(
  earlier: TakenFigures,
  later: TakenFigures,
  type: GarmentType | undefined,
): string[] {
  const write = earlier.unit === later.unit ? formatFigure : formatLength;
  const changed = namedAsToday(later, type).figures.flatMap(({ key, label, value }) => {
    const before = valueIn(earlier, key);
    if (before === undefined) return [`${isolated(label)} added`];
    if (convertLength(before, earlier.unit, later.unit) === value) return [];
    return [`${isolated(label)} ${write(before, earlier.unit)} to ${write(value, later.unit)}`];
  });
  const dropped = namedAsToday(earlier, type).figures.filter(
    ({ key }) => valueIn(later, key) === undefined,
  );
  return [...changed, ...dropped.map(({ label }) => `${isolated(label)} left out`)];
}
