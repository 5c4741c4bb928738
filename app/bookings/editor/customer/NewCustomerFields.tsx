import { memo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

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
  // The alternate shows only once the search has filled it, and stays while it is being retyped.
  const altPhone = useWatch({ control: form.control, name: 'newCustomer.altPhone', exact: true });
  const [showsAlternate, setShowsAlternate] = useState(false);
  if (altPhone !== '' && !showsAlternate) setShowsAlternate(true);

  const alreadySavedFor = (phone: string): ReactElement => (
    <SharedPhoneList
      customers={customersSharingPhone(shop, '', [phone])}
      verb="Use"
      onChoose={({ id }) => chooseCustomer(id)}
    />
  );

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
        below={alreadySavedFor}
      />
      {showsAlternate && (
        <TextField
          control={form.control}
          name="newCustomer.altPhone"
          label="Alternate phone"
          kind="phone"
          below={alreadySavedFor}
        />
      )}
    </Inset>
  );
});
