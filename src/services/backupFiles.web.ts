import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/domain/files/files';

/** The browser reads a download from its address after the click, so the address is kept a while. */
let lastDownload: string | undefined;

function clearCache(): void {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
}

export const backupFiles: Files = {
  pick: async (read) => {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return undefined;
    URL.revokeObjectURL(asset.uri);
    const { file } = asset;
    return read({
      size: file.size,
      read: async (start, length) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    });
  },

  share: async (name, mediaType, write) => {
    const pieces: string[] = [];
    await write((text) => pieces.push(text));
    const file = new Blob(pieces, { type: mediaType });
    clearCache();
    lastDownload = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  clearCache,
};
