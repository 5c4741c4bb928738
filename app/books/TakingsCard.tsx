import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Divider } from '@/components/layout';
import { Caption } from '@/components/Text';
import type { Takings } from '@/domain/books/dayBook';
import { methodLabel } from '@/domain/money/entries';
import { useMoney } from '@/hooks/useStores';

export function TakingsCard({ takings }: { takings: Takings }): ReactElement {
  const money = useMoney();
  const { byMethod, received, returned, net } = takings;
  return (
    <Card>
      {byMethod.map(({ method, amount }) => (
        <Figure key={methodLabel(method)} label={methodLabel(method)} value={money(amount)} />
      ))}
      <Divider />
      <Figure large label="Net" value={money(net)} tone={net < 0 ? 'amber' : 'ink'} />
      {returned > 0 && (
        <Caption>{`${money(received)} received at shop, less ${money(returned)} returned.`}</Caption>
      )}
    </Card>
  );
}
