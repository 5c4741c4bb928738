import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { monthCsv } from '@/domain/books/monthCsv';
import type { Month } from '@/domain/values/dates';
import { messageOf, reportProblem } from '@/hooks/notify';
import { useShop, useStores } from '@/hooks/useStores';

export function ExportMonth({ month }: { month: Month }): ReactElement {
  const shop = useShop();
  const { shareFile } = useStores();
  return (
    <Chip
      icon="share"
      title="Export month"
      onPress={() =>
        shareFile(monthCsv(shop, month)).catch((error: unknown) =>
          reportProblem(messageOf(error, 'Could not export the month. Storage may be full')),
        )
      }
    />
  );
}
