import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipStrip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { UprightRule } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { SearchBox } from '@/components/SearchBox';
import { filterInForce } from '@/domain/bookings/queries';
import { searchRegister } from '@/domain/garments/register';
import { countOf } from '@/domain/values/format';
import { useShop } from '@/hooks/useStores';

import { RegisterRow } from './RegisterRow';
import { PushedScreen } from '../shared/PushedScreen';

/** Every garment that has been booked. */
export function Register({ tabs }: { tabs: ReactElement }): ReactElement {
  const shop = useShop();
  const [query, setQuery] = useState('');
  const [chosenScope, setChosenScope] = useState<'Active' | 'All'>();
  const [garmentTypeId, setGarmentTypeId] = useState<string>();
  const scope = filterInForce(chosenScope, query);
  const activeOnly = scope === 'Active';
  const found = useMemo(
    () => searchRegister(shop, { activeOnly, garmentTypeId, query }),
    [shop, activeOnly, garmentTypeId, query],
  );

  return (
    <PushedScreen
      title="Garments"
      subtitle={`${scope} · ${countOf(found.length, 'item')}`}
      controls={
        <>
          {tabs}
          <SearchBox
            label="Search garments"
            hint="Fabric, design or customer"
            value={query}
            onChange={setQuery}
          />
          <ChipStrip>
            <Chip title="Active" selected={activeOnly} onPress={() => setChosenScope('Active')} />
            <Chip title="All" selected={!activeOnly} onPress={() => setChosenScope('All')} />
            <UprightRule />
            {shop.garmentTypes.map(({ id, name }) => (
              <Chip
                key={id}
                title={name}
                selected={id === garmentTypeId}
                onPress={() => setGarmentTypeId(id === garmentTypeId ? undefined : id)}
              />
            ))}
          </ChipStrip>
        </>
      }
    >
      <RecordList
        entries={found}
        view={`${scope} ${garmentTypeId} ${query}`}
        renderRow={(entry) => <RegisterRow entry={entry} />}
        empty={
          shop.bookings.length === 0 ? (
            <EmptyState
              icon="garments"
              title="No garments yet"
              line="Each item of each booking is listed here."
            />
          ) : (
            <EmptyState
              icon="search"
              title="No garments found"
              line="Try other words, or another type."
            >
              {activeOnly && (
                <Button
                  kind="outlined"
                  title="Include finished work"
                  onPress={() => setChosenScope('All')}
                />
              )}
            </EmptyState>
          )
        }
      />
    </PushedScreen>
  );
}
