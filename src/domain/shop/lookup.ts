import { COLLECTION_RULES, forEachCollection } from './collections';
import { Refusal } from './refusal';
import type { Collection, Collections, RecordOf } from './shop';
import { liveIndex, type LiveIndex } from '../indexes/liveIndex';

type IdIndex<Entry> = LiveIndex<Entry, Map<string, Entry>>;

function idIndex<Entry extends { id: string }>(): IdIndex<Entry> {
  return liveIndex({
    create: () => new Map<string, Entry>(),
    add: (byId, record: Entry) => byId.set(record.id, record),
    remove: (byId, record) => byId.delete(record.id),
  });
}

export const ID_INDEXES = forEachCollection(idIndex) as unknown as {
  [Name in Collection]: IdIndex<RecordOf[Name]>;
};

export function findRecord<Name extends Collection>(
  shop: Collections,
  collection: Name,
  id: string | undefined,
): RecordOf[Name] | undefined {
  return id ? ID_INDEXES[collection].of(shop[collection]).get(id) : undefined;
}

/** For a record that must be there, such as the one being changed or a booking's customer. */
export function requireRecord<Name extends Collection>(
  shop: Collections,
  collection: Name,
  id: string,
): RecordOf[Name] {
  const record = findRecord(shop, collection, id);
  if (!record) throw new Refusal(`That ${COLLECTION_RULES[collection].noun} has been deleted`);
  return record;
}
