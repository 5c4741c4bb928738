import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { Column } from '../layout';
import { ErrorText } from '../Notice';
import { Label } from '../Text';

interface Props {
  label: string;
  required?: boolean;
  error?: string;
  /** Shown under the error: suggestions, a hint or a warning. */
  below?: ReactNode;
  ref?: Ref<View>;
  children: ReactNode;
}

export function FieldFrame({ label, required, error, below, ref, children }: Props): ReactElement {
  return (
    <Column ref={ref} collapsable={false} gap="close">
      <Label>{required ? `${label} *` : label}</Label>
      {children}
      <ErrorText message={error} />
      {below}
    </Column>
  );
}
