import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { CurrencyContext } from '@/components/form/currency';
import { useShieldOnChange } from '@/components/TapShield';
import { WriteCountContext } from '@/components/Writing';
import { useStores } from '@/hooks/useStores';
import { useWriteCount } from '@/hooks/useWrite';

/** Tells the shared components the little that they need to know of the shop. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  const symbol = useStore(useStores().shop, ({ shop }) => shop.settings.currencySymbol);
  const writes = useWriteCount();
  useShieldOnChange(writes.begun);
  return (
    <CurrencyContext value={symbol}>
      <WriteCountContext value={writes}>{children}</WriteCountContext>
    </CurrencyContext>
  );
}
