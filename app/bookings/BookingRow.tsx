import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EdgeCard } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { StatusPill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Caption, Text } from '@/components/Text';
import { dueSummary, oldBillSummary, workSummary } from '@/domain/bookings/describe';
import { STATUS_LABELS } from '@/domain/bookings/status';
import { figuresOf } from '@/domain/money/bill';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop, useToday } from '@/hooks/useStores';
import { space } from '@/theme/measures';
import { face } from '@/theme/type';

import { DueCaption } from '../lists/DueCaption';
import { useRoutes } from '../routes';
import { standingTone, standingWords } from './StandingFigure';

interface Props {
  booking: Booking;
  onHandOver: (booking: Booking) => void;
}

export const BookingRow = memo(function BookingRow({ booking, onHandOver }: Props): ReactElement {
  const shop = useShop();
  const today = useToday();
  const money = useMoney();
  const routes = useRoutes();

  const { id, number, status } = booking;
  const customer = findRecord(shop, 'customers', booking.customerId)?.name;
  const oldBill = oldBillSummary(booking);
  const work = workSummary(shop, booking);
  const { total, standing } = figuresOf(booking);
  const charged = `Total ${money(total)}`;
  const owed = standingWords(standing, money);
  const due = dueSummary(booking, today);
  const isReady = status === 'Ready';
  // Voice control needs the words in the order shown, and a Ready row's pill lies beside them.
  const stage = STATUS_LABELS[status];
  const words = [customer, !isReady && stage, oldBill, due, work, charged, owed, isReady && stage];

  return (
    <EdgeCard>
      <Row wrap style={styles.card}>
        <Tappable
          label={joinPresent([`Booking ${number}`, ...words], ', ')}
          onPress={() => routes.push('Booking', { id })}
          style={styles.opener}
        >
          <Column gap="hair" style={[styles.lines, isReady && styles.beforeHandOver]}>
            <Row spread wrap gap="tight">
              <Text as="amount">{joinPresent([`#${number}`, customer])}</Text>
              {!isReady && <StatusPill status={status} />}
            </Row>
            {oldBill && <Caption as="smallFigure">{oldBill}</Caption>}
            <DueCaption booking={booking} />
            <Caption>{work}</Caption>
            <Row wrap style={styles.figures}>
              <Caption as="smallFigure">{charged}</Caption>
              <Text as="smallFigure" tone={standingTone(standing)} style={styles.owed}>
                {owed}
              </Text>
            </Row>
          </Column>
        </Tappable>
        {isReady && (
          <Column style={styles.side}>
            <StatusPill status={status} />
            <Row>
              <Button
                kind="outlined"
                title="Hand over"
                label={`Hand over booking ${number}`}
                onPress={() => onHandOver(booking)}
              />
            </Row>
          </Column>
        )}
      </Row>
    </EdgeCard>
  );
});

/** Any narrower, and Hand over goes onto a line of its own. */
const NARROWEST_LINES = 150;

const styles = StyleSheet.create({
  card: { gap: 0, alignItems: 'stretch', justifyContent: 'flex-end' },
  opener: { flexGrow: 1, flexBasis: NARROWEST_LINES },
  lines: { padding: space.between, paddingLeft: space.gutter },
  beforeHandOver: { paddingRight: 0 },
  figures: { gap: 0, columnGap: space.close },
  owed: { fontFamily: face.medium },
  side: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.close,
    paddingVertical: space.between,
    paddingLeft: space.tight,
    paddingRight: space.between,
  },
});
