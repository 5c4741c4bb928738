import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { DateField } from '@/components/form/DateField';
import { saveSet, sheetOfSet } from '@/domain/measurements/saveSet';
import { wearersOf, type Subject } from '@/domain/measurements/sets';
import { typedIn } from '@/domain/measurements/sheetForm';
import type { GarmentType, MeasurementSet } from '@/domain/schema/records';
import { confirmDone } from '@/hooks/notify';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useRecordId, useShop } from '@/hooks/useStores';

import { MeasuringSheet } from './sheet/MeasuringSheet';
import { useSheetForm } from './sheet/useSheetForm';

interface Props {
  subject: Subject;
  type: GarmentType;
  /** The set to correct. Without one, a new set is taken. */
  saved?: MeasurementSet;
  onSaved: (id: string) => void;
  onClose: () => void;
}

/** Takes or corrects a set with no booking. */
export function SetSheet({ subject, type, saved, onSaved, onClose }: Props): ReactElement {
  const shop = useShop();
  const inHand = { ...subject, id: useRecordId(saved) };
  const sheetForm = useSheetForm((wearer) => sheetOfSet(inHand, wearer, shop), saved ?? subject);
  const { form, schema } = sheetForm;
  const [discarding, setDiscarding] = useState(false);
  const { save, failure } = useSaveForm(form, {
    schema,
    change: (values) => saveSet(inHand, values),
    confirmation: 'Measurements saved',
    onSaved: () => onSaved(inHand.id),
  });

  /** Only looking at a wearer's last figures takes no new set. */
  function hasChanges(): boolean {
    const values = form.getValues();
    if (Object.keys(typedIn(values)).length > 0) return true;
    return (
      saved !== undefined &&
      (values.wearer !== (saved.wearer ?? '') || values.takenOn !== saved.takenOn)
    );
  }
  const cancel = (): void => (hasChanges() ? setDiscarding(true) : onClose());

  function done(): void {
    if (hasChanges()) return save();
    onClose();
    confirmDone('No figure was typed, so nothing was saved');
  }

  if (discarding) return <DiscardDialog onDiscard={onClose} onStay={() => setDiscarding(false)} />;
  return (
    <MeasuringSheet
      type={type}
      sheetForm={sheetForm}
      wearers={wearersOf(shop, subject.customerId)}
      failure={failure}
      onDone={done}
      onDismiss={cancel}
    >
      <DateField control={form.control} name="takenOn" label="Measured on" mode="date" required />
      <Button kind="secondary" title="Cancel" onPress={cancel} />
    </MeasuringSheet>
  );
}
