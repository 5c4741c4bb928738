import type { ReactElement } from 'react';

import { Card, Divided } from '@/components/Card';
import { BillLine, Figure } from '@/components/Figure';
import { Column } from '@/components/layout';
import { lineAmount, paidOn, standingOf } from '@/domain/money/pricing';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { useMoney, useShop } from '@/hooks/useStores';

import { StandingFigure } from '../StandingFigure';

export function BillCard({ booking }: { booking: Booking }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const standing = standingOf(booking);
  const lines = [
    ...booking.items.map(({ quantity, packageId, packagePrice }) => ({
      quantity,
      name: requireRecord(shop, 'stitchingPackages', packageId).name,
      price: packagePrice,
    })),
    ...booking.services,
  ];

  return (
    <Card title="Estimate">
      <Divided>
        {lines.map(({ name, quantity, price }, position) => (
          <BillLine
            key={position}
            name={name}
            detail={`${quantity} × ${money(price)}`}
            amount={money(lineAmount(quantity, price))}
          />
        ))}
        <Column gap="close">
          <Figure label="Estimated total" value={money(booking.priceSnapshot.total)} />
          {standing.kind !== 'received' && <Figure label="Paid" value={money(paidOn(booking))} />}
          <StandingFigure standing={standing} />
        </Column>
      </Divided>
    </Card>
  );
}
