import { Children, Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, lift, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Divider, Row } from './layout';
import { Tappable } from './Tappable';
import { Caption, Heading } from './Text';

interface Props {
  title?: string;
  /** A count or a total, opposite the title. */
  aside?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

export function Card({ title, aside, ref, children }: Props): ReactElement {
  return (
    <View ref={ref} style={[styles.card, styles.padded]}>
      {title !== undefined && (
        <Row spread wrap>
          <Heading>{title}</Heading>
          {aside !== undefined && <Caption as="smallFigure">{aside}</Caption>}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A panel set into a card. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

/** Its children, with a hairline between each and the next. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Children.toArray(children).map((child, position) => (
        <Fragment key={(child as ReactElement).key}>
          {position > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </>
  );
}

/** A card whose children run to its edges and bring their own padding. */
export function EdgeCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, styles.clipped]}>{children}</View>;
}

interface OpenerProps {
  label: string;
  onPress: () => void;
  /** A control of its own, which must not lie inside the tappable part. */
  beside?: ReactNode;
  below?: ReactNode;
  children: ReactNode;
}

/** A list's card, which opens its record. */
export function OpenerCard({ label, onPress, beside, below, children }: OpenerProps): ReactElement {
  return (
    <EdgeCard>
      <Row wrap style={styles.withBeside}>
        <Tappable label={label} onPress={onPress} style={styles.opener}>
          <View style={styles.lines}>{children}</View>
        </Tappable>
        {beside && <View style={styles.beside}>{beside}</View>}
      </Row>
      {below && <View style={styles.below}>{below}</View>}
    </EdgeCard>
  );
}

/** Any narrower, and the control beside it goes onto a line of its own. */
const NARROWEST_OPENER = 170;

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
    boxShadow: lift.card,
  },
  padded: { padding: space.gutter, gap: space.between },
  clipped: { overflow: 'hidden' },
  inset: {
    padding: space.between,
    gap: space.close,
    borderRadius: corner.button,
    backgroundColor: palette.inset,
  },
  withBeside: { rowGap: 0, justifyContent: 'flex-end' },
  opener: { flexGrow: 1, flexBasis: NARROWEST_OPENER, minWidth: 0 },
  lines: { padding: space.gutter, gap: space.tight },
  beside: { paddingRight: space.gutter, paddingVertical: space.close },
  below: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
