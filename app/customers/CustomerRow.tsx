import { memo, type ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { accountOf, OWED_LABELS } from '@/domain/money/account';
import { STANDING_LABELS } from '@/domain/money/bill';
import type { Customer } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useIsWhole, useMoney, useShop } from '@/hooks/useStores';

import { useRoutes } from '../routes';

/** Until history has loaded, the line for the figures is held open without them. */
export const CustomerRow = memo(function CustomerRow({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const money = useMoney();
  const routes = useRoutes();
  const shop = useShop();
  const { id, name, phone } = customer;
  const account = useIsWhole() ? accountOf(shop, id) : undefined;
  const owes = Boolean(account?.outstanding);
  const count = account && countOf(account.bookings, 'booking');
  const owed = account && `${OWED_LABELS.outstanding} ${money(account.outstanding)}`;
  const overpaid = account?.excess
    ? `${STANDING_LABELS.excess} ${money(account.excess)}`
    : undefined;
  return (
    <OpenerCard
      label={joinPresent([name, phone, count, owed, overpaid], ', ')}
      onPress={() => routes.push('Customer', { id })}
    >
      <Row spread wrap gap="tight">
        <Text as="strong">{name}</Text>
        <Caption as="smallFigure">{phone}</Caption>
      </Row>
      <Row spread wrap gap="tight">
        <Caption as="smallFigure">{count ?? '…'}</Caption>
        <Caption as="smallFigure" tone={owes ? 'bronze' : 'softInk'}>
          {owed}
        </Caption>
      </Row>
      {overpaid && <Caption tone="amber">{overpaid}</Caption>}
    </OpenerCard>
  );
});
