import { positionIn } from '../arrays/sorted';
import type { Shop } from '../shop/shop';
import { dayOfInstant, daysAfter, type Day } from '../values/dates';

/** So many bookings are a day's work, even before the day is out. */
const BOOKINGS_IN_A_DAY = 10;
const DAYS_IN_A_WEEK = 7;
export const KEPT_IN_FOLDER = 7;

export interface LastBackup {
  at: string;
  nextBookingNumber: number;
  /** Something has been saved since. */
  isBehind: boolean;
}

export interface DailyFolder {
  uri: string;
  name: string;
  /** The backups that the app wrote there and read back, oldest first. It deletes no others. */
  files: string[];
  /** A file that was begun and never read back. */
  unfinished?: string;
  last?: LastBackup;
}

/** What this phone knows of its backups. */
export interface BackupHistory {
  /** The last file of any kind that was exported, written to a folder or imported. */
  last?: LastBackup;
  folder?: DailyFolder;
}

/** The history after a save. */
export function markedBehind({ last, folder }: BackupHistory): BackupHistory {
  const behind = (backup?: LastBackup): LastBackup | undefined =>
    backup && { ...backup, isBehind: true };
  return { last: behind(last), folder: folder && { ...folder, last: behind(folder.last) } };
}

/** The numbers also tell, should the app be killed between a save and the note of it. */
function isBehind(last: LastBackup, shop: Shop): boolean {
  return last.isBehind || last.nextBookingNumber !== shop.settings.nextBookingNumber;
}

export function isDailyBackupDue({ last }: DailyFolder, shop: Shop, today: Day): boolean {
  return !last || (isBehind(last, shop) && dayOfInstant(last.at) !== today);
}

export interface Reminder {
  newerBookings: number;
  /** Absent if no backup is on record. */
  lastDay?: Day;
}

/** Undefined until what no backup holds is a day's work, or the last backup is a week old. */
export function backupReminder(
  { last, folder }: BackupHistory,
  shop: Shop,
  today: Day,
): Reminder | undefined {
  const { bookings } = shop;
  const firstNewer = positionIn(bookings, ({ number }) => number < (last?.nextBookingNumber ?? 0));
  const newerBookings = bookings.length - firstNewer;
  const oldest = bookings[firstNewer];
  const lastDay = last && dayOfInstant(last.at);

  const isDaysWork =
    (oldest !== undefined && dayOfInstant(oldest.createdAt) < today) ||
    // With a folder, today's bookings are in tomorrow's backup without anyone being asked.
    (!folder && newerBookings >= BOOKINGS_IN_A_DAY);
  const isWeekOld =
    last && lastDay && isBehind(last, shop) && daysAfter(lastDay, DAYS_IN_A_WEEK) <= today;
  return isDaysWork || isWeekOld ? { newerBookings, lastDay } : undefined;
}
