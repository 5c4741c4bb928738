import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { DateInput } from '@/components/form/DateInput';
import { Column, Row } from '@/components/layout';
import { Tabs } from '@/components/Tabs';
import { hasDayBook } from '@/domain/books/dayBook';
import {
  daysAfter,
  formatDayWithWeekday,
  formatMonth,
  monthOf,
  monthsAfter,
  type Day,
} from '@/domain/values/dates';
import { useToday } from '@/hooks/useStores';

import { DayList } from './DayList';
import { ExportMonth } from './ExportMonth';
import { MonthList } from './MonthList';
import type { RouteProps } from '../routes';
import { PushedScreen } from '../shared/PushedScreen';

const SPANS = {
  day: { previous: 'Previous day', next: 'Next day', after: daysAfter, name: formatDayWithWeekday },
  month: {
    previous: 'Previous month',
    next: 'Next month',
    after: monthsAfter,
    name: (day: Day) => formatMonth(monthOf(day)),
  },
};

type Span = keyof typeof SPANS;

const TABS = [
  { value: 'day', title: 'Day' },
  { value: 'month', title: 'Month' },
] as const;

export function DayBookScreen({ route }: RouteProps<'DayBook'>): ReactElement {
  const today = useToday();
  const [day, setDay] = useState(route.params?.day ?? today);
  const [typedDay, setTypedDay] = useState(day);
  const [span, setSpan] = useState<Span>('day');
  const { previous, next, after, name } = SPANS[span];

  function turnTo(chosen: string): void {
    setTypedDay(chosen);
    if (hasDayBook(chosen)) setDay(chosen);
  }

  const tabs = (
    <Row wrap>
      <Column style={styles.tabs}>
        <Tabs options={TABS} value={span} onChange={setSpan} />
      </Column>
      <ExportMonth month={monthOf(day)} />
    </Row>
  );

  return (
    <PushedScreen
      title="Day book"
      subtitle={name(day)}
      footer={
        <ButtonRow oneLine>
          <Button kind="secondary" title={previous} onPress={() => turnTo(after(day, -1))} />
          <Button kind="secondary" title={next} onPress={() => turnTo(after(day, 1))} />
        </ButtonRow>
      }
    >
      {span === 'day' ? (
        <DayList
          day={day}
          above={
            <Column gap="close">
              {tabs}
              <DateInput
                mode="date"
                label="Go to day"
                value={typedDay}
                invalid={typedDay !== day}
                onChange={turnTo}
              />
            </Column>
          }
        />
      ) : (
        <MonthList
          month={monthOf(day)}
          above={tabs}
          onOpenDay={(chosen) => {
            turnTo(chosen);
            setSpan('day');
          }}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ tabs: { flexGrow: 1, flexBasis: '50%' } });
