import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { MenuRow } from '@/components/MenuRow';
import { RecordList } from '@/components/RecordList';
import { Text } from '@/components/Text';
import { monthBookOf, type DayBook } from '@/domain/books/dayBook';
import { methodLabel } from '@/domain/money/entries';
import { formatDayWithWeekday, type Day, type Month } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { TakingsCard } from './TakingsCard';

function DayRow({ book, onPress }: { book: DayBook; onPress: () => void }): ReactElement {
  const money = useMoney();
  const net = money(book.net);
  return (
    <MenuRow
      title={formatDayWithWeekday(book.day)}
      caption={joinPresent(
        book.byMethod.map(
          ({ method, amount }) => amount !== 0 && `${methodLabel(method)} ${money(amount)}`,
        ),
      )}
      badge={{ view: <Text as="amount">{net}</Text>, words: net }}
      onPress={onPress}
    />
  );
}

interface Props {
  month: Month;
  above: ReactElement;
  onOpenDay: (day: Day) => void;
}

/** One month's totals over those of its days, the latest first. */
export function MonthList({ month, above, onOpenDay }: Props): ReactElement {
  const shop = useShop();
  const book = useMemo(() => monthBookOf(shop, month), [shop, month]);
  const days = useMemo(() => book.days.map((day) => ({ ...day, id: day.day })).reverse(), [book]);
  return (
    <RecordList
      joined
      entries={days}
      view={month}
      renderRow={(day) => <DayRow book={day} onPress={() => onOpenDay(day.day)} />}
      header={
        <Column gap="between">
          {above}
          <TakingsCard takings={book} />
        </Column>
      }
      empty={
        <EmptyState
          icon="dayBook"
          title="No money in this month"
          line="Each day on which money was received at shop or returned is listed here."
        />
      }
    />
  );
}
