import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipStrip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import type { ChoiceField } from '@/domain/garments/choices';
import { suggestionsFor } from '@/domain/garments/suggestions';

import { useEditor, useShopPart } from '../editorContext';

interface SuggestionsProps {
  field: ChoiceField;
  typed: string;
  onChoose: (text: string) => void;
}

function Suggestions({ field, typed, onChoose }: SuggestionsProps): ReactElement | null {
  const { control } = useEditor().form;
  const customerId = useWatch({ control, name: 'customerId', exact: true });
  const texts = useShopPart((shop) => suggestionsFor(shop, field, customerId, typed));
  if (texts.length === 0) return null;
  return (
    <ChipStrip key={typed === '' ? 'all' : 'narrowed'}>
      {texts.map((text) => (
        <Chip key={text} title={text} onPress={() => onChoose(text)} />
      ))}
    </ChipStrip>
  );
}

interface Props {
  position: number;
  field: ChoiceField;
  label: string;
}

/** Free text, with past choices one tap away. */
export function SuggestingField({ position, field, label }: Props): ReactElement {
  return (
    <TextField
      control={useEditor().form.control}
      name={`items.${position}.${field}`}
      label={label}
      kind={field === 'tailor' ? 'name' : 'line'}
      below={(typed, choose) => <Suggestions field={field} typed={typed} onChoose={choose} />}
    />
  );
}
