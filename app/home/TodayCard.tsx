import type { ReactElement } from 'react';

import { Divided, EdgeCard } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { dayBookOf, type Takings } from '@/domain/books/dayBook';
import { owedToShop } from '@/domain/books/dues';
import { useIsWhole, useMoney, useShop, useToday } from '@/hooks/useStores';

import { useRoutes } from '../routes';

/** Holds a figure's line open until history has loaded. */
const NOT_YET = '…';

function takingsInWords({ received, returned }: Takings, money: (paise: number) => string): string {
  return returned > 0 ? `${money(received)}, less ${money(returned)} returned` : money(received);
}

export function TodayCard(): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const today = useToday();
  const money = useMoney();
  const routes = useRoutes();
  return (
    <EdgeCard>
      <Divided>
        <MenuRow
          icon="money"
          title="Received at shop today"
          figure={isWhole ? takingsInWords(dayBookOf(shop, today), money) : NOT_YET}
          onPress={() => routes.navigate('DayBook')}
        />
        <MenuRow
          icon="customers"
          title="Owed on clothes handed over"
          figure={isWhole ? money(owedToShop(shop).handedOver) : NOT_YET}
          onPress={() => routes.navigate('Customers', { owing: 'handedOver' })}
        />
      </Divided>
    </EdgeCard>
  );
}
