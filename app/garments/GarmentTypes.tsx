import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { piecesInWork, saveGarmentType } from '@/domain/garments/types';
import { packagesForType } from '@/domain/garments/typesPackages';
import { fieldsInUse } from '@/domain/measurements/fields';
import type { GarmentType } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { isolated, joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { GarmentTypeDialog } from './GarmentTypeDialog';
import { ActiveEntryRow } from '../shared/ActiveEntryRow';
import { PushedScreen } from '../shared/PushedScreen';
import { useEditing } from '../shared/useEditing';

const MOST_NAMED = 3;

export function GarmentTypes({ tabs }: { tabs: ReactElement }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const editing = useEditing<GarmentType>();
  const pieces = piecesInWork(shop);

  function describe({ id, measurementFields }: GarmentType): string {
    const offers = packagesForType(shop, id);
    const named = offers
      .slice(0, MOST_NAMED)
      .map(
        ({ name, price, active }) =>
          `${isolated(name)} ${money(price)}${active ? '' : ' (inactive)'}`,
      );
    const more = offers.length - named.length;
    const measured = fieldsInUse(measurementFields).length;
    return joinPresent([
      joinPresent([...named, more > 0 && `${more} more`], ', ') || 'No packages yet',
      measured > 0 && countOf(measured, 'measurement'),
    ]);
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
            caption={describe(type)}
            setActive={(active) => saveGarmentType(type, { active })}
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
