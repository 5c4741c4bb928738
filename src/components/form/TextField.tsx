import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { withoutSymbol } from '@/domain/values/typedNumber';

import { Warning } from '../Notice';
import { TextBox } from '../TextBox';
import { CurrencyContext } from './currency';
import { FieldFrame } from './FieldFrame';
import { measureAsRead, moneyAsRead } from './numberAsRead';
import { useField, type FieldProps } from './useField';

const KINDS = {
  line: {},
  name: { autoCapitalize: 'words' },
  notes: { multiline: true },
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
  const { value, error, onChange, frameRef, inputRef, onBlur } = useField(props);
  const symbol = useContext(CurrencyContext);

  // The form's rules do not know the shop's symbol, so it gets money without it. The box keeps it.
  const [typed, setTyped] = useState(value);
  const forForm = (text: string): string => (kind === 'money' ? withoutSymbol(text, symbol) : text);
  const shown = forForm(typed) === value ? typed : value;
  const asRead =
    (kind === 'money' && moneyAsRead(shown, symbol)) ||
    (kind === 'measure' && measureAsRead(shown));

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
        value={shown}
        invalid={error !== undefined}
        autoFocus={autoFocus}
        onChangeText={(text) => {
          setTyped(text);
          onChange(forForm(text));
        }}
        onSubmitEditing={onSubmit}
        {...KINDS[kind]}
        onBlur={onBlur}
      />
      <Warning message={asRead && `Read as ${asRead}`} />
    </FieldFrame>
  );
}
