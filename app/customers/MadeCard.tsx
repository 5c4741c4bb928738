import type { ReactElement } from 'react';

import { Card, Divided } from '@/components/Card';
import { BillLine } from '@/components/Figure';
import { garmentsMadeFor } from '@/domain/garments/made';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

export function MadeCard({ customerId }: { customerId: string }): ReactElement | null {
  const made = garmentsMadeFor(useShop(), customerId);
  if (made.length === 0) return null;
  return (
    <Card title="Made for this customer">
      <Divided>
        {made.map(({ name, pieces, latest: { garmentTypeId, fabric, design, collar, cuff } }) => {
          const last = joinPresent([
            fabric,
            design,
            collar && `${collar} collar`,
            cuff && `${cuff} cuff`,
          ]);
          return (
            <BillLine
              key={garmentTypeId}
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
