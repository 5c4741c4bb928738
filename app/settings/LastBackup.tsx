import type { ReactElement } from 'react';

import { Caption } from '@/components/Text';
import { formatInstant } from '@/domain/values/dates';
import { useBackupState } from '@/hooks/useBackupState';

export function LastBackup(): ReactElement {
  const last = useBackupState().history?.last;
  return (
    <Caption>
      {last
        ? `The last backup file was made on ${formatInstant(last.at)}.`
        : 'No backup is on record.'}
    </Caption>
  );
}
