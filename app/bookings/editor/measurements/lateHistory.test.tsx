import { act, screen } from '@testing-library/react-native';

import { measure } from 'testing/measuring';
import { renderApp, tap, type } from 'testing/renderApp';
import { SmallShop } from 'testing/smallShop';
import { TestDevice } from 'testing/testDevice';

test('a set that loads after the garment was chosen joins what has been typed', async () => {
  const small = new SmallShop();
  measure(small, { Chest: '40', Neck: '15½' });
  const stores = await new TestDevice().launch();
  stores.shop.setState({ shop: { ...small.shop, measurementSets: [] }, isWhole: false });
  jest.useFakeTimers();
  await renderApp(stores);
  await tap('New booking');
  await type('Customer name or phone', 'asha');
  await tap(/^Asha Rao/, 'Shirt', 'Measurements…');
  await type('Chest', '41');
  await tap('Done');
  expect(screen.queryByLabelText('Neck 15½')).toBeNull();

  await act(async () => stores.shop.setState({ shop: small.shop, isWhole: true }));
  expect(screen.getByLabelText('Chest 41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Neck 15½')).toBeOnTheScreen();
});
