import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Scroller } from '@/components/Scroller';
import { isActive } from '@/domain/bookings/status';
import { takesPayments, type EntryKind, type MoneyEntry } from '@/domain/money/entries';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';

import type { RouteProps } from '../../routes';
import { DeletedScreen, PushedScreen } from '../../shared/PushedScreen';
import { EndBooking, type Ending } from '../EndBooking';
import { EntryDialog } from '../EntryDialog';
import { ActionTiles } from './ActionTiles';
import { BillCard } from './BillCard';
import { GarmentsCard } from './GarmentsCard';
import { NextStatusButton } from './NextStatusButton';
import { NotesCard, OverviewCard } from './OverviewCard';
import { PaymentsCard } from './PaymentsCard';
import { ProgressCard } from './ProgressCard';
import { HandOverDialog } from '../hand-over/HandOverDialog';

export function BookingScreen({ route, navigation }: RouteProps<'Booking'>): ReactElement {
  const { id } = route.params;
  const booking = findRecord(useShop(), 'bookings', id);
  const [entry, setEntry] = useState<MoneyEntry | EntryKind>();
  const [handingOver, setHandingOver] = useState(false);
  const [ending, setEnding] = useState<Ending>();
  if (!booking) return <DeletedScreen title="This booking has been deleted" />;

  const startHandOver = (): void => setHandingOver(true);
  return (
    <PushedScreen
      title="Booking details"
      subtitle={`Booking ${booking.number}`}
      footer={
        takesPayments(booking) && (
          <ButtonRow oneLine>
            <Button kind="outlined" title="Record payment" onPress={() => setEntry('payment')} />
            <NextStatusButton booking={booking} onHandOver={startHandOver} />
          </ButtonRow>
        )
      }
    >
      <Scroller>
        <OverviewCard booking={booking} />
        <ActionTiles booking={booking} onHandOver={startHandOver} />
        <NotesCard booking={booking} />
        <BillCard booking={booking} />
        <GarmentsCard booking={booking} />
        <PaymentsCard booking={booking} onOpen={setEntry} />
        <ProgressCard booking={booking} />
        <ButtonRow>
          {isActive(booking.status) && (
            <Button kind="secondary" title="Cancel booking" onPress={() => setEnding('cancel')} />
          )}
          <Button kind="danger" title="Delete" onPress={() => setEnding('delete')} />
        </ButtonRow>
      </Scroller>
      {entry && <EntryDialog booking={booking} entry={entry} onClose={() => setEntry(undefined)} />}
      {handingOver && <HandOverDialog id={id} onClose={() => setHandingOver(false)} />}
      {ending && (
        <EndBooking
          booking={booking}
          ending={ending}
          onDone={(ended) => (ended === 'delete' ? navigation.goBack() : setEnding(undefined))}
          onClose={() => setEnding(undefined)}
        />
      )}
    </PushedScreen>
  );
}
