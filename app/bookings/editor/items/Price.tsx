import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import { moneyAsTyped } from '@/domain/values/format';
import { useMoney } from '@/hooks/useStores';
import { space } from '@/theme/measures';

import { useEditor, useItemPrice, type ItemPlace } from '../editorContext';

/** Chips among the packages until a price is agreed, and then a field on a line of its own. */
export function PriceChange({
  id,
  position,
  listPrice,
}: ItemPlace & { listPrice: number }): ReactElement {
  const money = useMoney();
  const { form } = useEditor();
  const { control } = form;
  const name = `items.${position}.agreedPrice` as const;
  const lastTime = useWatch({ control, name: `items.${position}.priceLastTime`, exact: true });
  const priceWas = useItemPrice(id, (line) => line.priceWas);
  // It stays open while the user empties it to type another figure.
  const [shown, setShown] = useState<'chips' | 'field' | 'focusedField'>(() =>
    form.getValues(name) === '' ? 'chips' : 'field',
  );

  function agree(paise: number | undefined): void {
    form.setValue(name, paise === undefined ? '' : moneyAsTyped(paise));
    form.clearErrors(name);
    setShown(paise === undefined ? 'chips' : 'field');
  }

  if (shown === 'chips') {
    return (
      <>
        <Chip icon="edit" title="Change price" onPress={() => setShown('focusedField')} />
        {priceWas !== undefined && (
          <Chip icon="undo" title={`Keep ${money(priceWas)}`} onPress={() => agree(priceWas)} />
        )}
        {lastTime !== null && lastTime !== listPrice && (
          <Chip
            icon="repeat"
            title={`${money(lastTime)} as last time`}
            onPress={() => agree(lastTime)}
          />
        )}
      </>
    );
  }
  return (
    <Column style={styles.ownLine}>
      <TextField
        control={control}
        name={name}
        label="Agreed price"
        kind="money"
        autoFocus={shown === 'focusedField'}
        below={() => (
          <Row wrap>
            <Chip icon="undo" title="Use list price" onPress={() => agree(undefined)} />
            <Caption>{`Listed at ${money(listPrice)} a piece`}</Caption>
          </Row>
        )}
      />
    </Column>
  );
}

export function OneOffFields({ position }: ItemPlace): ReactElement {
  const { form } = useEditor();
  const item = `items.${position}` as const;
  const [isFresh] = useState(() => form.getValues(`${item}.agreedPrice`) === '');
  return (
    <>
      <TextField
        control={form.control}
        name={`${item}.agreedPrice`}
        label="Agreed price"
        kind="money"
        required
        autoFocus={isFresh}
      />
      <TextField control={form.control} name={`${item}.work`} label="What the work is" required />
    </>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%', marginTop: space.tight } });
