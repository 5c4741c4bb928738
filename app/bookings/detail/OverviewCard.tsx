import type { ReactElement } from 'react';

import { Divided, EdgeCard } from '@/components/Card';
import { Fact } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { MenuRow } from '@/components/MenuRow';
import { Pill, StatusPill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { isOverdue } from '@/domain/bookings/status';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { formatDayWithWeekday, formatTime } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useShop, useToday } from '@/hooks/useStores';
import { space } from '@/theme/measures';

import { useRoutes } from '../../routes';

const PADDED = { padding: space.gutter };

export function OverviewCard({ booking }: { booking: Booking }): ReactElement {
  const today = useToday();
  const routes = useRoutes();
  const { id, name, phone, altPhone } = requireRecord(useShop(), 'customers', booking.customerId);
  const { dueDate, dueTime, trialDate } = booking;

  return (
    <EdgeCard>
      <Divided>
        <Column gap="close" style={PADDED}>
          <Row spread wrap>
            <Text as="figure">#{booking.number}</Text>
            <Row wrap>
              {isOverdue(booking, today) && <Pill title="Overdue" tone="red" />}
              <StatusPill status={booking.status} />
            </Row>
          </Row>
          <Fact
            label="Due"
            text={joinPresent(
              [formatDayWithWeekday(dueDate), dueTime && formatTime(dueTime)],
              ', ',
            )}
          />
          <Fact label="Trial" text={trialDate && formatDayWithWeekday(trialDate)} />
          <Fact label="Completion notes" text={booking.completionNotes} />
          <Fact label="Order notes" text={booking.notes} />
        </Column>
        <MenuRow
          icon="customers"
          title={name}
          caption={joinPresent([phone, altPhone])}
          onPress={() => routes.push('Customer', { id })}
        />
      </Divided>
    </EdgeCard>
  );
}
