import { File, type Directory } from 'expo-file-system';

import type { KeyValueStore } from '@/storage/keyValueStore';

// A write is not atomic, and a move over an existing file deletes that file first. So a value is
// written as "name.part", renamed to "name.next" once whole, and only then moved onto "name".
// Wherever a kill falls, "name.next" or else "name" holds a whole value.
const PART = '.part';
const NEXT = '.next';

/** A store with one file for each key. */
export function fileStore(directory: Directory): KeyValueStore {
  // Keys hold a colon, which some file systems refuse.
  const fileFor = (key: string, suffix = ''): File =>
    new File(directory, key.replace(':', '_') + suffix);

  async function settle(key: string): Promise<void> {
    const next = fileFor(key, NEXT);
    if (next.exists) await next.move(fileFor(key), { overwrite: true });
  }

  return {
    read: (keys) =>
      Promise.all(
        keys.map(
          (key) => [fileFor(key, NEXT), fileFor(key)].find((file) => file.exists)?.text() ?? null,
        ),
      ),
    write: async (key, value) => {
      directory.create({ idempotent: true });
      await settle(key);
      const part = new File(directory, PART);
      part.write(value);
      await part.move(fileFor(key, NEXT));
      await settle(key);
    },
    remove: async (keys) => {
      const files = keys.flatMap((key) => [fileFor(key), fileFor(key, NEXT)]);
      for (const file of [...files, new File(directory, PART)]) {
        if (file.exists) file.delete();
      }
    },
    keys: async () => {
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      const keys = names
        .filter((name) => name !== PART)
        .map((name) => name.replace(NEXT, '').replace('_', ':'));
      return [...new Set(keys)];
    },
  };
}
