import { useLayoutEffect } from 'react';

import { useShieldOnChange } from './TapShield';

type Listener = (change: { dialogOpened: boolean }) => void;

const listeners = new Set<Listener>();

function announce(dialogOpened: boolean): void {
  listeners.forEach((listener) => listener({ dialogOpened }));
}

/** For a screen, or a dialog with this title: says that what the user was looking at is replaced. */
export function useScene(dialogTitle?: string): void {
  useShieldOnChange(dialogTitle);
  useLayoutEffect(() => {
    announce(dialogTitle !== undefined);
    return () => announce(false);
  }, [dialogTitle]);
}

/** Calls back whenever a screen or dialog comes or goes. Returns the function that stops this. */
export function onSceneChange(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
