import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { customersSharingNewPhone } from '@/domain/editor/customerEntry';
import { dueDateInWords } from '@/domain/editor/dueDate';
import { saveBooking } from '@/domain/editor/save';
import { bookingInEdit, type BookingValues } from '@/domain/editor/values';
import { unusedFigures, type UnusedFigures } from '@/domain/measurements/itemOffers';
import { takesPayments } from '@/domain/money/entries';
import type { Customer } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { confirmDone } from '@/hooks/notify';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useStores } from '@/hooks/useStores';
import { createBookingEditorStore, type EditorOpening } from '@/stores/bookingEditorStore';

import { DueDays } from './DueDays';
import { EditorContext, useShopPart } from './editorContext';
import { EditorSections } from './EditorSections';
import { Totals } from './Totals';
import { SharedPhoneDialog } from '../../customers/SharedPhone';
import { useRoutes } from '../../routes';
import { FormScreen } from '../../shared/FormScreen';

interface Props {
  opening: EditorOpening;
  /** Opens the next order from the old book, after the one that has just been saved. */
  onAnother?: (saved: BookingValues) => void;
}

export function BookingEditor({ opening, onAnother }: Props): ReactElement {
  const stores = useStores();
  const routes = useRoutes();
  const [editor] = useState(() => createBookingEditorStore(stores, opening));
  const form = useForm({ formControl: editor.form.formControl });
  useEffect(() => editor.follow(), [editor]);

  const guard = useLeaveGuard(useStore(editor, ({ hasChanges }) => hasChanges));
  const saved = useShopPart((shop) => bookingInEdit(opening.values, shop));
  const oldBookOpen = useStore(editor, (state) => state.oldBookOpen);
  // The date field is far down the form, and a default that nobody saw is a missed promise.
  const dueDate = useWatch({ control: form.control, name: 'dueDate', exact: true });
  const [sharingPhone, setSharingPhone] = useState<Customer[]>([]);
  const [unused, setUnused] = useState<UnusedFigures>();
  const [choosingDay, setChoosingDay] = useState(false);
  const afterSave = useRef<Props['onAnother']>(undefined);

  const saving = useSaveForm<BookingValues, BookingValues>(form, {
    schema: editor.schema,
    change: (values) => saveBooking(values, opening.opened),
    confirmation: 'Booking saved',
    reveal: editor.unfold,
    mayProceed: (values) => {
      const { shop } = stores.shop.getState();
      const figures = unusedFigures(values, shop);
      setUnused(figures);
      if (figures) return false;
      const others = customersSharingNewPhone(values, shop);
      setSharingPhone(others);
      return others.length === 0;
    },
    onSaved: (values) => {
      editor.finish();
      if (afterSave.current) return afterSave.current(values);
      guard.release();
      if (editor.isNew) routes.replace('Booking', { id: values.id });
      else routes.goBack();
    },
  });

  function save(then?: Props['onAnother']): void {
    afterSave.current = then;
    saving.save();
  }

  function discard(): void {
    editor.finish();
    guard.discard();
  }

  return (
    <EditorContext value={editor}>
      <FormScreen
        title={editor.isNew ? 'New booking' : 'Edit booking'}
        subtitle={joinPresent([saved && `#${saved.number}`, dueDateInWords(dueDate)])}
        onSubtitlePress={() => setChoosingDay(true)}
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
        saving={{ ...saving, save: () => save() }}
        guard={{ ...guard, discard }}
        onKeepDraft={() => confirmDone('Draft kept on Home')}
        summary={<Totals />}
      >
        <EditorSections />
        {oldBookOpen && onAnother && (
          <Button kind="outlined" title="Save and add another" onPress={() => save(onAnother)} />
        )}
      </FormScreen>
      {choosingDay && <DueDays onClose={() => setChoosingDay(false)} />}
      {unused && (
        <ConfirmDialog
          title="Save without these figures?"
          message={unused.message}
          yes="Save without them"
          no="Keep editing"
          onYes={() => {
            form.setValue('sheets', unused.sheetsWithout);
            saving.save();
          }}
          onNo={() => setUnused(undefined)}
        />
      )}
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
