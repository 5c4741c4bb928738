import type { ReactElement } from 'react';

import { Card, Divided } from '@/components/Card';
import { BillLine } from '@/components/Figure';
import { garmentsMadeFor } from '@/domain/garments/made';
import { describeStyle } from '@/domain/garments/madeStyle';
import { countOf } from '@/domain/values/format';
import { useShop } from '@/hooks/useStores';

export function MadeCard({ customerId }: { customerId: string }): ReactElement | null {
  const made = garmentsMadeFor(useShop(), customerId);
  if (made.length === 0) return null;
  return (
    <Card title="Made for this customer">
      <Divided>
        {made.map(({ name, pieces, latest }) => {
          const last = describeStyle(latest);
          return (
            <BillLine
              key={latest.garmentTypeId}
              name={name}
              detail={last && `Last: ${last}`}
              amount={countOf(pieces, 'piece')}
            />
          );
        })}
      </Divided>
    </Card>
  );
}
