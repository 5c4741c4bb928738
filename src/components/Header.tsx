import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';
import { lettering } from '@/theme/type';

import { IconButton } from './Button';
import { useIsShort } from './KeyboardSpace';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Caption, Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a button. */
  onSubtitlePress?: () => void;
  onBack?: () => void;
}

/** On a short screen the title and subtitle share one line, and the title gives way first. */
export function Header({ title, subtitle, onSubtitlePress, onBack }: HeaderProps): ReactElement {
  const isShort = useIsShort();
  const isOneLine = isShort && Boolean(subtitle);
  return (
    <Row style={[styles.header, isShort && styles.low]}>
      {onBack && <IconButton icon="back" label="Back" repeatable onPress={onBack} />}
      <Column fill style={[styles.titles, isOneLine && styles.oneLine]}>
        <Text
          as={isShort ? 'cardTitle' : 'headerTitle'}
          role="heading"
          aria-level={1}
          numberOfLines={1}
          style={isOneLine && styles.yielding}
        >
          {title}
        </Text>
        {subtitle && onSubtitlePress ? (
          <Tappable onPress={onSubtitlePress} style={[styles.target, !isShort && styles.overTitle]}>
            <Caption tone="bronze" numberOfLines={1} style={styles.link}>
              {subtitle}
            </Caption>
          </Tappable>
        ) : (
          Boolean(subtitle) && <Caption numberOfLines={1}>{subtitle}</Caption>
        )}
      </Column>
      {onBack && !isOneLine && <View style={styles.oppositeBack} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.close,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  low: { minHeight: size.target },
  oppositeBack: { width: size.target },
  titles: { alignItems: 'center' },
  oneLine: { flexDirection: 'row', gap: space.close, paddingRight: space.close },
  yielding: { flex: 1 },
  target: {
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: corner.input,
  },
  // The button reaches up over the title, so that it is large to tap and the header no taller.
  overTitle: {
    marginTop: -lettering.headerTitle.lineHeight,
    paddingTop: lettering.headerTitle.lineHeight,
    paddingHorizontal: space.close,
  },
  link: { textDecorationLine: 'underline' },
});
