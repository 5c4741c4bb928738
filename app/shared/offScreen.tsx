import type { ReactElement } from 'react';

/** A phone freezes a covered screen by itself, through `freezeOnBlur`. */
export function frozenOffScreen({ children }: { children: ReactElement }): ReactElement {
  return children;
}
