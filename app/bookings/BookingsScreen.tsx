import { useMemo, useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { Column, Row } from '@/components/layout';
import { SearchBox } from '@/components/SearchBox';
import {
  BOOKING_FILTERS,
  FILTER_LABELS,
  filterInForce,
  listsHistory,
} from '@/domain/bookings/queries';
import { searchBookings } from '@/domain/garments/searchBookings';
import { countOf } from '@/domain/values/format';
import { useIsWhole, useShop, useToday } from '@/hooks/useStores';

import type { RouteProps } from '../routes';
import { BookingList } from './BookingList';
import { HistoryOnItsWay } from '../lists/HistoryOnItsWay';
import { PushedScreen } from '../shared/PushedScreen';

const FILTERS = BOOKING_FILTERS.map((value) => ({ value, title: FILTER_LABELS[value] }));

export function BookingsScreen({ route, navigation }: RouteProps<'Bookings'>): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(route.params?.filter);

  const filter = filterInForce(chosen, query);
  const mustWait = !isWhole && listsHistory(filter);
  const found = useMemo(
    () => (mustWait ? undefined : searchBookings(shop, filter, query, today)),
    [mustWait, shop, filter, query, today],
  );

  const empty =
    isWhole && shop.bookings.length === 0 ? (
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
            ? 'Try a name, part of a phone, a fabric, or a number like #12.'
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
      subtitle={`${FILTER_LABELS[filter]} · ${found ? countOf(found.length, 'booking') : '…'}`}
      controls={
        <>
          <Row>
            <Column fill>
              <SearchBox
                label="Search bookings"
                hint="Name, phone or number"
                value={query}
                onChange={setQuery}
              />
            </Column>
            <IconButton
              inset
              icon="print"
              label="Open orders"
              onPress={() => navigation.navigate('Paper', { kind: 'openOrders' })}
            />
          </Row>
          <FilterChips options={FILTERS} value={filter} onChange={setChosen} />
        </>
      }
    >
      <BookingList
        entries={found ?? []}
        view={`${filter} ${query}`}
        empty={found ? empty : <HistoryOnItsWay />}
      />
    </PushedScreen>
  );
}
