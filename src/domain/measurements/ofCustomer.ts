import { liveIndex } from '../indexes/liveIndex';
import type { MeasurementSet } from '../schema/records';
import type { Shop } from '../shop/shop';
import { compareText } from '../values/text';

export const SETS_BY_CUSTOMER = liveIndex<MeasurementSet, Map<string, Set<MeasurementSet>>>({
  create: () => new Map(),
  add: (byCustomer, set) =>
    byCustomer.set(
      set.customerId,
      (byCustomer.get(set.customerId) ?? new Set<MeasurementSet>()).add(set),
    ),
  remove: (byCustomer, set) => byCustomer.get(set.customerId)?.delete(set),
});

/** Newest first. */
export function setsOfCustomer(shop: Shop, customerId: string): MeasurementSet[] {
  return [...(SETS_BY_CUSTOMER.of(shop.measurementSets).get(customerId) ?? [])].sort(
    (one, other) => compareText(other.takenOn, one.takenOn) || other.sequence - one.sequence,
  );
}
