import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { monthCsv } from '@/domain/books/monthCsv';
import type { Month } from '@/domain/values/dates';
import { messageOf, reportProblem } from '@/hooks/notify';
import { useShop, useStores } from '@/hooks/useStores';

export function ExportMonth({ month }: { month: Month }): ReactElement {
  const shop = useShop();
  const { shareFile } = useStores();
  return (
    <Button
      kind="outlined"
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
