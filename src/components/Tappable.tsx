import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { unisolated } from '@/domain/values/text';
import { palette } from '@/theme/palette';

import { KEEP_FOCUS, noteTap } from './TapShield';

export interface TappableProps {
  onPress: () => void;
  /** The name for screen readers, where the visible text is not enough. */
  label?: string;
  /** Spoken after the name. */
  hint?: string;
  /** For a control that saves or navigates, and that people tap twice on purpose, such as Back. */
  repeatable?: boolean;
  disabled?: boolean;
  selected?: boolean;
  expanded?: boolean;
  /** Makes it a switch. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** Under every button, chip and row. Paper's own Button and Chip cut their text to one line. */
export function Tappable(props: TappableProps): ReactElement {
  const {
    onPress,
    label,
    hint,
    repeatable,
    disabled,
    selected,
    expanded,
    checked,
    style,
    children,
  } = props;
  return (
    <TouchableRipple
      borderless
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label && unisolated(label)}
      accessibilityHint={hint}
      aria-expanded={expanded}
      // A phone reads the state, and a browser the attribute.
      accessibilityState={{ selected, disabled }}
      aria-pressed={selected}
      {...KEEP_FOCUS}
      disabled={disabled}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      style={style}
      onPress={(event) => {
        noteTap(event, repeatable);
        onPress();
      }}
    >
      {children}
    </TouchableRipple>
  );
}
