import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { corner, lift, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';
import { lettering } from '@/theme/type';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const boxStyle = {
  minHeight: size.input,
  paddingHorizontal: space.between,
  borderWidth: 1,
  borderColor: palette.outline,
  borderRadius: corner.input,
  backgroundColor: palette.card,
} as const;

export function TextBox({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      autoCorrect={false}
      selectionColor={palette.ornament}
      cursorColor={palette.bronze}
      placeholderTextColor={palette.softInk}
      {...rest}
      style={[
        styles.box,
        rest.multiline && styles.tall,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...boxStyle,
    ...lettering.input,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: size.input * 1.75, paddingVertical: space.between, textAlignVertical: 'top' },
  focused: { borderColor: palette.bronze, boxShadow: lift.focusRing },
  invalid: { borderColor: palette.red },
});
