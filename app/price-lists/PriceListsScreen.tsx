import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { Tabs } from '@/components/Tabs';
import { Caption } from '@/components/Text';
import {
  ownEntries,
  savePriceEntry,
  type PriceEntry,
  type PriceList,
} from '@/domain/prices/priceLists';
import { findRecord } from '@/domain/shop/lookup';
import { useMoney, useShop } from '@/hooks/useStores';

import { PriceEntryDialog } from './PriceEntryDialog';
import { ANY_GARMENT, LIST_WORDS } from './words';
import { ActiveEntryRow } from '../shared/ActiveEntryRow';
import { PushedScreen } from '../shared/PushedScreen';
import { useEditing } from '../shared/useEditing';

const TABS = [
  { value: 'stitchingPackages', title: 'Stitching packages' },
  { value: 'extraServices', title: 'Additional services' },
] as const;

export function PriceListsScreen(): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const editing = useEditing<PriceEntry>();
  const [list, setList] = useState<PriceList>('stitchingPackages');
  const words = LIST_WORDS[list];
  const entries = useMemo(() => ownEntries(shop, list), [shop, list]);
  const hasOneOff = entries.length < shop[list].length;

  return (
    <PushedScreen
      title="Price lists"
      subtitle="Saved bookings keep their prices"
      controls={<Tabs options={TABS} value={list} onChange={setList} />}
      footer={<Button icon="add" title={words.add} onPress={editing.add} />}
    >
      <RecordList<PriceEntry>
        entries={entries}
        header={
          hasOneOff ? (
            <Caption>
              One-off jobs are not listed here. Each has its price typed on its booking.
            </Caption>
          ) : undefined
        }
        view={list}
        renderRow={(entry) => (
          <ActiveEntryRow
            entry={entry}
            figure={money(entry.price)}
            caption={
              list === 'stitchingPackages'
                ? (findRecord(shop, 'garmentTypes', entry.garmentTypeId)?.name ?? ANY_GARMENT)
                : undefined
            }
            setActive={(active) => savePriceEntry(list, entry, { active })}
            onEdit={() => editing.edit(entry)}
          />
        )}
        empty={<EmptyState icon="prices" title={words.emptyTitle} line={words.emptyLine} />}
      />
      {editing.open && (
        <PriceEntryDialog list={list} saved={editing.open.saved} onClose={editing.close} />
      )}
    </PushedScreen>
  );
}
