import { useState, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { Button, ButtonRow } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { ErrorText } from '@/components/Notice';
import { useSaveForm, type SaveOptions } from '@/hooks/useSaveForm';
import { useZodForm } from '@/hooks/useZodForm';

import { ConfirmChange, type GuardedChange } from './ConfirmChange';

interface Deletion extends Pick<GuardedChange, 'change' | 'confirmation' | 'message' | 'title'> {
  /** The words of the button that asks the question. */
  button: string;
}

interface Props<Values extends FieldValues, Output> extends Pick<
  SaveOptions<Output>,
  'change' | 'confirmation' | 'toastAction'
> {
  title: string;
  saveTitle?: string;
  /** Buttons in place of Save, for a form that can be saved in more than one way. */
  answers?: Props<Values, Output>['children'];
  /** In place of "Cancel", where that could be read as cancelling a booking. */
  closeTitle?: string;
  schema: z.ZodType<Output, Values>;
  firstValues: () => Values;
  /** Offered for a saved record that may be deleted. */
  deletion?: Deletion;
  onSaved?: (output: Output) => void;
  onClose: () => void;
  children: (control: Control<Values, unknown, Output>, save: () => void) => ReactNode;
}

/** Adds, edits or deletes one small record without leaving the screen. */
export function FormDialog<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { schema, firstValues, change, confirmation, toastAction, onSaved, onClose } = props;
  const { title, saveTitle = 'Save', closeTitle = 'Cancel', answers, deletion, children } = props;
  const [asking, setAsking] = useState<'discard' | 'delete'>();
  const form = useZodForm(schema, firstValues);
  const { isDirty } = form.formState;
  const { save, failure } = useSaveForm(form, {
    schema,
    change,
    confirmation,
    toastAction,
    onSaved: (output) => {
      onSaved?.(output);
      onClose();
    },
  });
  const resume = (): void => setAsking(undefined);
  const close = (): void => (isDirty ? setAsking('discard') : onClose());

  if (asking === 'discard') return <DiscardDialog onDiscard={onClose} onStay={resume} />;
  if (asking === 'delete' && deletion) {
    return (
      <ConfirmChange {...deletion} yes="Delete" no="Keep it" onDone={onClose} onClose={resume} />
    );
  }
  return (
    <Dialog
      title={title}
      onDismiss={close}
      actions={
        <>
          <ErrorText message={failure} />
          <ButtonRow>
            <Button kind="secondary" title={closeTitle} onPress={close} />
            {answers?.(form.control, save) ?? <Button title={saveTitle} onPress={save} />}
          </ButtonRow>
        </>
      }
    >
      {children(form.control, save)}
      {deletion && (
        <Button kind="danger" title={deletion.button} onPress={() => setAsking('delete')} />
      )}
    </Dialog>
  );
}
