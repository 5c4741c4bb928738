import { z } from 'zod';

import { readRow, textIn, type Sheet, type Typed } from './sheet';
import { takenFiguresSchema, wearerField } from '../schema/records';
import type { Day } from '../values/dates';

export interface SheetValues {
  wearer: string;
  takenOn: Day;
  /** Only what was typed on this visit. It stays when the wearer changes, and the rest does not. */
  typed: Record<string, string | undefined>;
}

export function typedIn({ typed }: SheetValues): Typed {
  const entries = Object.entries(typed);
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => entry[1] !== undefined),
  );
}

/** The measuring form's rules. `sheetFor` lays out the rows for whoever is named as the wearer. */
export function sheetFormSchema(
  sheetFor: (wearer: string) => Sheet,
  today: Day,
): z.ZodType<SheetValues, SheetValues> {
  const measuringDay = takenFiguresSchema.shape.takenOn.refine(
    (day) => day <= today,
    'Measuring date cannot be later than today',
  );
  return z.custom<SheetValues>().superRefine((values, context) => {
    function refuse(message: string | undefined, ...path: string[]): void {
      if (message) context.addIssue({ code: 'custom', message, path });
    }
    const sheet = sheetFor(values.wearer);
    const typed = typedIn(values);
    refuse(wearerField.safeParse(values.wearer).error?.issues[0]?.message, 'wearer');
    for (const row of sheet.rows) {
      refuse(readRow(row, textIn(row, typed), sheet).problem, 'typed', String(row.key));
    }
    refuse(measuringDay.safeParse(values.takenOn).error?.issues[0]?.message, 'takenOn');
  });
}
