import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Divided, EdgeCard } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useField } from '@/components/form/useField';
import { MenuRow } from '@/components/MenuRow';
import { Caption } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { afterCustomerQuery, customerOffers } from '@/domain/editor/customerEntry';
import { groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { useEditor } from '../editorContext';
import { NewCustomerFields } from './NewCustomerFields';

const LABEL = 'Customer name or phone';
const NEW_FIELDS = ['name', 'phone', 'altPhone'] as const;
const SIMILAR = { view: <Caption tone="bronze">Similar name</Caption>, words: 'Similar name' };

/** One field that finds a returning customer, or starts a new one from what was typed. */
export function CustomerSearch(): ReactElement {
  const shop = useShop();
  const { form, chooseCustomer } = useEditor();
  const { control } = form;
  const { value: query, error, frameRef, inputRef } = useField({ control, name: 'customerQuery' });
  const adding = useWatch({ control, name: 'addingCustomer', exact: true });
  const { offers, more } = useMemo(() => customerOffers(shop, query), [shop, query]);

  function type(text: string): void {
    const { addingCustomer, newCustomer } = afterCustomerQuery(form.getValues(), text, shop);
    form.setValue('customerQuery', text);
    form.setValue('addingCustomer', addingCustomer);
    for (const field of NEW_FIELDS) form.setValue(`newCustomer.${field}`, newCustomer[field]);
    form.clearErrors(['customerQuery', 'newCustomer']);
  }

  function addNew(): void {
    form.setValue('addingCustomer', true);
    form.clearErrors('customerQuery');
  }

  const matches = offers.length > 0 && (
    <EdgeCard>
      <Divided>
        {offers.map(({ customer: { id, name, phone, altPhone }, similar }) => (
          <MenuRow
            key={id}
            title={name}
            caption={joinPresent([phone, altPhone])}
            badge={similar ? SIMILAR : undefined}
            onPress={() => chooseCustomer(id)}
          />
        ))}
      </Divided>
    </EdgeCard>
  );

  return (
    <>
      <FieldFrame ref={frameRef} label={LABEL} required error={error} below={matches}>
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
      {more > 0 && (
        <Caption>{`${groupDigits(more)} more. Keep typing, or add part of the phone.`}</Caption>
      )}
      {adding ? (
        <NewCustomerFields />
      ) : (
        query.trim() !== '' && (
          <Button kind="secondary" icon="add" title="New customer" onPress={addNew} />
        )
      )}
    </>
  );
}
