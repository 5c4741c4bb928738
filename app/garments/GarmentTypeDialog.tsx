import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Caption } from '@/components/Text';
import { garmentTypeFormSchema, garmentTypeValues, saveGarmentType } from '@/domain/garments/types';
import { isInUse } from '@/domain/integrity/usage';
import type { GarmentType } from '@/domain/schema/records';
import { standardSetNamed } from '@/domain/schema/standardSets';
import { deleteRecord } from '@/domain/shop/deletion';
import { joinPresent } from '@/domain/values/text';
import { useDraftWarning } from '@/hooks/useDraftWarning';
import { useIsWhole, useRecordId, useShop } from '@/hooks/useStores';

import { MeasurementFields } from './MeasurementFields';
import { FormDialog } from '../shared/FormDialog';

function StartingSet({ name }: { name: string }): ReactElement | null {
  const set = standardSetNamed(name);
  if (!set) return null;
  return <Caption>{`It starts with ${set.fields.map(({ label }) => label).join(', ')}.`}</Caption>;
}

interface Props {
  saved?: GarmentType;
  /** Opened from a measuring sheet, which needs the type to stay. */
  fieldsOnly?: boolean;
  onSaved?: (type: GarmentType) => void;
  onClose: () => void;
}

/** A new type asks only for its name, since it is often added with a customer waiting. */
export function GarmentTypeDialog({ saved, fieldsOnly, ...handlers }: Props): ReactElement {
  const shop = useShop();
  const id = useRecordId(saved);
  const draftWarning = useDraftWarning('garmentTypes', id);
  const knowsUse = useIsWhole() && saved !== undefined && !fieldsOnly;
  const inUse = knowsUse && isInUse(shop, 'garmentTypes', id);

  return (
    <FormDialog
      {...handlers}
      title={saved ? `Edit ${saved.name}` : 'New garment type'}
      saveTitle="Save type"
      confirmation="Type saved"
      schema={garmentTypeFormSchema}
      firstValues={() => garmentTypeValues(id, saved)}
      change={saveGarmentType}
      deletion={
        knowsUse && !inUse
          ? {
              button: 'Delete type',
              title: 'Delete this type?',
              confirmation: 'Type deleted',
              change: deleteRecord('garmentTypes', id),
              message: joinPresent(
                [`No booking, package or measurement uses ${saved.name}.`, draftWarning],
                ' ',
              ),
            }
          : undefined
      }
    >
      {(control, save) => (
        <>
          {!fieldsOnly && (
            <TextField
              control={control}
              name="name"
              label="Name"
              kind="name"
              required
              autoFocus={!saved}
              onSubmit={save}
              below={(name) => !saved && <StartingSet name={name} />}
            />
          )}
          {saved && (
            <>
              <MeasurementFields control={control} saved={saved.measurementFields} />
              <ToggleField control={control} name="sleeveless" label="No collar, cuff or sleeve">
                <Caption>Bookings do not ask for them. What is already saved still shows.</Caption>
              </ToggleField>
            </>
          )}
          {inUse && (
            <Caption>
              A booking, package or measurement uses this type, so it can be switched off but not
              deleted.
            </Caption>
          )}
        </>
      )}
    </FormDialog>
  );
}
