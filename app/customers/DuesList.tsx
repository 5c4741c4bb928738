import { memo, type ReactElement } from 'react';

import { Card, OpenerCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { RecordList } from '@/components/RecordList';
import { Caption, Text } from '@/components/Text';
import { owedToShop, type Debtor, type DuesPart } from '@/domain/books/dues';
import { accountOf, OWED_LABELS } from '@/domain/money/account';
import { STANDING_LABELS } from '@/domain/money/bill';
import { requireRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { OwedFigures } from './AccountCard';
import { NO_CUSTOMER_FOUND } from './CustomerList';
import { useRoutes } from '../routes';

const DueRow = memo(function DueRow({ id, amount }: Debtor): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const routes = useRoutes();
  const { name, phone } = requireRecord(shop, 'customers', id);
  const account = accountOf(shop, id);
  const details = [
    { label: OWED_LABELS.handedOver, sum: account.handedOver },
    { label: OWED_LABELS.inHand, sum: account.inHand },
    { label: STANDING_LABELS.excess, sum: account.excess },
  ].flatMap(({ label, sum }) => (sum > 0 ? `${label} ${money(sum)}` : []));

  return (
    <OpenerCard
      label={joinPresent([name, money(amount), phone, ...details], ', ')}
      onPress={() => routes.push('Customer', { id })}
      beside={
        <Chip
          title="Remind"
          label={`Remind ${name}`}
          onPress={() => routes.navigate('Paper', { kind: 'reminder', customerId: id })}
        />
      }
    >
      <Row spread wrap gap="tight">
        <Text as="strong">{name}</Text>
        <Text as="amount" tone="bronze">
          {money(amount)}
        </Text>
      </Row>
      <Column>
        {[phone, ...details].map((line) => (
          <Caption key={line} as="smallFigure">
            {line}
          </Caption>
        ))}
      </Column>
    </OpenerCard>
  );
});

function TotalCard({ part }: { part: DuesPart }): ReactElement {
  const money = useMoney();
  const owed = owedToShop(useShop());
  return (
    <Card>
      {part === 'outstanding' ? (
        <OwedFigures owed={owed} />
      ) : (
        <Figure large label={OWED_LABELS[part]} value={money(owed[part])} tone="bronze" />
      )}
    </Card>
  );
}

interface Props {
  debtors: readonly Debtor[];
  part: DuesPart;
  query: string;
}

const NO_DEBTORS = (
  <EmptyState
    icon="chosen"
    title="Nothing to collect"
    line="Customers with a balance will be listed here, the largest first."
  />
);

/** Those who owe, under the shop's total, which makes way for the results of a search. */
export function DuesList({ debtors, part, query }: Props): ReactElement {
  const isSearching = query.trim() !== '';
  return (
    <RecordList
      entries={debtors}
      view={`${part} ${query}`}
      renderRow={(debtor) => <DueRow {...debtor} />}
      header={isSearching ? undefined : <TotalCard part={part} />}
      empty={isSearching ? NO_CUSTOMER_FOUND : NO_DEBTORS}
    />
  );
}
