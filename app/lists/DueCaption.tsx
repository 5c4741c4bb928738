import type { ReactElement } from 'react';

import { Caption } from '@/components/Text';
import { delayOf, dueSummary } from '@/domain/bookings/describe';
import type { Booking } from '@/domain/schema/records';
import { useToday } from '@/hooks/useStores';

const TONES = { late: 'red', waiting: 'amber', none: 'softInk' } as const;

export function DueCaption({ booking }: { booking: Booking }): ReactElement {
  const today = useToday();
  return (
    <Caption tone={TONES[delayOf(booking, today) ?? 'none']}>{dueSummary(booking, today)}</Caption>
  );
}
