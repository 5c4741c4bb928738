import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { Tabs } from '@/components/Tabs';
import { savePriceEntry, type PriceEntry, type PriceList } from '@/domain/prices/priceLists';
import { findRecord, RECORD_NOUNS } from '@/domain/shop/lookup';
import { useMoney, useShop } from '@/hooks/useStores';

import { ANY_GARMENT, PriceEntryDialog } from './PriceEntryDialog';
import { ActiveEntryRow } from '../shared/ActiveEntryRow';
import { PushedScreen } from '../shared/PushedScreen';
import { useEditing } from '../shared/useEditing';

const TABS = [
  { value: 'stitchingPackages', title: 'Stitching packages' },
  { value: 'extraServices', title: 'Additional services' },
] as const;

const EMPTY_LINES: Record<PriceList, string> = {
  stitchingPackages: 'A package is what you charge to stitch one garment.',
  extraServices: 'Services are extras, such as button fitting or an alteration.',
};

export function PriceListsScreen(): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const editing = useEditing<PriceEntry>();
  const [list, setList] = useState<PriceList>('stitchingPackages');
  const noun = RECORD_NOUNS[list];

  return (
    <PushedScreen
      title="Price lists"
      subtitle="Saved bookings keep their prices"
      controls={<Tabs options={TABS} value={list} onChange={setList} />}
      footer={<Button icon="add" title={`Add ${noun}`} onPress={editing.add} />}
    >
      <RecordList<PriceEntry>
        entries={shop[list]}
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
            setActive={(active) => savePriceEntry(list, { ...entry, active })}
            onEdit={() => editing.edit(entry)}
          />
        )}
        empty={<EmptyState icon="prices" title={`No ${noun}s yet`} line={EMPTY_LINES[list]} />}
      />
      {editing.open && (
        <PriceEntryDialog list={list} saved={editing.open.saved} onClose={editing.close} />
      )}
    </PushedScreen>
  );
}
