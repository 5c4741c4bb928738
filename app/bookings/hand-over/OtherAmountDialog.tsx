import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/Button';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { otherAmountSchema, otherAmountTerms, shortfallOf } from '@/domain/flow/forms';
import { handOver } from '@/domain/flow/handOver';
import { dueOn } from '@/domain/money/bill';
import { standingWith } from '@/domain/money/entryForm';
import type { Booking } from '@/domain/schema/records';
import { useMoney } from '@/hooks/useStores';

import { FormDialog } from '../../shared/FormDialog';
import { excessNotice } from '../StandingFigure';
import { SumFields } from '../SumFields';
import { useUndo } from '../UndoQuestion';

type Values = z.input<typeof otherAmountSchema>;

const SIDE_BY_SIDE = { flexGrow: 1, maxWidth: '100%', alignItems: 'stretch' } as const;

interface AnswersProps {
  booking: Booking;
  control: Control<Values, unknown, z.output<typeof otherAmountSchema>>;
  save: () => void;
}

/** What becomes of the rest is the user's choice, so neither answer is the default. */
function Answers({ booking, control, save }: AnswersProps): ReactElement {
  const money = useMoney();
  const { field: rest } = useController({ control, name: 'rest' });
  const shortfall = shortfallOf(booking, useWatch({ control, name: 'amount' })) ?? 0;
  if (shortfall <= 0) return <Button title="Hand over" onPress={save} />;

  const saveWith = (choice: Values['rest']) => (): void => {
    rest.onChange(choice);
    save();
  };
  return (
    <Row wrap style={SIDE_BY_SIDE}>
      <Button title={`${money(shortfall)} discount`} onPress={saveWith('discount')} />
      <Button title={`${money(shortfall)} still due`} onPress={saveWith('due')} />
    </Row>
  );
}

interface Props {
  booking: Booking;
  confirmation: string;
  onSaved: () => void;
  onClose: () => void;
}

/** A hand-over at which the customer gives something other than the balance. */
export function OtherAmountDialog({ booking, ...rest }: Props): ReactElement {
  const money = useMoney();

  function underAmount(typed: string): ReactElement {
    const excess = excessNotice(standingWith(booking, 'payment', typed), money);
    if (excess) return <Warning message={excess} />;
    return <Caption>{`Of ${money(dueOn(booking))} due`}</Caption>;
  }

  return (
    <FormDialog
      {...rest}
      title="Another amount"
      schema={otherAmountSchema}
      firstValues={(): Values => ({ amount: '', method: 'Cash', rest: 'due' })}
      change={(answer) => handOver(booking, otherAmountTerms(booking, answer))}
      toastAction={useUndo(booking.id)}
      answers={(control, save) => <Answers booking={booking} control={control} save={save} />}
    >
      {(control) => (
        <SumFields
          control={control}
          label="Amount received at shop"
          required
          autoFocus
          below={underAmount}
        />
      )}
    </FormDialog>
  );
}
