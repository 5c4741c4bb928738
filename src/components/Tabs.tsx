import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import type { Option } from './FilterChips';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row gap="tight" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text as="capitals" tone={selected ? 'card' : 'softInk'} style={styles.title}>
              {option.title}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    padding: space.tight,
    borderRadius: corner.button,
    backgroundColor: palette.inset,
  },
  tab: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    padding: space.tight,
    borderRadius: corner.input,
  },
  selected: { backgroundColor: palette.bronze },
  title: { textAlign: 'center' },
});
