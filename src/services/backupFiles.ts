import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/domain/files/files';

const EXPORTS_FOLDER = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_FOLDER = 'DocumentPicker';

/** In a folder of its own, since another app may still be reading an earlier file of this name. */
export function newOutgoingFile(name: string): File {
  const file = new File(Paths.cache, EXPORTS_FOLDER, randomUUID(), name);
  file.create({ intermediates: true });
  return file;
}

export const backupFiles: Files = {
  pick: async (read) => {
    // A JSON filter would grey out a backup that came through a chat app as plain bytes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const copy = new File(assets[0].uri);
    const handle = copy.open(FileMode.ReadOnly);
    try {
      return await read({
        size: copy.size,
        read: async (_start, length) => handle.readBytes(length),
      });
    } finally {
      handle.close();
      copy.delete();
    }
  },

  share: async (name, write, mediaType = 'application/json') => {
    const file = newOutgoingFile(name);
    try {
      await write((text) => file.write(text, { append: true }));
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, {
      mimeType: mediaType,
      dialogTitle: name,
    });
    return file.size;
  },

  clearCache: () => {
    for (const name of [EXPORTS_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
