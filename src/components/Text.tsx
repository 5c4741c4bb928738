import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { palette, type Tone } from '@/theme/palette';
import { lettering, type Lettering } from '@/theme/type';

interface Props extends TextProps {
  as?: Lettering;
  tone?: Tone;
}

export function Text({ as = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  return (
    <NativeText {...rest} style={[styles.text, styles[as], { color: palette[tone] }, style]} />
  );
}

/** The second line of anything: small, and in the softer ink. */
export function Caption(props: Props): ReactElement {
  return <Text as="small" tone="softInk" {...props} />;
}

/** A label in spaced capitals. */
export function Label(props: Props): ReactElement {
  return <Text as="capitals" tone="softInk" {...props} />;
}

export function Heading(props: Props): ReactElement {
  return <Text as="cardTitle" role="heading" aria-level={2} {...props} />;
}

const styles = StyleSheet.create({
  ...lettering,
  // Left to itself, a name in Urdu would go to the far side, away from its label and its phone.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
});
