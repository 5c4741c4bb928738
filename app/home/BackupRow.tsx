import type { ReactElement } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { ProgressDialog } from '@/components/ProgressDialog';
import { backupReminder, type Reminder } from '@/domain/backup/history';
import { sizeWarning } from '@/domain/backup/size';
import { formatDay } from '@/domain/values/dates';
import { groupDigits } from '@/domain/values/format';
import { confirmDone, reportProblem } from '@/hooks/notify';
import { useBackupState } from '@/hooks/useBackupState';
import { useLongTask } from '@/hooks/useLongTask';
import { useIsWhole, useShop, useStores, useToday } from '@/hooks/useStores';

import { useRoutes } from '../routes';
import {
  EXPORTING,
  FILE_WAS_MADE,
  FOLDER_PROBLEMS,
  savedIn,
  WRITING_TO_FOLDER,
} from '../settings/backupWords';

function captionOf({ newerBookings, lastDay }: Reminder): string {
  const count = groupDigits(newerBookings);
  if (!lastDay) {
    return newerBookings === 1
      ? '1 booking has no backup on record'
      : `${count} bookings have no backup on record`;
  }
  const day = formatDay(lastDay);
  if (newerBookings === 0) return `Records have changed since the last backup, ${day}`;
  return newerBookings === 1
    ? `1 booking is newer than the last backup, ${day}`
    : `${count} bookings are newer than the last backup, ${day}`;
}

/** Home's line about backups, or undefined while there is nothing to say. */
export function useBackupRow(): ReactElement | undefined {
  const { share, folders } = useStores().wholeShop.backups;
  const { history, folderProblem } = useBackupState();
  const [shop, today, isWhole] = [useShop(), useToday(), useIsWhole()];
  const routes = useRoutes();
  const { busy, progress, run } = useLongTask(reportProblem);
  if (!history) return undefined;

  const { folder } = history;
  function backUp(): void {
    if (busy) return;
    run(folder ? WRITING_TO_FOLDER : EXPORTING, async (onProgress) => {
      if (folder && folders) await folders.backUpNow(onProgress);
      else await share(onProgress);
      confirmDone(folder ? savedIn(folder) : FILE_WAS_MADE);
    });
  }

  const toSettings = { icon: 'problem', onPress: () => routes.navigate('Settings') } as const;
  if (folder && folderProblem && !busy) {
    return (
      <MenuRow
        {...toSettings}
        title="Daily backup has stopped"
        caption={FOLDER_PROBLEMS[folderProblem]}
      />
    );
  }
  const reminder = backupReminder(history, shop, today);
  if (reminder) {
    return (
      <>
        <MenuRow
          icon="backup"
          title="Back up now"
          caption={
            isWhole
              ? captionOf(reminder)
              : 'Counting the bookings that are newer than the last backup'
          }
          onPress={backUp}
        />
        {progress && <ProgressDialog {...progress} />}
      </>
    );
  }
  const warning = isWhole && sizeWarning(shop);
  return warning ? (
    <MenuRow {...toSettings} title="The book is nearly full" caption={warning} />
  ) : undefined;
}
