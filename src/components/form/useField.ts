import { useEffect, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { useScrolling } from '../Scroller';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
  label: string;
  required?: boolean;
}

interface Binding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  /** Has the field checked now, and at each change from now on. */
  check: () => void;
  frameRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  onBlur: () => void;
}

/** Joins one control to its form. When the form sends the user to this field, it comes into view. */
export function useField<Values extends FieldValues, Value = string>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>): Binding<Value> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: register } = field;
  const { reveal } = useScrolling();
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    register({
      focus: () => {
        reveal(frameRef.current);
        inputRef.current?.focus();
      },
    });
  }, [register, reveal]);

  return {
    value,
    error: fieldState.error?.message,
    onChange,
    check: onBlur,
    frameRef,
    inputRef,
    onBlur: () => {
      // A field that was only passed through is not yet a mistake.
      if (value !== '') onBlur();
    },
  };
}
