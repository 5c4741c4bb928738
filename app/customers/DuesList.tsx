import { memo, type ReactElement } from 'react';

import { Card, OpenerCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figure';
import { Column } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Caption, Text } from '@/components/Text';
import type { Dues, DuesPart } from '@/domain/books/dues';
import { accountOf, OWED_LABELS } from '@/domain/money/account';
import { STANDING_LABELS } from '@/domain/money/bill';
import type { Customer } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { OwedFigures } from './AccountCard';
import { useRoutes } from '../routes';

interface RowProps {
  customer: Customer;
  part: DuesPart;
}

const DueRow = memo(function DueRow({ customer, part }: RowProps): ReactElement {
  const money = useMoney();
  const routes = useRoutes();
  const { id, name, phone } = customer;
  const account = accountOf(useShop(), id);
  const owed = `${OWED_LABELS[part]} ${money(account[part])}`;
  const details = (['handedOver', 'inHand'] as const)
    .filter((other) => other !== part && account[other] > 0)
    .map((other) => `${OWED_LABELS[other]} ${money(account[other])}`);
  if (account.excess > 0) details.push(`${STANDING_LABELS.excess} ${money(account.excess)}`);

  return (
    <OpenerCard
      label={joinPresent([name, phone, owed, ...details], ', ')}
      onPress={() => routes.push('Customer', { id })}
      beside={
        <Chip
          title="Remind"
          label={`Remind ${name}`}
          onPress={() => routes.navigate('Paper', { kind: 'reminder', customerId: id })}
        />
      }
    >
      <Text as="strong">{name}</Text>
      <Column>
        <Text as="amount" tone="bronze">
          {owed}
        </Text>
        {[...details, phone].map((line) => (
          <Caption key={line} as="smallFigure">
            {line}
          </Caption>
        ))}
      </Column>
    </OpenerCard>
  );
});

interface Props {
  dues: Dues;
  query: string;
  /** Shown when a search finds no one. */
  notFound: ReactElement;
}

/** Those who owe, under what they owe together. */
export function DuesList({ dues, query, notFound }: Props): ReactElement {
  const { part } = dues;
  const money = useMoney();
  return (
    <RecordList
      entries={dues.customers}
      view={`${part} ${query}`}
      renderRow={(customer) => <DueRow customer={customer} part={part} />}
      header={
        <Card>
          {part === 'outstanding' ? (
            <OwedFigures owed={dues} />
          ) : (
            <Figure large label={OWED_LABELS[part]} value={money(dues[part])} tone="bronze" />
          )}
        </Card>
      }
      empty={
        query.trim() === '' ? (
          <EmptyState
            icon="chosen"
            title="Nothing to collect"
            line="Customers with a balance will be listed here, the largest first."
          />
        ) : (
          notFound
        )
      }
    />
  );
}
