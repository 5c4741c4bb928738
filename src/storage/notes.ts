import { NOTE_PREFIX } from './keys';
import { overwriteSafely, type KeyValueStore } from './keyValueStore';
import { parseOrUndefined } from './seal';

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

export function createNotes(store: KeyValueStore): DeviceNotes {
  return {
    read: async (name) => {
      const [text] = await store.read([NOTE_PREFIX + name]);
      return parseOrUndefined(text ?? undefined);
    },
    write: (name, value) =>
      value === undefined
        ? store.remove([NOTE_PREFIX + name])
        : store.write(NOTE_PREFIX + name, overwriteSafely(JSON.stringify(value))),
  };
}
