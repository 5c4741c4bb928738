import { backupFileName } from '@/domain/backup/format';
import { readBackup, type Backup } from '@/domain/backup/read';
import { textOf } from '@/domain/backup/text';
import { writeBackup } from '@/domain/backup/write';
import type { OnProgress } from '@/domain/shop/progress';
import { newShop, type Shop } from '@/domain/shop/shop';
import { dayOf } from '@/domain/values/dates';
import { bestEffort } from '@/storage/bestEffort';
import type { Repository } from '@/storage/repository';

import type { DraftStore } from './draftStore';
import type { LaunchStore } from './launchStore';
import type { Enqueue } from './queue';
import type { Services } from './services';
import type { ShopStore } from './shopStore';

/** The part of a check's progress bar that stands for reading the file. */
const READING_SHARE = 0.2;

/** The actions that take or replace every record at once. */
export interface WholeShop {
  /** Gives the size of the file in bytes. */
  exportBackup: (onProgress: OnProgress) => Promise<number>;
  /** Checks the file that the user picks, and changes nothing. Undefined if they cancel. */
  pickBackup: (onProgress: OnProgress) => Promise<Backup | undefined>;
  replaceWith: (shop: Shop, onProgress?: OnProgress) => Promise<void>;
  erase: () => Promise<void>;
}

interface Parts {
  services: Services;
  repository: Repository;
  enqueue: Enqueue;
  shop: ShopStore;
  draft: DraftStore;
  launch: LaunchStore;
}

export function createWholeShop({
  services,
  repository,
  enqueue,
  shop,
  draft,
  launch,
}: Parts): WholeShop {
  const { files, now, newId } = services;

  async function replaceWith(next: Shop, onProgress?: OnProgress): Promise<void> {
    await shop.replace(next, onProgress);
    draft.keep(undefined);
    launch.setState({ phase: { name: 'ready' } });
  }

  return {
    exportBackup: (onProgress) =>
      files.share(backupFileName(dayOf(now())), (append) =>
        writeBackup(shop.getState().shop, now().toISOString(), append, onProgress),
      ),
    pickBackup: async (onProgress) => {
      const text = await files.pick((file) =>
        textOf(file, (done) => onProgress(done * READING_SHARE)),
      );
      if (text === undefined) return undefined;
      return readBackup(text, (done) => onProgress(READING_SHARE + done * (1 - READING_SHARE)));
    },
    replaceWith,
    erase: async () => {
      await replaceWith(newShop(newId));
      // Unlike any other change, this one is not done until the old records are gone everywhere.
      // The queue gets to this after it has removed the old pages.
      await enqueue(repository.purge);
      await bestEffort(files.clearCache);
    },
  };
}
