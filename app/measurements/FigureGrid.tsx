import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { formatFigure } from '@/domain/measurements/format';
import type { TakenFigures } from '@/domain/schema/records';
import { space } from '@/theme/measures';

/** A name of more letters than this does not fit four to a line on a phone. */
const SHORT_LABEL = 8;

/** A set as a tailor's book has it: each figure large, under its name. */
export function FigureGrid({ figures, unit }: Omit<TakenFigures, 'takenOn'>): ReactElement {
  const hasLongLabel = figures.some(({ label }) => label.length > SHORT_LABEL);
  return (
    <Column style={styles.grid}>
      {figures.map(({ key, label, value }) => (
        <Column
          key={key}
          accessible
          role="group"
          aria-label={`${label} ${formatFigure(value, unit)}`}
          style={[styles.cell, hasLongLabel && styles.wide]}
        >
          <Caption>{label} </Caption>
          <Text as="figure">{formatFigure(value, unit)}</Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.close },
  // A least width and not a width, so that large text takes the room it needs.
  cell: { minWidth: '25%', maxWidth: '100%', paddingRight: space.tight },
  wide: { minWidth: '33%' },
});
