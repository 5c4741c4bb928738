import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form';

import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useField } from '@/components/form/useField';
import { InSight } from '@/components/InSight';
import { Column, Row } from '@/components/layout';
import { ErrorText, Warning } from '@/components/Notice';
import { Caption, Label, Text } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import type { GarmentTypeValues } from '@/domain/garments/types';
import {
  fieldsInUse,
  withFieldMoved,
  withFieldRestored,
  withFieldRetired,
  withNewField,
  withSetAdopted,
} from '@/domain/measurements/fields';
import { LIMITS } from '@/domain/schema/limits';
import type { MeasurementField } from '@/domain/schema/records';
import { STANDARD_SETS, type StandardSet } from '@/domain/schema/standardSets';

type TypeControl = Control<GarmentTypeValues, unknown, unknown>;

interface FieldRowProps {
  control: TypeControl;
  /** Among all the fields, and counted from 1 among those in use. */
  position: number;
  place: number;
  isLast: boolean;
  autoFocus: boolean;
  onMove: (step: 1 | -1) => void;
  onRetire: () => void;
}

function FieldRow(props: FieldRowProps): ReactElement {
  const { control, position, place, isLast, autoFocus, onMove, onRetire } = props;
  const { value, error, onChange, onBlur, frameRef, inputRef } = useField({
    control,
    name: `measurementFields.${position}.label`,
  });
  const name = value.trim() || `measurement ${place}`;
  return (
    <InSight ref={frameRef} gap="tight">
      <Row gap="hair">
        <Column fill>
          <TextBox
            ref={inputRef}
            label={`Name of measurement ${place}`}
            value={value}
            invalid={error !== undefined}
            autoFocus={autoFocus}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </Column>
        <IconButton
          icon="moveUp"
          label={`Move ${name} up`}
          disabled={place === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="moveDown"
          label={`Move ${name} down`}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton icon="clear" label={`Retire ${name}`} onPress={onRetire} />
      </Row>
      <ErrorText message={error} />
    </InSight>
  );
}

interface Props {
  control: TypeControl;
  saved: MeasurementField[] | undefined;
}

/** What is measured for a garment type, in the order that the shop measures it. */
export function MeasurementFields({ control, saved }: Props): ReactElement {
  const { replace } = useFieldArray({ control, name: 'measurementFields' });
  const fields = useWatch({ control, name: 'measurementFields' });
  const sleeveless = useController({ control, name: 'sleeveless' }).field;
  const inUse = fieldsInUse(fields);
  const [showSets, setShowSets] = useState(inUse.length === 0);
  const [addedKey, setAddedKey] = useState<number>();

  function add(): void {
    const longer = withNewField(fields);
    replace(longer);
    setAddedKey(longer.at(-1)?.key);
  }

  function adopt(set: StandardSet): void {
    replace(withSetAdopted(fields, set));
    if (set.sleeveless) sleeveless.onChange(true);
    setShowSets(false);
  }

  return (
    <Column gap="close">
      <Label>Measurements, in order</Label>
      {inUse.map((field, index) => (
        <FieldRow
          key={field.key}
          control={control}
          position={fields.indexOf(field)}
          place={index + 1}
          isLast={index === inUse.length - 1}
          autoFocus={field.key === addedKey}
          onMove={(step) => replace(withFieldMoved(fields, field.key, step))}
          onRetire={() => replace(withFieldRetired(fields, field.key, saved))}
        />
      ))}
      {showSets && (
        <>
          <Caption>Take a standard set, and change it as you like.</Caption>
          <Row wrap>
            {STANDARD_SETS.filter(
              (set) => withSetAdopted(fields, set).length <= LIMITS.measurementFields,
            ).map((set) => (
              <Chip key={set.name} title={`${set.name} set`} onPress={() => adopt(set)} />
            ))}
          </Row>
        </>
      )}
      {fields.length < LIMITS.measurementFields ? (
        <Button kind="outlined" icon="add" title="Add measurement" onPress={add} />
      ) : (
        <Warning
          message={`A garment can have at most ${LIMITS.measurementFields} measurements, retired ones included.`}
        />
      )}
      {!showSets && (
        <Button kind="bare" title="Adopt a standard set" onPress={() => setShowSets(true)} />
      )}
      {inUse.length < fields.length && <Caption>Retired. Saved figures still show them.</Caption>}
      {fields
        .filter(({ retired }) => retired)
        .map(({ key, label }) => (
          <Row key={key} spread>
            <Text tone="softInk">{label}</Text>
            <Chip
              icon="undo"
              title="Bring back"
              label={`Bring back ${label}`}
              onPress={() => replace(withFieldRestored(fields, key))}
            />
          </Row>
        ))}
    </Column>
  );
}
