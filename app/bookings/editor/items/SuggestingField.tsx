import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipStrip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import type { ChoiceField } from '@/domain/garments/choices';
import { suggestionsFor } from '@/domain/garments/suggestions';
import { useShop } from '@/hooks/useStores';

import { useEditor } from '../editorContext';

interface Props {
  position: number;
  field: ChoiceField;
  label: string;
}

/** Free text, with past choices one tap away. */
export function SuggestingField({ position, field, label }: Props): ReactElement {
  const shop = useShop();
  const { control } = useEditor().form;
  const customerId = useWatch({ control, name: 'customerId', exact: true });

  function suggestions(typed: string, choose: (text: string) => void): ReactElement | false {
    const texts = suggestionsFor(shop, field, customerId, typed);
    return (
      texts.length > 0 && (
        <ChipStrip key={typed === '' ? 'all' : 'narrowed'}>
          {texts.map((text) => (
            <Chip key={text} title={text} onPress={() => choose(text)} />
          ))}
        </ChipStrip>
      )
    );
  }

  return (
    <TextField
      control={control}
      name={`items.${position}.${field}`}
      label={label}
      below={suggestions}
    />
  );
}
