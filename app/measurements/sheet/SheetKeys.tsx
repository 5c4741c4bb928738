import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatFigure } from '@/domain/measurements/format';
import { FRACTIONS } from '@/domain/measurements/typing';
import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import type { SheetForm } from './useSheetForm';

/** The keys that a phone's number pad lacks, and beside them the button that ends the sheet. */
export function SheetKeys({
  sheetForm: { addFraction, next },
  children,
}: {
  sheetForm: SheetForm;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap gap="tight" style={styles.keys}>
      {FRACTIONS.map((fraction) => (
        <Tappable key={fraction} onPress={() => addFraction(fraction)} style={styles.key}>
          <Text as="figure">{formatFigure(fraction, 'in')}</Text>
        </Tappable>
      ))}
      <Tappable onPress={next} style={[styles.key, styles.next]}>
        <Text as="capitals" tone="bronze">
          Next
        </Text>
      </Tappable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { alignItems: 'stretch' },
  key: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.input,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.button,
    backgroundColor: palette.inset,
  },
  next: { flexGrow: 6, borderColor: palette.bronze, backgroundColor: palette.bronzeTint },
});
