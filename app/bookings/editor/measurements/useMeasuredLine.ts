import { useWatch } from 'react-hook-form';

import type { BookingValues } from '@/domain/editor/values';
import {
  measuredPart,
  type MeasuredForm,
  type MeasuredLine,
} from '@/domain/measurements/typedSheets';

import { useEditor } from '../editorContext';

/** One item's part of the form. A keystroke in a field that has no say in its figures draws nothing. */
export function useMeasuredLine(id: string): {
  line: MeasuredLine | undefined;
  form: MeasuredForm;
} {
  const { control } = useEditor().form;
  const form = useWatch({ control, compute: (values: BookingValues) => measuredPart(values) });
  return { line: form.items.find((line) => line.id === id), form };
}
