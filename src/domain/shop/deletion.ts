import { COLLECTIONS, referencesBetween, type Collection } from './collections';
import type { Change, Collections } from './shop';
import { withoutRecord } from '../arrays/edit';

/** A stock entry has its own deletion, since its product's level must follow and hold. */
export type PlainlyDeleted = Exclude<Collection, 'stockEntries'>;

function withoutOwned<Name extends Collection>(
  shop: Collections,
  name: Name,
  owner: { collection: Collection; id: string },
): Partial<Collections> {
  const link = referencesBetween(name, owner.collection).find(({ isOwner }) => isOwner);
  const kept = link && shop[name].filter((record) => !link.idsIn(record).includes(owner.id));
  return kept && kept.length < shop[name].length ? { [name]: kept } : {};
}

/** Takes along what the record owns. `applyChange` refuses while any other record refers to it. */
export function deleteRecord(collection: PlainlyDeleted, id: string): Change {
  return (shop) =>
    Object.assign(
      { [collection]: withoutRecord<{ id: string }>(shop[collection], id) },
      ...COLLECTIONS.map((name) => withoutOwned(shop, name, { collection, id })),
    );
}
