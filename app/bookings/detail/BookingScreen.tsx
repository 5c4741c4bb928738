import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Scroller } from '@/components/Scroller';
import { isActive } from '@/domain/bookings/status';
import { takesPayments, type MoneyEntry } from '@/domain/money/entries';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';

import type { RouteProps } from '../../routes';
import { DeletedScreen, PushedScreen } from '../../shared/PushedScreen';
import { useEditing } from '../../shared/useEditing';
import { EndBooking, type Ending } from '../EndBooking';
import { EntryDialog } from '../EntryDialog';
import { BillCard } from './BillCard';
import { GarmentsCard } from './GarmentsCard';
import { OverviewCard } from './OverviewCard';
import { PaymentsCard } from './PaymentsCard';
import { NextStatusButton, StatusCard } from './Status';

export function BookingScreen({ route, navigation }: RouteProps<'Booking'>): ReactElement {
  const { id } = route.params;
  const booking = findRecord(useShop(), 'bookings', id);
  const payment = useEditing<MoneyEntry>();
  const [ending, setEnding] = useState<Ending>();
  if (!booking) return <DeletedScreen noun="booking" />;

  return (
    <PushedScreen
      title="Booking details"
      subtitle={`Booking ${booking.number}`}
      footer={
        takesPayments(booking) && (
          <ButtonRow oneLine>
            <Button kind="outlined" title="Record payment" onPress={payment.add} />
            <NextStatusButton booking={booking} />
          </ButtonRow>
        )
      }
    >
      <Scroller>
        <OverviewCard booking={booking} />
        <ButtonRow>
          <Button
            kind="secondary"
            icon="edit"
            title="Edit"
            onPress={() => navigation.navigate('EditBooking', { id })}
          />
          <Button
            kind="secondary"
            icon="repeat"
            title="Book again"
            onPress={() => navigation.navigate('NewBooking', { repeatOf: id })}
          />
        </ButtonRow>
        <BillCard booking={booking} />
        <GarmentsCard booking={booking} />
        <PaymentsCard booking={booking} onCorrect={payment.edit} />
        <StatusCard booking={booking} />
        <ButtonRow>
          {isActive(booking.status) && (
            <Button kind="secondary" title="Cancel booking" onPress={() => setEnding('cancel')} />
          )}
          <Button kind="danger" title="Delete" onPress={() => setEnding('delete')} />
        </ButtonRow>
      </Scroller>
      {payment.open && (
        <EntryDialog
          booking={booking}
          entry={payment.open.saved ?? 'payment'}
          onClose={payment.close}
        />
      )}
      {ending && (
        <EndBooking
          booking={booking}
          ending={ending}
          onDone={() => (ending === 'delete' ? navigation.goBack() : setEnding(undefined))}
          onClose={() => setEnding(undefined)}
        />
      )}
    </PushedScreen>
  );
}
