import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { dayBookOf, type BookRow } from '@/domain/books/dayBook';
import type { Day } from '@/domain/values/dates';
import { useShop } from '@/hooks/useStores';

import { EntryRow } from './EntryRow';
import { TakingsCard } from './TakingsCard';
import { EntryDialog } from '../bookings/EntryDialog';

interface Props {
  day: Day;
  above: ReactElement;
}

/** One day's totals over its payments and returns, the latest first. */
export function DayList({ day, above }: Props): ReactElement {
  const shop = useShop();
  const book = useMemo(() => dayBookOf(shop, day), [shop, day]);
  const rows = useMemo(() => book.rows.slice().reverse(), [book]);
  const [correcting, setCorrecting] = useState<BookRow>();
  return (
    <>
      <RecordList
        joined
        entries={rows}
        view={day}
        renderRow={(row) => <EntryRow row={row} onCorrect={setCorrecting} />}
        header={
          <Column gap="between">
            {above}
            <TakingsCard takings={book} />
          </Column>
        }
        empty={
          <EmptyState
            icon="dayBook"
            title="No money on this day"
            line="What is received at shop or returned is listed here."
          />
        }
      />
      {correcting && (
        <EntryDialog
          booking={correcting.booking}
          entry={correcting.entry}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </>
  );
}
