import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Column } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Caption, Heading } from '@/components/Text';
import { bookingsOfCustomer } from '@/domain/customers/account';
import { findRecord } from '@/domain/lookup';
import type { Booking } from '@/domain/schema/records';
import { useShop } from '@/hooks/useStores';

import { BookingRow } from '../bookings/BookingRow';
import { CollectDialog } from '../bookings/CollectDialog';
import type { RouteProps } from '../routes';
import { ContactCard, MadeCard } from './CustomerCards';
import { DeleteCustomer } from './DeleteCustomer';
import { DeletedScreen, PushedScreen } from '../shared/PushedScreen';

export function CustomerScreen({ route, navigation }: RouteProps<'Customer'>): ReactElement {
  const { id } = route.params;
  const shop = useShop();
  const customer = findRecord(shop, 'customers', id);
  const bookings = useMemo(() => bookingsOfCustomer(shop, id), [shop, id]);
  const [deleting, setDeleting] = useState(false);
  const [handingOver, setHandingOver] = useState<Booking>();
  if (!customer) return <DeletedScreen noun="customer" />;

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
      <RecordList
        entries={bookings}
        renderRow={(booking) => <BookingRow booking={booking} onHandOver={setHandingOver} />}
        header={
          <Column gap="between">
            <ContactCard customer={customer} />
            <ButtonRow>
              <Button
                kind="secondary"
                icon="edit"
                title="Edit"
                onPress={() => navigation.push('CustomerEditor', { id })}
              />
              <Button kind="danger" title="Delete" onPress={() => setDeleting(true)} />
            </ButtonRow>
            <MadeCard customerId={id} />
            <Heading>Booking history</Heading>
          </Column>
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
      {handingOver && (
        <CollectDialog booking={handingOver} onClose={() => setHandingOver(undefined)} />
      )}
    </PushedScreen>
  );
}
