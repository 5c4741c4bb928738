import type { ReactElement } from 'react';

import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { Warning } from '@/components/Notice';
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
import { hasNamesake } from '@/domain/values/namesake';
import { joinPresent } from '@/domain/values/text';
import { useDraftWarning } from '@/hooks/useDraftWarning';
import { useRecordId, useShop } from '@/hooks/useStores';

import { ANY_GARMENT, LIST_WORDS } from './words';
import { FormDialog } from '../shared/FormDialog';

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
  const words = LIST_WORDS[list];
  const inUse = saved !== undefined && isInUse(shop, list, id);
  const draftWarning = useDraftWarning(list, id);
  const known = saved ?? { garmentTypeId };
  const garments = shop.garmentTypes
    .filter((type) => type.active || type.id === known.garmentTypeId)
    .map((type) => ({ value: type.id, title: type.name }));

  return (
    <FormDialog
      {...handlers}
      title={saved ? words.editTitle : words.newTitle}
      saveTitle={words.save}
      confirmation={words.saved}
      schema={priceEntryFormSchema}
      firstValues={() => priceEntryValues(id, known)}
      change={(entry, edited) => savePriceEntry(list, entry, edited)}
      deletion={
        saved && !inUse
          ? {
              ...words.deletion,
              change: deleteRecord(list, id),
              message: joinPresent([`No booking uses ${saved.name}.`, draftWarning], ' '),
            }
          : undefined
      }
    >
      {(control, save) => (
        <>
          <TextField
            control={control}
            name="name"
            label="Name"
            required
            autoFocus={!saved}
            below={(name) => (
              <Warning message={hasNamesake(shop[list], { id, name }) && words.sameName} />
            )}
          />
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
          {inUse && <Caption>{words.inUse}</Caption>}
        </>
      )}
    </FormDialog>
  );
}
