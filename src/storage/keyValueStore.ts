import type { Digest } from './seal';

/** The part of AsyncStorage that the repository uses. Only a single key's write is atomic. */
export interface KeyValueStore {
  /** One answer for each key, in order, with null where there is no value. */
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  keys: () => Promise<readonly string[]>;
}

/** Kept outside the store, to tell a store that was never used from one that was wiped. */
export interface UseMarker {
  isSet: () => boolean;
  set: () => void;
}

export interface StoragePlace {
  store: KeyValueStore;
  marker: UseMarker;
  digest: Digest;
  /** A second store for the safety copy, where the first one can delete itself. */
  safetyStore?: KeyValueStore;
}

/** iOS loses a key if it is killed while the value shrinks to 1,024 characters or fewer. */
export function overwriteSafely(json: string): string {
  return json.padEnd(1_100);
}

/** Undefined for each value that is absent or cannot be read, so that one does not hide the rest. */
export async function readWhatCanBe(
  store: KeyValueStore | undefined,
  keys: readonly string[],
): Promise<(string | undefined)[]> {
  try {
    return store ? (await store.read(keys)).map((text) => text ?? undefined) : [];
  } catch {
    if (keys.length === 1) return [undefined];
    return Promise.all(keys.map(async (key) => (await readWhatCanBe(store, [key]))[0]));
  }
}
