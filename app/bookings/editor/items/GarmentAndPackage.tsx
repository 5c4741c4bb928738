import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { ChipField } from '@/components/form/ChipField';
import { garmentChoices, packageAfterGarmentChange, packageChoices } from '@/domain/editor/lines';
import { useMoney, useShop } from '@/hooks/useStores';

import { GarmentTypeDialog } from '../../../garments/GarmentTypeDialog';
import { PriceEntryDialog } from '../../../price-lists/PriceEntryDialog';
import { useEditor, useSavedBooking } from '../editorContext';
import { offerTitle } from '../offerTitle';

export function GarmentAndPackage({
  id,
  position,
}: {
  id: string;
  position: number;
}): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const saved = useSavedBooking();
  const { form } = useEditor();
  const { control } = form;
  const [adding, setAdding] = useState<'garment' | 'package'>();

  const garmentField = `items.${position}.garmentTypeId` as const;
  const packageField = `items.${position}.packageId` as const;
  const [garmentTypeId, packageId] = useWatch({
    control,
    name: [garmentField, packageField],
    exact: true,
  });
  const line = { id, garmentTypeId, packageId };

  function choose(garment: string, offer: string): void {
    form.setValue(garmentField, garment);
    form.setValue(packageField, offer);
    form.clearErrors([garmentField, packageField]);
  }

  function chooseGarment(chosen: string): void {
    choose(chosen, packageAfterGarmentChange({ ...line, garmentTypeId: chosen }, shop, saved));
  }

  return (
    <>
      <ChipField
        control={control}
        name={garmentField}
        label="Garment type"
        required
        options={garmentChoices(line, shop, saved).map((type) => ({
          value: type.id,
          title: offerTitle(type),
        }))}
        onChoose={chooseGarment}
      >
        <Chip icon="add" title="New type" onPress={() => setAdding('garment')} />
      </ChipField>
      {garmentTypeId !== '' && (
        <ChipField
          control={control}
          name={packageField}
          label="Package"
          required
          options={packageChoices(line, shop, saved).map((offer) => ({
            value: offer.id,
            title: offerTitle(offer, money(offer.price)),
          }))}
        >
          <Chip icon="add" title="New package" onPress={() => setAdding('package')} />
        </ChipField>
      )}
      {adding === 'garment' && (
        <GarmentTypeDialog
          onSaved={(type) => chooseGarment(type.id)}
          onClose={() => setAdding(undefined)}
        />
      )}
      {adding === 'package' && (
        <PriceEntryDialog
          list="stitchingPackages"
          garmentTypeId={garmentTypeId}
          onSaved={(offer) => choose(offer.garmentTypeId ?? garmentTypeId, offer.id)}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
