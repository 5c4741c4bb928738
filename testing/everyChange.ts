import { piecesWithShop, withPiecesGiven } from '@/domain/bookings/pieces';
import { applyChange } from '@/domain/integrity/applyChange';
import type { Change, Shop } from '@/domain/shop/shop';
import type { AppStores } from '@/stores/appStores';

import { generateShop } from './generateShop';
import { seededRandom } from './random';
import { ACTIONS } from './randomAction';
import { TODAY } from './smallShop';

export type Action = (stores: AppStores) => Promise<void>;

/** Only a shop of some weeks has closed bookings, and the schedules need one that is small. */
function thinned(shop: Shop): Shop {
  const bookings = shop.bookings.filter(({ number }) => number % 7 === 0);
  const customerIds = new Set(bookings.map(({ customerId }) => customerId));
  return {
    ...shop,
    bookings,
    customers: shop.customers.filter(({ id }) => customerIds.has(id)),
    measurementSets: shop.measurementSets
      .filter(({ customerId }) => customerIds.has(customerId))
      .slice(0, 20),
  };
}

/** Pages of open and closed bookings, some partly given, and one deletable record of each kind. */
function startingShop(): Shop {
  const shop = thinned(generateShop(300, 1, TODAY));
  const { uuid } = seededRandom(2);
  const withSpare = <Entry>(list: readonly Entry[]) => [...list, { ...list[0]!, id: uuid() }];
  const { customers, garmentTypes, stitchingPackages, extraServices } = shop;
  return {
    ...shop,
    bookings: shop.bookings.map((booking) =>
      booking.status === 'InProgress' && booking.items.length > 1
        ? withPiecesGiven(booking, piecesWithShop(booking).slice(1), 1)
        : booking,
    ),
    customers: withSpare(customers),
    garmentTypes: withSpare(garmentTypes),
    stitchingPackages: withSpare(stitchingPackages),
    extraServices: withSpare(extraServices),
  };
}

export const START = startingShop();
export const IMPORTED = generateShop(20, 3, TODAY);

/** The first random form of this action that the rules accept. */
function accepted(name: string): Change {
  const random = seededRandom(4);
  for (let attempt = 0; attempt < 500; attempt += 1) {
    const change = ACTIONS[name]!(START, random);
    try {
      if (
        change &&
        applyChange(START, change, {
          now: `${TODAY}T06:00:00Z`,
          today: TODAY,
          newId: random.uuid,
        }) !== START
      )
        return change;
    } catch {
      // Refused, so another is drawn.
    }
  }
  throw new Error(`No ${name} was accepted`);
}

/** One change of every kind that a user can make to the starting shop. */
export const CHANGES: Record<string, Action> = {
  ...Object.fromEntries(
    Object.keys(ACTIONS).map((name) => {
      const change = accepted(name);
      return [name, ({ shop }: AppStores) => shop.apply(change)];
    }),
  ),
  import: ({ wholeShop }) => wholeShop.replaceWith(IMPORTED),
  erase: ({ wholeShop }) => wholeShop.erase(),
};
