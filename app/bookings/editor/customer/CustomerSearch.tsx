import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Divided, EdgeCard } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useField } from '@/components/form/useField';
import { MenuRow } from '@/components/MenuRow';
import { Caption } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { searchCustomers } from '@/domain/customers/search';
import { afterCustomerQuery } from '@/domain/editor/customerEntry';
import { groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { useEditor } from '../editorContext';
import { NewCustomerFields } from './NewCustomerFields';

const LABEL = 'Customer name or phone';
const MOST_MATCHES = 4;

/** One field that finds a returning customer, or starts a new one from what was typed. */
export function CustomerSearch(): ReactElement {
  const shop = useShop();
  const { form, chooseCustomer } = useEditor();
  const { control } = form;
  const { value: query, error, frameRef, inputRef } = useField({ control, name: 'customerQuery' });
  const adding = useWatch({ control, name: 'addingCustomer', exact: true });
  const typedSomething = query.trim() !== '';
  const matches = typedSomething ? searchCustomers(shop, query) : [];

  function type(text: string): void {
    const { addingCustomer, newCustomer } = afterCustomerQuery(form.getValues(), text, shop);
    form.setValue('customerQuery', text);
    form.setValue('addingCustomer', addingCustomer);
    form.setValue('newCustomer.name', newCustomer.name);
    form.setValue('newCustomer.phone', newCustomer.phone);
    form.clearErrors(['customerQuery', 'newCustomer.name', 'newCustomer.phone']);
  }

  function addNew(): void {
    form.setValue('addingCustomer', true);
    form.clearErrors('customerQuery');
  }

  return (
    <>
      <FieldFrame ref={frameRef} label={LABEL} required error={error}>
        <TextBox
          ref={inputRef}
          label={LABEL}
          value={query}
          invalid={error !== undefined}
          autoFocus
          autoCapitalize="words"
          onChangeText={type}
        />
      </FieldFrame>
      {matches.length > 0 && (
        <EdgeCard>
          <Divided>
            {matches.slice(0, MOST_MATCHES).map(({ id, name, phone, altPhone }) => (
              <MenuRow
                key={id}
                title={name}
                caption={joinPresent([phone, altPhone])}
                onPress={() => chooseCustomer(id)}
              />
            ))}
          </Divided>
        </EdgeCard>
      )}
      {matches.length > MOST_MATCHES && (
        <Caption>{`${groupDigits(matches.length - MOST_MATCHES)} more. Keep typing, or add part of the phone.`}</Caption>
      )}
      {adding ? (
        <NewCustomerFields />
      ) : (
        typedSomething && (
          <Button kind="secondary" icon="add" title="New customer" onPress={addNew} />
        )
      )}
    </>
  );
}
