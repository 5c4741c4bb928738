import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { describeSheet } from '@/domain/measurements/sheet';
import type { GarmentType } from '@/domain/schema/records';

import { FigureRow } from './FigureRow';
import { SheetKeys } from './SheetKeys';
import type { SheetForm } from './useSheetForm';
import { WearerField } from './WearerField';
import { GarmentTypeDialog } from '../../garments/GarmentTypeDialog';

function Figures({ sheetForm }: { sheetForm: SheetForm }): ReactElement {
  const { form, sheetFor } = sheetForm;
  const sheet = sheetFor(useWatch({ control: form.control, name: 'wearer', exact: true }));
  // A row that comes with another wearer's figures must not take the focus from their name.
  const [firstKey] = useState(sheet.rows[0]?.key);

  return (
    <Column gap="close">
      <Caption>{describeSheet(sheet)}</Caption>
      {sheet.rows.map((row) => (
        <FigureRow
          key={row.key}
          row={row}
          sheet={sheet}
          sheetForm={sheetForm}
          autoFocus={row.key === firstKey}
        />
      ))}
    </Column>
  );
}

interface Props {
  type: GarmentType;
  sheetForm: SheetForm;
  wearers: string[];
  failure?: string;
  onDone: () => void;
  onDismiss: () => void;
  /** Under the figures. */
  children?: ReactNode;
}

/** One set of measurements, which from its first figure to its last needs only keys. */
export function MeasuringSheet(props: Props): ReactElement {
  const { type, sheetForm, wearers, failure, onDone, onDismiss, children } = props;
  const [choosingFields, setChoosingFields] = useState(false);
  const hasRows = sheetForm.sheetFor(sheetForm.form.getValues('wearer')).rows.length > 0;
  const done = <Button title="Done" onPress={onDone} />;

  if (choosingFields) {
    return <GarmentTypeDialog saved={type} fieldsOnly onClose={() => setChoosingFields(false)} />;
  }
  return (
    <Dialog
      title={`${type.name} measurements`}
      onDismiss={onDismiss}
      actions={
        <>
          <ErrorText message={failure} />
          {hasRows ? <SheetKeys sheetForm={sheetForm}>{done}</SheetKeys> : done}
        </>
      }
    >
      <WearerField sheetForm={sheetForm} wearers={wearers} />
      {hasRows ? (
        <Figures sheetForm={sheetForm} />
      ) : (
        <>
          <Caption>{`${type.name} has nothing to measure yet.`}</Caption>
          <Button
            kind="outlined"
            title="Choose what to measure"
            onPress={() => setChoosingFields(true)}
          />
        </>
      )}
      {children}
    </Dialog>
  );
}
