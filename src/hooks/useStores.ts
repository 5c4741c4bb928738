import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { Shop } from '@/domain/shop/shop';
import type { Day } from '@/domain/values/dates';
import { formatMoney } from '@/domain/values/format';
import type { AppStores } from '@/stores/appStores';

export const StoresContext = createContext<AppStores | undefined>(undefined);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('This component must be inside the app');
  return stores;
}

export function useShop(): Shop {
  return useStore(useStores().shop, (state) => state.shop);
}

/** Until this is true, the shop lacks closed bookings, measurement sets and stock entries. */
export function useIsWhole(): boolean {
  return useStore(useStores().shop, (state) => state.isWhole);
}

export function useToday(): Day {
  return useStore(useStores().shop, (state) => state.today);
}

/** A saved record's id, or one made as the form opens, so that saving twice writes one record. */
export function useRecordId(saved: { id: string } | undefined): string {
  const { newId } = useStores();
  const [id] = useState(() => saved?.id ?? newId());
  return id;
}

/** Writes paise with the shop's currency symbol. */
export function useMoney(): (paise: number) => string {
  const symbol = useStore(useStores().shop, (state) => state.shop.settings.currencySymbol);
  return (paise) => formatMoney(paise, symbol);
}
