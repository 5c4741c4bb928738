import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Text } from './Text';

function bubble(colour: string): ToastConfig[string] {
  return function Bubble({ text1, isVisible }) {
    return isVisible ? (
      <View role="alert" style={[styles.bubble, { backgroundColor: colour }]}>
        <Text as="chip" tone="card" style={styles.words}>
          {text1}
        </Text>
      </View>
    ) : null;
  };
}

const BUBBLES: ToastConfig = { success: bubble(palette.walnut), error: bubble(palette.red) };

/** Over the header's title, and never in the way of a tap. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={styles.layer}>
      <Toast config={BUBBLES} topOffset={top + space.tight} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: size.header, right: size.header },
  bubble: {
    minWidth: '80%',
    maxWidth: '100%',
    minHeight: size.input,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.close,
    borderRadius: corner.button,
  },
  words: { textAlign: 'center' },
});
