import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { capitalised } from '@/domain/values/text';

import { Chip } from '../Chip';
import type { Option } from '../FilterChips';
import { Row } from '../layout';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** A `label` is spoken in place of the title. */
  options: readonly (Option<string> & { label?: string })[];
  onChoose?: (value: string) => void;
  /** Follows the options: a chip that adds one. */
  children?: ReactNode;
}

/** Options that show the stored words themselves: "metre" as "Metre". */
export function wordOptions(words: readonly string[]): Option<string>[] {
  return words.map((value) => ({ value, title: capitalised(value) }));
}

export function ChipField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, required, options, onChoose, children } = props;
  const { value, error, onChange, frameRef } = useField(props);
  return (
    <FieldFrame ref={frameRef} label={label} required={required} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            title={option.title}
            label={option.label}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onChoose?.(option.value);
            }}
          />
        ))}
        {children}
      </Row>
    </FieldFrame>
  );
}
