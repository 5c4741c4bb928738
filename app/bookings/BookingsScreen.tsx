import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { SearchBox } from '@/components/SearchBox';
import {
  BOOKING_FILTERS,
  FILTER_LABELS,
  filterBookings,
  filterInForce,
  searchBookings,
} from '@/domain/bookings/queries';
import { countOf } from '@/domain/values/format';
import { useShop, useToday } from '@/hooks/useStores';

import type { RouteProps } from '../routes';
import { BookingList } from './BookingList';
import { PushedScreen } from '../shared/PushedScreen';

const FILTERS = BOOKING_FILTERS.map((value) => ({ value, title: FILTER_LABELS[value] }));

export function BookingsScreen({ route, navigation }: RouteProps<'Bookings'>): ReactElement {
  const shop = useShop();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(route.params?.filter);

  const filter = filterInForce(chosen, query);
  const filtered = useMemo(() => filterBookings(shop, filter, today), [shop, filter, today]);
  const found = useMemo(() => searchBookings(shop, filtered, query), [shop, filtered, query]);

  const empty =
    shop.bookings.length === 0 ? (
      <EmptyState
        icon="bookings"
        title="No bookings yet"
        line="Every order that you take is listed here."
      >
        <Button icon="add" title="New booking" onPress={() => navigation.navigate('NewBooking')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title="No bookings found"
        line={
          filter === 'All'
            ? 'Try a name, part of a phone, or a number like #12.'
            : `There are none under ${FILTER_LABELS[filter]}.`
        }
      >
        {filter !== 'All' && (
          <Button kind="outlined" title="Look in every booking" onPress={() => setChosen('All')} />
        )}
      </EmptyState>
    );

  return (
    <PushedScreen
      title="Bookings"
      subtitle={`${FILTER_LABELS[filter]} · ${countOf(found.length, 'booking')}`}
      controls={
        <>
          <SearchBox
            label="Search bookings"
            hint="Name, phone or number"
            value={query}
            onChange={setQuery}
          />
          <FilterChips options={FILTERS} value={filter} onChange={setChosen} />
        </>
      }
    >
      <BookingList entries={found} view={`${filter} ${query}`} empty={empty} />
    </PushedScreen>
  );
}
