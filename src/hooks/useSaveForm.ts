import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { Refusal } from '@/domain/shop/refusal';
import type { Change } from '@/domain/shop/shop';

import { confirmDone, messageOf, type ToastAction } from './notify';
import { useMendedErrors } from './useMendedErrors';
import { useWrite } from './useWrite';

type Form<Values extends FieldValues, Output> = Pick<
  UseFormReturn<Values, unknown, Output>,
  'clearErrors' | 'formState' | 'getValues' | 'handleSubmit' | 'setError' | 'setFocus' | 'subscribe'
>;

export interface SaveOptions<Output> {
  /** The form's own schema. It raises its issues in the order of the screen; the form loses that. */
  schema: z.ZodType<Output>;
  /** `edited` holds only the fields that the user changed, to be laid over the latest record. */
  change: (output: Output, edited: Partial<Output>) => Change;
  confirmation: string;
  /** Offered beside the confirmation. */
  toastAction?: ToastAction;
  onSaved: (output: Output) => void;
  /** Asked last, once the form is valid. False leaves it open and unsaved. */
  mayProceed?: (output: Output) => boolean;
  /** Unfolds whatever hides the field that is about to get the focus. */
  reveal?: (field: string) => void;
}

export interface Saving {
  save: () => void;
  /** Saves without asking `mayProceed`. */
  saveAnyway: () => void;
  saving: boolean;
  /** Why the last save failed, when no one field is the reason. */
  failure: string | undefined;
}

function editedFields<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  output: Output,
): Partial<Output> {
  const first: FieldValues = form.formState.defaultValues ?? {};
  const parsed = output as FieldValues;
  const edited = Object.entries(form.getValues())
    // The schema can fill a blank field from another: a second phone becomes the alternate.
    .filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(first[name]) || (value === '' && parsed[name]),
    )
    .map(([name]) => [name, parsed[name]]);
  return Object.fromEntries(edited);
}

/** Validates and saves a form. Whatever goes wrong, the form stays as it was typed. */
export function useSaveForm<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  { schema, change, confirmation, toastAction, onSaved, mayProceed, reveal }: SaveOptions<Output>,
): Saving {
  const writeChange = useWrite();
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  const forgetFailure = useCallback(() => setFailure(undefined), []);
  useMendedErrors(form, schema, forgetFailure);

  // The user can leave during a slow save, and `onSaved` would then close some other screen.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const [sentTo, setSentTo] = useState<{ field: string }>();
  const { setFocus } = form;
  useEffect(() => {
    if (!sentTo) return undefined;
    // A field that was folded away, or held during the write, takes the focus only after the draw.
    const timer = setTimeout(() => setFocus(sentTo.field as Path<Values>));
    return () => clearTimeout(timer);
  }, [sentTo, setFocus]);

  function goTo(field: string): void {
    reveal?.(field);
    setSentTo({ field });
  }

  async function write(output: Output): Promise<void> {
    setSaving(true);
    try {
      await writeChange(change(output, editedFields(form, output)), () => {
        if (isOpen.current) onSaved(output);
        confirmDone(confirmation, ...(toastAction ? [toastAction] : []));
      });
    } catch (error) {
      if (error instanceof Refusal && error.field) {
        form.setError(error.field as Path<Values>, { type: 'refused', message: error.message });
        goTo(error.field);
      } else {
        setFailure(messageOf(error));
      }
    } finally {
      setSaving(false);
    }
  }

  async function submit(proceed: (output: Output) => boolean): Promise<void> {
    forgetFailure();
    let valid: Output | undefined;
    await form.handleSubmit(
      (output) => void (valid = output),
      () => goTo(schema.safeParse(form.getValues()).error?.issues[0]?.path.join('.') ?? ''),
    )();
    // Only now: the write takes the focus from its field, and a form that is still submitting would
    // check that field again and wipe the save's refusal.
    if (valid !== undefined && proceed(valid)) await write(valid);
  }

  return {
    save: () => void submit(mayProceed ?? (() => true)),
    saveAnyway: () => void submit(() => true),
    saving,
    failure,
  };
}
