import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Inset } from '@/components/Card';
import { useField } from '@/components/form/useField';
import { Column, Row } from '@/components/layout';
import { ErrorText, Warning } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { figuresOfLine, figuresShown } from '@/domain/measurements/itemFigures';
import { offerFor, withOfferTaken } from '@/domain/measurements/itemOffers';
import { wearersOnOffer, withoutFigures } from '@/domain/measurements/itemTyping';
import { isolated, joinPresent } from '@/domain/values/text';
import { useIsWhole, useShop } from '@/hooks/useStores';

import { useMeasuredLine } from './useMeasuredLine';
import { FigureGrid } from '../../../measurements/FigureGrid';
import { WearerChips } from '../../../measurements/WearerChips';
import { useEditor } from '../editorContext';

/** An open item's wearer and figures. It takes no room while there are none. */
export function ItemMeasurements({
  id,
  position,
}: {
  id: string;
  position: number;
}): ReactElement | null {
  const shop = useShop();
  const isWhole = useIsWhole();
  const booking = useEditor().form;
  const { line, form } = useMeasuredLine(id);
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
      <WearerChips wearers={wearers} chosen={wearer.value} onChoose={wearer.onChange} />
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
  const { line, form } = useMeasuredLine(id);
  if (!line) return null;
  const text = joinPresent([
    line.wearer?.trim() && `For ${isolated(line.wearer.trim())}`,
    figuresShown(figuresOfLine(line, form, shop))?.source,
  ]);
  return (
    <>
      {text !== '' && <Caption>{text}</Caption>}
      <Warning message={offerFor(line, form, shop)?.message} />
    </>
  );
}
