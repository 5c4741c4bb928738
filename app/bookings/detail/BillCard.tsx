import type { ReactElement } from 'react';

import { Card, Divided } from '@/components/Card';
import { BillLine, Figure } from '@/components/Figure';
import { Column } from '@/components/layout';
import { billOf, figureRows } from '@/domain/money/bill';
import type { Booking } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { StandingFigure } from '../StandingFigure';

export function BillCard({ booking }: { booking: Booking }): ReactElement {
  const money = useMoney();
  const bill = billOf(useShop(), booking);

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
    </Card>
  );
}
