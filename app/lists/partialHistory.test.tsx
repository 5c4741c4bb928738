import { act, screen } from '@testing-library/react-native';

import { renderApp, tap, type } from 'testing/renderApp';
import { SmallShop } from 'testing/smallShop';
import { TestDevice } from 'testing/testDevice';

const WAITING = 'Reading your older bookings…';

/** The app on one open booking, with a way to bring in the collected one behind it. */
async function justLaunched(): Promise<() => void> {
  const small = new SmallShop();
  small.book({}, 'Collected');
  const open = small.book();
  const stores = await new TestDevice().launch();
  await stores.shop.replace(small.shop);
  jest.useFakeTimers();
  await renderApp(stores);
  act(() => stores.shop.setState({ shop: { ...small.shop, bookings: [open] }, isWhole: false }));
  return () => act(() => stores.shop.setState({ shop: small.shop, isWhole: true }));
}

afterEach(() => jest.useRealTimers());

test('Bookings lists active work at once, and holds a search back until history is in', async () => {
  const bringHistory = await justLaunched();
  await tap('Bookings');
  expect(screen.getByText('Active · 1 booking')).toBeTruthy();
  await type('Search bookings', 'asha');
  expect(screen.getByText(WAITING)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Booking 2,/ })).toBeNull();
  bringHistory();
  expect(screen.getByText('All · 2 bookings')).toBeTruthy();
});

test('the register counts active pieces at once, and all of them once history is in', async () => {
  const bringHistory = await justLaunched();
  await tap('Garments');
  expect(screen.getByText('Active · 2 pieces')).toBeTruthy();
  await tap('All');
  expect(screen.getByText(WAITING)).toBeTruthy();
  bringHistory();
  expect(screen.getByText('All · 4 pieces')).toBeTruthy();
});
