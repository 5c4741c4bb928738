import type { ReactElement } from 'react';

import { Text } from './Text';

interface Props {
  /** Nothing is drawn without one. */
  message: string | false | undefined;
}

/** Why something was refused. */
export function ErrorText({ message }: Props): ReactElement | null {
  return message ? (
    <Text as="small" tone="red" role="alert">
      {message}
    </Text>
  ) : null;
}

/** Worth knowing, but it stops nothing. */
export function Warning({ message }: Props): ReactElement | null {
  return message ? (
    <Text as="small" tone="amber" aria-live="polite">
      {message}
    </Text>
  ) : null;
}
