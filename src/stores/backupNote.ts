import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupHistory } from '@/domain/backup/history';
import type { Repository } from '@/storage/repository';

import { createQueue } from './queue';

const NAME = 'backups';

export interface BackupState {
  /** Undefined until it has been read. */
  history?: BackupHistory;
  /** Why the folder did not get its backup. The next launch finds out afresh. */
  folderProblem?: 'unreachable' | 'failed';
}

type Changes = (history: BackupHistory) => BackupHistory;

export interface BackupNote {
  store: StoreApi<BackupState>;
  /** Lays the changes over the latest history. It writes only if there are any, and never rejects. */
  update: (changes: Changes) => Promise<void>;
}

/** The history of backups, in memory and beside the records. It is read at the first update. */
export function createBackupNote({ notes, log }: Repository): BackupNote {
  const store = createStore<BackupState>(() => ({}));
  const enqueue = createQueue();

  async function latest(): Promise<BackupHistory> {
    const known = store.getState().history;
    if (known) return known;
    const history = (await notes.read<BackupHistory>(NAME)) ?? {};
    store.setState({ history });
    return history;
  }

  async function save(changes: Changes): Promise<void> {
    const before = await latest();
    const history = { ...before, ...changes(before) };
    if (JSON.stringify(history) === JSON.stringify(before)) return;
    store.setState({ history });
    await notes.write(NAME, history.last || history.folder ? history : undefined);
  }

  return {
    store,
    update: async (changes) => {
      await enqueue(() =>
        log.attempt('The note of the last backup could not be kept', () => save(changes)),
      );
    },
  };
}
