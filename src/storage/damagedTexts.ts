import { DAMAGED_PREFIX } from './keys';
import type { KeyValueStore } from './keyValueStore';

/** Text that could not be used. Someone may yet read a record out of it, so it stays until Erase. */
export interface DamagedTexts {
  hold: (texts: ReadonlyMap<string, string>) => void;
  /** Copies what is held to keys of its own, before a commit lets the originals be removed. */
  setAside: () => Promise<void>;
  erase: () => Promise<void>;
}

export function createDamagedTexts(store: KeyValueStore, newId: () => string): DamagedTexts {
  let waiting = new Map<string, string>();
  return {
    hold: (texts) => {
      waiting = new Map(texts);
    },
    setAside: async () => {
      for (const [key, text] of waiting) {
        await store.write(`${DAMAGED_PREFIX}${key}:${newId()}`, text);
        waiting.delete(key);
      }
    },
    erase: async () => {
      const keys = (await store.keys()).filter((key) => key.startsWith(DAMAGED_PREFIX));
      if (keys.length > 0) await store.remove(keys);
    },
  };
}
