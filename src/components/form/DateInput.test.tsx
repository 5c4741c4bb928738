import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateInput } from './DateInput';

jest.mock('@expo/vector-icons/Feather', () => 'Feather');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function open(mode: 'date' | 'time', value: string) {
  const onChange = jest.fn();
  render(<DateInput mode={mode} label="Due" value={value} invalid={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button'));
  return onChange;
}

test('Android opens on the stored day, with no minimum, and gives back the local day', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = open('date', '2027-01-12');
  const picker = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  expect(picker.value.getDate()).toBe(12);
  // The older `onChange` would fire on Cancel too.
  expect(Object.keys(picker).sort()).toEqual(['mode', 'onValueChange', 'value']);
  expect(onChange).not.toHaveBeenCalled();

  picker.onValueChange!({} as never, new Date(2027, 0, 15, 0, 0));
  picker.onValueChange!({} as never, new Date(2027, 0, 15, 23, 59));
  expect(onChange.mock.calls).toEqual([['2027-01-15'], ['2027-01-15']]);
});

test('iOS unfolds a picker under the field', () => {
  const onChange = open('time', '09:05');
  expect(screen.getByText('9:05 am')).toBeOnTheScreen();
  fireEvent(
    screen.UNSAFE_getByProps({ display: 'spinner' }),
    'valueChange',
    {},
    new Date(2027, 0, 1, 17, 30),
  );
  expect(onChange.mock.calls).toEqual([['17:30']]);
});

test('iOS takes the value that an empty field opens on', () => {
  expect(open('time', '').mock.calls).toEqual([['12:00']]);
});
