import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import type { Folders, WriteText } from '@/domain/files/files';

import { readThroughCopy } from './backupCache';

/** Each write asks another process about the file several times, so small pieces are gathered. */
const CHARACTERS_PER_WRITE = 512 * 1024;

interface Written {
  length: number;
  fingerprint: Promise<string>;
}

async function fingerprintOf(bytes: Uint8Array): Promise<string> {
  const sum = await digest(CryptoDigestAlgorithm.SHA1, bytes as Uint8Array<ArrayBuffer>);
  return new Uint8Array(sum).join();
}

async function writeTo(file: File, write: WriteText): Promise<Written[]> {
  const written: Written[] = [];
  let gathered = '';
  function flush(): void {
    const bytes = new TextEncoder().encode(gathered);
    gathered = '';
    file.write(bytes, { append: true });
    written.push({ length: bytes.length, fingerprint: fingerprintOf(bytes) });
  }
  await write((text) => {
    if (gathered.length >= CHARACTERS_PER_WRITE) flush();
    gathered += text;
  });
  flush();
  return written;
}

function isCancellation(error: unknown): boolean {
  return Object(error).code === 'ERR_PICKER_CANCELLED';
}

/** Android's Storage Access Framework. Its picker is the grant, so no permission is asked for. */
export const backupFolders: Folders = {
  choose: async () => {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      // A folder at the top of a volume is named like "primary:Documents".
      return { uri, name: name.replace(/^[^:]*:(?=.)/, '') };
    } catch (error) {
      if (isCancellation(error)) return undefined;
      throw error;
    }
  },

  isReachable: ({ uri }) => new Directory(uri).exists,

  create: ({ uri }, name, mediaType) => new Directory(uri).createFile(name, mediaType).uri,

  fill: async (uri, write, onReadingBack) => {
    const file = new File(uri);
    const written = await writeTo(file, write);
    await readThroughCopy(file, async (nextBytes) => {
      for (const [place, { length, fingerprint }] of written.entries()) {
        await onReadingBack(place / written.length);
        if ((await fingerprintOf(await nextBytes(length))) !== (await fingerprint)) {
          throw new Error('The file did not read back as it was written');
        }
      }
    });
  },

  remove: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
