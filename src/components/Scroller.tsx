import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

import { centredColumn } from './layout';

interface Scrolling {
  /** Scrolls this part to the top. */
  reveal: (part: View | null) => void;
  /** Names the part to reveal when the keyboard opens. */
  keepAboveKeyboard: (part: View | null) => void;
}

const ScrollingContext = createContext<Scrolling | undefined>(undefined);

export function useScrolling(): Scrolling {
  const scrolling = useContext(ScrollingContext);
  if (!scrolling) throw new Error('This component must be inside a Scroller');
  return scrolling;
}

/** The scrolling body of a screen or a dialog. */
export function Scroller({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const typingIn = useRef<View | null>(null);

  const scrolling = useMemo<Scrolling>(
    () => ({
      reveal: (part) => {
        if (!content.current) return;
        part?.measureLayout(content.current, (_x, y) =>
          scroll.current?.scrollTo({ y: y - space.gutter, animated: false }),
        );
      },
      keepAboveKeyboard: (part) => {
        typingIn.current = part;
      },
    }),
    [],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrolling.reveal(typingIn.current),
    );
    return () => subscription.remove();
  }, [scrolling]);

  return (
    // Focusable, so that a keyboard can scroll a page that has only text.
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollingContext value={scrolling}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...centredColumn, gap: space.between, padding: space.gutter },
});
