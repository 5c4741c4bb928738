import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import { entriesOf, type MoneyEntry } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';
import { useMoney } from '@/hooks/useStores';

import { EntryLine } from '../EntryLine';

interface Props {
  booking: Booking;
  onCorrect: (entry: MoneyEntry) => void;
}

export function PaymentsCard({ booking, onCorrect }: Props): ReactElement {
  const payments = entriesOf(booking);
  const money = useMoney();
  return (
    <Card title="Received at shop">
      {payments.length === 0 && <Caption>Nothing yet.</Caption>}
      <Divided>
        {payments.map((payment) => (
          <Row key={payment.id} spread>
            <EntryLine entry={payment} />
            <IconButton
              icon="edit"
              label={`Correct payment of ${money(payment.amount)}`}
              onPress={() => onCorrect(payment)}
            />
          </Row>
        ))}
      </Divided>
    </Card>
  );
}
