import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import type { DeviceStorage } from '@/stores/services';

const NAME = 'garment-shop-records';

/** Holds a Web Lock until this tab closes. A second tab waits for it, and then takes over. */
function claim(onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(NAME, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWait();
        return navigator.locks.request(NAME, hold);
      })
      .catch(reject);
  });
}

async function digest(text: string): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** IndexedDB, because AsyncStorage in a browser is localStorage, which is full at 5 MB. */
export function deviceStorage(): DeviceStorage {
  const database = createStore(NAME, 'records');
  return {
    store: {
      read: async (wanted) =>
        (await getMany<string>([...wanted], database)).map((value) => value ?? null),
      write: (key, value) => set(key, value, database),
      remove: (unwanted) => delMany([...unwanted], database),
      keys: () => keys<string>(database),
    },
    marker: {
      isSet: () => localStorage.getItem(NAME) !== null,
      set: () => localStorage.setItem(NAME, 'in use'),
    },
    digest,
    claim: async (onWait) => {
      await claim(onWait);
      // Otherwise a browser may clear the site's storage when space runs low. It is free to refuse.
      navigator.storage.persist().catch(() => undefined);
    },
  };
}
