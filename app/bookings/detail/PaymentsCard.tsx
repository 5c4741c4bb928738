import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import { heldOn } from '@/domain/money/bill';
import { entriesOf, type EntryKind, type MoneyEntry } from '@/domain/money/entries';
import type { Booking } from '@/domain/schema/records';
import { useMoney } from '@/hooks/useStores';

import { useLatest } from './useLatest';
import { EntryLine } from '../EntryLine';

const MOST_SHOWN = 6;

interface Props {
  booking: Booking;
  onOpen: (entry: MoneyEntry | EntryKind) => void;
}

export function PaymentsCard({ booking, onOpen }: Props): ReactElement {
  const money = useMoney();
  const entries = entriesOf(booking);
  const { shown, showAll } = useLatest(entries, MOST_SHOWN, `Show all ${entries.length} entries`);
  return (
    <Card title="Received at shop">
      {entries.length === 0 && <Caption>Nothing yet.</Caption>}
      {showAll}
      <Divided>
        {shown.map((entry) => (
          <Row key={`${entry.kind} ${entry.id}`} spread>
            <EntryLine entry={entry} />
            <IconButton
              icon="edit"
              label={
                entry.kind === 'payment'
                  ? `Correct payment of ${money(entry.amount)}`
                  : `Correct return of ${money(entry.amount)}`
              }
              onPress={() => onOpen(entry)}
            />
          </Row>
        ))}
      </Divided>
      {heldOn(booking) > 0 && (
        <Button kind="bare" title="Record return" onPress={() => onOpen('return')} />
      )}
    </Card>
  );
}
