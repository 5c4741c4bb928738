import type { Files } from '@/domain/files/files';
import type { Outlets } from '@/domain/papers/outlets';
import type { StoragePlace } from '@/storage/keyValueStore';

export interface DeviceStorage extends StoragePlace {
  /** Resolves once no other copy of the app can write. Calls `onWait` if one can now. */
  claim: (onWait: () => void) => Promise<void>;
}

/** All that the stores need from the device. It is handed over at start-up. */
export interface Services {
  storage: DeviceStorage;
  files: Files;
  outlets: Outlets;
  now: () => Date;
  newId: () => string;
  dial: (phone: string) => Promise<void>;
}
