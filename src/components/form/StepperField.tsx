import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { steppedQuantity } from '@/domain/editor/fields';
import { size, space } from '@/theme/measures';

import { IconButton } from '../Button';
import { Row } from '../layout';
import { TextBox } from '../TextBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface StepProps {
  step: 1 | -1;
  noun: string;
  disabled: boolean;
  onStep: (step: 1 | -1) => void;
}

/** Memoised, since redrawing both buttons at each key would cost as much as the new estimate. */
const StepButton = memo(function StepButton({
  step,
  noun,
  disabled,
  onStep,
}: StepProps): ReactElement {
  return (
    <IconButton
      inset
      icon={step === 1 ? 'add' : 'subtract'}
      label={`${step === 1 ? 'Increase' : 'Decrease'} ${noun}`}
      disabled={disabled}
      onPress={() => onStep(step)}
    />
  );
});

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Names the two buttons: "Increase quantity". */
  noun: string;
  /** The text one step on, for a count with other limits than a line's quantity. */
  stepped?: typeof steppedQuantity;
  /** Shown beside the stepper: what the line comes to. */
  children: ReactNode;
}

export function StepperField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, required, noun, stepped = steppedQuantity, children } = props;
  const { value, error, onChange, frameRef, inputRef, onBlur } = useField(props);

  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  const onStep = useCallback(
    (step: 1 | -1) => onChange(stepped(latest.current, step)),
    [onChange, stepped],
  );

  function button(step: 1 | -1): ReactElement {
    const atLimit = stepped(value, step) === value;
    return <StepButton step={step} noun={noun} disabled={atLimit} onStep={onStep} />;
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
            onBlur={onBlur}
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
