import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ChipField, wordOptions } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { Warning } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { CATEGORIES, UNITS } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import {
  productFormSchema,
  productValues,
  relabelling,
  saveProduct,
} from '@/domain/stock/productForm';
import { hasNamesake } from '@/domain/values/namesake';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useRecordId, useShop } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';

import type { RouteProps } from '../routes';
import { FormScreen } from '../shared/FormScreen';

export function ProductEditorScreen({
  route,
  navigation,
}: RouteProps<'ProductEditor'>): ReactElement {
  const shop = useShop();
  const isNew = route.params === undefined;
  const id = useRecordId(route.params);
  const form = useZodForm(productFormSchema, () =>
    productValues(id, shop.settings, findRecord(shop, 'products', id)),
  );
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const [unitQuestion, setUnitQuestion] = useState<string>();
  const saving = useSaveForm(form, {
    schema: productFormSchema,
    change: saveProduct,
    confirmation: 'Product saved',
    mayProceed: (product) => {
      const question = relabelling(shop, product);
      setUnitQuestion(question);
      return question === undefined;
    },
    onSaved: () => {
      guard.release();
      if (isNew) navigation.replace('Product', { id });
      else navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={isNew ? 'New product' : 'Edit product'}
      saveTitle="Save product"
      saving={saving}
      guard={guard}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          required
          autoFocus={isNew}
          below={(name) => (
            <Warning
              message={
                hasNamesake(shop.products, { id, name }) && 'Another product already has this name.'
              }
            />
          )}
        />
        <ChipField
          control={control}
          name="category"
          label="Category"
          options={wordOptions(CATEGORIES)}
        />
        <ChipField control={control} name="unit" label="Unit" options={wordOptions(UNITS)} />
        <TextField
          control={control}
          name="reorderLevel"
          label="Reorder level"
          kind="measure"
          required
          below={() => <Caption>The product counts as low at this level or below.</Caption>}
        />
        <TextField control={control} name="notes" label="Notes" kind="notes" />
      </Card>
      {unitQuestion !== undefined && (
        <ConfirmDialog
          title="Change the unit?"
          message={unitQuestion}
          yes="Change unit"
          no="Keep editing"
          onYes={() => {
            setUnitQuestion(undefined);
            saving.saveAnyway();
          }}
          onNo={() => setUnitQuestion(undefined)}
        />
      )}
    </FormScreen>
  );
}
