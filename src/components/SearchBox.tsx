import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/measures';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextBox } from './TextBox';

interface Props {
  label: string;
  /** What can be searched for. */
  hint: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View>
      <TextBox
        label={label}
        placeholder={hint}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.box}
      />
      <View style={[styles.side, styles.glass]}>
        <Icon name="search" tone="softInk" />
      </View>
      {value !== '' && (
        <View style={[styles.side, styles.clear]}>
          <IconButton icon="clear" label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: size.target },
  side: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  glass: { left: space.between, pointerEvents: 'none' },
  clear: { right: space.hair },
});
