import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { Scroller } from '@/components/Scroller';
import { SearchBox } from '@/components/SearchBox';
import { Caption } from '@/components/Text';
import { debtorsOf, type DuesPart } from '@/domain/books/dues';
import { searchCustomers } from '@/domain/customers/search';
import { countOf } from '@/domain/values/format';
import { useIsWhole, useShop } from '@/hooks/useStores';

import { CustomerList } from './CustomerList';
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

const ADDING_UP = (
  <Scroller>
    <Caption>Adding up what is owed…</Caption>
  </Scroller>
);

export function CustomersScreen({ route, navigation }: RouteProps<'Customers'>): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(OPENING_FILTERS[route.params?.owing ?? 'none']);
  const { count, list } = useMemo(() => {
    if (filter === 'everyone') {
      const matches = searchCustomers(shop, query);
      return { count: matches.length, list: <CustomerList matches={matches} query={query} /> };
    }
    if (!isWhole) return { list: ADDING_UP };
    const debtors = debtorsOf(shop, filter, query);
    return {
      count: debtors.length,
      list: <DuesList debtors={debtors} part={filter} query={query} />,
    };
  }, [shop, isWhole, query, filter]);

  return (
    <PushedScreen
      title="Customers"
      subtitle={count === undefined ? '…' : countOf(count, 'customer')}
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
      {list}
    </PushedScreen>
  );
}
