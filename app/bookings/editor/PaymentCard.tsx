import { memo, useState, type ReactElement } from 'react';

import { Card, Inset } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Label } from '@/components/Text';
import { entriesOf, takesPayments } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';
import { useMoney } from '@/hooks/useStores';

import { EntryLine } from '../EntryLine';
import { excessNotice } from '../StandingFigure';
import { SumFields } from '../SumFields';
import { useEditor, useEditorState, useSavedBooking } from './editorContext';

const MOST_ENTRIES = 3;

function ExcessNotice(): ReactElement {
  const money = useMoney();
  return (
    <Warning message={useEditorState(({ estimate }) => excessNotice(estimate.standing, money))} />
  );
}

function EarlierEntries({ booking }: { booking: Booking }): ReactElement | null {
  const entries = entriesOf(booking);
  if (entries.length === 0) return null;
  return (
    <Inset>
      <Label>Already received at shop</Label>
      {entries.slice(-MOST_ENTRIES).map((entry) => (
        <EntryLine key={entry.id} entry={entry} />
      ))}
      {entries.length > MOST_ENTRIES && (
        <Caption>{`The latest ${MOST_ENTRIES} of ${entries.length}. The booking lists them all.`}</Caption>
      )}
    </Inset>
  );
}

export const PaymentCard = memo(function PaymentCard(): ReactElement {
  const { form, showOldBook } = useEditor();
  const { control } = form;
  const saved = useSavedBooking();
  const oldBookOpen = useEditorState((state) => state.oldBookOpen);
  const [hadDiscount] = useState(() => form.getValues('discount') !== '');
  const [addingDiscount, setAddingDiscount] = useState(false);
  // A draft from before the booking was cancelled may hold a payment, which must stay in reach.
  const [hadPayment] = useState(() => form.getValues(['amount', 'paymentNote']).some(Boolean));
  const discountOpen = hadDiscount || addingDiscount;

  return (
    <Card title="Payment at shop">
      {saved && <EarlierEntries booking={saved} />}
      {discountOpen && (
        <TextField
          control={control}
          name="discount"
          label="Discount"
          kind="money"
          autoFocus={addingDiscount}
        />
      )}
      {saved && !takesPayments(saved) && !hadPayment ? (
        <Caption>A cancelled booking takes no new payments.</Caption>
      ) : (
        <>
          <SumFields
            control={control}
            label="Amount received at shop"
            otherLabel="Payment method: Other"
            below={(typed) => typed !== '' && <ExcessNotice />}
          />
          <TextField control={control} name="paymentNote" label="Payment note" />
        </>
      )}
      {!(discountOpen && oldBookOpen) && (
        <Row wrap>
          {!discountOpen && <Chip title="Add discount" onPress={() => setAddingDiscount(true)} />}
          {!oldBookOpen && <Chip title="From the old book…" onPress={showOldBook} />}
        </Row>
      )}
    </Card>
  );
});
