import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { size } from '@/theme/measures';

const SHIELD_MS = 450;
/** Longer than the gap between the taps of someone who is tapping on and on. */
const PAUSE_MS = 700;
/** What arrives later than this was not brought by the tap. */
const CAUSED_WITHIN_MS = 1_000;

/**
 * In a browser, keeps a press from taking the focus off a field, as on a phone. The field's error
 * would otherwise appear mid-press and move the control from under the finger.
 */
export const KEEP_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

interface Point {
  x: number;
  y: number;
}

let lastTap: Point | undefined;
let shieldableUntil = 0;

const useShield = create<{ at?: Point; untilPause?: boolean }>(() => ({}));

export function noteTap(event: GestureResponderEvent | undefined, repeatable = false): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses without a place.
  lastTap = x && y ? { x, y } : undefined;
  shieldableUntil = repeatable ? 0 : Date.now() + CAUSED_WITHIN_MS;
}

export function placeOfLastTap(): Point | undefined {
  return lastTap;
}

function shieldLastTap(): void {
  if (Date.now() > shieldableUntil) return;
  shieldableUntil = 0;
  useShield.setState({ at: lastTap, untilPause: false });
}

/** Raises the shield as a screen or dialog comes and goes, and whenever `cause` changes. */
export function useShieldOnChange(cause?: unknown): void {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, [cause]);
}

/** Keeps the shield that has just risen up until the taps on it pause. */
export function shieldUntilPause(): void {
  useShield.setState({ untilPause: true });
}

/**
 * Covers the fingertip's spot for a moment. A save or a new screen can arrive between the two halves
 * of a double tap, and the second half would press whatever now lies under the finger.
 */
export function TapShield(): ReactElement | null {
  const { at, untilPause } = useShield();
  useEffect(() => {
    if (!at) return undefined;
    const lower = (): void => useShield.setState({ at: undefined });
    const timer = setTimeout(lower, untilPause ? PAUSE_MS : SHIELD_MS);
    return () => clearTimeout(timer);
  }, [at, untilPause]);

  if (!at) return null;
  const place = { left: at.x - size.target / 2, top: at.y - size.target / 2 };
  return (
    <View style={styles.layer}>
      <View
        style={[styles.shield, place]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => {
          if (untilPause) useShield.setState({ at: { ...at } });
        }}
        {...KEEP_FOCUS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: size.target, height: size.target },
});
