import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { Column } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Scroller } from '@/components/Scroller';
import { SearchBox } from '@/components/SearchBox';
import { Caption, Label } from '@/components/Text';
import { debtorsOf, type DuesPart } from '@/domain/books/dues';
import { searchCustomers } from '@/domain/customers/search';
import { similarCustomers } from '@/domain/customers/similar';
import { countOf } from '@/domain/values/format';
import { useIsWhole, useShop } from '@/hooks/useStores';

import { CustomerRow } from './CustomerRow';
import { DuesList } from './DuesList';
import type { RouteProps } from '../routes';
import { PushedScreen } from '../shared/PushedScreen';

type Filter = 'everyone' | DuesPart;

const FILTERS = [
  { value: 'everyone', title: 'All' },
  { value: 'outstanding', title: 'Owing' },
  { value: 'handedOver', title: 'Handed over unpaid' },
] as const;

const OPENING_FILTERS = { none: 'everyone', all: 'outstanding', handedOver: 'handedOver' } as const;

const NOT_FOUND = (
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

export function CustomersScreen({ route, navigation }: RouteProps<'Customers'>): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(OPENING_FILTERS[route.params?.owing ?? 'none']);
  const similar = useMemo(() => similarCustomers(shop, query), [shop, query]);
  const found = useMemo(
    () => (filter === 'everyone' ? searchCustomers(shop, query).concat(similar) : undefined),
    [shop, query, filter, similar],
  );
  const debtors = useMemo(
    () => (filter !== 'everyone' && isWhole ? debtorsOf(shop, filter, query) : undefined),
    [shop, query, filter, isWhole],
  );
  const listed = found ?? debtors;

  return (
    <PushedScreen
      title="Customers"
      subtitle={listed ? countOf(listed.length, 'customer') : '…'}
      controls={
        <>
          <SearchBox
            label="Search customers"
            hint="Name or phone"
            value={query}
            onChange={setQuery}
          />
          <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      footer={
        <Button
          icon="add"
          title="Add customer"
          onPress={() => navigation.navigate('CustomerEditor')}
        />
      }
    >
      {found && (
        <RecordList
          entries={found}
          view={query}
          renderRow={(customer) => (
            <Column gap="close">
              {customer === similar[0] && <Label>Similar names</Label>}
              <CustomerRow customer={customer} />
            </Column>
          )}
          empty={shop.customers.length === 0 ? NO_CUSTOMERS : NOT_FOUND}
        />
      )}
      {debtors && filter !== 'everyone' && (
        <DuesList debtors={debtors} part={filter} query={query} notFound={NOT_FOUND} />
      )}
      {!listed && (
        <Scroller>
          <Caption>Adding up what is owed…</Caption>
        </Scroller>
      )}
    </PushedScreen>
  );
}
