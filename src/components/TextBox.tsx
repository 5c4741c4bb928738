import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { corner, lift, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';
import { lettering } from '@/theme/type';

import { useKeepInSight } from './InSight';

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
  onChangeText,
  ref,
  ...rest
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const inSight = useKeepInSight();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      // On Android `false` also removes the suggestions, which typing Hindi in Latin letters needs.
      autoCorrect={Platform.OS === 'android' ? undefined : false}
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
      onChangeText={(text) => {
        inSight.start();
        onChangeText?.(text);
      }}
      onFocus={(event) => {
        setFocused(true);
        inSight.start();
        // iOS selects the text only when the focus comes from code, not from a tap.
        if (rest.selectTextOnFocus && Platform.OS === 'ios')
          input.current?.setSelection(0, rest.value?.length ?? 0);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        inSight.stop();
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
    ...Platform.select({ web: { outlineWidth: 0, outlineStyle: 'solid' } as const }),
  },
  tall: { minHeight: size.input * 1.75, paddingVertical: space.between, textAlignVertical: 'top' },
  // On Android a shadow or an outline replaces the field's background, and its padding goes too.
  focused: {
    borderColor: palette.bronze,
    ...Platform.select({ web: { boxShadow: lift.focusRing } }),
  },
  invalid: { borderColor: palette.red },
});
