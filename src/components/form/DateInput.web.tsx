import type { ReactElement } from 'react';

import { palette } from '@/theme/palette';
import { lettering } from '@/theme/type';

import { boxStyle } from '../TextBox';
import type { DateInputProps } from './dateInputProps';

const { paddingHorizontal, ...box } = boxStyle;

export function DateInput({ mode, label, value, invalid, onChange }: DateInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        ...lettering.input,
        width: '100%',
        boxSizing: 'border-box',
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        borderColor: invalid ? palette.red : box.borderColor,
        outlineColor: palette.bronze,
        color: value === '' ? palette.softInk : palette.ink,
      }}
    />
  );
}
