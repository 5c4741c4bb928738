import { useState, type ReactElement } from 'react';

import { nextOldOrder } from '@/domain/editor/oldBook';
import { bookingValues, repeatedLines, type BookingValues } from '@/domain/editor/values';
import { findRecord } from '@/domain/shop/lookup';
import { useStores } from '@/hooks/useStores';
import type { EditorOpening } from '@/stores/bookingEditorStore';

import { BookingEditor } from './BookingEditor';
import type { RouteProps } from '../../routes';

export function NewBookingScreen({ route }: RouteProps<'NewBooking'>): ReactElement {
  const { shop: shopStore, draft, newId } = useStores();
  const { customerId, repeatOf, draftId } = route.params ?? {};

  const [opening, setOpening] = useState((): EditorOpening => {
    const waiting = draft.find(draftId);
    if (waiting) return { values: waiting.values, resumed: true };
    const { shop, today } = shopStore.getState();
    const repeated = findRecord(shop, 'bookings', repeatOf);
    const values = {
      ...bookingValues({ today, newId }),
      ...(repeated && repeatedLines(repeated, newId)),
      customerId: repeated?.customerId ?? customerId ?? '',
    };
    return { values };
  });

  function openAnother(saved: BookingValues): void {
    const { today } = shopStore.getState();
    setOpening({ values: nextOldOrder(saved, { today, newId }), fromOldBook: true });
  }

  return <BookingEditor key={opening.values.id} opening={opening} onAnother={openAnother} />;
}
