import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, size, space } from '@/theme/measures';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';

interface Props {
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** The heading of something that folds away. */
export function Disclosure({ open, onToggle, children }: Props): ReactElement {
  return (
    <Tappable expanded={open} onPress={onToggle} style={styles.target}>
      <Row>
        <Column fill>{children}</Column>
        <Icon name={open ? 'collapse' : 'expand'} tone="softInk" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // It reaches into the padding around it, so that it is large to tap without looking so.
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    margin: -space.close,
    padding: space.close,
    borderRadius: corner.input,
  },
});
