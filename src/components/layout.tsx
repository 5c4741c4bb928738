import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type Space } from '@/theme/measures';
import { palette } from '@/theme/palette';

interface Props extends ComponentPropsWithRef<typeof View> {
  gap?: Space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends Props {
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'close', spread, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

export function UprightRule(): ReactElement {
  return <View style={styles.uprightRule} />;
}

export const centredColumn = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  uprightRule: { width: 1, marginVertical: space.close, backgroundColor: palette.outline },
  divider: { height: 1, backgroundColor: palette.hairline },
});
