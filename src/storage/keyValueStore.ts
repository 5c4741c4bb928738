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
  /** A second store for the safety copy, where the first one can delete itself. */
  safetyStore?: KeyValueStore;
}
