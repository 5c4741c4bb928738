import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card, Divided, Inset } from '@/components/Card';
import { Fact } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { fabricMetresOf, garmentAndCount, instructionsFor } from '@/domain/bookings/describe';
import { givenSummary, pieceCount } from '@/domain/bookings/pieces';
import { describeTaking } from '@/domain/measurements/format';
import type { Booking, BookingItem } from '@/domain/schema/records';
import { countOf, formatMeasure } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { FigureGrid } from '../../measurements/FigureGrid';
import { useRoutes } from '../../routes';

interface GarmentProps {
  booking: Booking;
  item: BookingItem;
  position: number;
}

function Garment({ booking, item, position }: GarmentProps): ReactElement {
  const shop = useShop();
  const routes = useRoutes();
  const { wearer, tailor, measurements } = item;
  const given = givenSummary({ status: booking.status, items: [item] });
  return (
    <Column gap="tight">
      <Row spread>
        <Column fill>
          <Text as="strong">{garmentAndCount(shop, item)}</Text>
          {given !== undefined && <Caption tone="green">{given}</Caption>}
        </Column>
        <IconButton
          icon="edit"
          label={`Change item ${position + 1}`}
          onPress={() => routes.navigate('EditBooking', { id: booking.id, itemId: item.id })}
        />
      </Row>
      <Fact label="For whom" text={wearer} />
      {instructionsFor(item).map((instruction) => (
        <Fact key={instruction.label} {...instruction} />
      ))}
      <Fact label="Tailor" text={tailor} />
      {measurements && (
        <Inset>
          <Caption>{describeTaking(measurements)}</Caption>
          <FigureGrid {...measurements} />
        </Inset>
      )}
    </Column>
  );
}

/** Each garment as the cutter needs it. */
export function GarmentsCard({ booking }: { booking: Booking }): ReactElement {
  const metres = fabricMetresOf(booking);
  return (
    <Card
      title="Garments"
      aside={joinPresent([
        countOf(pieceCount(booking), 'piece'),
        metres > 0 && `${formatMeasure(metres)} m of fabric`,
      ])}
    >
      <Divided>
        {booking.items.map((item, position) => (
          <Garment key={item.id} booking={booking} item={item} position={position} />
        ))}
      </Divided>
    </Card>
  );
}
