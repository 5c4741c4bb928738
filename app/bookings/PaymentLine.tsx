import type { ReactElement } from 'react';

import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import type { Payment } from '@/domain/schema/records';
import { formatInstant } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useMoney } from '@/hooks/useStores';

export function PaymentLine({
  payment: { amount, note, receivedAt },
}: {
  payment: Payment;
}): ReactElement {
  const money = useMoney();
  return (
    <Column style={{ flexShrink: 1 }}>
      <Text as="amount">{money(amount)}</Text>
      <Caption>{joinPresent([formatInstant(receivedAt), note])}</Caption>
    </Column>
  );
}
