import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';

/** The end of a list that can grow long, and a button for the rest. Drawing it all is slow. */
export function useLatest<Entry>(
  entries: readonly Entry[],
  most: number,
  showAllTitle: string,
): { shown: readonly Entry[]; showAll: ReactElement | false } {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? entries : entries.slice(-most);
  return {
    shown,
    showAll: shown.length < entries.length && (
      <Button kind="bare" title={showAllTitle} onPress={() => setIsWhole(true)} />
    ),
  };
}
