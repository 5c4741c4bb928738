import { memo, type ReactElement } from 'react';

import { Card, Inset } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Warning } from '@/components/Notice';
import { Caption, Label } from '@/components/Text';
import { takesPayments } from '@/domain/money/payments';
import { useMoney } from '@/hooks/useStores';

import { PaymentLine } from '../PaymentLine';
import { paymentMethods } from '../PaymentMethods';
import { excessNotice } from '../StandingFigure';
import { useEditor, useEditorState, useSavedBooking } from './editorContext';

function ExcessNotice(): ReactElement {
  const money = useMoney();
  return (
    <Warning message={useEditorState(({ estimate }) => excessNotice(estimate.standing, money))} />
  );
}

export const PaymentCard = memo(function PaymentCard(): ReactElement {
  const { control } = useEditor().form;
  const saved = useSavedBooking();
  return (
    <Card title="Payment at shop">
      {saved && saved.payments.length > 0 && (
        <Inset>
          <Label>Already received at shop</Label>
          {saved.payments.map((payment) => (
            <PaymentLine key={payment.id} payment={payment} />
          ))}
        </Inset>
      )}
      {saved && !takesPayments(saved) ? (
        <Caption>A cancelled booking takes no new payments.</Caption>
      ) : (
        <>
          <TextField
            control={control}
            name="amount"
            label="Amount received at shop"
            kind="money"
            below={(typed) => typed !== '' && <ExcessNotice />}
          />
          <TextField
            control={control}
            name="paymentNote"
            label="Payment note"
            below={paymentMethods}
          />
        </>
      )}
    </Card>
  );
});
