import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { YesOrNo } from '@/components/YesOrNo';
import { rebased } from '@/domain/editor/rebase';
import { bookingValues, savedValues } from '@/domain/editor/values';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { useStores } from '@/hooks/useStores';
import type { EditorOpening } from '@/stores/bookingEditorStore';

import { BookingEditor } from './BookingEditor';
import type { RouteProps } from '../../routes';
import { DeletedScreen, PushedScreen } from '../../shared/PushedScreen';

/** An interrupted edit of this booking is offered back first. */
export function EditBookingScreen({ route, navigation }: RouteProps<'EditBooking'>): ReactElement {
  const { shop, draft, newId } = useStores();
  const { id, itemId: openItemId, resumeDraft } = route.params;
  const [saved] = useState(() => findRecord(shop.getState().shop, 'bookings', id));

  function open(booking: Booking): EditorOpening {
    const waiting = draft.find(id);
    if (waiting?.opened) {
      const values = rebased(waiting.values, waiting.opened, booking);
      return { values, opened: savedValues(booking, values), resumed: true, openItemId };
    }
    const values = bookingValues({ today: shop.getState().today, newId }, booking);
    return { values, opened: values, openItemId };
  }

  const [opening, setOpening] = useState(() =>
    saved && (resumeDraft || !draft.find(id)) ? open(saved) : undefined,
  );
  if (!saved) return <DeletedScreen title="This booking has been deleted" />;
  if (opening) return <BookingEditor opening={opening} />;

  function startAgain(booking: Booking): void {
    draft.drop(id);
    setOpening(open(booking));
  }

  return (
    <PushedScreen title="Edit booking">
      <Dialog
        title="Unsaved changes"
        onDismiss={() => navigation.goBack()}
        actions={
          <YesOrNo
            yes="Discard"
            no="Resume draft"
            onYes={() => startAgain(saved)}
            onNo={() => setOpening(open(saved))}
          />
        }
      >
        <Text tone="softInk">{`An earlier edit of booking ${saved.number} was not saved.`}</Text>
      </Dialog>
    </PushedScreen>
  );
}
