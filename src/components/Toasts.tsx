import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { onSceneChange } from './scene';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Shown = ToastConfigParams<{ actions: { title: string; run: () => void }[] }>;

function Bubble({ text1, props, hide, colour }: Shown & { colour: string }): ReactElement | null {
  const { actions } = props;
  const hasActions = actions.length > 0;
  const [withdrawn, setWithdrawn] = useState<typeof props>();
  useEffect(
    () =>
      onSceneChange(({ dialogOpened }) => {
        // It could cover a dialog's first field, and on another screen "Undo" would mislead.
        if (dialogOpened || hasActions) setWithdrawn(props);
      }),
    [hasActions, props],
  );
  if (props === withdrawn) return null;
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
}

const BUBBLES: ToastConfig = {
  success: (shown) => shown.isVisible && <Bubble {...shown} colour={palette.walnut} />,
  error: (shown) => shown.isVisible && <Bubble {...shown} colour={palette.red} />,
};

/** Over the header's title and clear of Back. A tap goes through all of it but its actions. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={BUBBLES} topOffset={top + space.hair} swipeable={false} />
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
    minHeight: size.target,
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
