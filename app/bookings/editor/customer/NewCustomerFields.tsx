import { memo, type ReactElement } from 'react';

import { Inset } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { customersSharingPhone } from '@/domain/customers/search';
import { useShop } from '@/hooks/useStores';

import { SharedPhoneList } from '../../../customers/SharedPhone';
import { useEditor } from '../editorContext';

export const NewCustomerFields = memo(function NewCustomerFields(): ReactElement {
  const shop = useShop();
  const { form, chooseCustomer } = useEditor();
  return (
    <Inset>
      <Text as="strong">New customer</Text>
      <TextField control={form.control} name="newCustomer.name" label="Name" kind="name" required />
      <TextField
        control={form.control}
        name="newCustomer.phone"
        label="Phone"
        kind="phone"
        required
        below={(phone) => (
          <SharedPhoneList
            customers={customersSharingPhone(shop, '', [phone])}
            verb="Use"
            onChoose={({ id }) => chooseCustomer(id)}
          />
        )}
      />
    </Inset>
  );
});
