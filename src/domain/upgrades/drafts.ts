import { methodOfNote } from './bookings';

/** Format 1 to 2: the form's values move under `values`, and its advance gains a method. */
export function draftToFormat2(draft: unknown): unknown {
  const values = draft as { paymentNote?: unknown } | null;
  const note = typeof values?.paymentNote === 'string' ? values.paymentNote.trim() : '';
  // A note such as "Cheque" must not be saved as cash.
  return { values: { ...values, method: note === '' ? 'Cash' : (methodOfNote(note) ?? '') } };
}
