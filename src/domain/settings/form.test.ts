import { SmallShop } from 'testing/smallShop';

import { saveSettings, settingsFormSchema, settingsValues } from './form';

const typed = (edit: object) =>
  settingsFormSchema.safeParse({ ...settingsValues(new SmallShop().shop.settings), ...edit });

test.each(['1', 'Rs2', '५'])('%s is refused as the currency symbol', (currencySymbol) => {
  expect(typed({ currencySymbol }).error?.issues[0]?.message).toContain('cannot hold a digit');
});

test('a shop that already has a digit as its symbol still takes bookings', () => {
  const small = new SmallShop();
  small.apply(saveSettings({ currencySymbol: '1' }));
  expect(small.book().number).toBe(1);
});

test('the shop phone is optional, and saved clean', () => {
  expect(typed({}).data).toMatchObject({ shopPhone: undefined, lengthUnit: 'in' });
  expect(typed({ shopPhone: '022 2345-6789' }).data?.shopPhone).toBe('02223456789');
});
