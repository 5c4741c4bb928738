import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { garmentSummary } from '@/domain/bookings/describe';
import { isActive, STATUS_LABELS } from '@/domain/bookings/status';
import type { Booking, Customer } from '@/domain/schema/records';
import { countOf } from '@/domain/values/format';
import { isolated, joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { deletionWarning, EndBooking, type Ending } from '../bookings/EndBooking';

const MOST_LISTED = 20;

interface RowProps {
  booking: Booking;
  onEnd: (ending: Ending) => void;
}

function BlockingBooking({ booking, onEnd }: RowProps): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const { number, status } = booking;
  return (
    <Inset>
      <Text as="strong">
        {joinPresent([`#${number}`, garmentSummary(shop, booking), STATUS_LABELS[status]])}
      </Text>
      <Warning message={deletionWarning(booking, money)} />
      <ButtonRow>
        {isActive(status) && (
          <Button
            kind="outlined"
            title={`Cancel booking ${number}`}
            onPress={() => onEnd('cancel')}
          />
        )}
        <Button kind="danger" title={`Delete booking ${number}`} onPress={() => onEnd('delete')} />
      </ButtonRow>
    </Inset>
  );
}

interface Props {
  customer: Customer;
  bookings: readonly Booking[];
  onClose: () => void;
}

/** Says why a customer cannot be deleted, and offers to deal with each of their bookings. */
export function BlockingBookings({ customer, bookings, onClose }: Props): ReactElement {
  const [ending, setEnding] = useState<{ booking: Booking; ending: Ending }>();
  const resume = (): void => setEnding(undefined);

  if (ending) return <EndBooking {...ending} onDone={resume} onClose={resume} />;
  return (
    <Dialog
      title="Cannot delete this customer yet"
      onDismiss={onClose}
      actions={<Button kind="secondary" title="Keep customer" onPress={onClose} />}
    >
      <Text tone="softInk">
        {`${isolated(customer.name)} has ${countOf(bookings.length, 'booking')}. A cancelled booking stays on record, so only deleting them all frees the customer.`}
      </Text>
      {bookings.slice(0, MOST_LISTED).map((booking) => (
        <BlockingBooking
          key={booking.id}
          booking={booking}
          onEnd={(how) => setEnding({ booking, ending: how })}
        />
      ))}
      {bookings.length > MOST_LISTED && (
        <Caption>{`And ${countOf(bookings.length - MOST_LISTED, 'older booking')}.`}</Caption>
      )}
    </Dialog>
  );
}
