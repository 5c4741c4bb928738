import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { InSight } from '../InSight';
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
    <InSight ref={ref}>
      <Label>{required ? `${label} *` : label}</Label>
      {children}
      <ErrorText message={error} />
      {below}
    </InSight>
  );
}
