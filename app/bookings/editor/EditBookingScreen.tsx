import type { ReactElement } from 'react';

import { bookingValues } from '@/domain/editor/values';
import { findRecord } from '@/domain/shop/lookup';
import { useStores } from '@/hooks/useStores';

import { BookingEditor } from './BookingEditor';
import type { RouteProps } from '../../routes';
import { DeletedScreen } from '../../shared/PushedScreen';

export function EditBookingScreen({ route }: RouteProps<'EditBooking'>): ReactElement {
  const { shop: shopStore, newId } = useStores();
  const { shop, today } = shopStore.getState();
  const saved = findRecord(shop, 'bookings', route.params.id);
  if (!saved) return <DeletedScreen title="This booking has been deleted" />;
  const values = bookingValues({ today, newId }, saved);
  return <BookingEditor opening={{ values, isNew: false, openItemId: route.params.itemId }} />;
}
