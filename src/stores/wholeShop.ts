import { readBackup, type Backup } from '@/domain/backup/read';
import type { OnProgress } from '@/domain/shop/progress';
import type { Shop } from '@/domain/shop/shop';
import type { Repository } from '@/storage/repository';

import { createBackups, type Backups } from './backups';
import type { DraftStore } from './draftStore';
import type { LaunchStore } from './launchStore';
import type { Enqueue } from './queue';
import type { Services } from './services';
import type { ShopStore } from './shopStore';

/** The actions that take or replace every record at once. */
export interface WholeShop {
  backups: Backups;
  /** Checks the file that the user picks, and changes nothing. Undefined if they cancel. */
  pickBackup: (onProgress: OnProgress) => Promise<Backup | undefined>;
  importBackup: (backup: Backup, onProgress: OnProgress) => Promise<void>;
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
  const { files } = services;
  const backups = createBackups(services, repository, shop);

  function showReplacement(): void {
    draft.clear();
    launch.setState({ phase: { name: 'ready' } });
  }

  async function replaceWith(next: Shop, onProgress?: OnProgress): Promise<void> {
    await shop.replace(next, onProgress);
    showReplacement();
  }

  return {
    backups,
    pickBackup: (onProgress) => files.pick((file) => readBackup(file, onProgress)),
    importBackup: async (backup, onProgress) => {
      await replaceWith(backup.shop, onProgress);
      await backups.noteImport(backup);
    },
    replaceWith,
    erase: async () => {
      await shop.erase();
      showReplacement();
      await backups.forget();
      // Unlike any other change, this one is not done until the old records are gone everywhere.
      // The queue gets to this after it has removed the old pages.
      await enqueue(repository.purge);
      await repository.log.attempt(
        'Copies of exported files could not be deleted',
        files.clearCache,
      );
    },
  };
}
