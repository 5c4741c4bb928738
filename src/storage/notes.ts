import type { KeyValueStore } from './keyValueStore';
import { overwriteSafely } from './root';

const PREFIX = 'note:';

/**
 * Small facts about this device, kept beside the records. They are in no backup, and neither an
 * import nor an erase touches them. They need no turn in the queue of changes.
 */
export interface DeviceNotes {
  /** Undefined if there is no such note or it is not JSON. The caller checks its shape. */
  read: (name: string) => Promise<unknown>;
  /** Undefined removes the note. */
  write: (name: string, value: unknown) => Promise<void>;
}

export function isNoteKey(key: string): boolean {
  return key.startsWith(PREFIX);
}

export function createNotes(store: KeyValueStore): DeviceNotes {
  return {
    read: async (name) => {
      const [text] = await store.read([PREFIX + name]);
      try {
        return JSON.parse(text ?? '');
      } catch {
        return undefined;
      }
    },
    write: (name, value) =>
      value === undefined
        ? store.remove([PREFIX + name])
        : store.write(PREFIX + name, overwriteSafely(JSON.stringify(value))),
  };
}
