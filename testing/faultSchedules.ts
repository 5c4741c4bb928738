import type { Shop } from '@/domain/shop/shop';
import { memoryMarker } from '@/storage/memoryStore';
import type { AppStores } from '@/stores/appStores';

import type { Action } from './everyChange';
import { fingerprint, phaseOf, Phone, shopOf } from './phone';
import { androidStore, browserStore, bytesOn, copyOfDisk, Run, type Outcome } from './phoneStores';
import { seededRandom, type Random } from './random';
import { settle } from './testDevice';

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

interface Schedule {
  title: string;
  outcomeOf: (step: number) => Outcome;
  cap?: number;
}

export interface Tally {
  count: number;
  damage: string[];
}

function schedulesFor(phone: Phone, steps: number, random: Random): Schedule[] {
  const faults = Array.from({ length: steps }, (_, at) =>
    Object.entries(FAULTS).map(([fault, outcome]) => ({
      title: `${fault} at step ${at}`,
      outcomeOf: (step: number) => (step < at ? 'works' : outcome(step - at, random)),
    })),
  );
  const fullStores = (phone.open === androidStore ? [0, 5_000, 30_000, 70_000] : []).map(
    (room) => ({
      title: `${room} bytes free`,
      outcomeOf: () => 'works' as const,
      cap: bytesOn(phone.disk) + room,
    }),
  );
  return [...faults.flat(), ...fullStores];
}

const confirms = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  );

const rename = ({ shop }: AppStores) =>
  shop.apply(({ settings }) => ({ settings: { ...settings, shopName: 'Renamed' } }));

/** A rebuild may skip a number that an unfinished save had taken. */
const unnumbered = (print: string) => print.replace(/\["nextBookingNumber",\d+\]/, '');

async function shopInSafetyCopy({ safetyDisk }: Phone): Promise<Shop | 'broken' | undefined> {
  if (!safetyDisk.values.has('root')) return undefined;
  const alone = new Phone(browserStore, copyOfDisk(safetyDisk), undefined, memoryMarker(true));
  const stores = await alone.launch();
  return phaseOf(stores).name === 'ready' ? shopOf(stores) : 'broken';
}

/** Says what is wrong after one schedule and a restart, if anything is. */
async function damageAfter(
  phone: Phone,
  action: Action,
  [old, changed]: [string, string],
  schedule: Schedule,
  carriesOn: boolean,
): Promise<string | undefined> {
  const run = new Run();
  const stores = await phone.launch(run, schedule.cap);
  const shown = () => fingerprint(shopOf(stores));

  run.steps = 0;
  run.outcomeOf = schedule.outcomeOf;
  const confirmed = await confirms(action(stores));
  await settle();
  if (shown() !== (confirmed ? changed : old)) return 'memory and the answer disagree';
  let allowed = confirmed ? [changed] : [old, changed];

  if (carriesOn && !run.killed) {
    run.outcomeOf = () => 'works';
    if (await confirms(rename(stores))) allowed = [shown()];
    await settle();
  }
  run.landLateWrites();

  // The safety copy may trail, but it is never a mixture.
  const possible = [old, changed, shown()];
  const copy = await shopInSafetyCopy(phone);
  if (copy === 'broken' || (copy && !possible.includes(fingerprint(copy)))) {
    return 'the safety copy is damaged';
  }

  if (schedule.title.startsWith('kill')) {
    const rootless = phone.copy();
    await rootless.store.remove(['root']);
    const rebuilt = unnumbered(fingerprint(shopOf(await rootless.launchAndKeep())));
    if (!possible.map(unnumbered).includes(rebuilt)) return 'without its root it is a mixture';
  }

  const restarted = await phone.launch();
  if (phaseOf(restarted).name !== 'ready') return 'the store cannot be opened';
  return allowed.includes(fingerprint(shopOf(restarted)))
    ? undefined
    : 'the shop is neither old nor new';
}

/** Makes each change with every fault at every step, and lists the damage that a restart finds. */
export async function runSchedules(
  original: Phone,
  changes: Record<string, Action>,
  mostSteps = Infinity,
): Promise<Tally> {
  const random = seededRandom(7);
  const tally: Tally = { count: 0, damage: [] };

  for (const [name, action] of Object.entries(changes)) {
    const run = new Run();
    const stores = await original.copy().launch(run);
    const old = fingerprint(shopOf(stores));
    run.steps = 0;
    await action(stores);
    await settle();
    const shops: [string, string] = [old, fingerprint(shopOf(stores))];

    for (const schedule of schedulesFor(original, Math.min(run.steps, mostSteps), random)) {
      const found = await damageAfter(original.copy(), action, shops, schedule, random.chance(0.4));
      if (found) tally.damage.push(`${name}, ${schedule.title}: ${found}`);
      tally.count += 1;
    }
  }
  return tally;
}

/** The same faults during a launch that upgrades the store, or that keeps what can be read of it. */
export async function runLaunchSchedules(original: Phone): Promise<Tally> {
  const cleanRun = new Run();
  const clean = await original.copy().launchAndKeep(cleanRun);
  const stateOf = (stores: AppStores) =>
    JSON.stringify([phaseOf(stores), fingerprint(shopOf(stores)), stores.draft.getState().drafts]);
  const tally: Tally = { count: 0, damage: [] };

  for (const { title, outcomeOf, cap } of schedulesFor(original, cleanRun.steps, seededRandom(8))) {
    const phone = original.copy();
    const run = new Run();
    run.outcomeOf = outcomeOf;
    const stores = await phone.launch(run, cap);
    if (phaseOf(stores).name === 'recovery') await confirms(stores.launch.keepWhatCanBeRead());
    else if (stateOf(stores) !== stateOf(clean))
      tally.damage.push(`${title}: it did not open whole`);
    await settle();
    run.landLateWrites();
    if (stateOf(await phone.launchAndKeep()) !== stateOf(clean)) {
      tally.damage.push(`${title}: the next launch differs`);
    }
    tally.count += 1;
  }
  return tally;
}
