import { memo, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OpenerCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { SearchBox } from '@/components/SearchBox';
import { Caption, Text } from '@/components/Text';
import { searchCustomers } from '@/domain/customers/search';
import { accountOf } from '@/domain/money/account';
import type { Customer } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { useRoutes, type RouteProps } from '../routes';
import { PushedScreen } from '../shared/PushedScreen';

const CustomerRow = memo(function CustomerRow({ customer }: { customer: Customer }): ReactElement {
  const money = useMoney();
  const routes = useRoutes();
  const { id, name, phone } = customer;
  const { bookings, outstanding, excess } = accountOf(useShop(), id);
  const count = countOf(bookings, 'booking');
  const owed = `Outstanding ${money(outstanding)}`;
  const overpaid = excess > 0 && `Advance excess ${money(excess)}`;
  return (
    <OpenerCard
      label={joinPresent([name, phone, count, owed, overpaid], ', ')}
      onPress={() => routes.push('Customer', { id })}
    >
      <Text as="strong">{name}</Text>
      <Row spread wrap gap="tight">
        <Caption as="smallFigure">{joinPresent([phone, count])}</Caption>
        <Text
          as={outstanding > 0 ? 'amount' : 'smallFigure'}
          tone={outstanding > 0 ? 'bronze' : 'softInk'}
        >
          {owed}
        </Text>
      </Row>
      {overpaid && <Caption tone="amber">{overpaid}</Caption>}
    </OpenerCard>
  );
});

export function CustomersScreen({ navigation }: RouteProps<'Customers'>): ReactElement {
  const shop = useShop();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchCustomers(shop, query), [shop, query]);
  return (
    <PushedScreen
      title="Customers"
      subtitle={countOf(found.length, 'customer')}
      controls={
        <SearchBox
          label="Search customers"
          hint="Name or phone"
          value={query}
          onChange={setQuery}
        />
      }
      footer={
        <Button
          icon="add"
          title="Add customer"
          onPress={() => navigation.navigate('CustomerEditor')}
        />
      }
    >
      <RecordList
        entries={found}
        view={query}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        empty={
          shop.customers.length === 0 ? (
            <EmptyState
              icon="customers"
              title="Add your first customer"
              line="Add one here, or while you take a booking."
            />
          ) : (
            <EmptyState
              icon="search"
              title="No customers found"
              line="Try part of the name, or the last digits of the phone."
            />
          )
        }
      />
    </PushedScreen>
  );
}
