import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_LABELS, type TimelineStep } from '@/domain/bookings/status';
import { formatDay, formatInstant } from '@/domain/values/dates';
import { corner, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { Column, Row } from './layout';
import { Caption, Text } from './Text';

const STAGE_TONES = { done: 'ink', current: 'bronze', future: 'softInk' } as const;

function whenOf({ passedOver, bookedOn }: TimelineStep, at: string): string {
  if (passedOver) return 'Passed over';
  return bookedOn ? formatDay(bookedOn) : formatInstant(at);
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View role="list" aria-label="Status history">
      {steps.map((step, position) => {
        const { status, stage, byUndo, passedOver } = step;
        const isLast = position === steps.length - 1;
        return (
          <Row key={position} role="listitem" gap="between" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, styles[stage], passedOver && styles.passedOver]} />
              {!isLast && <View style={[styles.thread, stage === 'done' && styles.sewn]} />}
            </View>
            <Column fill style={!isLast && styles.words}>
              <Text as={stage === 'future' ? 'body' : 'strong'} tone={STAGE_TONES[stage]}>
                {byUndo ? `Back to ${STATUS_LABELS[status]}` : STATUS_LABELS[status]}
              </Text>
              {step.at !== undefined && <Caption>{whenOf(step, step.at)}</Caption>}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: space.tight },
  dot: { width: 14, height: 14, borderRadius: corner.round, borderColor: palette.bronze },
  done: { backgroundColor: palette.bronze },
  passedOver: { backgroundColor: palette.ornament },
  current: { borderWidth: 3 },
  future: { borderWidth: 1, borderColor: palette.ornament },
  thread: { flex: 1, width: 2, marginBottom: -space.tight, backgroundColor: palette.hairline },
  sewn: { backgroundColor: palette.bronze },
  words: { paddingBottom: space.between },
});
