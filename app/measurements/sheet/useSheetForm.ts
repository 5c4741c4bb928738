import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, type TextInput } from 'react-native';
import type { z } from 'zod';

import { readRow, textIn, type Sheet } from '@/domain/measurements/sheet';
import { sheetFormSchema, typedIn, type SheetValues } from '@/domain/measurements/sheetForm';
import { withFraction } from '@/domain/measurements/typing';
import { useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';

/** The measuring form, and the keys that act on whichever figure is being typed. */
export interface SheetForm {
  form: UseFormReturn<SheetValues, unknown, SheetValues>;
  schema: z.ZodType<SheetValues, SheetValues>;
  sheetFor: (wearer: string) => Sheet;
  /** Each figure's box, by its key. */
  boxes: Map<number, TextInput | null>;
  /** Undefined while the wearer's name is being typed. */
  setCurrent: (key: number | undefined) => void;
  addFraction: (fraction: number) => void;
  next: () => void;
}

export function useSheetForm(
  sheetFor: SheetForm['sheetFor'],
  first: Partial<Omit<SheetValues, 'typed'>>,
): SheetForm {
  const today = useToday();
  const schema = sheetFormSchema(sheetFor, today);
  const form = useZodForm(schema, (): SheetValues => ({
    wearer: first.wearer ?? '',
    takenOn: first.takenOn ?? today,
    typed: {},
  }));
  const [boxes] = useState<SheetForm['boxes']>(() => new Map());
  const currentKey = useRef<number>(undefined);

  function current(): { sheet: Sheet; position: number; text: string } {
    const values = form.getValues();
    const sheet = sheetFor(values.wearer);
    const position = sheet.rows.findIndex(({ key }) => key === currentKey.current);
    const row = sheet.rows[position];
    return { sheet, position, text: row ? textIn(row, typedIn(values)) : '' };
  }

  return {
    form,
    schema,
    sheetFor,
    boxes,
    setCurrent: (key) => {
      currentKey.current = key;
    },
    addFraction: (fraction) => {
      const { sheet, position, text } = current();
      const row = sheet.rows[position];
      if (row) form.setValue(`typed.${row.key}`, withFraction(text, fraction, sheet.unit));
    },
    next: () => {
      const { sheet, position, text } = current();
      const [row, following] = [sheet.rows[position], sheet.rows[position + 1]];
      if (row && readRow(row, text, sheet).problem) void form.trigger(`typed.${row.key}`);
      else if (following) boxes.get(following.key)?.focus();
      // After the last figure the keyboard goes, so that the whole set can be read over.
      else Keyboard.dismiss();
    },
  };
}
