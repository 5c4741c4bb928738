import type { ReactElement } from 'react';

import { Caption } from '@/components/Text';

/** Stands in for a list that needs closed bookings, just after launch. */
export function HistoryOnItsWay(): ReactElement {
  return <Caption role="status">Reading your older bookings…</Caption>;
}
