import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Caption } from '@/components/Text';
import type { Backup } from '@/domain/backup/read';
import type { Shop } from '@/domain/shop/shop';
import { confirmDone } from '@/hooks/notify';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';

import { ReplaceDialog } from './ReplaceDialog';
import { TaskStatus } from './TaskStatus';

const CHECKING = {
  title: 'Checking the file',
  failure: 'Could not read that file',
};
const IMPORTING = { title: 'Importing', failure: 'Could not import' };

/** `current` is absent on the recovery screen, where there are no records to compare with. */
export function ImportData({ current }: { current?: Shop }): ReactElement {
  const { wholeShop } = useStores();
  const task = useLongTask();
  const [backup, setBackup] = useState<Backup>();

  function pick(): void {
    task.run(CHECKING, async (onProgress) => setBackup(await wholeShop.pickBackup(onProgress)));
  }

  function replace(checked: Backup): void {
    setBackup(undefined);
    task.run(IMPORTING, async (onProgress) => {
      await onProgress(0);
      await wholeShop.importBackup(checked, onProgress);
      confirmDone('Import complete');
    });
  }

  return (
    <>
      <Button kind="outlined" title="Import data" disabled={task.busy} onPress={pick} />
      <TaskStatus task={task} />
      {task.failure !== undefined && <Caption>Nothing on this phone was changed.</Caption>}
      {backup && (
        <ReplaceDialog
          backup={backup}
          current={current}
          onReplace={() => replace(backup)}
          onClose={() => setBackup(undefined)}
        />
      )}
    </>
  );
}
