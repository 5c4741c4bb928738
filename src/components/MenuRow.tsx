import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinPresent } from '@/domain/values/text';
import { size, space } from '@/theme/measures';

import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Caption, Text } from './Text';

interface Props {
  title: string;
  caption: string;
  icon?: IconName;
  /** Shown in place of the chevron, with its words for screen readers. */
  badge?: { view: ReactNode; words: string };
  onPress: () => void;
}

export function MenuRow({ title, caption, icon, badge, onPress }: Props): ReactElement {
  return (
    <Tappable label={joinPresent([title, caption, badge?.words], ', ')} onPress={onPress}>
      <Row gap="between" style={styles.row}>
        {icon && <IconTile name={icon} />}
        <Column fill>
          <Text as="strong">{title}</Text>
          <Caption>{caption}</Caption>
        </Column>
        {badge?.view ?? <Icon name="open" tone="softInk" />}
      </Row>
    </Tappable>
  );
}

/**
 * Looks like a MenuRow, for a one-line title. Its name is that title alone, for voice control, and
 * its caption is text of its own that lies over the button.
 */
export function MenuLink({
  title,
  caption,
  icon,
  onPress,
}: Required<Omit<Props, 'badge'>>): ReactElement {
  return (
    <View>
      <Tappable label={title} onPress={onPress} style={StyleSheet.absoluteFill}>
        <Row fill gap="between" style={styles.row}>
          <IconTile name={icon} />
          <Text as="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="open" tone="softInk" />
        </Row>
      </Tappable>
      <View style={[styles.row, styles.overlay]}>
        {/* Holds the title's line open, at whatever size the user has set text to. */}
        <Text as="strong" aria-hidden>
          {'\u00a0'}
        </Text>
        <Caption>{caption}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.between },
  title: { flex: 1, alignSelf: 'flex-start' },
  overlay: {
    marginLeft: size.iconTile + space.between,
    marginRight: size.icon,
    pointerEvents: 'none',
  },
});
