import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipField, wordOptions } from '@/components/form/ChipField';
import type { FieldProps } from '@/components/form/useField';
import { METHODS } from '@/domain/schema/records';

const OPTIONS = wordOptions(METHODS);

/** Cash, UPI or Other. */
export function MethodField<Values extends FieldValues>({
  label = 'Method',
  ...field
}: Pick<FieldProps<Values>, 'control' | 'name'> & { label?: string }): ReactElement {
  return <ChipField {...field} label={label} options={OPTIONS} />;
}
