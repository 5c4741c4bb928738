import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { fitsGarment } from '@/domain/editor/lines';
import { piecesInWork, saveGarmentType } from '@/domain/garments/types';
import type { GarmentType } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { useMoney, useShop } from '@/hooks/useStores';

import { GarmentTypeDialog } from './GarmentTypeDialog';
import { ActiveEntryRow } from '../shared/ActiveEntryRow';
import { PushedScreen } from '../shared/PushedScreen';
import { useEditing } from '../shared/useEditing';

export function GarmentTypes({ tabs }: { tabs: ReactElement }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const editing = useEditing<GarmentType>();
  const pieces = piecesInWork(shop);

  function packagesFor({ id }: GarmentType): string {
    const offers = shop.stitchingPackages.filter((offer) => fitsGarment(offer, id));
    const names = offers.map(
      ({ name, price, active }) => `${name} ${money(price)}${active ? '' : ' (inactive)'}`,
    );
    return names.join(', ') || 'No packages yet';
  }

  return (
    <PushedScreen
      title="Garments"
      subtitle={countOf(shop.garmentTypes.length, 'type')}
      controls={tabs}
      footer={<Button icon="add" title="Add garment type" onPress={editing.add} />}
    >
      <RecordList
        entries={shop.garmentTypes}
        renderRow={(type) => (
          <ActiveEntryRow
            entry={type}
            figure={`${countOf(pieces.get(type.id) ?? 0, 'piece')} in active work`}
            caption={packagesFor(type)}
            setActive={(active) => saveGarmentType({ ...type, active })}
            onEdit={() => editing.edit(type)}
          />
        )}
        empty={
          <EmptyState
            icon="garments"
            title="No garment types"
            line="Add the kinds of garment that you stitch."
          />
        }
      />
      {editing.open && <GarmentTypeDialog saved={editing.open.saved} onClose={editing.close} />}
    </PushedScreen>
  );
}
