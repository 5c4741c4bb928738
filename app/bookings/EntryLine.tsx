import type { ReactElement } from 'react';

import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { methodLabel, type MoneyEntry } from '@/domain/money/entries';
import { dayOfInstant, formatDay, formatInstant } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useMoney } from '@/hooks/useStores';

export function EntryLine({ entry }: { entry: MoneyEntry }): ReactElement {
  const money = useMoney();
  const { kind, amount, method, at, dayOnly, note } = entry;
  const when = dayOnly ? formatDay(dayOfInstant(at)) : formatInstant(at);
  // An upgraded payment took its method from its note, which need not be said twice.
  const remark = note?.toLowerCase() !== method?.toLowerCase() && note;
  return (
    <Column fill>
      <Text as="amount" tone={kind === 'return' ? 'amber' : 'ink'}>
        {kind === 'return' ? `${money(amount)} returned` : money(amount)}
      </Text>
      <Caption>{joinPresent([when, methodLabel(method), remark])}</Caption>
    </Column>
  );
}
