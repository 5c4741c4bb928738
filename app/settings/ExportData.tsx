import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Warning } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { isTooLargeToImport } from '@/domain/backup/format';
import { LIMITS } from '@/domain/schema/limits';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';

import { TaskStatus } from './TaskStatus';

const WORDS = { title: 'Exporting', failure: 'Could not write the file. The phone may be full.' };

export function ExportData(): ReactElement {
  const { wholeShop } = useStores();
  const task = useLongTask();
  const [bytes, setBytes] = useState<number>();

  function start(): void {
    setBytes(undefined);
    task.run(WORDS, async (onProgress) => setBytes(await wholeShop.exportBackup(onProgress)));
  }

  return (
    <>
      <Button kind="outlined" title="Export data" disabled={task.busy} onPress={start} />
      <TaskStatus task={task} />
      {bytes !== undefined && (
        <>
          {/* The share sheet does not tell a saved file from a cancelled one. */}
          <Caption aria-live="polite">
            The file was made. Check that it arrived where you sent it.
          </Caption>
          <Warning
            message={
              isTooLargeToImport(bytes) &&
              `It is over ${LIMITS.backupMegabytes} MB, the most that the app can import.`
            }
          />
        </>
      )}
    </>
  );
}
