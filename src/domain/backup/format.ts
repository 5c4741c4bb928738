import { LIMITS } from '../schema/limits';
import { Refusal } from '../shop/refusal';
import type { Day } from '../values/dates';

export function backupFileName(today: Day): string {
  return `garment-shop-${today}.json`;
}

export function isTooLargeToImport(bytes: number): boolean {
  return bytes > LIMITS.backupMegabytes * 1024 * 1024;
}

/** Called before a file is read, so that a huge one is refused at once. */
export function refuseOversizedBackup(bytes: number): void {
  if (isTooLargeToImport(bytes)) {
    throw new Refusal(`This file is larger than the limit of ${LIMITS.backupMegabytes} MB`);
  }
}
