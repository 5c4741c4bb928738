import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

const OUTGOING = 'exports';
const INCOMING = 'imports';

/** In a folder of its own, since another app may still be reading an earlier file of this name. */
export function newOutgoingFile(name: string): File {
  const file = new File(Paths.cache, OUTGOING, randomUUID(), name);
  file.create({ intermediates: true });
  return file;
}

/**
 * Reads a file from outside the app piece by piece. Not every provider gives a handle on its files,
 * so the first piece makes a copy, off the UI thread. A file that is refused by its size gets none.
 */
export async function readThroughCopy<Result>(
  source: File,
  read: (nextBytes: (length: number) => Promise<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  const folder = new Directory(Paths.cache, INCOMING);
  const copy = new File(folder, randomUUID());
  let handle: FileHandle | undefined;
  try {
    return await read(async (length) => {
      if (!handle) {
        folder.create({ idempotent: true });
        await source.copy(copy);
        handle = copy.open(FileMode.ReadOnly);
      }
      return handle.readBytes(length);
    });
  } finally {
    handle?.close();
    if (copy.exists) copy.delete();
  }
}

export function clearCache(): void {
  for (const name of [OUTGOING, INCOMING]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
