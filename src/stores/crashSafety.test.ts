import { applyChange } from '@/domain/integrity/applyChange';
import { saveSettings } from '@/domain/settings';
import { COLLECTIONS, type Change, type Shop } from '@/domain/shop';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { memoryMarker } from '@/storage/memoryStore';
import { readShop } from '@/storage/readShop';
import { generateShop } from 'testing/generateShop';
import {
  androidStore,
  browserStore,
  bytesOn,
  copyOfDisk,
  iosStore,
  Run,
  type Disk,
  type Outcome,
} from 'testing/phoneStores';
import { seededRandom, type Random } from 'testing/random';
import { ACTIONS } from 'testing/randomAction';
import { TODAY } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

import type { AppStores } from './appStores';

type Open = (disk: Disk, run: Run, cap?: number) => KeyValueStore;
type Action = (stores: AppStores) => Promise<void>;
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

/** Two pages of bookings, and one of each record that nothing uses, so that it can be deleted. */
function startingShop(): Shop {
  const shop = generateShop(70, 1, TODAY);
  const { uuid } = seededRandom(2);
  const withSpare = <Entry>(list: readonly Entry[]) => [...list, { ...list[0]!, id: uuid() }];
  const { customers, garmentTypes, stitchingPackages, extraServices } = shop;
  return {
    ...shop,
    customers: withSpare(customers),
    garmentTypes: withSpare(garmentTypes),
    stitchingPackages: withSpare(stitchingPackages),
    extraServices: withSpare(extraServices),
  };
}

const START = startingShop();
const IMPORTED = generateShop(75, 3, TODAY);

/** The first random form of this action that the rules accept. */
function accepted(name: string): Change {
  const random = seededRandom(4);
  for (let attempt = 0; attempt < 500; attempt += 1) {
    const change = ACTIONS[name]!(START, random);
    try {
      if (
        change &&
        applyChange(START, change, {
          now: `${TODAY}T06:00:00Z`,
          today: TODAY,
          newId: random.uuid,
        }) !== START
      )
        return change;
    } catch {
      // Refused, so another is drawn.
    }
  }
  throw new Error(`No ${name} was accepted`);
}

const CHANGES: Record<string, Action> = {
  ...Object.fromEntries(
    Object.keys(ACTIONS).map((name) => {
      const change = accepted(name);
      return [name, ({ shop }: AppStores) => shop.apply(change)];
    }),
  ),
  import: ({ wholeShop }) => wholeShop.replaceWith(IMPORTED),
  erase: ({ wholeShop }) => wholeShop.erase(),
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

async function runSchedules(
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

test.each([
  ['Android', androidStore, 700],
  ['iOS', iosStore, 500],
  ['a browser', browserStore, 300],
])(
  'on %s, no kill or failure at any step of any change leaves a damaged shop',
  async (_platform, open, least) => {
    const { count, damage } = await runSchedules(open, CHANGES);
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThanOrEqual(least);
  },
);

test('the schedules catch a commit that writes its root before its pages', async () => {
  const rootFirst: Open = (disk, run) => {
    const store = browserStore(disk, run);
    const held: [string, string][] = [];
    return {
      ...store,
      write: async (key, value) => {
        if (key.includes(':')) return void held.push([key, value]);
        await store.write(key, value);
        for (const page of held.splice(0)) await store.write(...page);
      },
    };
  };
  const { damage } = await runSchedules(rootFirst, { book: CHANGES.book! });
  expect(damage).toContain('book, kill at step 1: the store cannot be opened');
});

test.each([
  ['Android', androidStore],
  ['iOS', iosStore],
])('on %s, a first launch killed at any step is still a first launch', async (_platform, open) => {
  for (let at = 0; at < 10; at += 1) {
    const disk = copyOfDisk();
    const run = new Run();
    run.outcomeOf = (step) => (step === at ? 'kill' : 'works');
    const marker = memoryMarker();
    await new TestDevice(open(disk, run), { marker }).launch();
    const { launch, shop } = await new TestDevice(open(disk, new Run()), { marker }).launch();
    expect([launch.getState().phase.name, shop.getState().shop.garmentTypes.length]).toEqual([
      'ready',
      5,
    ]);
  }
});

test('Try again after a failed import does not remove pages that a late root then needs', async () => {
  const disk = copyOfDisk();
  const run = new Run();
  const device = new TestDevice(browserStore(disk, run));
  const stores = await device.launch();
  const write = device.store.write;
  jest.spyOn(device.store, 'write').mockImplementation((key, value) => {
    run.outcomeOf = () =>
      key !== 'root'
        ? 'works'
        : value.includes('Sample Tailors')
          ? 'rejected, lands later'
          : 'rejected';
    return write(key, value);
  });
  await expect(stores.wholeShop.replaceWith(IMPORTED)).rejects.toThrow('Could not save');
  jest.restoreAllMocks();
  run.outcomeOf = () => 'works';
  await stores.launch.open();
  await settle();
  run.landLateWrites();
  expect((await device.launch()).launch.getState().phase.name).toBe('ready');
});
