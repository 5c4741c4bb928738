import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OpenerCard } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { StatusPill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import { dueSummary, garmentSummary } from '@/domain/bookings/describe';
import { isOverdue, STATUS_LABELS } from '@/domain/bookings/status';
import { standingOf } from '@/domain/money/pricing';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { useMoney, useShop, useToday } from '@/hooks/useStores';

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
  const garments = garmentSummary(shop, booking);
  const due = dueSummary(booking, today);
  const total = `Total ${money(booking.priceSnapshot.total)}`;
  const standing = standingOf(booking);
  const owed = standingWords(standing, money);

  return (
    <OpenerCard
      label={[
        `Booking ${number}`,
        due,
        STATUS_LABELS[status],
        customer,
        garments,
        total,
        owed,
      ].join(', ')}
      onPress={() => routes.push('Booking', { id })}
      below={
        status === 'Ready' && (
          <Button
            kind="outlined"
            title="Hand over"
            label={`Hand over booking ${number}`}
            onPress={() => onHandOver(booking)}
          />
        )
      }
    >
      <Row spread wrap gap="tight">
        <Column>
          <Text as="amount">#{number}</Text>
          <Caption tone={isOverdue(booking, today) ? 'red' : 'softInk'}>{due}</Caption>
        </Column>
        <StatusPill status={status} />
      </Row>
      <Column>
        <Text as="strong">{customer}</Text>
        <Caption>{garments}</Caption>
      </Column>
      <Row spread wrap gap="tight">
        <Text as="amount" tone="softInk">
          {total}
        </Text>
        <Text as="amount" tone={standingTone(standing)}>
          {owed}
        </Text>
      </Row>
    </OpenerCard>
  );
});
