import { memo, useMemo, type ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Caption, Label, Text } from '@/components/Text';
import { similarCustomers } from '@/domain/customers/similar';
import { accountOf, OWED_LABELS } from '@/domain/money/account';
import { STANDING_LABELS } from '@/domain/money/bill';
import type { Customer } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useIsWhole, useMoney, useShop } from '@/hooks/useStores';

import { useRoutes } from '../routes';

/** Until history has loaded, the line for the figures is held open without them. */
const CustomerRow = memo(function CustomerRow({ customer }: { customer: Customer }): ReactElement {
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

export const NO_CUSTOMER_FOUND = (
  <EmptyState
    icon="search"
    title="No customers found"
    line="Try part of the name, or the last digits of the phone."
  />
);

const NO_CUSTOMERS = (
  <EmptyState
    icon="customers"
    title="Add your first customer"
    line="Add one here, or while you take a booking."
  />
);

interface Props {
  matches: readonly Customer[];
  query: string;
}

/** Those that the search matches, then those whose names are similar. */
export function CustomerList({ matches, query }: Props): ReactElement {
  const shop = useShop();
  const similar = useMemo(() => similarCustomers(shop, query), [shop, query]);
  const entries = useMemo(() => matches.concat(similar), [matches, similar]);
  return (
    <RecordList
      entries={entries}
      view={query}
      renderRow={(customer) => (
        <Column gap="close">
          {customer === similar[0] && <Label>Similar names</Label>}
          <CustomerRow customer={customer} />
        </Column>
      )}
      empty={shop.customers.length === 0 ? NO_CUSTOMERS : NO_CUSTOMER_FOUND}
    />
  );
}
