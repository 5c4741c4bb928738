import { memo, type ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { StatusPill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import { dueSummary, garmentAndCount, oldBillSummary } from '@/domain/bookings/describe';
import { givenSummary } from '@/domain/bookings/pieces';
import { STATUS_LABELS } from '@/domain/bookings/status';
import type { RegisterEntry } from '@/domain/garments/registerIndex';
import { findRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useShop, useToday } from '@/hooks/useStores';

import { DueCaption } from '../lists/DueCaption';
import { useRoutes } from '../routes';

export const RegisterRow = memo(function RegisterRow({
  entry: { booking, item },
}: {
  entry: RegisterEntry;
}): ReactElement {
  const shop = useShop();
  const today = useToday();
  const routes = useRoutes();
  const { wearer, tailor } = item;
  const given = givenSummary(booking);
  const givenOfThese = given && booking.items.length > 1 && item.given;
  const garment = joinPresent([
    garmentAndCount(shop, item),
    givenOfThese ? `${givenOfThese} given` : undefined,
  ]);
  const cloth = joinPresent([item.fabric, item.design]);
  const people = joinPresent([wearer && `For ${wearer}`, tailor && `Tailor: ${tailor}`]);
  const whose = joinPresent([
    findRecord(shop, 'customers', booking.customerId)?.name,
    `#${booking.number}`,
    oldBillSummary(booking),
    given,
  ]);
  const due = dueSummary(booking, today);

  return (
    <OpenerCard
      label={joinPresent([garment, STATUS_LABELS[booking.status], cloth, people, whose, due], ', ')}
      onPress={() => routes.push('Booking', { id: booking.id })}
    >
      <Row spread wrap>
        <Text as="strong">{garment}</Text>
        <StatusPill status={booking.status} />
      </Row>
      {cloth !== '' && <Text>{cloth}</Text>}
      {people !== '' && <Caption tone="ink">{people}</Caption>}
      <Row spread wrap gap="tight">
        <Caption>{whose}</Caption>
        <DueCaption booking={booking} />
      </Row>
    </OpenerCard>
  );
});
