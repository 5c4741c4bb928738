import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';

import { useEditor, useShopPart } from '../editorContext';
import { ChosenCustomer } from './ChosenCustomer';
import { CustomerSearch } from './CustomerSearch';

export function CustomerCard({ onRepeat }: { onRepeat: (booking: Booking) => void }): ReactElement {
  const { control } = useEditor().form;
  const customerId = useWatch({ control, name: 'customerId', exact: true });
  const customer = useShopPart((shop) => findRecord(shop, 'customers', customerId));
  return (
    <Card>
      {customer ? <ChosenCustomer customer={customer} onRepeat={onRepeat} /> : <CustomerSearch />}
    </Card>
  );
}
