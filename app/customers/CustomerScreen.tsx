import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Caption, Heading } from '@/components/Text';
import { bookingsOfCustomer } from '@/domain/bookings/ofCustomer';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';

import { BookingList } from '../bookings/BookingList';
import type { RouteProps } from '../routes';
import { ContactCard, MadeCard } from './CustomerCards';
import { DeleteCustomer } from './DeleteCustomer';
import { DeletedScreen, PushedScreen } from '../shared/PushedScreen';
import { RecordHeader } from '../shared/RecordHeader';

export function CustomerScreen({ route, navigation }: RouteProps<'Customer'>): ReactElement {
  const { id } = route.params;
  const shop = useShop();
  const customer = findRecord(shop, 'customers', id);
  const bookings = useMemo(() => bookingsOfCustomer(shop, id), [shop, id]);
  const [deleting, setDeleting] = useState(false);
  if (!customer) return <DeletedScreen title="This customer has been deleted" />;

  return (
    <PushedScreen
      title="Customer"
      subtitle={customer.name}
      footer={
        <Button
          icon="add"
          title="New booking"
          onPress={() => navigation.navigate('NewBooking', { customerId: id })}
        />
      }
    >
      <BookingList
        entries={bookings}
        header={
          <RecordHeader
            card={<ContactCard customer={customer} />}
            onEdit={() => navigation.push('CustomerEditor', { id })}
            onDelete={() => setDeleting(true)}
          >
            <MadeCard customerId={id} />
            <Heading>Booking history</Heading>
          </RecordHeader>
        }
        empty={<Caption>No bookings yet.</Caption>}
      />
      {deleting && (
        <DeleteCustomer
          customer={customer}
          bookings={bookings}
          onDeleted={() => navigation.goBack()}
          onClose={() => setDeleting(false)}
        />
      )}
    </PushedScreen>
  );
}
