import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { Warning } from '@/components/Notice';
import { useStores } from '@/hooks/useStores';

export function SafetyCopyWarning(): ReactElement | null {
  const isFailing = useStore(useStores().shop, (state) => state.safetyCopyIsFailing);
  return isFailing ? (
    <Card>
      <Warning message="The safety copy on this phone is not keeping up with your changes. Free some space, and export your records from Settings." />
    </Card>
  ) : null;
}
