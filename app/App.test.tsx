import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { deviceServices } from '@/services';
import { createAppStores } from '@/stores/appStores';
import { disk } from 'testing/fakeFileSystem';
import { flush, renderApp, tap, type } from 'testing/renderApp';

// The app as a phone runs it: native components, and the services on AsyncStorage and files.

async function launch() {
  const stores = createAppStores(deviceServices());
  await stores.start();
  await renderApp(stores);
}

async function restart() {
  screen.unmount();
  await launch();
}

async function takeBooking() {
  await tap('New booking');
  await type('Customer name or phone', 'Asha Rao 90000 54321');
  await tap('Shirt', 'New package');
  await type('Name', 'Shirt basic');
  await type('Price', '400');
  await tap('Save package', 'Increase quantity');
  await type('Amount received at shop', '300');
}

beforeEach(async () => {
  jest.useFakeTimers();
  disk.reset();
  await AsyncStorage.clear();
});

afterEach(() => jest.restoreAllMocks());

test('a booking is taken, paid, collected and found again after a restart', async () => {
  await launch();
  await takeBooking();
  expect(screen.getByLabelText('Estimated total ₹800')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance ₹500')).toBeOnTheScreen();

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Save booking');
  expect(screen.getByText('Could not save — storage full or unavailable')).toBeOnTheScreen();

  await tap('Save booking', 'Record payment');
  await type('Amount received at shop', '100');
  await tap(
    'Save payment',
    'Mark in progress',
    'Mark ready',
    'Mark collected',
    '₹400 cash received at shop',
  );

  await restart();
  await tap('Bookings', 'Collected', /^Booking 1, Asha Rao,.* Shirt × 2/);
  expect(screen.getByLabelText('Paid ₹800')).toBeOnTheScreen();
});

test('a dialog that opens under a keyboard that is already up leaves room for it', async () => {
  async function layOut() {
    const event = { persist: () => undefined, nativeEvent: { layout: { y: 0, height: 720 } } };
    for (const space of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      fireEvent(space.children[0] as any, 'layout', event);
    }
    await flush();
  }
  await launch();
  await tap('New booking');
  await layOut();
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 430 } }));
  await tap('New service');
  await layOut();

  const paddings = [];
  for (let view = screen.getByText('Save service').parent; view; view = view.parent) {
    paddings.push(StyleSheet.flatten(view.props.style)?.paddingBottom);
  }
  expect(paddings).toContain(290);
});

test('going back during a slow save closes one screen, not two', async () => {
  await launch();
  await takeBooking();
  await tap('Save booking', 'Edit');
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation()!;
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    return write(key, value);
  });
  await tap('Save booking', 'Back');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByText('Booking details')).toBeOnTheScreen();
});

test('on Android, a database that deleted itself is restored from the safety copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launch();
  await takeBooking();
  await tap('Save booking');
  await flush();
  await AsyncStorage.clear();

  await restart();
  expect(screen.getByText('Your records are missing')).toBeOnTheScreen();
  expect(screen.getByText('1 booking and 1 customer')).toBeOnTheScreen();
  await tap('Keep what can be read');
  expect(screen.getByRole('button', { name: 'Booked: 1' })).toBeOnTheScreen();
});
