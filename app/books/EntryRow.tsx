import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Caption, Text } from '@/components/Text';
import { timeOfRow, type BookRow } from '@/domain/books/dayBook';
import { methodLabel } from '@/domain/money/entries';
import { findRecord } from '@/domain/shop/lookup';
import { formatTime } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';
import { space } from '@/theme/measures';

import { useRoutes } from '../routes';

interface Props {
  row: BookRow;
  onCorrect: (row: BookRow) => void;
}

export const EntryRow = memo(function EntryRow({ row, onCorrect }: Props): ReactElement {
  const money = useMoney();
  const routes = useRoutes();
  const { booking, entry } = row;
  const customer = findRecord(useShop(), 'customers', booking.customerId)?.name;
  const isReturn = entry.kind === 'return';
  const amount = isReturn ? `${money(entry.amount)} returned` : money(entry.amount);
  const method = methodLabel(entry.method);
  const time = timeOfRow(row);
  const when = time ? formatTime(time) : 'Entered later';

  return (
    <Row style={styles.row}>
      <Tappable
        label={joinPresent(
          [`Booking ${booking.number}`, customer, amount, when, entry.note, method],
          ', ',
        )}
        onPress={() => routes.push('Booking', { id: booking.id })}
        style={styles.opener}
      >
        <Column style={styles.lines}>
          <Caption tone="ink">{joinPresent([`#${booking.number}`, customer])}</Caption>
          <Row wrap style={styles.amount}>
            <Text as="amount" tone={isReturn ? 'amber' : 'ink'}>
              {amount}
            </Text>
            <Caption>{when}</Caption>
          </Row>
          {entry.note !== undefined && <Caption>{entry.note}</Caption>}
        </Column>
      </Tappable>
      <Chip
        icon="edit"
        title={method}
        label={`Correct ${method}, ${amount}, on booking ${booking.number}`}
        onPress={() => onCorrect(row)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: space.gutter },
  opener: { flex: 1, minWidth: 0 },
  lines: { paddingLeft: space.gutter, paddingVertical: space.between },
  amount: { alignItems: 'baseline', rowGap: 0 },
});
