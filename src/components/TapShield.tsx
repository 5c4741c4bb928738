import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const SHIELD_MS = 450;
const SHIELD_SIZE = 96;

/**
 * In a browser, keeps a press from taking the focus off a field, as on a phone. The field's error
 * would otherwise appear mid-press and move the control from under the finger.
 */
export const KEEP_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

const useLastTap = create<{ at?: { x: number; y: number } }>(() => ({}));

export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses without a place.
  if (x && y) useLastTap.setState({ at: { x, y } });
}

/**
 * Covers the spot just tapped for a moment. A save or a new screen can arrive between the two halves
 * of a double tap, and the second half would press whatever now lies under the finger.
 */
export function TapShield(): ReactElement | null {
  const { at } = useLastTap();
  useEffect(() => {
    if (!at) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ at: undefined }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [at]);

  if (!at) return null;
  const place = { left: at.x - SHIELD_SIZE / 2, top: at.y - SHIELD_SIZE / 2 };
  return (
    <View style={styles.layer}>
      <View style={[styles.shield, place]} onStartShouldSetResponder={() => true} {...KEEP_FOCUS} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
