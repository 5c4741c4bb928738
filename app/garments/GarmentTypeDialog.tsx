import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { Caption } from '@/components/Text';
import { garmentTypeFormSchema, saveGarmentType } from '@/domain/garments/types';
import { isInUse } from '@/domain/integrity/usage';
import type { GarmentType } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { useRecordId, useShop } from '@/hooks/useStores';

import { FormDialog } from '../shared/FormDialog';

interface Props {
  saved?: GarmentType;
  onSaved?: (type: GarmentType) => void;
  onClose: () => void;
}

export function GarmentTypeDialog({ saved, ...handlers }: Props): ReactElement {
  const shop = useShop();
  const id = useRecordId(saved);
  const inUse = saved !== undefined && isInUse(shop, 'garmentTypes', id);
  return (
    <FormDialog
      {...handlers}
      title={saved ? 'Rename garment type' : 'New garment type'}
      saveTitle="Save type"
      confirmation="Type saved"
      schema={garmentTypeFormSchema}
      firstValues={() => saved ?? { id, name: '', active: true }}
      change={saveGarmentType}
      deletion={
        saved && !inUse
          ? {
              button: 'Delete type',
              title: 'Delete this type?',
              confirmation: 'Type deleted',
              change: deleteRecord('garmentTypes', id),
              message: `No booking or package uses ${saved.name}.`,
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
            kind="name"
            required
            autoFocus
            onSubmit={save}
          />
          {inUse && (
            <Caption>
              A booking or package uses this type, so it can be switched off but not deleted.
            </Caption>
          )}
        </>
      )}
    </FormDialog>
  );
}
