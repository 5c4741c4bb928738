import { act, screen } from '@testing-library/react-native';

import { flush, renderApp, tap } from 'testing/renderApp';
import { SmallShop } from 'testing/smallShop';
import { TestDevice } from 'testing/testDevice';

/** Opens the app on a shop where ₹560 is owed on a collected booking, and holds its history back. */
async function openWithoutHistory() {
  const small = new SmallShop();
  small.book({ amount: '300' }, 'Collected');
  const active = small.book({ amount: '100' });
  const stores = await new TestDevice().launch();
  stores.shop.setState({ shop: { ...small.shop, bookings: [active] }, isWhole: false });
  jest.useFakeTimers();
  await renderApp(stores);
  return async function letHistoryIn() {
    act(() => stores.shop.setState({ shop: small.shop, isWhole: true }));
    await flush();
  };
}

const button = (name: string | RegExp) => screen.getByRole('button', { name });

afterEach(() => jest.useRealTimers());

test('Home shows no money until history is in', async () => {
  const letHistoryIn = await openWithoutHistory();
  expect(screen.queryByText(/₹/)).toBeNull();
  await letHistoryIn();
  expect(button('Received at shop today ₹400')).toBeOnTheScreen();
  expect(button('Owed on clothes handed over ₹560')).toBeOnTheScreen();
});

test('Customers lists names at once, and figures and dues only with history', async () => {
  const letHistoryIn = await openWithoutHistory();
  await tap('Customers');
  expect(button('Asha Rao, 9000054321')).toBeOnTheScreen();
  await tap('Owing');
  expect(screen.getByText('Adding up what is owed…')).toBeOnTheScreen();
  await letHistoryIn();
  expect(screen.getByLabelText('Outstanding ₹1,320')).toBeOnTheScreen();
  await tap('All');
  expect(button('Asha Rao, 9000054321, 2 bookings, Outstanding ₹1,320')).toBeOnTheScreen();
});
