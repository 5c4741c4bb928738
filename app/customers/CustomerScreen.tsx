import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { Caption, Heading } from '@/components/Text';
import { bookingsOfCustomer } from '@/domain/bookings/ofCustomer';
import { accountOf } from '@/domain/money/account';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';

import { AccountCard } from './AccountCard';
import { AccountPaymentDialog } from './AccountPaymentDialog';
import { BlockingBookings } from './BlockingBookings';
import { ContactCard } from './ContactCard';
import { DeleteCustomer } from './DeleteCustomer';
import { MadeCard } from './MadeCard';
import { BookingList } from '../bookings/BookingList';
import { MeasurementsCard } from '../measurements/MeasurementsCard';
import type { RouteProps } from '../routes';
import { DeletedScreen, PushedScreen } from '../shared/PushedScreen';

export function CustomerScreen({ route, navigation }: RouteProps<'Customer'>): ReactElement {
  const { id } = route.params;
  const shop = useShop();
  const customer = findRecord(shop, 'customers', id);
  const bookings = useMemo(() => bookingsOfCustomer(shop, id), [shop, id]);
  const [dialog, setDialog] = useState<'payment' | 'blocked' | 'delete'>();
  if (!customer) return <DeletedScreen title="This customer has been deleted" />;

  const account = accountOf(shop, id);
  const close = (): void => setDialog(undefined);
  // With the last booking gone the dialog closes, and deleting the customer takes a tap of its own.
  if (dialog === 'blocked' && bookings.length === 0) close();

  return (
    <PushedScreen
      title="Customer"
      subtitle={customer.name}
      footer={
        <ButtonRow oneLine>
          {account.outstanding > 0 && (
            <Button kind="outlined" title="Record payment" onPress={() => setDialog('payment')} />
          )}
          <Button
            title="New booking"
            onPress={() => navigation.navigate('NewBooking', { customerId: id })}
          />
        </ButtonRow>
      }
    >
      <BookingList
        entries={bookings}
        header={
          <Column gap="between">
            <ContactCard customer={customer} />
            <AccountCard account={account} />
            <MeasurementsCard customer={customer} />
            <MadeCard customerId={id} />
            <Heading>Booking history</Heading>
          </Column>
        }
        empty={<Caption>No bookings yet.</Caption>}
        footer={
          <Card>
            <Caption>Remove this customer from the shop’s records.</Caption>
            <Button
              kind="danger"
              title="Delete"
              onPress={() => setDialog(bookings.length > 0 ? 'blocked' : 'delete')}
            />
          </Card>
        }
      />
      {dialog === 'payment' && <AccountPaymentDialog customerId={id} onClose={close} />}
      {dialog === 'blocked' && (
        <BlockingBookings customer={customer} bookings={bookings} onClose={close} />
      )}
      {dialog === 'delete' && (
        <DeleteCustomer customer={customer} onDeleted={() => navigation.goBack()} onClose={close} />
      )}
    </PushedScreen>
  );
}
