import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { joinPresent } from '@/domain/values/text';
import { space } from '@/theme/measures';

import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Caption, Text } from './Text';

interface Props {
  title: string;
  /** A second line that is part of the row's name. */
  caption?: string;
  /** A second line that only explains, so that voice control finds the row by its title. */
  hint?: string;
  /** A second line that is an amount, and is read out with the title: "Balance ₹560". */
  figure?: string;
  icon?: IconName;
  /** Shown in place of the chevron, with its words for screen readers. */
  badge?: { view: ReactNode; words: string };
  onPress: () => void;
}

export function MenuRow(props: Props): ReactElement {
  const { title, caption, hint, figure, icon, badge, onPress } = props;
  const name = joinPresent([joinPresent([title, figure], ' '), caption, badge?.words], ', ');
  // In a browser a label must hold all of the visible text, so there the title names the row itself.
  const isNamedByTitle = Platform.OS === 'web' && name === title;
  return (
    <Tappable label={isNamedByTitle ? undefined : name} hint={hint} onPress={onPress}>
      <Row gap="between" style={styles.row}>
        {icon && <IconTile name={icon} />}
        <Column fill>
          <Text as="strong">{title}</Text>
          {figure === undefined ? (
            <Caption aria-hidden={caption === undefined}>{caption ?? hint}</Caption>
          ) : (
            <Text as="amount" tone="bronze">
              {figure}
            </Text>
          )}
        </Column>
        {badge?.view ?? <Icon name="open" tone="softInk" />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.between },
});
