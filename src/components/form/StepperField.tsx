import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { steppedQuantity } from '@/domain/bookings/form/fields';
import { size, space } from '@/theme/measures';

import { IconButton } from '../Button';
import { Row } from '../layout';
import { TextBox } from '../TextBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Names the two buttons: "Increase quantity". */
  noun: string;
  /** Shown beside the stepper: what the line comes to. */
  children: ReactNode;
}

export function StepperField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, required, noun, children } = props;
  const { value, error, onChange, frameRef, inputRef, typing } = useField(props);

  function button(step: 1 | -1): ReactElement {
    const next = steppedQuantity(value, step);
    return (
      <IconButton
        inset
        repeatable
        icon={step === 1 ? 'add' : 'subtract'}
        label={`${step === 1 ? 'Increase' : 'Decrease'} ${noun}`}
        disabled={next === value}
        onPress={() => onChange(next)}
      />
    );
  }

  return (
    <FieldFrame ref={frameRef} label={label} required={required} error={error}>
      <Row spread wrap>
        <Row gap="tight">
          {button(-1)}
          <TextBox
            ref={inputRef}
            label={label}
            value={value}
            invalid={error !== undefined}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={onChange}
            style={styles.box}
            {...typing}
          />
          {button(1)}
        </Row>
        {children}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { width: size.header, paddingHorizontal: space.tight, textAlign: 'center' },
});
