import { liveIndex, type LiveIndex } from '../indexes/liveIndex';
import {
  COLLECTION_RULES,
  COLLECTIONS,
  forEachCollection,
  referencesBetween,
  type Collection,
} from '../shop/collections';
import type { Collections, RecordOf } from '../shop/shop';

/** For each collection, how many references lead to each of its ids. */
type Uses = Record<Collection, Map<string, number>>;

function indexOfUses<Name extends Collection>(name: Name): LiveIndex<RecordOf[Name], Uses> {
  const { references } = COLLECTION_RULES[name];
  const count = (step: 1 | -1) => (uses: Uses, record: RecordOf[Name]) => {
    references.forEach(({ to, idsIn }) => {
      const counts = uses[to];
      idsIn(record).forEach((id) => counts.set(id, (counts.get(id) ?? 0) + step));
    });
  };
  return liveIndex({
    create: () => forEachCollection(() => new Map<string, number>()),
    add: count(1),
    remove: count(-1),
  });
}

/** What the records of each collection refer to. */
export const USE_INDEXES = forEachCollection(indexOfUses) as {
  [Name in Collection]: LiveIndex<RecordOf[Name], Uses>;
};

/** Whether any other record refers to this one, which then cannot be deleted by itself. */
export function isInUse(shop: Collections, collection: Collection, id: string): boolean {
  const usesIt = <Name extends Collection>(name: Name): boolean =>
    referencesBetween(name, collection).length > 0 &&
    Boolean(USE_INDEXES[name].of(shop[name])[collection].get(id));
  return COLLECTIONS.some(usesIt);
}
