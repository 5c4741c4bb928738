import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { onSceneChange } from './scene';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Shown = ToastConfigParams<{ actions?: { title: string; run: () => void }[] }>;

const NO_ACTIONS: never[] = [];

function bubble(colour: string): ToastConfig[string] {
  return function Bubble({ text1, props, isVisible, hide }: Shown) {
    const { actions = NO_ACTIONS } = props;
    const hasActions = actions.length > 0;
    // On another screen, "Undo" would be taken to mean something on that one.
    const [withdrawn, setWithdrawn] = useState<typeof actions>();
    useEffect(
      () => (hasActions ? onSceneChange(() => setWithdrawn(actions)) : undefined),
      [hasActions, actions],
    );
    if (!isVisible || (hasActions && actions === withdrawn)) return null;
    return (
      <View style={[styles.bubble, !hasActions && styles.centred, { backgroundColor: colour }]}>
        <View role="alert" style={styles.message}>
          <Text as="chip" tone="card" style={!hasActions && styles.centredWords}>
            {text1}
          </Text>
        </View>
        {actions.map(({ title, run }) => (
          <Tappable
            key={title}
            style={styles.action}
            onPress={() => {
              hide();
              run();
            }}
          >
            <Text as="capitals" tone="card" style={styles.link}>
              {title}
            </Text>
          </Tappable>
        ))}
      </View>
    );
  };
}

const BUBBLES: ToastConfig = { success: bubble(palette.walnut), error: bubble(palette.red) };

/** Over the header's title and clear of Back. A tap goes through all of it but its actions. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={BUBBLES} topOffset={top + space.tight} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: size.header,
    right: space.close,
    pointerEvents: 'box-none',
  },
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: size.dialog,
    minHeight: size.input,
    paddingHorizontal: space.tight,
    borderRadius: corner.button,
    pointerEvents: 'box-none',
  },
  centred: { width: 'auto', minWidth: '70%', marginRight: size.header - space.close },
  message: { flexGrow: 1, flexShrink: 1, padding: space.close, pointerEvents: 'none' },
  centredWords: { textAlign: 'center' },
  action: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.close,
    borderRadius: corner.input,
  },
  link: { textDecorationLine: 'underline' },
});
