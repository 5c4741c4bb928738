import { setsOfCustomer } from './ofCustomer';
import type { Figure, GarmentType, MeasurementSet, TakenFigures } from '../schema/records';
import type { Shop } from '../shop/shop';
import { fold } from '../values/text';

/** Whose figures, and for which garment. Without a wearer they are the customer's own. */
export interface Subject {
  customerId: string;
  garmentTypeId: string;
  wearer?: string;
}

export function isSameWearer(one = '', other = ''): boolean {
  return fold(one) === fold(other);
}

/**
 * The wearer that a typed name stands for: none where it is the customer's own. Only the whole name
 * counts, since "Priya's mother" orders for Priya. Figures already filed under it stay apart.
 */
export function wearerMeant(
  shop: Shop,
  customer: { id: string; name: string },
  typed: string | undefined,
): string | undefined {
  const isCustomer =
    isSameWearer(typed, customer.name) &&
    !wearersOf(shop, customer.id).some((wearer) => isSameWearer(wearer, typed));
  return isCustomer ? undefined : typed;
}

export function isSameSubject(one: Subject, other: Subject): boolean {
  return (
    one.customerId === other.customerId &&
    one.garmentTypeId === other.garmentTypeId &&
    isSameWearer(one.wearer, other.wearer)
  );
}

/** Newest first. */
export function historyOf(shop: Shop, subject: Subject): MeasurementSet[] {
  return setsOfCustomer(shop, subject.customerId).filter((set) => isSameSubject(set, subject));
}

export function latestSet(shop: Shop, subject: Subject): MeasurementSet | undefined {
  return historyOf(shop, subject)[0];
}

export function nextSequence(shop: Shop, customerId: string): number {
  return Math.max(0, ...setsOfCustomer(shop, customerId).map(({ sequence }) => sequence)) + 1;
}

export function valueIn(taken: TakenFigures | undefined, key: number): number | undefined {
  return taken?.figures.find((figure) => figure.key === key)?.value;
}

/** Whatever their dates, labels and order. */
export function haveSameFigures(one?: TakenFigures, other?: TakenFigures): boolean {
  if (!one || !other) return one === other;
  return (
    one.unit === other.unit &&
    one.figures.length === other.figures.length &&
    one.figures.every(({ key, value }) => valueIn(other, key) === value)
  );
}

/** Every figure of a set, under the names and in the order that its garment type has today. */
export function namedAsToday(taken: TakenFigures, type: GarmentType | undefined): TakenFigures {
  const fields = type?.measurementFields ?? [];
  const known = fields.flatMap(({ key, label }): Figure[] => {
    const value = valueIn(taken, key);
    return value === undefined ? [] : [{ key, label, value }];
  });
  const others = taken.figures.filter(({ key }) => !fields.some((field) => field.key === key));
  return { takenOn: taken.takenOn, unit: taken.unit, figures: [...known, ...others] };
}

/** What new work takes from a set: the figures that the shop still asks for, if there are any. */
export function forNewWork(
  taken: TakenFigures | undefined,
  type: GarmentType | undefined,
): TakenFigures | undefined {
  if (!taken) return undefined;
  const named = namedAsToday(taken, type);
  const figures = named.figures.filter(({ key }) =>
    type?.measurementFields?.some((field) => field.key === key && !field.retired),
  );
  return figures.length > 0 ? { ...named, figures } : undefined;
}

/** The people besides the customer who have been measured, the most recent first. */
export function wearersOf(shop: Shop, customerId: string, alsoNamed: string[] = []): string[] {
  const names = [
    ...setsOfCustomer(shop, customerId).map(({ wearer }) => wearer ?? ''),
    ...alsoNamed,
  ];
  return names
    .map((name) => name.trim())
    .filter(
      (name, position, all) =>
        name !== '' && all.findIndex((other) => isSameWearer(name, other)) === position,
    );
}
