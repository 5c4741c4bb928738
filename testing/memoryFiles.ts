import type { Files, Folders, PickedFile } from '@/domain/files/files';

export function pickedFile(bytes: Uint8Array): PickedFile {
  return {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
}

/** A phone's files in memory. */
export class FileDevice {
  /** What was shared last, and what the next import picks. */
  file: string | undefined;
  cacheClears = 0;
  /** Set before a launch, for a phone that can write to folders. */
  folders: Folders | undefined;

  files(): Files {
    return {
      pick: async (read) =>
        this.file === undefined ? undefined : read(pickedFile(Buffer.from(this.file))),
      share: async (_name, _mediaType, write) => {
        this.file = '';
        await write((text) => (this.file += text));
      },
      folders: this.folders,
      clearCache: () => void (this.cacheClears += 1),
    };
  }
}
