import { BACKUP_MEDIA_TYPE } from '@/domain/backup/format';
import {
  isDailyBackupDue,
  KEPT_IN_FOLDER,
  type DailyFolder,
  type LastBackup,
} from '@/domain/backup/history';
import type { Folder, Folders, WriteText } from '@/domain/files/files';
import type { OnProgress } from '@/domain/shop/progress';
import type { Day } from '@/domain/values/dates';
import type { ProblemLog } from '@/storage/problemLog';

import type { BackupNote } from './backupNote';
import { createQueue } from './queue';
import type { ShopStore } from './shopStore';

/** The daily backup starts only once nothing has been saved for this long. */
export const QUIET_MS = 10_000;
/** The part of the progress bar that stands for writing. The rest is reading back. */
const WRITING_SHARE = 0.9;

/** The whole shop at one moment. */
export interface Snapshot {
  name: string;
  write: WriteText;
  asLastBackup: () => LastBackup;
}

export interface FolderBackups {
  /** Writes one backup, which the app never deletes. Undefined if the user cancels. */
  exportOnce: (onProgress: OnProgress) => Promise<Folder | undefined>;
  /** Starts daily backups, with the first of them. Undefined if the user cancels. */
  choose: (onProgress: OnProgress) => Promise<Folder | undefined>;
  /** Undefined if no folder is chosen. */
  backUpNow: (onProgress: OnProgress) => Promise<Folder | undefined>;
  /** The files stay where they are. */
  stop: () => Promise<void>;
}

interface Parts {
  note: BackupNote;
  log: ProblemLog;
  shop: ShopStore;
  snapshot: (onProgress: OnProgress) => Promise<Snapshot>;
}

/** Lets taps and keys in between the steps of a backup that nobody is watching. */
const giveWay: OnProgress = () => new Promise((resolve) => setTimeout(resolve));

export function createFolderBackups(
  folders: Folders,
  { note, log, shop, snapshot }: Parts,
): FolderBackups {
  const enqueue = createQueue();
  const chosen = (): DailyFolder | undefined => note.store.getState().history?.folder;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedOn: Day | undefined;

  async function remove(uri: string): Promise<void> {
    await log.attempt('A backup that is no longer needed could not be deleted', () =>
      folders.remove(uri),
    );
  }

  /** Does nothing if the user has let go of this folder meanwhile. */
  async function record({ uri }: Folder, changes: Partial<DailyFolder>): Promise<void> {
    await note.update(({ folder }) =>
      folder?.uri === uri
        ? { folder: { ...folder, ...changes }, ...(changes.last && { last: changes.last }) }
        : {},
    );
  }

  async function writeTo(
    folder: Folder,
    onProgress: OnProgress,
    onBegun?: (uri: string) => Promise<void>,
  ): Promise<{ uri: string; last: LastBackup }> {
    const { name, write, asLastBackup } = await snapshot((done) =>
      onProgress(done * WRITING_SHARE),
    );
    const uri = folders.create(folder, name, BACKUP_MEDIA_TYPE);
    try {
      await onBegun?.(uri);
      await folders.fill(uri, write, (done) =>
        onProgress(WRITING_SHARE + done * (1 - WRITING_SHARE)),
      );
    } catch (error) {
      await remove(uri);
      throw error;
    }
    return { uri, last: asLastBackup() };
  }

  async function addTo(folder: DailyFolder, onProgress: OnProgress): Promise<void> {
    const { unfinished } = folder;
    if (unfinished) await remove(unfinished);
    const { uri, last } = await writeTo(folder, onProgress, (begun) =>
      record(folder, { unfinished: begun }),
    ).catch(async (error: unknown) => {
      // The file is gone, and a later export of the same name would get its address.
      await record(folder, { unfinished: undefined });
      throw error;
    });
    const files = [...folder.files.filter((earlier) => earlier !== uri), uri];
    await record(folder, { files: files.slice(-KEPT_IN_FOLDER), unfinished: undefined, last });
    for (const old of files.slice(0, -KEPT_IN_FOLDER)) await remove(old);
  }

  async function backUp(onProgress: OnProgress): Promise<Folder | undefined> {
    const folder = chosen();
    if (!folder) return undefined;
    try {
      await addTo(folder, onProgress);
      failedOn = undefined;
      note.store.setState({ folderProblem: undefined });
      return folder;
    } catch (error) {
      failedOn = shop.getState().today;
      note.store.setState({
        folderProblem: folders.isReachable(folder) ? 'failed' : 'unreachable',
      });
      throw error;
    }
  }

  async function backUpNow(onProgress: OnProgress): Promise<Folder | undefined> {
    // The daily one may be under way, and this one then waits for it.
    await onProgress(0);
    return enqueue(() => backUp(onProgress));
  }

  async function backUpIfDue(): Promise<void> {
    const folder = chosen();
    const { shop: records, today, isWhole } = shop.getState();
    // After a failure Home offers a retry. Trying at every save would slow the counter.
    if (!folder || !isWhole || failedOn === today) return;
    const isReachable = folders.isReachable(folder);
    note.store.setState({ folderProblem: isReachable ? undefined : 'unreachable' });
    if (isReachable && isDailyBackupDue(folder, records, today)) await backUp(giveWay);
  }

  function waitForQuiet(): void {
    clearTimeout(timer);
    if (chosen())
      timer = setTimeout(
        () => void log.attempt('The daily backup could not be written', () => enqueue(backUpIfDue)),
        QUIET_MS,
      );
  }

  shop.subscribe(waitForQuiet);
  note.store.subscribe(({ history }, before) => {
    if (history && !before.history) waitForQuiet();
  });

  return {
    exportOnce: async (onProgress) => {
      const folder = await folders.choose();
      if (!folder) return undefined;
      const { last } = await writeTo(folder, onProgress);
      await note.update(() => ({ last }));
      return folder;
    },
    choose: async (onProgress) => {
      const picked = await folders.choose();
      if (!picked) return undefined;
      await note.update(({ folder }) => ({
        folder: folder?.uri === picked.uri ? folder : { ...picked, files: [] },
      }));
      return backUpNow(onProgress);
    },
    backUpNow,
    stop: () => note.update(() => ({ folder: undefined })),
  };
}
