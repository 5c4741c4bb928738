import type { Folder } from '@/domain/files/files';

export const EXPORTING = {
  title: 'Exporting',
  failure: 'Could not make the backup. The phone may be full.',
};

export const WRITING_TO_FOLDER = {
  title: 'Backing up',
  failure: 'Could not write the backup to that folder. It may be full or out of reach.',
};

/** The share sheet does not tell a saved file from a cancelled one. */
export const FILE_WAS_MADE = 'The file was made. Check that it arrived where you sent it.';

export const FOLDER_PROBLEMS = {
  unreachable: 'The app can no longer reach the backup folder. Choose it again.',
  failed: 'The last backup could not be written to its folder. Make room there, then try again.',
};

export function savedIn({ name }: Folder): string {
  return `The backup is in ${name}, and was read back whole.`;
}
