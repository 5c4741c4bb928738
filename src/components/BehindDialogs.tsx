import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const useOpenDialogs = create(() => ({ count: 0 }));

export function useIsDialogOpen(): boolean {
  return useOpenDialogs(({ count }) => count > 0);
}

/** Wraps the screens, and takes them from screen readers and the Tab key while a dialog is open. */
export function BehindDialogs({ children }: { children: ReactNode }): ReactElement {
  const covered = useIsDialogOpen();
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={styles.behind}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ behind: { flex: 1 } });
