import type { ComponentProps, ReactElement } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { ProgressDialog } from '@/components/ProgressDialog';
import { backupReminder, type BackupHistory, type Reminder } from '@/domain/backup/history';
import { sizeWarning } from '@/domain/backup/size';
import { formatDay } from '@/domain/values/dates';
import { groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { confirmDone, reportProblem } from '@/hooks/notify';
import { useBackupState } from '@/hooks/useBackupState';
import { useLongTask } from '@/hooks/useLongTask';
import { useIsWhole, useShop, useStores, useToday } from '@/hooks/useStores';
import type { FolderBackups } from '@/stores/folderBackups';

import {
  EXPORTING,
  FILE_WAS_MADE,
  FOLDER_PROBLEMS,
  savedIn,
  WRITING_TO_FOLDER,
} from '../settings/backupWords';

type Line = ComponentProps<typeof MenuRow>;

const COUNTING = 'Counting the bookings that no backup holds…';

function captionOf({ newerBookings, lastDay }: Reminder): string {
  const count = groupDigits(newerBookings);
  if (!lastDay) {
    return newerBookings === 1
      ? '1 booking has no backup on record.'
      : `${count} bookings have no backup on record.`;
  }
  const day = formatDay(lastDay);
  if (newerBookings === 0) return `Records have changed since the backup of ${day}.`;
  return newerBookings === 1
    ? `1 booking is newer than the backup of ${day}.`
    : `${count} bookings are newer than the backup of ${day}.`;
}

/** Home's line about backups, or undefined while there is nothing to say. */
export function useBackupRow(): ReactElement | undefined {
  const { share, folders } = useStores().wholeShop.backups;
  const { history, folderProblem } = useBackupState();
  const [shop, today, isWhole] = [useShop(), useToday(), useIsWhole()];
  const { progress, run } = useLongTask(reportProblem);

  function backUpToFolder(write: FolderBackups['choose']): void {
    run(WRITING_TO_FOLDER, async (onProgress) => {
      const folder = await write(onProgress);
      if (folder) confirmDone(savedIn(folder));
    });
  }

  function backUpBySharing(): void {
    run(EXPORTING, async (onProgress) => {
      await share(onProgress);
      confirmDone(FILE_WAS_MADE);
    });
  }

  function lineFor(known: BackupHistory): Line | undefined {
    const daily = known.folder && folders;
    if (daily && folderProblem) {
      return {
        icon: 'problem',
        title: 'Daily backup has stopped',
        caption: FOLDER_PROBLEMS[folderProblem],
        onPress: () => backUpToFolder(folderProblem === 'failed' ? daily.backUpNow : daily.choose),
      };
    }
    const warning = isWhole && sizeWarning(shop);
    const reminder = backupReminder(known, shop, today);
    if (!warning && !reminder) return undefined;
    return {
      icon: warning ? 'problem' : 'backup',
      title: 'Back up now',
      caption: joinPresent([reminder && (isWhole ? captionOf(reminder) : COUNTING), warning], ' '),
      onPress: daily ? () => backUpToFolder(daily.backUpNow) : backUpBySharing,
    };
  }

  const line = history && lineFor(history);
  return (
    line && (
      <>
        <MenuRow {...line} />
        {progress && <ProgressDialog {...progress} />}
      </>
    )
  );
}
