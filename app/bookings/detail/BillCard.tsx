import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { BillLine, Figure } from '@/components/Figure';
import { Column } from '@/components/layout';
import { billOf, figureRows } from '@/domain/money/bill';
import { takesPayments } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { DiscountDialog } from './DiscountDialog';
import { StandingFigure } from '../StandingFigure';

export function BillCard({ booking }: { booking: Booking }): ReactElement {
  const money = useMoney();
  const bill = billOf(useShop(), booking);
  const [discounting, setDiscounting] = useState(false);

  return (
    <Card title="Estimate">
      <Divided>
        {bill.lines.map(({ name, garment, quantity, price, amount }, position) => (
          <BillLine
            key={position}
            name={name}
            detail={joinPresent([garment, `${quantity} × ${money(price)}`])}
            amount={money(amount)}
          />
        ))}
        <Column gap="close">
          {figureRows(bill).map(({ label, amount }) => (
            <Figure key={label} label={label} value={money(amount)} />
          ))}
          <StandingFigure standing={bill.standing} />
        </Column>
      </Divided>
      {takesPayments(booking) && (
        <Button
          kind="bare"
          title={bill.discount > 0 ? 'Correct discount' : 'Add discount'}
          onPress={() => setDiscounting(true)}
        />
      )}
      {discounting && <DiscountDialog booking={booking} onClose={() => setDiscounting(false)} />}
    </Card>
  );
}
