import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { garmentAndCount } from '@/domain/bookings/describe';
import { advanceBooking, collectWithBalance } from '@/domain/flow/moves';
import { balanceOf, standingOf } from '@/domain/money/pricing';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import type { Change } from '@/domain/shop/shop';
import { useApply } from '@/hooks/useApply';
import { useMoney, useShop } from '@/hooks/useStores';

import { StandingFigure } from './StandingFigure';

export function CollectDialog({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const apply = useApply();
  const { id, number, items, customerId } = booking;
  const due = balanceOf(booking);

  function collect(change: Change): void {
    apply(change, `Booking ${number} collected`, onClose);
  }

  return (
    <Dialog
      title="Hand over"
      onDismiss={onClose}
      actions={
        <>
          {due > 0 && (
            <Button
              title={`${money(due)} received at shop, collect`}
              onPress={() => collect(collectWithBalance(id, due))}
            />
          )}
          <Button
            kind={due > 0 ? 'outlined' : 'primary'}
            title={due > 0 ? 'Collect, balance still due' : 'Collect, nothing due'}
            onPress={() => collect(advanceBooking(id, 'Ready'))}
          />
          <Button kind="bare" title="Not now" onPress={onClose} />
        </>
      }
    >
      <Column>
        <Text as="strong">
          #{number} · {requireRecord(shop, 'customers', customerId).name}
        </Text>
        <Caption>{items.map((item) => garmentAndCount(shop, item)).join(', ')}</Caption>
      </Column>
      <StandingFigure standing={standingOf(booking)} />
    </Dialog>
  );
}
