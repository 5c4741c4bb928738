import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lift, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { IconButton } from './Button';
import { centredColumn, Column, Row } from './layout';
import { Caption, Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Pinned under the header: a search field, tabs or chips. */
  controls?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  controls,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Row style={styles.header}>
        {onBack && <IconButton icon="back" label="Back" repeatable onPress={onBack} />}
        <Column fill style={styles.titles}>
          <Text as="headerTitle" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && <Caption numberOfLines={1}>{subtitle}</Caption>}
        </Column>
        {onBack && <View style={styles.oppositeBack} />}
      </Row>
      {controls && <View style={styles.controls}>{controls}</View>}
      <Column fill>{children}</Column>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: size.header,
    paddingHorizontal: space.close,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  oppositeBack: { width: size.target },
  titles: { alignItems: 'center' },
  controls: {
    ...centredColumn,
    gap: space.close,
    paddingHorizontal: space.gutter,
    paddingTop: space.between,
    paddingBottom: space.tight,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: lift.footer,
  },
  footerContent: {
    ...centredColumn,
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingVertical: space.close,
  },
});
