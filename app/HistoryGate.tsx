import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Scroller } from '@/components/Scroller';
import { useIsWhole } from '@/hooks/useStores';

import type { Routes } from './routes';
import { PushedScreen } from './shared/PushedScreen';

/** These hold back for themselves whatever rests on history. Any other screen waits for all of it. */
const OPEN_AT_ONCE: readonly string[] = [
  'Home',
  'NewBooking',
  'Bookings',
  'Customers',
  'Garments',
] satisfies (keyof Routes)[];

function OnceWhole({ children }: { children: ReactElement }): ReactElement {
  if (useIsWhole()) return children;
  return (
    <PushedScreen title="One moment">
      <Scroller>
        <EmptyState
          icon="clock"
          title="Reading your older records"
          line="This page opens as soon as they are in."
        />
      </Scroller>
    </PushedScreen>
  );
}

/** Keeps a screen from showing part of the shop as if it were the whole. */
export function behindHistoryGate(routeName: string, screen: ReactElement): ReactElement {
  return OPEN_AT_ONCE.includes(routeName) ? screen : <OnceWhole>{screen}</OnceWhole>;
}
