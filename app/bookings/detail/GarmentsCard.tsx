import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { Fact } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import {
  fabricMetresOf,
  garmentAndCount,
  instructionsFor,
  pieceCount,
} from '@/domain/bookings/describe';
import type { Booking } from '@/domain/schema/records';
import { countOf, formatMeasure } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { useRoutes } from '../../routes';

/** Each garment as the cutter needs it. */
export function GarmentsCard({ booking }: { booking: Booking }): ReactElement {
  const shop = useShop();
  const routes = useRoutes();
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
          <Column key={item.id} gap="tight">
            <Row spread>
              <Text as="strong">{garmentAndCount(shop, item)}</Text>
              <IconButton
                icon="edit"
                label={`Change item ${position + 1}`}
                onPress={() => routes.navigate('EditBooking', { id: booking.id, itemId: item.id })}
              />
            </Row>
            {instructionsFor(item).map((instruction) => (
              <Fact key={instruction.label} {...instruction} />
            ))}
          </Column>
        ))}
      </Divided>
    </Card>
  );
}
