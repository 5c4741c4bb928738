import type { PickedFile } from '@/domain/backup/text';
import type { StoragePlace } from '@/storage/keyValueStore';

export interface BackupFiles {
  /** Has `read` take the text from the file that the user chooses. Undefined if they cancel. */
  pick: (read: (file: PickedFile) => Promise<string>) => Promise<string | undefined>;
  /** Has `write` fill a new file, offers the file to the user, and gives its size in bytes. */
  share: (
    name: string,
    write: (append: (text: string) => void) => Promise<void>,
  ) => Promise<number>;
  /** Deletes the copies that picking and sharing leave behind. */
  clearCache: () => void;
}

export interface DeviceStorage extends StoragePlace {
  /** Resolves once no other copy of the app can write. Calls `onWait` if one can now. */
  claim: (onWait: () => void) => Promise<void>;
}

/** All that the stores need from the device. It is handed over at start-up. */
export interface Services {
  storage: DeviceStorage;
  files: BackupFiles;
  now: () => Date;
  newId: () => string;
  dial: (phone: string) => Promise<void>;
}
