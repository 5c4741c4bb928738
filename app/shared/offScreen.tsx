import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';

import { StoresContext, useStores } from '@/hooks/useStores';
import type { AppStores } from '@/stores/appStores';

interface Pausable {
  stores: AppStores;
  catchUp: () => void;
}

/** The same stores, except that the shop stands still for as long as `isLive` is false. */
function pausable(stores: AppStores, isLive: () => boolean): Pausable {
  const { shop } = stores;
  const listeners = new Set<Parameters<typeof shop.subscribe>[0]>();
  let seen = shop.getState();

  const getState: typeof shop.getState = () => {
    if (isLive()) seen = shop.getState();
    return seen;
  };
  const subscribe: typeof shop.subscribe = (listener) => {
    const unsubscribe = shop.subscribe(listener);
    listeners.add(listener);
    return () => {
      unsubscribe();
      listeners.delete(listener);
    };
  };
  return {
    stores: { ...stores, shop: { ...shop, getState, subscribe } },
    catchUp: () => listeners.forEach((listener) => listener(getState(), seen)),
  };
}

function WhileFocused({ children }: { children: ReactElement }): ReactElement {
  const live = useStores();
  const { isFocused } = useNavigation();
  const [{ stores, catchUp }] = useState(() => pausable(live, isFocused));
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) catchUp();
  }, [focused, catchUp]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

/**
 * `freezeOnBlur` skips the screen just under the top one, which would be worked out again at every
 * save. Freezing it would blank it during iOS's back swipe, so it keeps the shop that it last saw.
 */
export function frozenOffScreen({ children }: { children: ReactElement }): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}
