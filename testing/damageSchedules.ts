import { COLLECTIONS, type Shop } from '@/domain/shop/shop';
import type { KeyValueStore } from '@/storage/keyValueStore';

import type { Tally } from './faultSchedules';
import { fingerprint, phaseOf, shopOf, type Phone } from './phone';
import { seededRandom, type Random } from './random';
import { reimported } from './reimport';

type Harm = (text: string, random: Random) => string | undefined;

const HARMS: Record<string, Harm> = {
  change: (text, random) => {
    const at = random.below(text.trimEnd().length);
    return text.slice(0, at) + (text[at] === '7' ? '3' : '7') + text.slice(at + 1);
  },
  cut: (text, random) => text.slice(0, random.below(text.trimEnd().length)),
  drop: () => undefined,
};

interface Blow {
  key: string;
  inCopy: boolean;
  harm: string;
}

type Stored = { id: string; name?: string; note?: string };

const isPageKey = (key: string) => COLLECTIONS.some((name) => key.startsWith(`${name}:`));
const everyRecord = (shop: Shop): Stored[] => COLLECTIONS.flatMap<Stored>((name) => shop[name]);
const isStandIn = ({ name, note }: Stored) => /^(Lost |Stands in)/.test(name ?? note ?? '');
const textOf = (record: Stored) => JSON.stringify(record);

async function valuesIn(store: KeyValueStore): Promise<Map<string, string>> {
  const keys = await store.keys();
  const values = await store.read(keys);
  return new Map(keys.map((key, position) => [key, values[position]!]));
}

interface Before {
  shop: Shop;
  values: Map<string, string>;
  /** Format 1 cannot notice every change, so it is held only to what survives. */
  hasChecksums: boolean;
}

async function damageAfter(
  phone: Phone,
  before: Before,
  blows: Blow[],
  random: Random,
): Promise<string | undefined> {
  const harmed = new Map<string, string | undefined>();
  for (const { key, inCopy, harm } of blows) {
    const store = inCopy ? phone.safetyStore! : phone.store;
    const text = HARMS[harm]!(before.values.get(key)!, random);
    await (text === undefined ? store.remove([key]) : store.write(key, text));
    if (!inCopy) harmed.set(key, text);
  }
  const isLost = (key: string) =>
    harmed.has(key) &&
    (!phone.safetyStore ||
      !before.hasChecksums ||
      blows.some((blow) => blow.inCopy && blow.key === key));
  const lostKeys = [...before.values.keys()].filter((key) => isPageKey(key) && isLost(key));

  const first = await phone.launch();
  const wasAsked = phaseOf(first).name === 'recovery';
  if (wasAsked) await first.launch.keepWhatCanBeRead();
  const stores = await phone.launch();
  if (phaseOf(stores).name !== 'ready') return 'the store cannot be opened';
  const shop = shopOf(stores);

  const kept = new Map(everyRecord(shop).map((record) => [record.id, record]));
  const originals = new Map(everyRecord(before.shop).map((record) => [record.id, textOf(record)]));
  for (const [key, text] of before.values) {
    if (!isPageKey(key) || isLost(key)) continue;
    const page = JSON.parse(text);
    for (const { id } of (page.records ?? page) as Stored[]) {
      const record = kept.get(id);
      if (!record || isStandIn(record)) return 'an intact record is lost';
    }
  }
  if (wasAsked) await reimported(shop);
  if (!before.hasChecksums) return undefined;

  if (!wasAsked && fingerprint(shop) !== fingerprint(before.shop)) return 'a loss went unremarked';
  if (
    [...kept.values()].some((each) => !isStandIn(each) && textOf(each) !== originals.get(each.id))
  ) {
    return 'a damaged record passed as true';
  }
  if (shop.settings.nextBookingNumber < before.shop.settings.nextBookingNumber) {
    return 'a number would be issued twice';
  }
  if (wasAsked && lostKeys.length === 0 && !(harmed.has('root') && harmed.has('receipt'))) {
    return 'the user was troubled for nothing';
  }
  const texts = new Set((await valuesIn(phone.store)).values());
  return lostKeys.every((key) => !harmed.get(key) || texts.has(harmed.get(key)!))
    ? undefined
    : 'the damaged text was not kept';
}

/** Harms each value in each way, then each pair of values, and lists what a salvage gets wrong. */
export async function runDamageSchedules(original: Phone): Promise<Tally> {
  const values = await valuesIn(original.store);
  const shop = shopOf(await original.copy().launch());
  const before = { shop, values, hasChecksums: values.has('receipt') };
  const random = seededRandom(9);
  const harms = Object.keys(HARMS);

  const own = [...values.keys()].map((key) => ({ key, inCopy: false }));
  const copied = ((await original.safetyStore?.keys()) ?? []).map((key) => ({ key, inCopy: true }));
  const pairs = [
    ...own.flatMap((first, position) => own.slice(position + 1).map((second) => [first, second])),
    ...copied.flatMap((second) =>
      own
        .filter(({ key }) => [key, second.key].includes('root') || key === second.key)
        .map((first) => [first, second]),
    ),
  ];
  const schedules = [
    ...[...own, ...copied].flatMap((value) => harms.map((harm) => [{ ...value, harm }])),
    ...pairs.map((pair) => pair.map((value) => ({ ...value, harm: random.pick(harms) }))),
  ];

  const damage: string[] = [];
  for (const blows of schedules) {
    const found = await damageAfter(original.copy(), before, blows, random).catch(String);
    const title = blows.map(
      ({ harm, key, inCopy }) => `${harm} ${key}${inCopy ? ' in the copy' : ''}`,
    );
    if (found) damage.push(`${title.join(' and ')}: ${found}`);
  }
  return { count: schedules.length, damage };
}
