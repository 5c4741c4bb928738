import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Caption, Text } from '@/components/Text';
import { workAhead } from '@/domain/editor/workload';
import { countOf } from '@/domain/values/format';
import { useShop, useToday } from '@/hooks/useStores';
import { corner, size, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { useEditor } from './editorContext';

/** The next two weeks with the work that each day already has, to choose the due date from. */
export function DueDays({ onClose }: { onClose: () => void }): ReactElement {
  const { form, bookingId } = useEditor();
  const days = workAhead(useShop(), useToday(), bookingId);
  const busiest = Math.max(1, ...days.map(({ pieces }) => pieces));
  const dueDate = form.getValues('dueDate');

  function choose(day: string): void {
    form.setValue('dueDate', day, { shouldValidate: true });
    onClose();
  }

  function chooseAnother(): void {
    onClose();
    form.setFocus('dueDate');
  }

  return (
    <Dialog
      title="Due date"
      onDismiss={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" title="Close" onPress={onClose} />
          <Button kind="outlined" title="Another day" onPress={chooseAnother} />
        </ButtonRow>
      }
    >
      <Caption>Unfinished pieces already due on each day.</Caption>
      <Row wrap style={styles.days}>
        {days.map(({ day, name, pieces }) => (
          <Tappable
            key={day}
            label={`${name}, ${countOf(pieces, 'piece')}`}
            selected={day === dueDate}
            onPress={() => choose(day)}
            style={[styles.day, day === dueDate && styles.chosen]}
          >
            <Column gap="hair">
              <Text as="strong">{name}</Text>
              <Row>
                <Caption>{countOf(pieces, 'piece')}</Caption>
                <Column fill>
                  <View style={[styles.bar, { width: `${(100 * pieces) / busiest}%` }]} />
                </Column>
              </Row>
            </Column>
          </Tappable>
        ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'stretch' },
  day: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: size.target,
    paddingHorizontal: space.between,
    paddingVertical: space.close,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.input,
  },
  chosen: { borderColor: palette.bronze, backgroundColor: palette.bronzeTint },
  bar: { height: space.tight, borderRadius: space.hair, backgroundColor: palette.bronze },
});
