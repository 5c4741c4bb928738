import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '../Button';
import { Column, Row } from '../layout';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputProps';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  mode?: DateInputProps['mode'];
  below?: (value: string, setValue: (value: string) => void) => ReactNode;
}

export function DateField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, required, mode = 'date', below } = props;
  const { value, error, onChange, check, frameRef } = useField(props);

  function choose(chosen: string): void {
    onChange(chosen);
    check();
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      required={required}
      error={error}
      below={below?.(value, choose)}
    >
      <Row style={styles.row}>
        <Column fill>
          <DateInput
            mode={mode}
            label={label}
            value={value}
            invalid={error !== undefined}
            onChange={choose}
          />
        </Column>
        {!required && value !== '' && (
          <IconButton
            inset
            icon="clear"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => choose('')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
