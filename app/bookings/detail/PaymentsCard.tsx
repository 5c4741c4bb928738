import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import type { Booking, Payment } from '@/domain/schema/records';
import { useMoney } from '@/hooks/useStores';

import { PaymentLine } from '../PaymentLine';

interface Props {
  booking: Booking;
  onCorrect: (payment: Payment) => void;
}

export function PaymentsCard({ booking: { payments }, onCorrect }: Props): ReactElement {
  const money = useMoney();
  return (
    <Card title="Received at shop">
      {payments.length === 0 && <Caption>Nothing yet.</Caption>}
      <Divided>
        {payments.map((payment) => (
          <Row key={payment.id} spread>
            <PaymentLine payment={payment} />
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
