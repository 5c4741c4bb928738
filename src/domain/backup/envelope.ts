import { damaged, type JsonReader } from './jsonReader';
import { Refusal } from '../shop/refusal';
import { COLLECTIONS, type Collection } from '../shop/shop';
import { FORMAT, isKnownFormat } from '../upgrades/upgrades';

/** A backup has about a dozen. */
const MOST_KEYS = 50;

/** Is told the parts of a backup, in whatever order the file has them. */
export interface Receiver {
  format: (format: number) => void;
  record: (collection: Collection, candidate: unknown) => void;
  endOfList: (collection: Collection) => void;
}

export interface Heading {
  format: number;
  settings: unknown;
  exportedAt: unknown;
}

function notABackup(): Refusal {
  return new Refusal(
    'This file is not a backup. Look for one with a name that starts with garment-shop',
  );
}

function knownFormat(version: unknown): number {
  if (isKnownFormat(version)) return version;
  if (typeof version === 'number' && version > FORMAT) {
    throw new Refusal('This backup comes from a newer version of the app. Update the app first');
  }
  throw new Refusal('This file is not a backup: it does not say which version of the app made it');
}

function isCollection(key: unknown): key is Collection {
  return COLLECTIONS.some((name) => name === key);
}

/** Reads the file to its end, and leaves the checking of its records to the receiver. */
export async function readEnvelope(json: JsonReader, receiver: Receiver): Promise<Heading> {
  if ((await json.peek()) === undefined) throw new Refusal('This file is empty');
  if (!(await json.take('{'))) throw notABackup();

  const values = new Map<unknown, unknown>();
  await json.each('}', async () => {
    const key = await json.value();
    if (values.size === MOST_KEYS) throw notABackup();
    if (values.has(key) || !(await json.take(':'))) throw damaged();
    if (isCollection(key) && (await json.take('['))) {
      values.set(key, undefined);
      await json.each(']', async () => receiver.record(key, await json.value()));
      receiver.endOfList(key);
    } else {
      values.set(key, await json.value());
      if (key === 'schemaVersion') receiver.format(knownFormat(values.get(key)));
    }
  });
  if ((await json.peek()) !== undefined) throw damaged();

  return {
    format: knownFormat(values.get('schemaVersion')),
    settings: values.get('settings'),
    exportedAt: values.get('exportedAt'),
  };
}
