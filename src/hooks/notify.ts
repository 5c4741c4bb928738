import Toast from 'react-native-toast-message';

import { Refusal } from '@/domain/shop/refusal';

export interface ToastAction {
  title: string;
  run: () => void;
}

/** Confirms a change. It has room for two actions, and stays longer when it offers any. */
export function confirmDone(message: string, ...actions: ToastAction[]): void {
  const visibilityTime = actions.length > 0 ? 8_000 : 2_500;
  Toast.show({ type: 'success', text1: message, props: { actions }, visibilityTime });
}

export function reportProblem(message: string): void {
  Toast.show({ type: 'error', text1: message, props: { actions: [] }, visibilityTime: 5_000 });
}

/** A Refusal explains itself. Anything else gets the caller's words. */
export function messageOf(
  error: unknown,
  otherwise = 'Something went wrong, and nothing was changed',
): string {
  return error instanceof Refusal ? error.message : otherwise;
}
