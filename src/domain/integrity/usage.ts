import { COLLECTIONS, referencesBetween, type Collection } from '../shop/collections';
import type { Collections } from '../shop/shop';

/** Whether any other record refers to this one, which then cannot be deleted by itself. */
export function isInUse(shop: Collections, collection: Collection, id: string): boolean {
  const usesIt = <Name extends Collection>(name: Name): boolean =>
    referencesBetween(name, collection).some(({ idsIn }) =>
      shop[name].some((record) => idsIn(record).includes(id)),
    );
  return COLLECTIONS.some(usesIt);
}
