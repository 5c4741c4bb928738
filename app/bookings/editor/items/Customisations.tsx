import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Divider } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { asksFor, customisationSummary } from '@/domain/editor/customisations';
import { findRecord } from '@/domain/shop/lookup';

import { useEditor, useEditorState, useShopPart } from '../editorContext';
import { SuggestingField } from './SuggestingField';

interface Props {
  position: number;
  onGoToServices: () => void;
}

export function Customisations({ position, onGoToServices }: Props): ReactElement {
  const { form, showCustomisations } = useEditor();
  const { control } = form;
  const isOpen = useEditorState(({ customisationsOpen }) => customisationsOpen);
  const item = `items.${position}` as const;
  const garmentTypeId = useWatch({ control, name: `${item}.garmentTypeId`, exact: true });
  const garment = useShopPart((shop) => findRecord(shop, 'garmentTypes', garmentTypeId));
  const values = form.getValues(item);

  return (
    <>
      <Divider />
      <Disclosure open={isOpen} onToggle={() => showCustomisations(!isOpen)}>
        <Text as="strong">Customisations</Text>
        <Caption numberOfLines={isOpen ? undefined : 1}>
          {isOpen
            ? 'Instructions for the tailor. They add no charge.'
            : customisationSummary(values) || 'None'}
        </Caption>
      </Disclosure>
      {isOpen && (
        <>
          {asksFor('collar', values, garment) && (
            <SuggestingField position={position} field="collar" label="Collar" />
          )}
          {asksFor('cuff', values, garment) && (
            <SuggestingField position={position} field="cuff" label="Cuff" />
          )}
          <ToggleField control={control} name={`${item}.buttonFitting`} label="Button fitting">
            <Caption>No charge is added. To charge for it, tick an additional service.</Caption>
            <Button kind="bare" title="Go to services" onPress={onGoToServices} />
          </ToggleField>
          <TextField control={control} name={`${item}.sizeAdjustment`} label="Size adjustment" />
          {asksFor('sleeveAlteration', values, garment) && (
            <TextField
              control={control}
              name={`${item}.sleeveAlteration`}
              label="Sleeve alteration"
            />
          )}
          <TextField
            control={control}
            name={`${item}.fabricMetres`}
            label="Metres needed"
            kind="measure"
            below={() => (
              <Caption>Of fabric, for all the pieces of this item. Stock is not changed.</Caption>
            )}
          />
          <SuggestingField position={position} field="tailor" label="Tailor" />
          <TextField control={control} name={`${item}.itemNotes`} label="Item notes" kind="notes" />
        </>
      )}
    </>
  );
}
