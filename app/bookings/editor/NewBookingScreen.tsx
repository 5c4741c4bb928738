import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/Dialog';
import { bookingValues, repeatedLines } from '@/domain/editor/values';
import { findRecord } from '@/domain/shop/lookup';
import { useStores } from '@/hooks/useStores';
import type { EditorOpening } from '@/stores/bookingEditorStore';

import { BookingEditor } from './BookingEditor';
import { DraftButtons, DraftSummary } from './DraftOffer';
import type { RouteProps } from '../../routes';
import { PushedScreen } from '../../shared/PushedScreen';

/** There is room for one draft, so a waiting one is resumed or discarded before another starts. */
export function NewBookingScreen({ route, navigation }: RouteProps<'NewBooking'>): ReactElement {
  const stores = useStores();
  const { customerId, repeatOf, resumeDraft } = route.params ?? {};
  const [draft] = useState(stores.draft.getState().draft);

  function fresh(): EditorOpening {
    const { shop, today } = stores.shop.getState();
    const repeated = findRecord(shop, 'bookings', repeatOf);
    const values = {
      ...bookingValues({ today, newId: stores.newId }),
      ...(repeated && repeatedLines(repeated, stores.newId)),
      customerId: repeated?.customerId ?? customerId ?? '',
    };
    return { values, isNew: true };
  }

  const resumed = draft && { values: draft, isNew: true, resumed: true };
  const [opening, setOpening] = useState(() =>
    resumed ? (resumeDraft ? resumed : undefined) : fresh(),
  );

  if (opening) return <BookingEditor opening={opening} />;
  return (
    <PushedScreen title="New booking">
      <Dialog
        title="Unsaved booking"
        onDismiss={() => navigation.goBack()}
        actions={
          <DraftButtons
            onResume={() => setOpening(resumed)}
            onDiscarded={() => setOpening(fresh())}
          />
        }
      >
        {draft && <DraftSummary draft={draft} />}
      </Dialog>
    </PushedScreen>
  );
}
