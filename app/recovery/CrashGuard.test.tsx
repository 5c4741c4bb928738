import { screen } from '@testing-library/react-native';

import { imported } from 'testing/reimport';
import { renderApp, tap } from 'testing/renderApp';
import { SmallShop } from 'testing/smallShop';
import { TestDevice } from 'testing/testDevice';

import * as products from '../products/ProductsScreen';

test('a screen that crashes leaves a way to export, to import and to go Home', async () => {
  const device = new TestDevice();
  const stores = await device.launch();
  const { shop } = new SmallShop();
  await stores.wholeShop.replaceWith(shop);
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(products, 'ProductsScreen').mockImplementation(() => {
    throw new TypeError('Asha Rao has no name');
  });
  await renderApp(stores);

  await tap('Products');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await tap('Export data');
  expect(await imported(device.file!)).toEqual(shop);
  await tap('Import data', 'Replace all data', 'Problem log');
  expect(screen.getByText('A screen stopped working')).toBeOnTheScreen();
  expect(screen.queryByText(/Asha Rao/)).toBeNull();
  await tap('Close', 'Go to Home');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
