import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_LABELS } from '@/domain/bookings/status';
import type { Status } from '@/domain/schema/records';
import { corner, space } from '@/theme/measures';
import { palette, type Tone } from '@/theme/palette';

import { Row } from './layout';
import { Text } from './Text';

const STATUS_TONES: Record<Status, Tone> = {
  Booked: 'softInk',
  InProgress: 'bronze',
  Ready: 'green',
  Collected: 'walnut',
  Cancelled: 'red',
};

export function Pill({ title, tone }: { title: string; tone: Tone }): ReactElement {
  return (
    <Row style={[styles.pill, { borderColor: palette[tone] }]}>
      <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
      <Text as="capitals" tone={tone}>
        {title}
      </Text>
    </Row>
  );
}

export function StatusPill({ status }: { status: Status }): ReactElement {
  return <Pill title={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function LowStockPill(): ReactElement {
  return <Pill title="Low stock" tone="amber" />;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.close,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: corner.round,
    backgroundColor: palette.inset,
  },
  dot: { width: 6, height: 6, borderRadius: corner.round },
});
