import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  label?: string;
  icon?: IconName;
  /** Left out for a chip that acts rather than chooses. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ title, label, icon, selected, onPress }: Props): ReactElement {
  const tone = selected || icon ? 'bronze' : 'ink';
  return (
    <Tappable
      label={label}
      selected={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Row gap="tight" style={styles.content}>
        {icon && <Icon name={icon} tone={tone} />}
        <Text as="chip" tone={tone}>
          {title}
        </Text>
      </Row>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.between,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: size.target / 2,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.bronze, backgroundColor: palette.bronzeTint },
  content: { justifyContent: 'center' },
  // It runs under the gutter on both sides, so that a cut-off chip shows there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.close, paddingHorizontal: space.gutter },
});
