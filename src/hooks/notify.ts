import Toast from 'react-native-toast-message';

import { Refusal } from '@/domain/shop/refusal';

export function confirmDone(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2_500 });
}

export function reportProblem(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 5_000 });
}

/** A Refusal explains itself. Anything else gets the caller's words. */
export function messageOf(
  error: unknown,
  otherwise = 'Something went wrong, and nothing was changed',
): string {
  return error instanceof Refusal ? error.message : otherwise;
}
