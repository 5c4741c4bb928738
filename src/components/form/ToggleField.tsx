import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Column, Row } from '../layout';
import { Label } from '../Text';
import { Toggle } from '../Toggle';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Shown while the switch is on. */
  children?: ReactNode;
}

export function ToggleField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { value, onChange } = useField<Values, boolean>(props);
  return (
    <Column>
      <Row spread>
        <Label>{props.label}</Label>
        <Toggle label={props.label} value={value} onChange={onChange} />
      </Row>
      {value && props.children}
    </Column>
  );
}
