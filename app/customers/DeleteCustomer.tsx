import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { garmentSummary } from '@/domain/bookings/describe';
import { isActive, STATUS_LABELS } from '@/domain/bookings/status';
import type { Booking, Customer } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { EndBooking, paymentsInWords, type Ending } from '../bookings/EndBooking';
import { ConfirmChange } from '../shared/ConfirmChange';

const MOST_LISTED = 20;

function BlockingBooking({
  booking,
  onEnd,
}: {
  booking: Booking;
  onEnd: (ending: Ending) => void;
}): ReactElement {
  const shop = useShop();
  const payments = paymentsInWords(booking, useMoney());
  const { number, status } = booking;
  return (
    <Inset>
      <Text as="strong">
        {joinPresent([`#${number}`, garmentSummary(shop, booking), STATUS_LABELS[status]])}
      </Text>
      <Warning message={payments && `Deleting it also removes ${payments}.`} />
      <ButtonRow>
        {isActive(status) && (
          <Button
            kind="outlined"
            title="Cancel"
            label={`Cancel booking ${number}`}
            onPress={() => onEnd('cancel')}
          />
        )}
        <Button
          kind="danger"
          title="Delete"
          label={`Delete booking ${number}`}
          onPress={() => onEnd('delete')}
        />
      </ButtonRow>
    </Inset>
  );
}

interface Props {
  customer: Customer;
  bookings: readonly Booking[];
  onDeleted: () => void;
  onClose: () => void;
}

/** Offers to deal with the customer's bookings, and asks to delete the customer once none is left. */
export function DeleteCustomer({ customer, bookings, onDeleted, onClose }: Props): ReactElement {
  const [ending, setEnding] = useState<{ booking: Booking; ending: Ending }>();
  const resume = (): void => setEnding(undefined);

  if (ending) return <EndBooking {...ending} onDone={resume} onClose={resume} />;
  if (bookings.length === 0) {
    return (
      <ConfirmChange
        title="Delete this customer?"
        message={`${customer.name} has no bookings. Their phones and notes will be removed for good.`}
        yes="Delete"
        no="Keep"
        change={deleteRecord('customers', customer.id)}
        confirmation="Customer deleted"
        onDone={onDeleted}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Cannot delete this customer yet"
      onDismiss={onClose}
      actions={<Button kind="secondary" title="Keep customer" onPress={onClose} />}
    >
      <Text tone="softInk">
        {`${customer.name} has ${countOf(bookings.length, 'booking')}. A cancelled booking stays on record, so only deleting them all frees the customer.`}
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
