import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatInstant } from '@/domain/values/dates';
import { countOf } from '@/domain/values/format';
import { confirmDone, reportProblem } from '@/hooks/notify';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import type { Recovery } from '@/stores/launchStore';

import { EraseData } from '../settings/EraseData';
import { ImportData } from '../settings/ImportData';
import { TaskStatus } from '../settings/TaskStatus';

const RESTORING = {
  title: 'Restoring',
  failure: 'Could not restore. The safety copy is as it was.',
};

function SafetyCopyCard({ shop, savedAt }: NonNullable<Recovery['safetyCopy']>): ReactElement {
  const { wholeShop } = useStores();
  const task = useLongTask();

  function restore(): void {
    task.run(RESTORING, async (onProgress) => {
      await onProgress(0);
      await wholeShop.replaceWith(shop, onProgress);
      confirmDone('Safety copy restored');
    });
  }

  return (
    <Card title="There is a safety copy">
      <Text tone="softInk">
        {`It is from ${formatInstant(savedAt)}, and holds ${countOf(shop.bookings.length, 'booking')} and ${countOf(shop.customers.length, 'customer')}.`}
      </Text>
      <Button title="Restore safety copy" disabled={task.busy} onPress={restore} />
      <TaskStatus task={task} />
    </Card>
  );
}

export function TryAgain(): ReactElement {
  const { launch } = useStores();
  async function retry(): Promise<void> {
    await launch.open();
    if (launch.getState().phase.name !== 'ready') reportProblem('That did not work either');
  }
  return <Button kind="outlined" title="Try again" onPress={retry} />;
}

export function RecoveryChoices({ safetyCopy }: Pick<Recovery, 'safetyCopy'>): ReactElement {
  return (
    <>
      {safetyCopy && <SafetyCopyCard {...safetyCopy} />}
      <TryAgain />
      <ImportData />
      <EraseData title="Start afresh" />
    </>
  );
}
