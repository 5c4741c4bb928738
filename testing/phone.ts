import { COLLECTIONS, type Shop } from '@/domain/shop/shop';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { memoryMarker } from '@/storage/memoryStore';
import type { AppStores } from '@/stores/appStores';

import { androidStore, browserStore, copyOfDisk, Run, type Disk } from './phoneStores';
import { seededRandom } from './random';
import { settle, TestDevice } from './testDevice';

export type Open = (disk: Disk, run: Run, cap?: number) => KeyValueStore;

export const fingerprint = (shop: Shop) =>
  JSON.stringify([
    Object.entries(shop.settings)
      .filter(([, value]) => value !== undefined)
      .sort(),
    ...COLLECTIONS.map((name) => shop[name]),
  ]);

export const phaseOf = ({ launch }: AppStores) => launch.getState().phase;
export const shopOf = ({ shop }: AppStores) => shop.getState().shop;

/** A phone's disks, which outlive each run of the app. Only Android has a safety copy. */
export class Phone {
  private launches = 0;

  constructor(
    readonly open: Open,
    readonly disk = copyOfDisk(),
    readonly safetyDisk = copyOfDisk(),
    readonly marker = memoryMarker(),
  ) {}

  static async holding(open: Open, shop: Shop): Promise<Phone> {
    const phone = new Phone(open);
    await (await phone.launch()).wholeShop.replaceWith(shop);
    await settle();
    return phone;
  }

  /** As another version of the app left it. */
  static async storing(open: Open, values: Map<string, string>): Promise<Phone> {
    const phone = new Phone(open, undefined, undefined, memoryMarker(true));
    const { store } = phone;
    for (const [key, value] of values) {
      await store.write(key, value);
      if (!/^(draft:|schemaVersion)/.test(key)) await phone.safetyStore?.write(key, value);
    }
    return phone;
  }

  /** For looking at the disk, or damaging it, between runs. */
  get store(): KeyValueStore {
    return this.open(this.disk, new Run());
  }

  get safetyStore(): KeyValueStore | undefined {
    return this.open === androidStore ? browserStore(this.safetyDisk, new Run()) : undefined;
  }

  copy(): Phone {
    const copy = new Phone(
      this.open,
      copyOfDisk(this.disk),
      copyOfDisk(this.safetyDisk),
      memoryMarker(true),
    );
    copy.launches = this.launches;
    return copy;
  }

  launch(run = new Run(), cap?: number): Promise<AppStores> {
    const safetyStore = this.safetyStore && browserStore(this.safetyDisk, run);
    const device = new TestDevice(this.open(this.disk, run, cap), {
      marker: this.marker,
      safetyStore,
    });
    // Copies of a phone make the same ids, so that a change has one possible result.
    device.newId = seededRandom(1_000 + this.launches++).uuid;
    return device.launch();
  }

  /** Launches, and answers a recovery screen with "Keep what can be read". */
  async launchAndKeep(run?: Run): Promise<AppStores> {
    const stores = await this.launch(run);
    const phase = phaseOf(stores);
    if (phase.name === 'recovery' && phase.damage?.kept) await stores.launch.keepWhatCanBeRead();
    await settle();
    return stores;
  }
}
