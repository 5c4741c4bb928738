import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { garmentSummary } from '@/domain/bookings/describe';
import { STATUS_LABELS } from '@/domain/bookings/status';
import { bookingsToUpdate, updateToLatest } from '@/domain/measurements/activeBookings';
import type { Subject } from '@/domain/measurements/sets';
import { joinPresent } from '@/domain/values/text';
import { useApply } from '@/hooks/useApply';
import { useShop } from '@/hooks/useStores';

interface Props {
  subject: Subject;
  onClose: () => void;
}

export function UpdateBookingsDialog({ subject, onClose }: Props): ReactElement {
  const shop = useShop();
  const apply = useApply();
  const [bookings] = useState(() => bookingsToUpdate(shop, subject));
  const [chosen, setChosen] = useState(() => bookings.map(({ id }) => id));

  return (
    <Dialog
      title="Update the active bookings?"
      savesAtOneTap
      onDismiss={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" title="Leave them" onPress={onClose} />
          <Button
            title="Update bookings"
            disabled={chosen.length === 0}
            onPress={() => apply(updateToLatest(subject, chosen), 'Bookings updated', onClose)}
          />
        </ButtonRow>
      }
    >
      <Text tone="softInk">
        These do not have the new figures. Switch off any that has already been cut.
      </Text>
      {bookings.map((booking) => (
        <Row key={booking.id}>
          <Column fill>
            <Text as="strong">{`Booking ${booking.number}`}</Text>
            <Caption>
              {joinPresent([garmentSummary(shop, booking), STATUS_LABELS[booking.status]])}
            </Caption>
          </Column>
          <Toggle
            label={`Update booking ${booking.number}`}
            value={chosen.includes(booking.id)}
            onChange={(on) =>
              setChosen(on ? [...chosen, booking.id] : chosen.filter((id) => id !== booking.id))
            }
          />
        </Row>
      ))}
    </Dialog>
  );
}
