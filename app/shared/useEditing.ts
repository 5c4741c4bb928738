import { useCallback, useState } from 'react';

interface Editing<Entry> {
  /** Present while the dialog is open. Its `saved` is absent for a new record. */
  open: { saved?: Entry } | undefined;
  add: () => void;
  edit: (saved: Entry) => void;
  close: () => void;
}

/** Which record, if any, a screen's add-or-edit dialog is open for. */
export function useEditing<Entry>(): Editing<Entry> {
  const [open, setOpen] = useState<{ saved?: Entry }>();
  return {
    open,
    add: () => setOpen({}),
    // The same function at every draw, so that memoised rows stay as they are.
    edit: useCallback((saved) => setOpen({ saved }), []),
    close: () => setOpen(undefined),
  };
}
