import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { corner, size, space } from '@/theme/measures';

import { useOpenDialogs } from './BehindDialogs';
import { useIsShort } from './KeyboardSpace';
import { useScene } from './scene';
import { Scroller } from './Scroller';
import { shieldUntilPause } from './TapShield';
import { Heading } from './Text';
import { AnsweredContext, HeldAnswers, HeldFields, useIsWriting } from './Writing';

interface Props {
  title: string;
  /** Left out for a dialog that cannot be dismissed. */
  onDismiss?: () => void;
  /** Pinned under the scrolling content. */
  actions?: ReactNode;
  /** Several of its buttons save at one tap, so none can be moved from under the tap that opened it. */
  savesAtOneTap?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. While its change is being written it takes no other answer. */
export function Dialog({
  title,
  onDismiss,
  actions,
  savesAtOneTap,
  children,
}: Props): ReactElement {
  const writing = useIsWriting();
  const isShort = useIsShort();
  const width = Math.min(size.dialog, useWindowDimensions().width - 2 * space.between);
  useScene(title);
  useLayoutEffect(() => {
    if (savesAtOneTap) shieldUntilPause();
  }, [savesAtOneTap]);
  // A layout effect, because it is also undone when the dialog's screen is frozen under another.
  useLayoutEffect(() => {
    // Otherwise the keys would go on typing into a field behind the dialog.
    Keyboard.dismiss();
    useOpenDialogs.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenDialogs.setState(({ count }) => ({ count: count - 1 }));
  }, []);

  return (
    <Portal>
      <PaperDialog
        visible
        dismissable={Boolean(onDismiss) && !writing}
        onDismiss={onDismiss}
        style={[styles.dialog, { width }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <HeldFields writing={writing} style={styles.fields}>
            <Scroller>
              <Heading as="headerTitle">{title}</Heading>
              <AnsweredContext value={writing}>{children}</AnsweredContext>
            </Scroller>
          </HeldFields>
          <HeldAnswers
            writing={writing}
            style={Boolean(actions) && [styles.actions, isShort && styles.tight]}
          >
            {actions}
          </HeldAnswers>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // On iOS Paper draws two layers and gives the limits to the inner one, so any less would clip it.
  dialog: {
    maxHeight: '100%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: corner.dialog,
  },
  body: { flexShrink: 1, marginTop: space.tight },
  fields: { flexShrink: 1 },
  actions: { gap: space.close, padding: space.gutter, paddingTop: space.close },
  tight: { gap: space.tight, paddingTop: space.tight, paddingBottom: space.between },
});
