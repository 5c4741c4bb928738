import type { KeyValueStore } from '@/storage/keyValueStore';

// Stores that act as AsyncStorage 2.2.0 does on each platform. Each change to the disk is one step
// of a `Run`, which decides whether that step happens.

/** What survives a kill. Android and the browser use only `values`. */
export interface Disk {
  values: Map<string, string>;
  /** iOS: short values, and null for each key whose value is a file in `values`. */
  manifest: Map<string, string | null>;
}

export function copyOfDisk(disk?: Disk): Disk {
  return { values: new Map(disk?.values), manifest: new Map(disk?.manifest) };
}

export type Outcome =
  'works' | 'kill' | 'rejected' | 'rejected, but lands' | 'rejected, lands later';

/** One run of the app, from launch to kill. */
export class Run {
  steps = 0;
  killed = false;
  outcomeOf: (step: number) => Outcome = () => 'works';
  private readonly late = new Map<string, () => void>();

  step(key: string, change: () => void): void {
    const outcome = this.killed ? 'kill' : this.outcomeOf(this.steps++);
    if (outcome === 'kill') this.killed = true;
    if (outcome === 'works' || outcome === 'rejected, but lands') {
      // A rejected write never lands after a later write to its key.
      this.late.delete(key);
      change();
    }
    if (outcome === 'rejected, lands later') this.late.set(key, change);
    if (outcome !== 'works') throw new Error(outcome);
  }

  landLateWrites(): void {
    this.late.forEach((change) => change());
    this.late.clear();
  }
}

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;

export function bytesOn({ values }: Disk): number {
  return [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
}

export function browserStore({ values }: Disk, run: Run): KeyValueStore {
  return {
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (key, value) => run.step(key, () => values.set(key, value)),
    remove: async (keys) => run.step(keys.join(), () => keys.forEach((key) => values.delete(key))),
    keys: async () => [...values.keys()],
  };
}

export function androidStore(disk: Disk, run: Run, cap = Infinity): KeyValueStore {
  const database = browserStore(disk, run);
  return {
    ...database,
    read: async (keys) => {
      const values = await database.read(keys);
      if (values.some((value) => Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values;
    },
    write: async (key, value) => {
      const growth = Buffer.byteLength(value) - Buffer.byteLength(disk.values.get(key) ?? '');
      if (cap < Infinity && bytesOn(disk) + growth > cap)
        throw new Error('database or disk is full');
      await database.write(key, value);
    },
  };
}

export function iosStore(disk: Disk, run: Run): KeyValueStore {
  // The manifest changes in memory first, so a change whose write failed goes out with the next.
  const manifest = new Map(disk.manifest);
  const deleteFile = (key: string) => run.step(key, () => disk.values.delete(key));
  const writeManifest = () =>
    run.step('manifest', () => {
      disk.manifest = new Map(manifest);
    });

  return {
    read: async (keys) =>
      keys.map(
        (key) => (manifest.get(key) === null ? disk.values.get(key) : manifest.get(key)) ?? null,
      ),
    write: async (key, value) => {
      const wasFile = manifest.get(key) === null;
      if (value.length > IOS_INLINE_LIMIT) {
        run.step(key, () => disk.values.set(key, value));
        if (wasFile) return;
        manifest.set(key, null);
      } else {
        if (wasFile) deleteFile(key);
        manifest.set(key, value);
      }
      writeManifest();
    },
    remove: async (keys) => {
      for (const key of keys) {
        if (manifest.get(key) === null) deleteFile(key);
        manifest.delete(key);
      }
      writeManifest();
    },
    keys: async () => [...manifest.keys()],
  };
}

export const BACK_ENDS = [
  ['Android', androidStore],
  ['iOS', iosStore],
  ['a browser', browserStore],
] as const;
