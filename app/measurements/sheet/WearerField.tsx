import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useField } from '@/components/form/useField';
import { InSight } from '@/components/InSight';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/Notice';
import { Caption, Label } from '@/components/Text';
import { TextBox } from '@/components/TextBox';

import { WearerChips } from '../WearerChips';
import type { SheetForm } from './useSheetForm';

interface Props {
  sheetForm: SheetForm;
  /** The others who have been measured under this customer. */
  wearers: string[];
}

export function WearerField({ sheetForm, wearers }: Props): ReactElement {
  const { form, setCurrent, next } = sheetForm;
  const { value, error, onChange, onBlur, frameRef, inputRef } = useField({
    control: form.control,
    name: 'wearer',
  });
  return (
    <InSight ref={frameRef} gap="close">
      <Row gap="between">
        <Column fill aria-hidden>
          <Label>For whom</Label>
          <Caption>If not the customer</Caption>
        </Column>
        <TextBox
          ref={inputRef}
          label="For whom"
          accessibilityHint="Leave it blank for the customer"
          value={value}
          invalid={error !== undefined}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={onChange}
          onSubmitEditing={next}
          onFocus={() => setCurrent(undefined)}
          onBlur={onBlur}
          style={styles.box}
        />
      </Row>
      <ErrorText message={error} />
      <WearerChips wearers={wearers} chosen={value} onChoose={onChange} />
    </InSight>
  );
}

const styles = StyleSheet.create({ box: { width: '52%' } });
