import { bestEffort } from './bestEffort';
import type { KeyValueStore } from './keyValueStore';
import { readShop, type Stored } from './readShop';
import { encodeRoot, pageKeysOf, ROOT_KEY, type Root } from './root';

/** A second store that trails the first by a moment, with the same pages and root. */
export interface SafetyCopy {
  /** Starts to catch up with this root, and returns at once. */
  follow: (root: Root) => void;
  exists: () => Promise<boolean>;
  read: () => Promise<Stored | undefined>;
  /** Drops everything that this root does not list, even if the copy then cannot catch up. */
  keepOnly: (root: Root) => Promise<void>;
}

export function createSafetyCopy(source: KeyValueStore, copy: KeyValueStore): SafetyCopy {
  let latest: Root | undefined;
  let work = Promise.resolve();

  async function removePagesNotIn(root: Root): Promise<void> {
    const wanted = new Set([ROOT_KEY, ...pageKeysOf(root)]);
    await copy.remove((await copy.keys()).filter((key) => !wanted.has(key)));
  }

  async function mirror(root: Root): Promise<void> {
    const present = new Set(await copy.keys());
    for (const key of pageKeysOf(root)) {
      if (present.has(key)) continue;
      const [text] = await source.read([key]);
      // A newer commit has replaced this page, and its own turn follows.
      if (text == null) return;
      await copy.write(key, text);
    }
    await copy.write(ROOT_KEY, encodeRoot(root));
    await removePagesNotIn(root);
  }

  function after(step: () => unknown): Promise<void> {
    work = work.then(() => bestEffort(step));
    return work;
  }

  return {
    follow: (root) => {
      latest = root;
      void after(() => root === latest && mirror(root));
    },
    exists: async () => (await copy.keys()).includes(ROOT_KEY),
    read: () => readShop(copy),
    keepOnly: (root) =>
      after(async () => {
        // The root goes first, so that a kill leaves no copy rather than a broken one.
        await copy.remove([ROOT_KEY]);
        await removePagesNotIn(root);
        await mirror(root);
      }),
  };
}
