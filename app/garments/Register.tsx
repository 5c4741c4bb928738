import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { SearchBox } from '@/components/SearchBox';
import { searchRegister, type RegisterFilter } from '@/domain/garments/register';
import { countOf } from '@/domain/values/format';
import { useIsWhole, useShop } from '@/hooks/useStores';

import { RegisterChips } from './RegisterChips';
import { RegisterRow } from './RegisterRow';
import { HistoryOnItsWay } from '../lists/HistoryOnItsWay';
import { PushedScreen } from '../shared/PushedScreen';

/** Every garment that has been booked. */
export function Register({ tabs }: { tabs: ReactElement }): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RegisterFilter>({ activeOnly: true });
  const { activeOnly } = filter;
  const mustWait = !isWhole && !activeOnly;
  const found = useMemo(
    () => (mustWait ? undefined : searchRegister(shop, filter, query)),
    [mustWait, shop, filter, query],
  );

  const empty =
    isWhole && shop.bookings.length === 0 ? (
      <EmptyState
        icon="garments"
        title="No garments yet"
        line="Each item of each booking is listed here."
      />
    ) : (
      <EmptyState icon="search" title="No garments found" line="Try other words, or another type.">
        {activeOnly && (
          <Button
            kind="outlined"
            title="Include finished work"
            onPress={() => setFilter({ ...filter, activeOnly: false })}
          />
        )}
      </EmptyState>
    );

  return (
    <PushedScreen
      title="Garments"
      subtitle={`${activeOnly ? 'Active' : 'All'} · ${found ? countOf(found.pieces, 'piece') : '…'}`}
      controls={
        <>
          {tabs}
          <SearchBox
            label="Search garments"
            hint="Type, fabric, name or number"
            value={query}
            onChange={setQuery}
          />
          <RegisterChips filter={filter} onChange={setFilter} />
        </>
      }
    >
      <RecordList
        entries={found?.entries ?? []}
        view={JSON.stringify([filter, query])}
        renderRow={(entry) => <RegisterRow entry={entry} />}
        empty={found ? empty : <HistoryOnItsWay />}
      />
    </PushedScreen>
  );
}
