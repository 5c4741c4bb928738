import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '@/domain/files/files';

import { clearCache, readThroughCopy, newOutgoingFile } from './backupCache';
import { backupFolders } from './backupFolders';

/** Leaves room for the next few saves. */
const SPARE_BYTES = 1024 * 1024;
const MOST_BYTES_PER_CHARACTER = 3;

function append(file: File, text: string): void {
  // On iOS a write to a full disk can raise an exception that nothing catches.
  if (Paths.availableDiskSpace < text.length * MOST_BYTES_PER_CHARACTER + SPARE_BYTES) {
    throw new Error('The disk is full');
  }
  file.write(text, { append: true });
}

export const backupFiles: Files = {
  pick: async (read) => {
    // A JSON filter would grey out a backup that came through a chat app as plain bytes. The
    // picker's own copy would hold up Android's UI thread, however large the file.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets?.[0]) return undefined;
    const { uri, size } = assets[0];
    const picked = new File(uri);
    try {
      return await readThroughCopy(picked, (nextBytes) =>
        read({ size: size ?? 0, read: (_start, length) => nextBytes(length) }),
      );
    } finally {
      // iOS always hands over a copy, which would outlive Erase. Android gives the user's own file.
      if (Platform.OS === 'ios' && picked.exists) picked.delete();
    }
  },

  share: async (name, mediaType, write) => {
    const file = newOutgoingFile(name);
    try {
      await write((text) => append(file, text));
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
  },

  folders: Platform.OS === 'android' ? backupFolders : undefined,
  clearCache,
};
