import { useEffect } from 'react';
import { AppState } from 'react-native';

import { warmIndexes } from '@/domain/warming/shopIndexes';

import { useIsWhole, useShop, useStores } from './useStores';

const DAY_CHECK_MS = 5_000;
/** Lets the screen that a launch or a save has just drawn reach the glass first. */
const WARM_DELAY_MS = 100;

/** Follows the device's date past midnight, a change of clock, and a return to the app. */
export function useFollowToday(): void {
  const { refreshToday } = useStores().shop;
  useEffect(() => {
    const timer = setInterval(refreshToday, DAY_CHECK_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refreshToday]);
}

/** Brings the indexes up to date after a save or an import, in short steps, so that no key pays. */
export function useWarmIndexes(): void {
  const shop = useShop();
  const isWhole = useIsWhole();
  useEffect(() => {
    // Until then the launch that is reading history warms them.
    if (!isWhole) return undefined;
    let timer = setTimeout(function step() {
      if (!warmIndexes(shop)) timer = setTimeout(step);
    }, WARM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shop, isWhole]);
}
