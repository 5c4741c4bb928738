import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, size, space } from '@/theme/measures';
import { palette, type Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { AnsweredContext } from './Writing';

const TONES = {
  primary: 'card',
  secondary: 'ink',
  outlined: 'bronze',
  danger: 'red',
  bare: 'bronze',
} as const satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof TONES;

interface Props extends Pick<TappableProps, 'onPress' | 'label' | 'disabled'> {
  title: string;
  kind?: ButtonKind;
  icon?: IconName;
}

export function Button({ title, kind = 'primary', icon, ...rest }: Props): ReactElement {
  const disabled = useContext(AnsweredContext) || rest.disabled;
  return (
    <Tappable
      {...rest}
      disabled={disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      <Row style={styles.content}>
        {icon && <Icon name={icon} tone={TONES[kind]} />}
        <Text as="capitals" tone={TONES[kind]} style={styles.title}>
          {title}
        </Text>
      </Row>
    </Tappable>
  );
}

/** Buttons side by side. Those that do not fit go onto another line, or with `oneLine` get narrower. */
export function ButtonRow({
  oneLine,
  children,
}: {
  oneLine?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap={!oneLine} style={styles.row}>
      {children}
    </Row>
  );
}

interface IconButtonProps extends Pick<TappableProps, 'onPress' | 'repeatable' | 'disabled'> {
  icon: IconName;
  label: string;
  inset?: boolean;
}

export function IconButton({ icon, inset, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tappable
      {...rest}
      style={[styles.square, inset && styles.inset, rest.disabled && styles.disabled]}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: size.input,
    justifyContent: 'center',
    paddingHorizontal: space.between,
    paddingVertical: space.close,
    borderWidth: 1,
    borderRadius: corner.button,
  },
  primary: { backgroundColor: palette.bronze, borderColor: palette.bronze },
  secondary: { backgroundColor: palette.inset, borderColor: palette.hairline },
  outlined: { borderColor: palette.bronze },
  danger: { backgroundColor: palette.redTint, borderColor: palette.red },
  bare: { borderColor: palette.clear, minHeight: size.target },
  disabled: { opacity: 0.45 },
  content: { justifyContent: 'center' },
  title: { textAlign: 'center' },
  row: { alignItems: 'stretch' },
  square: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  inset: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.inset },
});
