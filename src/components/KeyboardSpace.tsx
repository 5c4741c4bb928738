import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '@/theme/measures';

const ShortContext = createContext(false);

/** The keyboard is up or the window is low, so whatever is pinned must take little room. */
export function useIsShort(): boolean {
  return useContext(ShortContext);
}

function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => {
        setIsUp(false);
        // Android's Back hides the keyboard and leaves the field focused, and `focus()` skips such a field.
        if (Platform.OS === 'android') Keyboard.dismiss();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}

/**
 * Fills the window down to the keyboard, since edge-to-edge Android no longer resizes it. One wraps
 * the whole app: one made with each screen or dialog would miss a keyboard that is already open.
 */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactElement {
  const isUp = useIsKeyboardUp();
  const isLow = useWindowDimensions().height < size.lowWindow;
  const insets = useSafeAreaInsets();
  // The home bar lies under the keyboard, but its inset would still be kept clear above it.
  const insetsInRoom = useMemo(() => (isUp ? { ...insets, bottom: 0 } : insets), [insets, isUp]);
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.room}>
        <SafeAreaInsetsContext value={insetsInRoom}>
          <ShortContext value={isUp || isLow}>{children}</ShortContext>
        </SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
