import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Caption } from '@/components/Text';
import { customerFormSchema, customerValues, saveCustomer } from '@/domain/customers/form';
import { customersSharingPhone } from '@/domain/customers/search';
import type { Customer } from '@/domain/schema/records';
import { typedWithPhones } from '@/domain/schema/typed';
import { findRecord } from '@/domain/shop/lookup';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useRecordId, useShop } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';

import type { RouteProps } from '../routes';
import { SharedPhoneDialog } from './SharedPhone';
import { FormScreen } from '../shared/FormScreen';

const SCHEMA = typedWithPhones(customerFormSchema);

export function CustomerEditorScreen({
  route,
  navigation,
}: RouteProps<'CustomerEditor'>): ReactElement {
  const shop = useShop();
  const isNew = route.params === undefined;
  const id = useRecordId(route.params);
  const form = useZodForm(SCHEMA, () => customerValues(id, findRecord(shop, 'customers', id)));
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const [sharingPhone, setSharingPhone] = useState<Customer[]>([]);

  const saving = useSaveForm(form, {
    schema: SCHEMA,
    change: saveCustomer,
    confirmation: 'Customer saved',
    mayProceed: ({ phone, altPhone = '' }) => {
      const others = customersSharingPhone(shop, id, [phone, altPhone]);
      setSharingPhone(others);
      return others.length === 0;
    },
    onSaved: () => {
      guard.release();
      if (isNew) navigation.replace('Customer', { id });
      else navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={isNew ? 'New customer' : 'Edit customer'}
      saveTitle="Save customer"
      saving={saving}
      guard={guard}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          required
          autoFocus={isNew}
        />
        <TextField control={control} name="phone" label="Phone" kind="phone" required />
        <TextField control={control} name="altPhone" label="Alternate phone" kind="phone" />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          kind="notes"
          below={() => <Caption>Notes show while you take a booking.</Caption>}
        />
      </Card>
      {sharingPhone.length > 0 && (
        <SharedPhoneDialog
          customers={sharingPhone}
          verb="Open"
          onChoose={(other) => navigation.push('Customer', { id: other.id })}
          onSaveAnyway={saving.saveAnyway}
          onClose={() => setSharingPhone([])}
        />
      )}
    </FormScreen>
  );
}
