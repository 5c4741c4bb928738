import { memo, type ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { StatusPill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import { dueSummary, garmentAndCount } from '@/domain/bookings/describe';
import { isOverdue, STATUS_LABELS } from '@/domain/bookings/status';
import type { RegisterEntry } from '@/domain/garments/register';
import { findRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useShop, useToday } from '@/hooks/useStores';

import { useRoutes } from '../routes';

export const RegisterRow = memo(function RegisterRow({
  entry: { booking, item },
}: {
  entry: RegisterEntry;
}): ReactElement {
  const shop = useShop();
  const today = useToday();
  const routes = useRoutes();
  const garment = garmentAndCount(shop, item);
  const cloth = joinPresent([item.fabric, item.design]);
  const whose = joinPresent([
    findRecord(shop, 'customers', booking.customerId)?.name,
    `#${booking.number}`,
  ]);
  const due = dueSummary(booking, today);

  return (
    <OpenerCard
      label={joinPresent([garment, STATUS_LABELS[booking.status], cloth, whose, due], ', ')}
      onPress={() => routes.push('Booking', { id: booking.id })}
    >
      <Row spread wrap>
        <Text as="strong">{garment}</Text>
        <StatusPill status={booking.status} />
      </Row>
      {cloth !== '' && <Text>{cloth}</Text>}
      <Row spread wrap gap="tight">
        <Caption>{whose}</Caption>
        <Caption tone={isOverdue(booking, today) ? 'red' : 'softInk'}>{due}</Caption>
      </Row>
    </OpenerCard>
  );
});
