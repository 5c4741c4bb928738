import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { customersSharingNewPhone } from '@/domain/editor/customerEntry';
import { dueDateInWords } from '@/domain/editor/dueDate';
import { saveBooking } from '@/domain/editor/save';
import type { BookingValues } from '@/domain/editor/values';
import { takesPayments } from '@/domain/money/payments';
import type { Customer } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useShop, useStores } from '@/hooks/useStores';
import { createBookingEditorStore, type EditorOpening } from '@/stores/bookingEditorStore';

import { EditorContext } from './editorContext';
import { EditorSections } from './EditorSections';
import { Totals } from './Totals';
import { SharedPhoneDialog } from '../../customers/SharedPhone';
import { useRoutes } from '../../routes';
import { FormScreen } from '../../shared/FormScreen';

export function BookingEditor({ opening }: { opening: EditorOpening }): ReactElement {
  const stores = useStores();
  const routes = useRoutes();
  const [editor] = useState(() => createBookingEditorStore(stores, opening));
  const form = useForm({ formControl: editor.form.formControl });
  useEffect(() => editor.follow(), [editor]);

  const guard = useLeaveGuard(useStore(editor, ({ hasChanges }) => hasChanges));
  const saved = findRecord(useShop(), 'bookings', editor.bookingId);
  // The date field is far down the form, and a default that nobody saw is a missed promise.
  const dueDate = useWatch({ control: form.control, name: 'dueDate', exact: true });
  const [sharingPhone, setSharingPhone] = useState<Customer[]>([]);

  const saving = useSaveForm<BookingValues, BookingValues>(form, {
    schema: editor.schema,
    change: (values) => saveBooking(values, opening.isNew ? undefined : opening.values),
    confirmation: 'Booking saved',
    reveal: editor.unfold,
    mayProceed: (values) => {
      const others = customersSharingNewPhone(values, stores.shop.getState().shop);
      setSharingPhone(others);
      return others.length === 0;
    },
    onSaved: ({ id }) => {
      editor.finish();
      guard.release();
      if (editor.isNew) routes.replace('Booking', { id });
      else routes.goBack();
    },
  });

  function discard(): void {
    editor.finish();
    guard.discard();
  }

  return (
    <EditorContext value={editor}>
      <FormScreen
        title={editor.isNew ? 'New booking' : 'Edit booking'}
        subtitle={joinPresent([saved && `#${saved.number}`, dueDateInWords(dueDate)])}
        shortcut={
          (!saved || takesPayments(saved)) && (
            <Button
              kind="outlined"
              title="Advance"
              label="Enter an advance"
              onPress={() => form.setFocus('amount')}
            />
          )
        }
        saveTitle="Save booking"
        saving={saving}
        guard={{ ...guard, discard }}
        summary={<Totals />}
      >
        <EditorSections />
      </FormScreen>
      {sharingPhone.length > 0 && (
        <SharedPhoneDialog
          customers={sharingPhone}
          verb="Use"
          onChoose={({ id }) => editor.chooseCustomer(id)}
          onSaveAnyway={saving.saveAnyway}
          onClose={() => setSharingPhone([])}
        />
      )}
    </EditorContext>
  );
}
