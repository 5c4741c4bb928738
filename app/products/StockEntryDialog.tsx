import type { ReactElement } from 'react';

import { ChipField, wordOptions } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Caption } from '@/components/Text';
import { ENTRY_TYPES, type Product, type StockEntry } from '@/domain/schema/records';
import {
  deleteStockEntry,
  saveStockEntry,
  stockEntryFormSchema,
  stockEntryValues,
} from '@/domain/stock/entries';
import { formatStock } from '@/domain/stock/products';
import { useRecordId, useToday } from '@/hooks/useStores';

import { FormDialog } from '../shared/FormDialog';

interface Props {
  product: Product;
  saved?: StockEntry;
  onClose: () => void;
}

export function StockEntryDialog({ product, saved, onClose }: Props): ReactElement {
  const today = useToday();
  const id = useRecordId(saved);
  return (
    <FormDialog
      title={saved ? 'Edit stock entry' : 'New stock entry'}
      saveTitle="Save entry"
      confirmation="Entry saved"
      schema={stockEntryFormSchema}
      firstValues={() => stockEntryValues(id, product.id, today, saved)}
      change={saveStockEntry}
      deletion={
        saved && {
          button: 'Delete entry',
          title: 'Delete this entry?',
          confirmation: 'Entry deleted',
          change: deleteStockEntry(saved),
          message: 'The stock is worked out again without it.',
        }
      }
      onClose={onClose}
    >
      {(control, save) => (
        <>
          <ChipField
            control={control}
            name="type"
            label="Type"
            options={wordOptions(ENTRY_TYPES)}
          />
          <Caption>{`${formatStock(product.onHand, product.unit)} now. In adds, Out takes away, and Adjust sets the level that you counted.`}</Caption>
          <TextField
            control={control}
            name="quantity"
            label="Quantity"
            kind="measure"
            required
            onSubmit={save}
          />
          <DateField control={control} name="date" label="Date" required />
          <TextField control={control} name="note" label="Note" onSubmit={save} />
        </>
      )}
    </FormDialog>
  );
}
