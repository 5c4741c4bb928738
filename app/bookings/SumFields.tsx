import type { ComponentProps, ReactElement } from 'react';
import type { Path } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { InSight } from '@/components/InSight';

import { MethodField } from './MethodField';

type Props<Values extends { amount: string; method: string }> = Omit<
  ComponentProps<typeof TextField<Values>>,
  'name' | 'kind'
> &
  Pick<ComponentProps<typeof MethodField>, 'otherLabel'>;

/** An amount and how it changed hands, which stay together above the keyboard. */
export function SumFields<Values extends { amount: string; method: string }>({
  otherLabel,
  ...props
}: Props<Values>): ReactElement {
  return (
    <InSight gap="between">
      <TextField {...props} name={'amount' as Path<Values>} kind="money" />
      <MethodField
        control={props.control}
        name={'method' as Path<Values>}
        otherLabel={otherLabel}
      />
    </InSight>
  );
}
