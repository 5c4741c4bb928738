import { useLayoutEffect } from 'react';

import { useShieldOnChange } from './TapShield';

const listeners = new Set<() => void>();

function announce(): void {
  listeners.forEach((listener) => listener());
}

/** For a screen or a dialog: says that what is under the user's finger has been replaced. */
export function useScene(name?: string): void {
  useShieldOnChange(name);
  useLayoutEffect(() => {
    announce();
    return announce;
  }, [name]);
}

/** Calls back whenever a screen or dialog comes or goes. Returns the function that stops this. */
export function onSceneChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
