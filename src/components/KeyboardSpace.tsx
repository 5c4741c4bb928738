import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Fills the window down to the keyboard, since edge-to-edge Android no longer resizes it. One wraps
 * the whole app: one made with each screen or dialog would miss a keyboard that is already open.
 */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.room}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
