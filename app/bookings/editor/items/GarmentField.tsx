import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useField } from '@/components/form/useField';
import { garmentChoices, withGarment } from '@/domain/editor/offers';
import { useStores } from '@/hooks/useStores';

import { GarmentTypeDialog } from '../../../garments/GarmentTypeDialog';
import { useEditor, useSavedItem, useShopPart, type ItemPlace } from '../editorContext';
import { OfferChips } from '../OfferChips';
import { offerTitle } from '../offerTitle';

const LABEL = 'Garment type';

export function GarmentField({ id, position }: ItemPlace): ReactElement {
  const stores = useStores();
  const { form, changeItem } = useEditor();
  const saved = useSavedItem(id);
  const name = `items.${position}.garmentTypeId` as const;
  const { value, error, frameRef } = useField({ control: form.control, name });
  const types = useShopPart((shop) => garmentChoices(value, shop, saved));
  const [adding, setAdding] = useState(false);

  function choose(typeId: string): void {
    changeItem(position, (line) => withGarment(line, typeId, stores.shop.getState().shop, saved));
  }

  return (
    <FieldFrame ref={frameRef} label={LABEL} required error={error}>
      <OfferChips
        label={LABEL}
        more="More types"
        offers={types}
        chosen={[value]}
        titleOf={offerTitle}
        onChoose={choose}
      >
        <Chip icon="add" title="New type" onPress={() => setAdding(true)} />
      </OfferChips>
      {adding && (
        <GarmentTypeDialog onSaved={(type) => choose(type.id)} onClose={() => setAdding(false)} />
      )}
    </FieldFrame>
  );
}
