import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';

import { useEditor } from '../editorContext';
import { ChosenCustomer } from './ChosenCustomer';
import { CustomerSearch } from './CustomerSearch';

export function CustomerCard({ onRepeat }: { onRepeat: (booking: Booking) => void }): ReactElement {
  const { control } = useEditor().form;
  const customer = findRecord(
    useShop(),
    'customers',
    useWatch({ control, name: 'customerId', exact: true }),
  );
  return (
    <Card title="Customer">
      {customer ? <ChosenCustomer customer={customer} onRepeat={onRepeat} /> : <CustomerSearch />}
    </Card>
  );
}
