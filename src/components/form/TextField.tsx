import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextBox } from '../TextBox';
import { AsRead } from './AsRead';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const KINDS = {
  line: {},
  name: { autoCapitalize: 'words' },
  notes: { multiline: true },
  number: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  measure: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof KINDS;
  autoFocus?: boolean;
  onSubmit?: () => void;
  /** Draws suggestions or a warning under the field, from what it holds now. */
  below?: (value: string, setValue: (value: string) => void) => ReactNode;
}

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, required, kind = 'line', autoFocus, onSubmit, below } = props;
  const { value, error, onChange, frameRef, inputRef, typing } = useField(props);
  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      required={required}
      error={error}
      below={below?.(value, onChange)}
    >
      <TextBox
        ref={inputRef}
        label={label}
        value={value}
        invalid={error !== undefined}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        {...KINDS[kind]}
        {...typing}
      />
      {(kind === 'money' || kind === 'measure') && <AsRead kind={kind} typed={value} />}
    </FieldFrame>
  );
}
