import { saveSettings } from '@/domain/settings/form';
import { COLLECTIONS, type Shop } from '@/domain/shop/shop';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { memoryMarker } from '@/storage/memoryStore';
import { readShop } from '@/storage/readShop';
import type { AppStores } from '@/stores/appStores';

import { START, type Action } from './everyChange';
import {
  androidStore,
  browserStore,
  bytesOn,
  copyOfDisk,
  Run,
  type Disk,
  type Outcome,
} from './phoneStores';
import { seededRandom, type Random } from './random';
import { settle, TestDevice } from './testDevice';

export type Open = (disk: Disk, run: Run, cap?: number) => KeyValueStore;
/** What happens at each step, counted from the one where things first go wrong. */
type Fault = (stepsSince: number, random: Random) => Outcome;

const REJECTIONS: Outcome[] = ['rejected', 'rejected, but lands', 'rejected, lands later'];

const FAULTS: Record<string, Fault> = {
  kill: () => 'kill',
  'one rejection': (since, random) => (since === 0 ? random.pick(REJECTIONS) : 'works'),
  'a late landing, then rejections': (since) =>
    since === 0 ? 'rejected, lands later' : 'rejected',
  'rejections, then a kill': (since, random) =>
    since > 0 && random.chance(0.5) ? 'kill' : random.pick(REJECTIONS),
};

const fingerprint = (shop: Shop) =>
  JSON.stringify([Object.entries(shop.settings).sort(), ...COLLECTIONS.map((name) => shop[name])]);
const OLD = fingerprint(START);

/** A phone with the starting shop on it, which each schedule copies. */
class Phone {
  constructor(
    readonly open: Open,
    readonly disk = copyOfDisk(),
    readonly safetyDisk = copyOfDisk(),
    readonly marker = memoryMarker(),
  ) {}

  copy(): Phone {
    return new Phone(
      this.open,
      copyOfDisk(this.disk),
      copyOfDisk(this.safetyDisk),
      memoryMarker(true),
    );
  }

  launch(run = new Run(), cap?: number): Promise<AppStores> {
    const safetyStore = this.open === androidStore ? browserStore(this.safetyDisk, run) : undefined;
    const device = new TestDevice(this.open(this.disk, run, cap), {
      marker: this.marker,
      safetyStore,
    });
    // Each run makes the same ids, so that a change has one possible result.
    device.newId = seededRandom(this.disk.values.size === 0 ? 5 : 6).uuid;
    return device.launch();
  }
}

interface Schedule {
  outcomeOf: (step: number) => Outcome;
  cap?: number;
  /** Whether the user goes on to save something else before the restart. */
  carriesOn: boolean;
}

/** Says what is wrong after one schedule and a restart, if anything is. */
async function damageAfter(
  phone: Phone,
  action: Action,
  changed: string,
  schedule: Schedule,
): Promise<string | undefined> {
  const run = new Run();
  const stores = await phone.launch(run, schedule.cap);
  const shown = () => fingerprint(stores.shop.getState().shop);
  const confirms = (attempt: Promise<void>) =>
    attempt.then(
      () => true,
      () => false,
    );

  run.steps = 0;
  run.outcomeOf = schedule.outcomeOf;
  const confirmed = await confirms(action(stores));
  await settle();
  if (shown() !== (confirmed ? changed : OLD)) return 'memory and the answer disagree';
  let allowed = confirmed ? [changed] : [OLD, changed];

  if (schedule.carriesOn && !run.killed) {
    run.outcomeOf = () => 'works';
    const rename = saveSettings({
      shopName: 'Renamed',
      currencySymbol: '₹',
      defaultReorderLevel: 1,
    });
    if (await confirms(stores.shop.apply(rename))) allowed = [shown()];
    await settle();
  }
  run.landLateWrites();

  // The safety copy may trail, but it is never a mixture.
  const copy = await readShop(browserStore(phone.safetyDisk, new Run())).catch(
    () => 'broken' as const,
  );
  if (copy === 'broken' || (copy && ![OLD, changed, shown()].includes(fingerprint(copy.shop))))
    return 'the safety copy is damaged';

  const restarted = await phone.launch();
  if (restarted.launch.getState().phase.name !== 'ready') return 'the store cannot be opened';
  return allowed.includes(fingerprint(restarted.shop.getState().shop))
    ? undefined
    : 'the shop is neither old nor new';
}

/** Makes each change with every fault at every step, and lists the damage that a restart finds. */
export async function runSchedules(
  open: Open,
  changes: Record<string, Action>,
): Promise<{ count: number; damage: string[] }> {
  const original = new Phone(open);
  await (await original.launch()).wholeShop.replaceWith(START);
  await settle();
  const random = seededRandom(7);
  const damage: string[] = [];
  let count = 0;

  for (const [name, action] of Object.entries(changes)) {
    const run = new Run();
    const stores = await original.copy().launch(run);
    run.steps = 0;
    await action(stores);
    await settle();
    const changed = fingerprint(stores.shop.getState().shop);

    const schedules = new Map<string, Omit<Schedule, 'carriesOn'>>();
    for (let at = 0; at < run.steps; at += 1) {
      for (const [fault, outcome] of Object.entries(FAULTS)) {
        schedules.set(`${fault} at step ${at}`, {
          outcomeOf: (step) => (step < at ? 'works' : outcome(step - at, random)),
        });
      }
    }
    for (const room of open === androidStore ? [0, 5_000, 60_000, 110_000] : []) {
      schedules.set(`${room} bytes free`, {
        outcomeOf: () => 'works',
        cap: bytesOn(original.disk) + room,
      });
    }
    for (const [title, schedule] of schedules) {
      const found = await damageAfter(original.copy(), action, changed, {
        ...schedule,
        carriesOn: random.chance(0.4),
      });
      if (found) damage.push(`${name}, ${title}: ${found}`);
      count += 1;
    }
  }
  return { count, damage };
}
