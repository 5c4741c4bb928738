import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { KEPT_IN_FOLDER } from '@/domain/backup/history';
import { formatInstant } from '@/domain/values/dates';
import { confirmDone } from '@/hooks/notify';
import { useBackupState } from '@/hooks/useBackupState';
import { useLongTask } from '@/hooks/useLongTask';
import type { FolderBackups } from '@/stores/folderBackups';

import { FOLDER_PROBLEMS, savedIn, WRITING_TO_FOLDER } from './backupWords';
import { TaskStatus } from './TaskStatus';

export function DailyBackupCard({ folders }: { folders: FolderBackups }): ReactElement {
  const { history, folderProblem } = useBackupState();
  const task = useLongTask();
  const folder = history?.folder;

  function backUpWith(write: FolderBackups['choose']): void {
    task.run(WRITING_TO_FOLDER, async (onProgress) => {
      const written = await write(onProgress);
      if (written) confirmDone(savedIn(written));
    });
  }

  return (
    <Card title="Daily backup">
      <Text tone="softInk">
        {`Each day that something has changed, the app writes a backup to a folder that you choose, and keeps the last ${KEPT_IN_FOLDER}. A folder on this phone outlives an uninstall, but not a lost phone.`}
      </Text>
      {folder && (
        <>
          <Text as="strong">{`Folder: ${folder.name}`}</Text>
          {folder.last && (
            <Caption>{`Last written and read back on ${formatInstant(folder.last.at)}.`}</Caption>
          )}
          <Warning message={!task.failure && folderProblem && FOLDER_PROBLEMS[folderProblem]} />
          <Button
            kind="outlined"
            title="Back up now"
            disabled={task.busy}
            onPress={() => backUpWith(folders.backUpNow)}
          />
        </>
      )}
      <Button
        kind="outlined"
        title="Choose a folder"
        disabled={task.busy}
        onPress={() => backUpWith(folders.choose)}
      />
      <TaskStatus task={task} />
      {folder && (
        <Button
          kind="secondary"
          title="Stop daily backups"
          disabled={task.busy}
          onPress={() => void folders.stop()}
        />
      )}
    </Card>
  );
}
