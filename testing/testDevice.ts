import type { PickedFile } from '@/domain/backup/text';
import type { KeyValueStore, StoragePlace } from '@/storage/keyValueStore';
import { memoryMarker, memoryStore } from '@/storage/memoryStore';
import { createAppStores, type AppStores } from '@/stores/appStores';
import type { Services } from '@/stores/services';

import { seededRandom } from './random';
import { TODAY } from './smallShop';

export const noProgress = async (): Promise<void> => undefined;

/** Lets everything that is waiting on an in-memory store finish. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function pickedFile(bytes: Uint8Array): PickedFile {
  return {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
}

// Shared, so that no two launches in one test make the same id.
const { uuid } = seededRandom(99);

/** A phone's services in memory. Each `launch` is a new run of the app on the same storage. */
export class TestDevice<Store extends KeyValueStore = ReturnType<typeof memoryStore>> {
  readonly place: StoragePlace;
  /** What the last export wrote, and what the next import picks. */
  file: string | undefined;
  newId = uuid;
  cacheClears = 0;
  dialled: string[] = [];

  constructor(
    readonly store = memoryStore() as unknown as Store,
    place: Partial<StoragePlace> = {},
  ) {
    this.place = { store, marker: memoryMarker(), ...place };
  }

  services(): Services {
    return {
      storage: { ...this.place, claim: async () => undefined },
      now: () => new Date(`${TODAY}T12:00`),
      newId: this.newId,
      dial: async (phone) => void this.dialled.push(phone),
      files: {
        pick: async (read) =>
          this.file === undefined ? undefined : read(pickedFile(Buffer.from(this.file))),
        share: async (_name, write) => {
          this.file = '';
          await write((text) => (this.file += text));
          return Buffer.byteLength(this.file);
        },
        clearCache: () => void (this.cacheClears += 1),
      },
    };
  }

  async launch(): Promise<AppStores> {
    const stores = createAppStores(this.services());
    await stores.start();
    await settle();
    return stores;
  }
}
