import { act, screen } from '@testing-library/react-native';

import { flush, renderApp, tap, type } from 'testing/renderApp';
import { SmallShop } from 'testing/smallShop';
import { TestDevice } from 'testing/testDevice';

const mockDrawn: string[] = [];

// Every word on a screen is drawn by one of these, so together they see each redraw.
jest.mock('@/components/Text', () =>
  Object.fromEntries(
    Object.entries<any>(jest.requireActual('@/components/Text')).map(([name, draw]) => [
      name,
      (props: any) => {
        mockDrawn.push([props.children].flat().join('').trim());
        return draw(props);
      },
    ]),
  ),
);

afterEach(() => jest.useRealTimers());

async function drawnBy(label: string, text: string): Promise<string[]> {
  mockDrawn.length = 0;
  await type(label, text);
  return [...mockDrawn].sort();
}

test('a keystroke in a 12-item booking redraws its field and the totals only', async () => {
  const small = new SmallShop();
  small.book({ items: Array.from({ length: 12 }, () => small.item()), services: [] });
  const stores = await new TestDevice().launch();
  await stores.wholeShop.replaceWith(small.shop);
  jest.useFakeTimers();
  await renderApp(stores);
  await tap('Bookings', /^Booking 1,/, 'Book again', /Item 7/);
  // The first change of all also arms the question about leaving.
  await type('Design', 'S');
  await flush();

  expect(await drawnBy('Design', 'Sl')).toEqual(['Design']);
  expect(await drawnBy('Quantity', '3')).toEqual([
    '3 × ₹400 = ₹1,200',
    'Balance',
    'Estimated total',
    'Quantity *',
    '₹5,600',
    '₹5,600',
  ]);
  expect(await drawnBy('Amount received at shop', '6')).toEqual([
    'Amount received at shop',
    'Balance',
    'Estimated total',
    '₹5,594',
    '₹5,600',
  ]);
  expect(screen.getByLabelText('Balance ₹5,594')).toBeOnTheScreen();
});

test('history arrives behind a new booking, and redraws only what waited for it', async () => {
  const small = new SmallShop();
  small.book({}, 'Collected');
  const stores = await new TestDevice().launch();
  await stores.wholeShop.replaceWith(small.shop);
  stores.shop.setState({ shop: { ...small.shop, bookings: [] }, isWhole: false });
  jest.useFakeTimers();
  await renderApp(stores);
  await tap('New booking');
  await type('Customer name or phone', 'asha');
  await tap(/^Asha Rao/, 'Shirt');
  expect(screen.getByRole('button', { name: 'Same as last time' })).toBeDisabled();
  expect(screen.queryByText(/^Owes/)).toBeNull();

  mockDrawn.length = 0;
  act(() => stores.shop.setState({ shop: small.shop, isWhole: true }));
  expect(mockDrawn).toEqual(expect.arrayContaining(['Owes ₹860', 'Shirt × 2, on 10 Mar 2027']));
  const fields = ['Asha Rao', 'Shirt', 'Quantity *', 'Fabric', 'Due date *', 'Estimated total'];
  expect(mockDrawn.filter((text) => fields.includes(text))).toEqual([]);
  expect(screen.getByRole('button', { name: 'Same as last time' })).toBeEnabled();
});
