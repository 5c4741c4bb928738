import type { ReactElement } from 'react';

import type { Customer } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { isolated, joinPresent } from '@/domain/values/text';
import { useDraftWarning } from '@/hooks/useDraftWarning';
import { useShop } from '@/hooks/useStores';

import { ConfirmChange } from '../shared/ConfirmChange';

interface Props {
  customer: Customer;
  onDeleted: () => void;
  onClose: () => void;
}

/** Asks before a customer who has no bookings is deleted, and says what goes with them. */
export function DeleteCustomer({
  customer: { id, name },
  onDeleted,
  onClose,
}: Props): ReactElement {
  const isMeasured = useShop().measurementSets.some(({ customerId }) => customerId === id);
  const draftWarning = useDraftWarning('customers', id);
  return (
    <ConfirmChange
      title="Delete this customer?"
      message={joinPresent(
        [
          `${isolated(name)} has no bookings. Their phones and notes will be removed for good.`,
          isMeasured && 'All their measurements go too.',
          draftWarning,
        ],
        ' ',
      )}
      yes="Delete"
      no="Keep"
      change={deleteRecord('customers', id)}
      confirmation="Customer deleted"
      onDone={onDeleted}
      onClose={onClose}
    />
  );
}
