import { useEffect } from 'react';

import { useStores } from './useStores';

/** Lets Home reach the glass first. */
const HISTORY_DELAY_MS = 30;

/** Starts to bring history in behind the first screen. */
export function useHistory(): void {
  const { whenWhole } = useStores().shop;
  useEffect(() => {
    // A failure opens the recovery screen by itself.
    const timer = setTimeout(() => whenWhole().catch(() => undefined), HISTORY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [whenWhole]);
}
