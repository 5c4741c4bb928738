import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/measures';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, line, children }: Props): ReactElement {
  return (
    <Card>
      <Column gap="close" style={styles.message}>
        <IconTile name={icon} round />
        <Heading style={styles.centred}>{title}</Heading>
        <Text tone="softInk" style={styles.centred}>
          {line}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', paddingVertical: space.close },
  centred: { textAlign: 'center' },
});
