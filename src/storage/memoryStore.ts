import type { KeyValueStore, UseMarker } from './keyValueStore';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  /** Rejects the next write, or the Nth from now. */
  failWrite: (nth?: number) => void;
}

/** The in-memory twin of the device's store, for tests. */
export function memoryStore(values = new Map<string, string>()): MemoryStore {
  let writesUntilFailure = 0;
  return {
    values,
    failWrite: (nth = 1) => {
      writesUntilFailure = nth;
    },
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (key, value) => {
      writesUntilFailure -= 1;
      if (writesUntilFailure === 0) throw new Error('The store is full');
      values.set(key, value);
    },
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async () => [...values.keys()],
  };
}

export function memoryMarker(isSet = false): UseMarker {
  let marked = isSet;
  return {
    isSet: () => marked,
    set: () => {
      marked = true;
    },
  };
}
