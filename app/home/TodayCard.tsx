import type { ReactElement } from 'react';

import { Divided, EdgeCard } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { garmentSummary } from '@/domain/bookings/describe';
import { filterBookings } from '@/domain/bookings/queries';
import { dayBookOf, type Takings } from '@/domain/books/dayBook';
import { owedToShop } from '@/domain/books/dues';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useIsWhole, useMoney, useShop, useToday } from '@/hooks/useStores';

import { useRoutes } from '../routes';
import { useBackupRow } from './BackupRow';

const MOST_TRIALS_SHOWN = 3;

/** Holds a figure's line open until history has loaded. */
const NOT_YET = '…';

function takingsInWords({ received, returned }: Takings, money: (paise: number) => string): string {
  return returned > 0 ? `${money(received)}, less ${money(returned)} returned` : money(received);
}

function TrialRow({ booking }: { booking: Booking }): ReactElement {
  const shop = useShop();
  const routes = useRoutes();
  const { id, number, customerId } = booking;
  return (
    <MenuRow
      icon="calendar"
      title={joinPresent(['Trial today', findRecord(shop, 'customers', customerId)?.name])}
      caption={joinPresent([`#${number}`, garmentSummary(shop, booking)])}
      onPress={() => routes.navigate('Booking', { id })}
    />
  );
}

export function TodayCard(): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  const today = useToday();
  const money = useMoney();
  const routes = useRoutes();
  const trials = filterBookings(shop, 'TrialsToday', today);
  const backupRow = useBackupRow();
  return (
    <EdgeCard>
      <Divided>
        {trials.slice(0, MOST_TRIALS_SHOWN).map((booking) => (
          <TrialRow key={booking.id} booking={booking} />
        ))}
        {trials.length > MOST_TRIALS_SHOWN && (
          <MenuRow
            icon="calendar"
            title="See all trials today"
            caption={countOf(trials.length, 'booking')}
            onPress={() => routes.navigate('Bookings', { filter: 'TrialsToday' })}
          />
        )}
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
        {backupRow}
      </Divided>
    </EdgeCard>
  );
}
