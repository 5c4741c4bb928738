import { shareText, type TextFile } from '@/domain/files/files';
import type { ProblemLog } from '@/storage/problemLog';
import { createRepository } from '@/storage/repository';

import { createDraftStore, type DraftStore } from './draftStore';
import { createLaunchStore, type LaunchStore } from './launchStore';
import { createQueue } from './queue';
import type { Services } from './services';
import { createShopStore, type ShopStore } from './shopStore';
import { createWholeShop, type WholeShop } from './wholeShop';

export interface AppStores extends Pick<Services, 'newId' | 'dial' | 'outlets'> {
  launch: LaunchStore;
  shop: ShopStore;
  draft: DraftStore;
  wholeShop: WholeShop;
  log: ProblemLog;
  shareFile: (file: TextFile) => Promise<void>;
  start: () => Promise<void>;
}

export function createAppStores(services: Services): AppStores {
  const { storage, files, newId, dial, outlets } = services;
  const repository = createRepository(storage, services);
  const enqueue = createQueue();
  const shop = createShopStore(repository, enqueue, services);
  const draft = createDraftStore(repository, enqueue);
  shop.subscribe(draft.dropSpent);
  const launch = createLaunchStore({ storage, repository, shop, draft });
  const wholeShop = createWholeShop({ services, repository, enqueue, shop, draft, launch });

  async function start(): Promise<void> {
    await launch.open();
    // The app that an export was shared with may still have been reading it, so it waited until now.
    await repository.log.attempt('Could not clear shared files', files.clearCache);
  }

  return {
    launch,
    shop,
    draft,
    wholeShop,
    log: repository.log,
    newId,
    dial,
    outlets,
    shareFile: (file) => shareText(files, file),
    start,
  };
}
