import type { ReactElement } from 'react';

import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { Caption } from '@/components/Text';
import { isInUse } from '@/domain/integrity/usage';
import {
  priceEntryFormSchema,
  priceEntryValues,
  savePriceEntry,
  type PriceEntry,
  type PriceList,
} from '@/domain/prices/priceLists';
import { deleteRecord } from '@/domain/shop/deletion';
import { RECORD_NOUNS } from '@/domain/shop/lookup';
import { useRecordId, useShop } from '@/hooks/useStores';

import { FormDialog } from '../shared/FormDialog';

export const ANY_GARMENT = 'Any garment';

interface Props {
  list: PriceList;
  saved?: PriceEntry;
  /** The garment type that a new package starts with. */
  garmentTypeId?: string;
  onSaved?: (entry: PriceEntry) => void;
  onClose: () => void;
}

export function PriceEntryDialog({ list, saved, garmentTypeId, ...handlers }: Props): ReactElement {
  const shop = useShop();
  const id = useRecordId(saved);
  const noun = RECORD_NOUNS[list];
  const inUse = saved !== undefined && isInUse(shop, list, id);
  const known = saved ?? { garmentTypeId };
  const garments = shop.garmentTypes
    .filter((type) => type.active || type.id === known.garmentTypeId)
    .map((type) => ({ value: type.id, title: type.name }));

  return (
    <FormDialog
      {...handlers}
      title={`${saved ? 'Edit' : 'New'} ${noun}`}
      noun={noun}
      schema={priceEntryFormSchema}
      firstValues={() => priceEntryValues(id, known)}
      change={(entry) => savePriceEntry(list, entry)}
      deletion={
        saved && !inUse
          ? { change: deleteRecord(list, id), message: `No booking uses ${saved.name}.` }
          : undefined
      }
    >
      {(control, save) => (
        <>
          <TextField control={control} name="name" label="Name" required autoFocus={!saved} />
          <TextField
            control={control}
            name="price"
            label="Price"
            kind="money"
            required
            onSubmit={save}
          />
          {list === 'stitchingPackages' && (
            <ChipField
              control={control}
              name="garmentTypeId"
              label="Garment type"
              options={[{ value: '', title: ANY_GARMENT }, ...garments]}
            />
          )}
          {inUse && (
            <Caption>{`Bookings use this ${noun} and keep their own price. It can be switched off but not deleted.`}</Caption>
          )}
        </>
      )}
    </FormDialog>
  );
}
