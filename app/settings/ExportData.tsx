import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Caption } from '@/components/Text';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import type { FolderBackups } from '@/stores/folderBackups';

import { EXPORTING, FILE_WAS_MADE, savedIn, WRITING_TO_FOLDER } from './backupWords';
import { TaskStatus } from './TaskStatus';

export function ExportData(): ReactElement {
  const { share, folders } = useStores().wholeShop.backups;
  const task = useLongTask();
  const [outcome, setOutcome] = useState<string>();

  function exportBySharing(): void {
    setOutcome(undefined);
    task.run(EXPORTING, async (onProgress) => {
      await share(onProgress);
      setOutcome(FILE_WAS_MADE);
    });
  }

  function exportToFolder({ exportOnce }: FolderBackups): void {
    setOutcome(undefined);
    task.run(WRITING_TO_FOLDER, async (onProgress) => {
      const folder = await exportOnce(onProgress);
      setOutcome(folder && savedIn(folder));
    });
  }

  return (
    <>
      <Button kind="outlined" title="Export data" disabled={task.busy} onPress={exportBySharing} />
      {folders && (
        <Button
          kind="outlined"
          title="Export to a folder"
          disabled={task.busy}
          onPress={() => exportToFolder(folders)}
        />
      )}
      <TaskStatus task={task} />
      {outcome !== undefined && <Caption aria-live="polite">{outcome}</Caption>}
    </>
  );
}
