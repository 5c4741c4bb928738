import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useField } from '@/components/form/useField';
import { InSight } from '@/components/InSight';
import { Row } from '@/components/layout';
import { ErrorText, Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { lastFigureOf, readRow, type Sheet, type SheetRow } from '@/domain/measurements/sheet';
import type { SheetValues } from '@/domain/measurements/sheetForm';
import { space } from '@/theme/measures';
import { lettering } from '@/theme/type';

import { SELECT_ON_FOCUS } from './selectOnFocus';
import type { SheetForm } from './useSheetForm';

interface Props {
  row: SheetRow;
  sheet: Sheet;
  sheetForm: SheetForm;
  autoFocus: boolean;
}

export function FigureRow({ row, sheet, sheetForm, autoFocus }: Props): ReactElement {
  const { form, boxes, setCurrent, next } = sheetForm;
  const { value, error, onChange, onBlur, frameRef, inputRef } = useField<
    SheetValues,
    string | undefined
  >({ control: form.control, name: `typed.${row.key}` });
  const [isFocused, setFocused] = useState(false);

  const text = value ?? row.start;
  const last = lastFigureOf(row, sheet);
  // The 4 on the way to 40 is not yet a far-off figure.
  const note = (!isFocused || text.length > 1) && readRow(row, text, sheet).note;

  return (
    <InSight ref={frameRef} gap="tight">
      <Row gap="between">
        <Row fill spread wrap gap="hair">
          <Text as="strong" tone={isFocused ? 'bronze' : 'ink'} aria-hidden>
            {row.label}
          </Text>
          {last !== undefined && <Caption as="smallFigure">{`Last ${last}`}</Caption>}
        </Row>
        <TextBox
          ref={(box) => {
            inputRef.current = box;
            boxes.set(row.key, box);
          }}
          label={row.label}
          accessibilityHint={last && `Last time it was ${last}`}
          value={text}
          invalid={error !== undefined}
          autoFocus={autoFocus}
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          // A browser does not know `submitBehavior`.
          blurOnSubmit={false}
          {...SELECT_ON_FOCUS}
          onChangeText={onChange}
          onSubmitEditing={next}
          onFocus={(event) => {
            SELECT_ON_FOCUS.onFocus?.(event);
            setCurrent(row.key);
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
            if (value !== undefined) onBlur();
          }}
          style={styles.box}
        />
      </Row>
      <ErrorText message={error} />
      <Warning message={note} />
    </InSight>
  );
}

const { fontFamily, fontSize, fontVariant } = lettering.figure;

const styles = StyleSheet.create({
  box: {
    width: '38%',
    paddingHorizontal: space.tight,
    fontFamily,
    fontSize,
    fontVariant,
    textAlign: 'center',
  },
});
