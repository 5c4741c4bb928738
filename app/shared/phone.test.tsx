import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, StyleSheet, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { Dialog } from '@/components/Dialog';
import { KeyboardSpace, useIsShort } from '@/components/KeyboardSpace';
import { TextBox } from '@/components/TextBox';
import { StoresContext, useToday } from '@/hooks/useStores';
import type { AppStores } from '@/stores/appStores';

import { frozenOffScreen } from './offScreen';

// What only a phone would show, checked in the props that reach the native views.

jest.mock('@expo/vector-icons/Feather', () => 'Feather');

afterEach(() => jest.restoreAllMocks());

test('on Android a field keeps its suggestions, and the focus changes only its border', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<TextBox label="Name" />);
  const style = () => StyleSheet.flatten(screen.getByLabelText('Name').props.style);
  const before = style();
  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(style().borderColor).not.toBe(before.borderColor);
  expect({ ...style(), borderColor: before.borderColor }).toEqual(before);
  expect(Object.keys(before).filter((key) => /outline|shadow/i.test(key))).toEqual([]);
  expect(screen.getByLabelText('Name').props.autoCorrect).toBeUndefined();
});

test('on iOS a tap into a quantity selects it', () => {
  const setSelection = jest.fn();
  render(
    <TextBox
      label="Quantity"
      value="12"
      selectTextOnFocus
      ref={(box) => void Object.assign(box ?? {}, { setSelection })}
    />,
  );
  fireEvent(screen.getByLabelText('Quantity'), 'focus');
  expect(setSelection).toHaveBeenCalledWith(0, 2);
});

test("on iOS a dialog's inner layer fills its outer one", () => {
  render(
    <PaperProvider>
      <Dialog title="Question">{null}</Dialog>
    </PaperProvider>,
  );
  const style = (id: string) => StyleSheet.flatten(screen.getByTestId(id).props.style);
  expect(style('modal-surface-outer-layer').width).toEqual(expect.any(Number));
  expect(style('modal-surface').maxHeight).toBe('100%');
  expect(style('modal-surface').maxWidth).toBeUndefined();
});

test("the keyboard takes the home bar's room, and Android's Back leaves the field", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const frame = { x: 0, y: 0, width: 360, height: 720 };
  const Room = () => (
    <Text>{`${useIsShort() ? 'short' : 'tall'} ${useSafeAreaInsets().bottom}`}</Text>
  );
  render(
    <SafeAreaProvider
      initialMetrics={{ frame, insets: { top: 24, left: 0, right: 0, bottom: 48 } }}
    >
      <KeyboardSpace>
        <Room />
      </KeyboardSpace>
    </SafeAreaProvider>,
  );
  const endCoordinates = { screenX: 0, screenY: 404, width: 360, height: 316 };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.getByText('short 0')).toBeOnTheScreen();
  expect(dismiss).not.toHaveBeenCalled();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
  expect(screen.getByText('tall 48')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalled();
});

test('the screen under the top one is not drawn for a change, and catches up on return', () => {
  const shop = createStore(() => ({ today: 'Monday' }));
  const drawn = jest.fn();
  function Under() {
    drawn();
    return <Text>{useToday()}</Text>;
  }
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef<{ Top: undefined }>();
  render(
    <StoresContext value={{ shop } as unknown as AppStores}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenLayout={frozenOffScreen}>
          <Stack.Screen name="Under" component={Under} />
          <Stack.Screen name="Top">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </StoresContext>,
  );
  act(() => navigation.navigate('Top'));
  drawn.mockClear();
  act(() => shop.setState({ today: 'Tuesday' }));
  expect(drawn).not.toHaveBeenCalled();

  act(() => navigation.goBack());
  expect(screen.getByText('Tuesday')).toBeOnTheScreen();
  act(() => shop.setState({ today: 'Wednesday' }));
  expect(screen.getByText('Wednesday')).toBeOnTheScreen();
});
