import { NOTE_PREFIX } from './keys';
import { overwriteSafely, type StoragePlace } from './keyValueStore';
import { seal, unseal } from './seal';

/**
 * Small facts about this device, kept beside the records. They are in no backup, and neither an
 * import nor an erase touches them. They need no turn in the queue of changes.
 */
export interface DeviceNotes {
  /** Undefined if there is no such note or it is damaged. */
  read: <Value>(name: string) => Promise<Value | undefined>;
  /** Undefined removes the note. */
  write: (name: string, value: unknown) => Promise<void>;
}

export function createNotes({ store, digest }: StoragePlace): DeviceNotes {
  return {
    read: async <Value>(name: string) => {
      const [text] = await store.read([NOTE_PREFIX + name]);
      return (await unseal<{ value: Value }>(digest, text ?? undefined))?.value;
    },
    write: async (name, value) => {
      if (value === undefined) return store.remove([NOTE_PREFIX + name]);
      const text = await seal(digest, JSON.stringify({ value }));
      return store.write(NOTE_PREFIX + name, overwriteSafely(text));
    },
  };
}
