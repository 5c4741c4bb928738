import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

import { useIsShort } from './KeyboardSpace';
import { centredColumn } from './layout';
import { createScrolling, type Scrolling } from './scrolling';

export const ScrollingContext = createContext<Scrolling | undefined>(undefined);

export function useScrolling(): Scrolling {
  const scrolling = useContext(ScrollingContext);
  if (!scrolling) throw new Error('This component must be inside a Scroller');
  return scrolling;
}

/** The scrolling body of a screen or a dialog. It keeps the field being typed into in sight. */
export function Scroller({ children }: { children: ReactNode }): ReactElement {
  const [{ scrolling, viewProps, contentProps }] = useState(createScrolling);
  const isShort = useIsShort();
  return (
    // Focusable, so that a keyboard can scroll a page that has only text.
    <ScrollView {...viewProps} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View {...contentProps} collapsable={false} style={[styles.content, isShort && styles.tight]}>
        <ScrollingContext value={scrolling}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...centredColumn, gap: space.between, padding: space.gutter },
  tight: { paddingVertical: space.close },
});
