import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Text } from './Text';

/** How many of the user's changes have begun to be written, and how many of those have ended. */
export const WriteCountContext = createContext({ begun: 0, ended: 0 });

/** A change that was made since this component appeared is still being written. */
export function useIsWriting(): boolean {
  const { begun, ended } = useContext(WriteCountContext);
  const [begunBefore] = useState(begun);
  return begun > Math.max(begunBefore, ended);
}

/** Disables the buttons under it. */
export const AnsweredContext = createContext(false);

interface Props {
  writing: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fields that take no tap or key during a write. Nothing inside is drawn again for it. */
export function HeldFields({ writing, style, children }: Props): ReactElement {
  useEffect(() => {
    if (writing) Keyboard.dismiss();
  }, [writing]);
  return (
    <View
      collapsable={false}
      {...{ inert: writing }}
      style={[style, writing && styles.untouchable]}
    >
      {children}
    </View>
  );
}

/** A write that ends sooner than this would only make the note flash. */
const NOTE_AFTER_MS = 150;

function SavingNote(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), NOTE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? (
    <View style={[styles.above, styles.untouchable]}>
      <Text as="chip" tone="card" role="status" aria-live="polite" style={styles.note}>
        Saving…
      </Text>
    </View>
  ) : null;
}

/** The pinned buttons of a screen or dialog. During a write they are disabled, under a note that says why. */
export function HeldAnswers({ writing, style, children }: Props): ReactElement {
  return (
    <View style={style}>
      <AnsweredContext value={writing}>{children}</AnsweredContext>
      {writing && <SavingNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  above: { position: 'absolute', left: 0, right: 0, bottom: '100%', alignItems: 'center' },
  note: {
    overflow: 'hidden',
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderRadius: corner.button,
    backgroundColor: palette.walnut,
  },
});
