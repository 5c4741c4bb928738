import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useField } from '@/components/form/useField';
import { packageChoices, withPackage } from '@/domain/editor/offers';
import { isOneOff, ONE_OFF_PACKAGE } from '@/domain/editor/oneOff';
import { useMoney } from '@/hooks/useStores';

import { PriceEntryDialog } from '../../../price-lists/PriceEntryDialog';
import {
  useEditor,
  useItemPrice,
  useSavedItem,
  useShopPart,
  type ItemPlace,
} from '../editorContext';
import { OfferChips } from '../OfferChips';
import { offerTitle } from '../offerTitle';
import { OneOffFields, PriceChange } from './Price';

const LABEL = 'Package';

export function PackageField({ id, position }: ItemPlace): ReactElement | null {
  const money = useMoney();
  const { form, changeItem } = useEditor();
  const saved = useSavedItem(id);
  const garmentTypeId = useWatch({
    control: form.control,
    name: `items.${position}.garmentTypeId`,
    exact: true,
  });
  const name = `items.${position}.packageId` as const;
  const { value: packageId, error, frameRef } = useField({ control: form.control, name });
  const offers = useShopPart((shop) => packageChoices({ garmentTypeId, packageId }, shop, saved));
  const chosen = offers.find((offer) => offer.id === packageId);
  const oneOff = isOneOff({ packageId });
  const charged = useItemPrice(id, ({ price }) => (oneOff ? undefined : price));
  const [adding, setAdding] = useState(false);

  function choose(offerId: string, garment = garmentTypeId): void {
    changeItem(position, (line) => ({
      ...withPackage(line, offerId, saved),
      garmentTypeId: garment,
    }));
  }

  if (garmentTypeId === '') return null;
  return (
    <>
      <FieldFrame ref={frameRef} label={LABEL} required error={error}>
        <OfferChips
          label={LABEL}
          more="More packages"
          offers={offers}
          chosen={[packageId]}
          titleOf={(offer) =>
            offerTitle(offer, money(offer === chosen ? (charged ?? offer.price) : offer.price))
          }
          onChoose={choose}
        >
          <Chip icon="add" title="New package" onPress={() => setAdding(true)} />
          <Chip
            title="One-off price"
            selected={oneOff}
            onPress={() => choose(ONE_OFF_PACKAGE.id)}
          />
          {chosen && (
            <PriceChange key={packageId} id={id} position={position} listPrice={chosen.price} />
          )}
        </OfferChips>
      </FieldFrame>
      {oneOff && <OneOffFields id={id} position={position} />}
      {adding && (
        <PriceEntryDialog
          list="stitchingPackages"
          garmentTypeId={garmentTypeId}
          onSaved={(offer) => choose(offer.id, offer.garmentTypeId)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
