import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, Inset } from '@/components/Card';
import { Caption, Label, Text } from '@/components/Text';
import { describeLosses, type Damage } from '@/domain/salvage/losses';
import { formatInstant } from '@/domain/values/dates';
import { countOf } from '@/domain/values/format';
import { confirmDone } from '@/hooks/notify';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';

import { TaskStatus } from '../settings/TaskStatus';

const KEEPING = {
  title: 'Saving what can be read',
  failure: 'Could not save. Nothing was changed.',
};

interface Props {
  damage: Damage;
  kept: NonNullable<Damage['kept']>;
}

/** What is lost and what is left, so that the user knows before choosing. */
export function SalvageCard({
  damage,
  kept: { shop, realCustomers, savedAt },
}: Props): ReactElement {
  const { launch } = useStores();
  const task = useLongTask();
  const lost = describeLosses(damage);

  function keep(): void {
    task.run(KEEPING, async (onProgress) => {
      await onProgress(0);
      await launch.keepWhatCanBeRead(onProgress);
      confirmDone('Kept what could be read');
    });
  }

  return (
    <Card>
      {lost.length > 0 && (
        <Inset>
          <Label tone="red">Lost</Label>
          {lost.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Inset>
      )}
      <Inset>
        <Label>{damage.isEmpty ? 'In the safety copy' : 'Can be read'}</Label>
        <Text>
          {`${countOf(shop.bookings.length, 'booking')} and ${countOf(realCustomers, 'customer')}`}
        </Text>
        {savedAt && <Caption>{`Last saved ${formatInstant(savedAt)}`}</Caption>}
      </Inset>
      {damage.standIns > 0 && (
        <Caption>
          Where a record needs one that is lost, it gets a stand-in, named like “Lost customer 1”.
          You can rename it.
        </Caption>
      )}
      {damage.isUncertain && (
        <Caption>
          Your latest changes may be missing, so check them afterwards, and what you last deleted.
        </Caption>
      )}
      <Button title="Keep what can be read" disabled={task.busy} onPress={keep} />
      <TaskStatus task={task} />
    </Card>
  );
}
