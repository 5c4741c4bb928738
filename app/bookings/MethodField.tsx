import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipField, wordOptions } from '@/components/form/ChipField';
import type { FieldProps } from '@/components/form/useField';
import { METHODS } from '@/domain/schema/records';

const OPTIONS = wordOptions(METHODS);

interface Props<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  label?: string;
  /** What a screen reader calls Other, on a screen that has another button of that name. */
  otherLabel?: string;
}

/** Cash, UPI or Other. */
export function MethodField<Values extends FieldValues>({
  label = 'Method',
  otherLabel,
  ...field
}: Props<Values>): ReactElement {
  const options = OPTIONS.map((option) =>
    option.value === 'Other' ? { ...option, label: otherLabel } : option,
  );
  return <ChipField {...field} label={label} options={options} />;
}
