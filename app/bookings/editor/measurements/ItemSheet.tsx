import { useEffect, useState, type ReactElement } from 'react';
import type { Path } from 'react-hook-form';

import { figuresOfLine } from '@/domain/measurements/itemFigures';
import { wearersOnOffer, withTyping } from '@/domain/measurements/itemTyping';
import { typedIn, type SheetValues } from '@/domain/measurements/sheetForm';
import { measuredPart, type MeasuredLine } from '@/domain/measurements/typedSheets';
import type { GarmentType } from '@/domain/schema/records';
import { useMendedErrors } from '@/hooks/useMendedErrors';
import { useShop } from '@/hooks/useStores';

import { MeasuringSheet } from '../../../measurements/sheet/MeasuringSheet';
import { useSheetForm } from '../../../measurements/sheet/useSheetForm';
import { useEditor, type ItemPlace } from '../editorContext';

interface Props extends ItemPlace {
  type: GarmentType;
  onClose: () => void;
}

/** Each key goes straight into the booking form, and so into its draft. Closing loses nothing. */
export function ItemSheet({ id, position, type, onClose }: Props): ReactElement {
  const shop = useShop();
  const booking = useEditor().form;
  const [opened] = useState(() => measuredPart(booking.getValues()));
  const lineFor = (wearer: string): MeasuredLine => ({ id, garmentTypeId: type.id, wearer });

  const sheetForm = useSheetForm((wearer) => figuresOfLine(lineFor(wearer), opened, shop).sheet, {
    wearer: opened.items[position]?.wearer,
  });
  const { form, schema } = sheetForm;
  useMendedErrors(form, schema);

  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const wearerField = `items.${position}.wearer` as const;
        if (booking.getValues(wearerField) !== values.wearer)
          booking.setValue(wearerField, values.wearer);
        booking.setValue(
          'sheets',
          withTyping(lineFor(values.wearer), opened, shop, typedIn(values)),
        );
      },
    }),
  );

  function goToProblem(): void {
    const [issue] = schema.safeParse(form.getValues()).error?.issues ?? [];
    form.setFocus(issue?.path.join('.') as Path<SheetValues>);
  }

  return (
    <MeasuringSheet
      type={type}
      sheetForm={sheetForm}
      wearers={wearersOnOffer(opened, shop)}
      onDone={() => void form.handleSubmit(onClose, goToProblem)()}
      onDismiss={onClose}
    />
  );
}
