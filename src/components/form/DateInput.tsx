import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dayOf, formatDayWithWeekday, formatTime, momentOf, timeOf } from '@/domain/values/dates';
import { palette } from '@/theme/palette';

import { Icon } from '../Icon';
import { Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { boxStyle } from '../TextBox';
import type { DateInputProps } from './dateInputProps';

const MODES = {
  date: { icon: 'calendar', display: 'inline', show: formatDayWithWeekday, store: dayOf },
  time: { icon: 'clock', display: 'spinner', show: formatTime, store: timeOf },
} as const;

function startingMoment(mode: DateInputProps['mode'], value: string): Date {
  const today = dayOf(new Date());
  return mode === 'date' ? momentOf(value || today) : momentOf(today, value || undefined);
}

/** The system's picker: a dialog on Android, and unfolded under the field on iOS. */
export function DateInput({ mode, label, value, invalid, onChange }: DateInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const { icon, display, show, store } = MODES[mode];
  const shown = value === '' ? 'Not set' : show(value);
  // No minimum date: the picker would move an old booking's date up to it.
  const picker = {
    mode,
    value: startingMoment(mode, value),
    onValueChange: (_event: unknown, moment: Date) => onChange(store(moment)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports only a change, so the value that it opens on has to be taken here.
    if (value === '') onChange(store(picker.value));
    setUnfolded(value === '' || !unfolded);
  }

  return (
    <>
      <Tappable
        label={`${label}, ${shown}`}
        onPress={open}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Row spread>
          <Text as="input" tone={value === '' ? 'softInk' : 'ink'}>
            {shown}
          </Text>
          <Icon name={icon} tone="bronze" />
        </Row>
      </Tappable>
      {unfolded && value !== '' && (
        <DateTimePicker
          {...picker}
          display={display}
          themeVariant="light"
          accentColor={palette.bronze}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...boxStyle, justifyContent: 'center' },
  invalid: { borderColor: palette.red },
});
