import type { ReactElement } from 'react';

import { Card, Divided, EdgeCard } from '@/components/Card';
import { Fact } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { MenuRow } from '@/components/MenuRow';
import { Pill, StatusPill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import { givenSummary } from '@/domain/bookings/pieces';
import { isOverdue } from '@/domain/bookings/status';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { formatDayWithWeekday, formatTime } from '@/domain/values/dates';
import { isolated, joinPresent } from '@/domain/values/text';
import { useShop, useToday } from '@/hooks/useStores';
import { space } from '@/theme/measures';

import { useRoutes } from '../../routes';

const PADDED = { padding: space.gutter };

export function OverviewCard({ booking }: { booking: Booking }): ReactElement {
  const today = useToday();
  const routes = useRoutes();
  const { id, name, phone, altPhone } = requireRecord(useShop(), 'customers', booking.customerId);
  const { oldBillNumber, bookedOn, dueDate, dueTime, trialDate } = booking;

  return (
    <EdgeCard>
      <Divided>
        <Column gap="close" style={PADDED}>
          <Row spread wrap>
            <Row wrap>
              <Text as="figure">#{booking.number}</Text>
              {oldBillNumber && <Caption>{`Old bill ${isolated(oldBillNumber)}`}</Caption>}
            </Row>
            <Row wrap>
              {isOverdue(booking, today) && <Pill title="Overdue" tone="red" />}
              <StatusPill status={booking.status} />
            </Row>
          </Row>
          <Fact label="Booked on" text={bookedOn && formatDayWithWeekday(bookedOn)} />
          <Fact
            label="Due"
            text={joinPresent(
              [formatDayWithWeekday(dueDate), dueTime && formatTime(dueTime)],
              ', ',
            )}
          />
          <Fact label="Trial" text={trialDate && formatDayWithWeekday(trialDate)} />
          <Fact label="Pieces" text={givenSummary(booking)} />
        </Column>
        <MenuRow
          icon="customers"
          title={name}
          caption={joinPresent([phone, altPhone])}
          onPress={() => routes.push('Customer', { id })}
        />
        {booking.status === 'Ready' && (
          <MenuRow
            icon="message"
            title="Ready message"
            hint="Ask the customer to collect"
            onPress={() => routes.navigate('Paper', { kind: 'ready', bookingId: booking.id })}
          />
        )}
      </Divided>
    </EdgeCard>
  );
}

/** Apart from the overview, so that long notes never push the actions out of sight. */
export function NotesCard({ booking }: { booking: Booking }): ReactElement | null {
  const { completionNotes, notes } = booking;
  return completionNotes || notes ? (
    <Card>
      <Fact label="Completion notes" text={completionNotes} />
      <Fact label="Order notes" text={notes} />
    </Card>
  ) : null;
}
