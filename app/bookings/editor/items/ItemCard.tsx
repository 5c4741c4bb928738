import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { StepperField } from '@/components/form/StepperField';
import { Column, Row } from '@/components/layout';
import { useScrolling } from '@/components/Scroller';
import { Caption, Text } from '@/components/Text';
import { isOneOff } from '@/domain/editor/oneOff';
import { findRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';

import {
  useEditor,
  useEditorState,
  useSavedItem,
  useShopPart,
  type ItemPlace,
} from '../editorContext';
import { LineAmount } from '../LineAmount';
import { ItemMeasurements, MeasurementsLine } from '../measurements/ItemMeasurements';
import { MeasurementsButton } from '../measurements/MeasurementsButton';
import { offerTitle } from '../offerTitle';
import { Customisations } from './Customisations';
import { GarmentField } from './GarmentField';
import { PackageField } from './PackageField';
import { SuggestingField } from './SuggestingField';

function ItemSummary({ id, position }: ItemPlace): ReactElement {
  // A folded item has no fields on the screen, so its values cannot change under this summary.
  const item = useEditor().form.getValues(`items.${position}`);
  const garment = useShopPart((shop) => findRecord(shop, 'garmentTypes', item.garmentTypeId)?.name);
  const offer = useShopPart((shop) => findRecord(shop, 'stitchingPackages', item.packageId));
  const work = isOneOff(item) ? item.work.trim() : offer && offerTitle(offer);
  const detail = joinPresent([work, item.fabric.trim(), item.design.trim()]);
  return (
    <>
      <Text as="strong">{joinPresent([`Item ${position + 1}`, garment])}</Text>
      {detail !== '' && <Caption numberOfLines={2}>{detail}</Caption>}
      <MeasurementsLine id={id} />
      <LineAmount list="items" lineId={id} explains />
    </>
  );
}

interface Props extends ItemPlace {
  onDuplicate?: () => void;
  onRemove?: () => void;
  onGoToServices: () => void;
}

export function ItemCard({
  id,
  position,
  onDuplicate,
  onRemove,
  onGoToServices,
}: Props): ReactElement {
  const { form, openItem } = useEditor();
  const isOpen = useEditorState(({ openItemId }) => openItemId === id);
  const shouldShow = useEditorState(({ itemToShow }) => itemToShow === id);
  const given = useSavedItem(id)?.given;
  const { reveal } = useScrolling();
  const card = useRef<View>(null);

  // Opening an item folds the one above it, which would leave the user somewhere else.
  useEffect(() => {
    if (shouldShow) reveal(card.current);
  }, [shouldShow, reveal]);

  return (
    <Card ref={card}>
      <Row wrap gap="gutter">
        <Column style={styles.heading}>
          <Disclosure
            open={isOpen}
            onToggle={() => openItem(isOpen ? undefined : id, { show: true })}
          >
            {isOpen ? (
              <Text as="strong">Item {position + 1}</Text>
            ) : (
              <ItemSummary id={id} position={position} />
            )}
          </Disclosure>
        </Column>
        {isOpen && <MeasurementsButton id={id} position={position} />}
      </Row>
      {isOpen && (
        <>
          <GarmentField id={id} position={position} />
          <PackageField id={id} position={position} />
          <StepperField
            control={form.control}
            name={`items.${position}.quantity`}
            label="Quantity"
            noun="quantity"
            required
          >
            <LineAmount list="items" lineId={id} />
          </StepperField>
          {given && <Caption>{`Already given: ${given}. This item cannot be removed.`}</Caption>}
          <ItemMeasurements id={id} position={position} />
          <SuggestingField position={position} field="fabric" label="Fabric" />
          <SuggestingField position={position} field="design" label="Design" />
          <Customisations position={position} onGoToServices={onGoToServices} />
          {(onDuplicate || onRemove) && (
            <ButtonRow>
              {onDuplicate && <Button kind="secondary" title="Duplicate" onPress={onDuplicate} />}
              {onRemove && !given && <Button kind="danger" title="Remove" onPress={onRemove} />}
            </ButtonRow>
          )}
        </>
      )}
    </Card>
  );
}

// As wide as its words, so that with large text the button beside it goes to a line of its own.
const styles = StyleSheet.create({ heading: { flexGrow: 1, maxWidth: '100%' } });
