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

/** Builds the search indexes in short steps, so that neither launch nor the first search pays. */
export function useWarmIndexes(): void {
  const shop = useShop();
  const isWhole = useIsWhole();
  useEffect(() => {
    // History is warmed by the launch that reads it, before any screen is given it.
    const collections = isWhole ? shop : { customers: shop.customers };
    let timer = setTimeout(function step() {
      if (!warmIndexes(collections)) timer = setTimeout(step);
    }, WARM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shop, isWhole]);
}
