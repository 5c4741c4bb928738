import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Divided, EdgeCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { formatDayWithWeekday } from '@/domain/values/dates';
import { useIsWhole, useShop, useToday } from '@/hooks/useStores';

import { CountTiles } from './CountTiles';
import { DraftCard } from './DraftCard';
import { LowStockCard } from './LowStockCard';
import { SafetyCopyWarning } from '../recovery/SafetyCopyWarning';
import type { RouteProps } from '../routes';
import { TodayCard } from './TodayCard';

const MENU = [
  { route: 'Bookings', icon: 'bookings', title: 'Bookings', hint: 'Active orders and history' },
  {
    route: 'Customers',
    icon: 'customers',
    title: 'Customers',
    hint: 'Phones, measurements and dues',
  },
  {
    route: 'Garments',
    icon: 'garments',
    title: 'Garments',
    hint: 'Types, and every piece booked',
  },
  { route: 'DayBook', icon: 'dayBook', title: 'Day book', hint: 'Cash and UPI, day by day' },
  { route: 'Products', icon: 'products', title: 'Products', hint: 'Fabric and accessory stock' },
  { route: 'PriceLists', icon: 'prices', title: 'Price lists', hint: 'Packages and services' },
  { route: 'Settings', icon: 'settings', title: 'Settings', hint: 'Shop details and backup' },
] as const;

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
  const { settings, bookings } = useShop();
  const today = useToday();
  const isEmpty = useIsWhole() && bookings.length === 0;
  const newBooking = (
    <Button icon="add" title="New booking" onPress={() => navigation.navigate('NewBooking')} />
  );

  return (
    <Screen
      title={settings.shopName || 'Garment Shop Records'}
      subtitle={formatDayWithWeekday(today)}
      footer={!isEmpty && newBooking}
    >
      <Scroller>
        <SafetyCopyWarning />
        <DraftCard />
        {isEmpty && (
          <EmptyState
            icon="bookings"
            title="No bookings yet"
            line="Enter your prices first, or add them as you book."
          >
            <Button
              kind="outlined"
              title="Set up price lists"
              onPress={() => navigation.navigate('PriceLists')}
            />
            {newBooking}
          </EmptyState>
        )}
        <CountTiles />
        <TodayCard />
        <LowStockCard />
        <EdgeCard>
          <Divided>
            {MENU.map(({ route, ...row }) => (
              <MenuRow key={route} {...row} onPress={() => navigation.navigate(route)} />
            ))}
          </Divided>
        </EdgeCard>
      </Scroller>
    </Screen>
  );
}
