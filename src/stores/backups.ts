import type { StoreApi } from 'zustand/vanilla';

import { BACKUP_MEDIA_TYPE, backupFileName } from '@/domain/backup/format';
import { markedBehind } from '@/domain/backup/history';
import type { Backup } from '@/domain/backup/read';
import { writeBackup } from '@/domain/backup/write';
import type { OnProgress } from '@/domain/shop/progress';
import { dayOf } from '@/domain/values/dates';
import type { Repository } from '@/storage/repository';

import { createBackupNote, type BackupState } from './backupNote';
import { createFolderBackups, type FolderBackups, type Snapshot } from './folderBackups';
import type { Services } from './services';
import type { ShopStore } from './shopStore';

/** Makes backups, and remembers which records the last one holds. */
export interface Backups extends StoreApi<BackupState> {
  /** Offers a backup through the share sheet. */
  share: (onProgress: OnProgress) => Promise<void>;
  /** Absent where the app cannot write to a folder. */
  folders?: FolderBackups;
  /** The shop now comes from this file, which is therefore its last backup. */
  noteImport: (backup: Backup) => Promise<void>;
  /** Also lets go of the folder, where an erased shop's backups would push out the real ones. */
  forget: () => Promise<void>;
}

export function createBackups(
  { files, now }: Services,
  repository: Repository,
  shop: ShopStore,
): Backups {
  const note = createBackupNote(repository);

  async function snapshot(onProgress: OnProgress): Promise<Snapshot> {
    await onProgress(0);
    const records = await shop.whenWhole();
    const moment = now();
    const at = moment.toISOString();
    return {
      name: backupFileName(dayOf(moment)),
      write: (append) => writeBackup(records, at, append, onProgress),
      asLastBackup: () => ({
        at,
        nextBookingNumber: records.settings.nextBookingNumber,
        isBehind: shop.getState().shop !== records,
      }),
    };
  }

  shop.subscribe((state, before) => {
    const wasSaved = before.isWhole && state.shop !== before.shop;
    void note.update((history) => (wasSaved ? markedBehind(history) : {}));
  });

  return {
    ...note.store,
    share: async (onProgress) => {
      const { name, write, asLastBackup } = await snapshot(onProgress);
      await files.share(name, BACKUP_MEDIA_TYPE, write);
      await note.update(() => ({ last: asLastBackup() }));
    },
    folders:
      files.folders &&
      createFolderBackups(files.folders, { note, log: repository.log, shop, snapshot }),
    noteImport: ({ shop: { settings }, exportedAt }) =>
      note.update(() => ({
        last: exportedAt
          ? { at: exportedAt, nextBookingNumber: settings.nextBookingNumber, isBehind: false }
          : undefined,
      })),
    forget: () => note.update(() => ({ last: undefined, folder: undefined })),
  };
}
