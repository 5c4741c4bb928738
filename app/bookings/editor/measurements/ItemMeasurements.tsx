import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';

import { Button, IconButton } from '@/components/Button';
import { Inset } from '@/components/Card';
import { useField } from '@/components/form/useField';
import { Column, Row } from '@/components/layout';
import { ErrorText, Warning } from '@/components/Notice';
import { Caption, Label } from '@/components/Text';
import type { BookingValues } from '@/domain/editor/values';
import { figuresOfLine, figuresShown } from '@/domain/measurements/itemFigures';
import { offerFor, withOfferTaken } from '@/domain/measurements/itemOffers';
import { wearersOnOffer, withoutFigures } from '@/domain/measurements/itemTyping';
import { isolated, joinPresent } from '@/domain/values/text';
import { useIsWhole, useShop } from '@/hooks/useStores';

import { FigureGrid } from '../../../measurements/FigureGrid';
import { WearerChips } from '../../../measurements/WearerChips';
import { useEditor, type ItemPlace } from '../editorContext';

/** The form as it stands. Only a field that has a say in the figures draws them again. */
function useFormValues(...alsoWatched: Path<BookingValues>[]): BookingValues {
  const { form } = useEditor();
  const name: Path<BookingValues>[] = ['customerId', 'sheets', ...alsoWatched];
  if (form.getValues('sheets').length > 0) name.push('newCustomer.name');
  useWatch({ control: form.control, name, exact: true });
  return form.getValues();
}

/** An open item's wearer and figures. It takes no room while there are none. */
export function ItemMeasurements({ id, position }: ItemPlace): ReactElement | null {
  const shop = useShop();
  const isWhole = useIsWhole();
  const booking = useEditor().form;
  const form = useFormValues(`items.${position}.garmentTypeId`);
  const line = form.items.find((item) => item.id === id);
  const wearer = useField({ control: booking.control, name: `items.${position}.wearer` });
  const { error, frameRef } = wearer;
  if (!line || line.garmentTypeId === '') return null;

  const figures = figuresOfLine(line, form, shop);
  const shown = figuresShown(figures);
  const offer = isWhole ? offerFor(line, form, shop) : undefined;
  const wearers = wearersOnOffer(form, shop);
  const problem = error ?? figures.reading.unreadable;
  if (!shown && !offer && !problem && wearers.length === 0) return null;

  const change = (edit: typeof withOfferTaken): void =>
    booking.setValue('sheets', edit(line, booking.getValues(), shop));

  return (
    <Column ref={frameRef} collapsable={false} gap="close">
      {wearers.length > 0 && <Label>For whom</Label>}
      <WearerChips
        wearers={wearers}
        chosen={figures.subject.wearer ?? ''}
        onChoose={wearer.onChange}
      />
      {shown && (
        <Inset>
          <Row spread>
            <Caption>{shown.source}</Caption>
            {figures.kept && (
              <IconButton
                icon="clear"
                label="Leave these measurements out"
                onPress={() => change(withoutFigures)}
              />
            )}
          </Row>
          <FigureGrid figures={shown.figures} unit={shown.unit} />
          {!figures.kept && <Warning message={figures.reading.notes.join('\n')} />}
        </Inset>
      )}
      <ErrorText message={problem} />
      {offer && (
        <>
          <Warning message={offer.message} />
          <Button kind="secondary" title={offer.action} onPress={() => change(withOfferTaken)} />
        </>
      )}
    </Column>
  );
}

/** The same in one line, for a folded item. */
export function MeasurementsLine({ id }: { id: string }): ReactElement | null {
  const shop = useShop();
  const form = useFormValues();
  const line = form.items.find((item) => item.id === id);
  if (!line) return null;
  const text = joinPresent([
    line.wearer.trim() && `For ${isolated(line.wearer.trim())}`,
    figuresShown(figuresOfLine(line, form, shop))?.source,
  ]);
  return (
    <>
      {text !== '' && <Caption>{text}</Caption>}
      <Warning message={offerFor(line, form, shop)?.message} />
    </>
  );
}
