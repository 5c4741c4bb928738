import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { StepperField } from '@/components/form/StepperField';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { piecesWithCustomer, piecesWithShop, type Pieces } from '@/domain/bookings/pieces';
import {
  piecesFormSchema,
  piecesValues,
  steppedCount,
  type PiecesChoice,
  type PiecesValues,
} from '@/domain/flow/forms';
import { handOver, takeBackPieces } from '@/domain/flow/handOver';
import { standingOf } from '@/domain/money/bill';
import { standingWith } from '@/domain/money/entryForm';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { FormDialog } from '../../shared/FormDialog';
import { excessNotice, standingWords } from '../StandingFigure';
import { SumFields } from '../SumFields';
import { useUndo } from '../UndoQuestion';

interface CountsProps {
  booking: Booking;
  offered: Pieces;
  control: Control<PiecesValues, unknown, PiecesChoice>;
}

/** A stepper for each line on offer. Its number and fabric tell two lines of one garment apart. */
function Counts({ booking: { items }, offered, control }: CountsProps): ReactElement[] {
  const shop = useShop();
  return items.flatMap(({ id, garmentTypeId, wearer, fabric }, index) => {
    const position = offered.findIndex(({ itemId }) => itemId === id);
    const most = offered[position]?.quantity;
    if (!most) return [];
    const { name } = requireRecord(shop, 'garmentTypes', garmentTypeId);
    const isAlone = items.every((item) => item.id === id || item.garmentTypeId !== garmentTypeId);
    const label = joinPresent([name, !isAlone && `item ${index + 1}`], ', ');
    return (
      <StepperField
        key={id}
        control={control}
        name={`counts.${position}`}
        label={label}
        noun={label}
        stepped={(typed, step) => steppedCount(typed, step, most)}
      >
        <Caption>{joinPresent([`of ${most}`, wearer, fabric])}</Caption>
      </StepperField>
    );
  });
}

interface Props {
  booking: Booking;
  onSaved?: () => void;
  onClose: () => void;
}

export function SomePiecesDialog({ booking, ...handlers }: Props): ReactElement {
  const money = useMoney();
  const offered = piecesWithShop(booking);

  function underAmount(typed: string): ReactElement {
    const after = standingWith(booking, 'payment', typed);
    const excess = excessNotice(after, money);
    if (excess) return <Warning message={excess} />;
    if (after) return <Caption>{`${money(after.amount)} will still be due.`}</Caption>;
    return <Caption>{standingWords(standingOf(booking), money)}</Caption>;
  }

  return (
    <FormDialog
      {...handlers}
      title="Which pieces go now?"
      saveTitle="Hand over these"
      confirmation="Pieces handed over"
      toastAction={useUndo(booking.id)}
      schema={piecesFormSchema(offered)}
      firstValues={() => piecesValues(offered)}
      change={(choice) => handOver(booking, choice)}
    >
      {(control) => (
        <>
          <Counts booking={booking} offered={offered} control={control} />
          <SumFields control={control} label="Amount received at shop" below={underAmount} />
        </>
      )}
    </FormDialog>
  );
}

export function TakeBackDialog({ booking, onClose }: Props): ReactElement {
  const offered = piecesWithCustomer(booking);
  return (
    <FormDialog
      title="Take pieces back"
      saveTitle="Take these back"
      confirmation="Pieces taken back"
      schema={piecesFormSchema(offered)}
      firstValues={() => piecesValues(offered)}
      change={({ pieces }) => takeBackPieces(booking, pieces)}
      onClose={onClose}
    >
      {(control) => (
        <>
          <Text tone="softInk">
            These will no longer count as given. Payments stay as recorded.
          </Text>
          <Counts booking={booking} offered={offered} control={control} />
        </>
      )}
    </FormDialog>
  );
}
