import { useStore } from 'zustand';

import type { BackupState } from '@/stores/backupNote';

import { useStores } from './useStores';

export function useBackupState(): BackupState {
  return useStore(useStores().wholeShop.backups);
}
