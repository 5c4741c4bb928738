import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** The paths at which a form's tree of errors holds a message: "items.0.fabric". */
function pathsIn(errors: object, above = ''): string[] {
  return Object.entries(errors).flatMap(([name, error]) => {
    if (!error) return [];
    return typeof error.message === 'string' ? [above + name] : pathsIn(error, `${above}${name}.`);
  });
}

/**
 * Clears each error that the values no longer earn. The form checks only the field that changed, and
 * would keep an error that another field mends, or a refusal that came back from a save.
 */
export function useMendedErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'clearErrors' | 'getValues' | 'subscribe'>,
  schema: z.ZodType,
  onEdit?: () => void,
): void {
  const { clearErrors, getValues, subscribe } = form;
  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values, errors = {} }) => {
        // The form also calls back when nothing was edited, which must leave a refusal standing.
        const current = JSON.stringify(values);
        if (current === last) return;
        last = current;
        onEdit?.();

        const shown = pathsIn(errors);
        if (shown.length === 0) return;
        const earned = schema.safeParse(values).error?.issues.map(({ path }) => path.join('.'));
        // An error about a whole list is kept at its "root".
        const mended = shown.filter((path) => !earned?.includes(path.replace(/\.root$/, '')));
        if (mended.length > 0) clearErrors(mended as Path<Values>[]);
      },
    });
  }, [clearErrors, getValues, subscribe, schema, onEdit]);
}
