import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Divided } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { describeTaking } from '@/domain/measurements/format';
import { changesBetween } from '@/domain/measurements/history';
import { historyOf, namedAsToday, type Subject } from '@/domain/measurements/sets';
import type { GarmentType, MeasurementSet } from '@/domain/schema/records';
import { deleteRecord } from '@/domain/shop/deletion';
import { formatDay } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useShop } from '@/hooks/useStores';

import { FigureGrid } from './FigureGrid';
import { ConfirmChange } from '../shared/ConfirmChange';

interface Props {
  subject: Subject;
  type: GarmentType;
  onCorrect: (set: MeasurementSet) => void;
  onClose: () => void;
}

/** Every set of one person for one garment, the newest first. */
export function HistoryDialog({ subject, type, onCorrect, onClose }: Props): ReactElement {
  const history = historyOf(useShop(), subject);
  const [deleting, setDeleting] = useState<MeasurementSet>();
  const resume = (): void => setDeleting(undefined);

  if (deleting) {
    return (
      <ConfirmChange
        title="Delete these measurements?"
        message={`The ${type.name} set of ${formatDay(deleting.takenOn)} will be removed for good. Bookings keep their own copies.`}
        yes="Delete"
        no="Keep them"
        change={deleteRecord('measurementSets', deleting.id)}
        confirmation="Measurements deleted"
        onDone={history.length > 1 ? resume : onClose}
        onClose={resume}
      />
    );
  }
  return (
    <Dialog
      title={joinPresent([`${type.name} history`, subject.wearer])}
      onDismiss={onClose}
      actions={<Button kind="secondary" title="Close" onPress={onClose} />}
    >
      <Divided>
        {history.map((set, position) => {
          const earlier = history[position + 1];
          const changes = earlier && changesBetween(earlier, set, type);
          const which = `set ${history.length - position}, of ${formatDay(set.takenOn)}`;
          return (
            <Column key={set.id} gap="close">
              <Text as="strong">{describeTaking(set)}</Text>
              <FigureGrid {...namedAsToday(set, type)} />
              {changes && (
                <Caption tone="bronze">
                  {changes.length > 0 ? `Changed: ${changes.join(', ')}` : 'Nothing changed'}
                </Caption>
              )}
              <ButtonRow>
                <Button
                  kind="secondary"
                  title="Correct"
                  label={`Correct ${which}`}
                  onPress={() => onCorrect(set)}
                />
                <Button
                  kind="danger"
                  title="Delete"
                  label={`Delete ${which}`}
                  onPress={() => setDeleting(set)}
                />
              </ButtonRow>
            </Column>
          );
        })}
      </Divided>
    </Dialog>
  );
}
