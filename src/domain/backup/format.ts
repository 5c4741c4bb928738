import type { Day } from '../values/dates';

export const BACKUP_MEDIA_TYPE = 'application/json';

export function backupFileName(today: Day): string {
  return `garment-shop-${today}.json`;
}
