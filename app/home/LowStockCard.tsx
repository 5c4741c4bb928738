import type { ReactElement } from 'react';

import { Divided, EdgeCard } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { LowStockPill } from '@/components/Pill';
import { formatStock, lowStockByUrgency } from '@/domain/stock/products';
import { countOf } from '@/domain/values/format';
import { useShop } from '@/hooks/useStores';

import { useRoutes } from '../routes';

const MOST_SHOWN = 5;

export function LowStockCard(): ReactElement | null {
  const low = lowStockByUrgency(useShop().products);
  const routes = useRoutes();
  if (low.length === 0) return null;
  return (
    <EdgeCard>
      <Divided>
        {low.slice(0, MOST_SHOWN).map(({ id, name, onHand, unit }) => (
          <MenuRow
            key={id}
            title={name}
            caption={`${formatStock(onHand, unit)} on hand`}
            badge={{ view: <LowStockPill />, words: 'Low stock' }}
            onPress={() => routes.navigate('Product', { id })}
          />
        ))}
        {low.length > MOST_SHOWN && (
          <MenuRow
            title="See all that are low"
            caption={countOf(low.length, 'product')}
            onPress={() => routes.navigate('Products', { lowOnly: true })}
          />
        )}
      </Divided>
    </EdgeCard>
  );
}
