import { createHash } from 'node:crypto';

import type { KeyValueStore, StoragePlace } from '@/storage/keyValueStore';
import { memoryMarker, memoryStore } from '@/storage/memoryStore';
import { createAppStores, type AppStores } from '@/stores/appStores';
import type { Services } from '@/stores/services';

import { FileDevice } from './memoryFiles';
import { seededRandom } from './random';
import { TODAY } from './smallShop';

export const noProgress = async (): Promise<void> => undefined;

/** Lets everything that is waiting on an in-memory store finish. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export const digest = async (text: string) => createHash('sha256').update(text).digest('hex');

// Shared, so that no two launches in one test make the same id.
const { uuid } = seededRandom(99);

/** A phone's services in memory. Each `launch` is a new run of the app on the same storage. */
export class TestDevice<
  Store extends KeyValueStore = ReturnType<typeof memoryStore>,
> extends FileDevice {
  readonly place: StoragePlace;
  newId = uuid;
  dialled: string[] = [];

  constructor(
    readonly store = memoryStore() as unknown as Store,
    place: Partial<StoragePlace> = {},
  ) {
    super();
    this.place = { store, marker: memoryMarker(), digest, ...place };
  }

  services(): Services {
    return {
      storage: { ...this.place, claim: async () => undefined },
      now: () => new Date(`${TODAY}T12:00`),
      newId: this.newId,
      outlets: { composeSms: async () => undefined, print: async () => undefined },
      dial: async (phone) => void this.dialled.push(phone),
      files: this.files(),
    };
  }

  async launch(): Promise<AppStores> {
    const stores = createAppStores(this.services());
    await stores.start();
    // Damage in history shows in the launch's phase.
    await stores.shop.whenWhole().catch(() => undefined);
    await settle();
    return stores;
  }
}
