import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { corner, size } from '@/theme/measures';

import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch is smaller than a thumb, so it is only drawn, inside a full-size control. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  return (
    <Tappable
      label={label}
      checked={value}
      repeatable
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden {...{ inert: true }} style={styles.drawing}>
        <Switch value={value} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.header,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  drawing: { pointerEvents: 'none' },
});
