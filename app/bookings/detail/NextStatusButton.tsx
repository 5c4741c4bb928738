import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { nextStatus } from '@/domain/bookings/status';
import { handOverAsks } from '@/domain/flow/handOver';
import { advanceBooking } from '@/domain/flow/moves';
import { accountOf } from '@/domain/money/account';
import type { Booking } from '@/domain/schema/records';
import { useApply } from '@/hooks/useApply';
import { useMoney, useShop } from '@/hooks/useStores';

import { useRoutes } from '../../routes';
import { useUndo } from '../UndoQuestion';

interface Props {
  booking: Booking;
  onHandOver: () => void;
}

export function NextStatusButton({ booking, onHandOver }: Props): ReactElement | null {
  const { id, status, customerId } = booking;
  const shop = useShop();
  const money = useMoney();
  const routes = useRoutes();
  const apply = useApply();
  const undo = useUndo(id);
  const advance = advanceBooking(id, status);

  function markInProgress(): void {
    apply(advance, 'Marked in progress', undefined, undo);
  }

  function markReady(): void {
    const run = (): void => routes.navigate('Paper', { kind: 'ready', bookingId: id });
    apply(advance, 'Marked ready', undefined, { title: 'Message', run }, undo);
  }

  function markCollected(): void {
    if (handOverAsks(booking)) return onHandOver();
    const { outstanding } = accountOf(shop, customerId, id);
    const confirmation =
      outstanding > 0
        ? `Marked collected. Owes ${money(outstanding)} on other bookings`
        : 'Marked collected';
    apply(advance, confirmation, undefined, undo);
  }

  // The keys make a new button for each step, so that a key held down does not press the next.
  switch (nextStatus(status)) {
    case 'InProgress':
      return <Button key={status} title="Mark in progress" onPress={markInProgress} />;
    case 'Ready':
      return <Button key={status} title="Mark ready" onPress={markReady} />;
    case 'Collected':
      return <Button key={status} title="Mark collected" onPress={markCollected} />;
    default:
      return null;
  }
}
