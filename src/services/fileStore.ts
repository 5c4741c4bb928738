import { File, Paths, type Directory } from 'expo-file-system';

import type { KeyValueStore } from '@/storage/keyValueStore';

// A write is not atomic, and a move over an existing file deletes that file first. So a value is
// written as "name.part", renamed to "name.next" once whole, and only then moved onto "name".
// Wherever a kill falls, "name.next" or else "name" holds a whole value.
const PART = '.part';
const NEXT = '.next';

/** Room to spare, since on iOS a write to a full disk can crash the app instead of failing. */
const SPARE_BYTES = 1024 * 1024;
const MOST_BYTES_PER_CHARACTER = 3;

/** A store with one file for each key. */
export function fileStore(directory: Directory): KeyValueStore {
  // Keys hold a colon, which some file systems refuse.
  const fileFor = (key: string, suffix = ''): File =>
    new File(directory, key.replace(':', '_') + suffix);

  // Listing a folder builds a native object for each file, so it is done once.
  let listing: Set<string> | undefined;

  function list(): Set<string> {
    const names = directory.exists ? directory.list().map(({ name }) => name) : [];
    const whole = names.filter((name) => name !== PART);
    return new Set(whole.map((name) => name.replace(NEXT, '').replace('_', ':')));
  }

  /** A change that fails midway leaves the folder in a state that only a new listing shows. */
  async function changing(change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      listing = undefined;
      throw error;
    }
  }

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
    write: (key, value) =>
      changing(async () => {
        if (Paths.availableDiskSpace < value.length * MOST_BYTES_PER_CHARACTER + SPARE_BYTES) {
          throw new Error('The disk is full');
        }
        directory.create({ idempotent: true });
        await settle(key);
        const part = new File(directory, PART);
        part.write(value);
        if ((await part.text()) !== value)
          throw new Error('The file differs from what was written');
        await part.move(fileFor(key, NEXT));
        await settle(key);
        listing?.add(key);
      }),
    remove: (keys) =>
      changing(async () => {
        const files = keys.flatMap((key) => [fileFor(key), fileFor(key, NEXT)]);
        for (const file of [...files, new File(directory, PART)]) {
          if (file.exists) file.delete();
        }
        for (const key of keys) listing?.delete(key);
      }),
    keys: async () => [...(listing ??= list())],
  };
}
