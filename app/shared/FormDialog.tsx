import { useState, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { Button, ButtonRow } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { ErrorText } from '@/components/Notice';
import { capitalised } from '@/domain/values/text';
import { useSaveForm, type SaveOptions } from '@/hooks/useSaveForm';
import { useZodForm } from '@/hooks/useZodForm';

import { ConfirmChange, type GuardedChange } from './ConfirmChange';

interface Props<Values extends FieldValues, Output> {
  title: string;
  noun?: string;
  saveTitle?: string;
  /** In place of "Cancel", where that could be read as cancelling a booking. */
  closeTitle?: string;
  confirmation?: string;
  toastAction?: SaveOptions<Output>['toastAction'];
  /** Buttons in place of Save, for a form that can be saved in more than one way. */
  answers?: Props<Values, Output>['children'];
  schema: z.ZodType<Output, Values>;
  firstValues: () => Values;
  change: SaveOptions<Output>['change'];
  /** Offered for a saved record that may be deleted. */
  deletion?: Pick<GuardedChange, 'change' | 'message'> & {
    button?: string;
    title?: string;
    confirmation?: string;
  };
  onSaved?: (output: Output) => void;
  onClose: () => void;
  children: (control: Control<Values, unknown, Output>, save: () => void) => ReactNode;
}

/** Adds, edits or deletes one small record without leaving the screen. */
export function FormDialog<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const {
    title,
    noun = '',
    schema,
    firstValues,
    change,
    deletion,
    onSaved,
    onClose,
    children,
  } = props;
  const { saveTitle = `Save ${noun}`, confirmation = `${capitalised(noun)} saved` } = props;
  const [asking, setAsking] = useState<'discard' | 'delete'>();
  const form = useZodForm(schema, firstValues);
  const { isDirty } = form.formState;
  const { save, failure } = useSaveForm(form, {
    schema,
    change,
    confirmation,
    toastAction: props.toastAction,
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
      <ConfirmChange
        title={`Delete this ${noun}?`}
        yes="Delete"
        no="Keep it"
        confirmation={`${capitalised(noun)} deleted`}
        {...deletion}
        onDone={onClose}
        onClose={resume}
      />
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
            <Button kind="secondary" title={props.closeTitle ?? 'Cancel'} onPress={close} />
            {props.answers?.(form.control, save) ?? <Button title={saveTitle} onPress={save} />}
          </ButtonRow>
        </>
      }
    >
      {children(form.control, save)}
      {deletion && (
        <Button
          kind="danger"
          title={deletion.button ?? `Delete ${noun}`}
          onPress={() => setAsking('delete')}
        />
      )}
    </Dialog>
  );
}
