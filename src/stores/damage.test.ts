import { Hash } from 'node:crypto';

import { runDamageSchedules } from 'testing/damageSchedules';
import { START } from 'testing/everyChange';
import { runLaunchSchedules } from 'testing/faultSchedules';
import { format1Store } from 'testing/format1Store';
import { Phone } from 'testing/phone';
import { BACK_ENDS, browserStore } from 'testing/phoneStores';

describe.each(BACK_ENDS)('on %s', (_platform, open) => {
  test('damage to any one or two values is noticed, and every intact page survives', async () => {
    const { count, damage } = await runDamageSchedules(await Phone.holding(open, START));
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(80);
  });

  test('a damaged store of format 1 keeps every intact page, and its export imports', async () => {
    const { count, damage } = await runDamageSchedules(await Phone.storing(open, format1Store(30)));
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(80);
  });

  test('no kill or failure while keeping what can be read loses more', async () => {
    const phone = await Phone.holding(open, START);
    const key = (await phone.store.keys()).find((each) => each.startsWith('customers:'))!;
    await phone.store.write(key, 'Garbled');
    await phone.safetyStore?.remove([key]);
    const { count, damage } = await runLaunchSchedules(phone);
    expect(damage).toEqual([]);
    expect(count).toBeGreaterThan(15);
  });
});

test('the schedules catch a checksum that is the same for every text', async () => {
  const blind = jest.spyOn(Hash.prototype, 'digest').mockReturnValue('0'.repeat(64));
  const { damage } = await runDamageSchedules(await Phone.holding(browserStore, START));
  blind.mockRestore();
  expect(damage.filter((line) => line.endsWith('a loss went unremarked'))).not.toEqual([]);
});
