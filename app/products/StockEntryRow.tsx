import type { ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { BillLine } from '@/components/Figure';
import { formatDay } from '@/domain/dates';
import type { Product } from '@/domain/schema/records';
import { formatStock } from '@/domain/stock/products';
import type { StockStep } from '@/domain/stock/replay';
import { joinPresent } from '@/domain/text';

const VERBS = { in: 'In', out: 'Out', adjust: 'Adjusted to' } as const;

interface Props {
  step: StockStep;
  unit: Product['unit'];
  onPress: () => void;
}

export function StockEntryRow({ step: { entry, level }, unit, onPress }: Props): ReactElement {
  const name = `${VERBS[entry.type]} ${formatStock(entry.quantity, unit)}`;
  const detail = joinPresent([formatDay(entry.date), entry.note]);
  const left = `${formatStock(level, unit)} left`;
  return (
    <OpenerCard label={[name, detail, left].join(', ')} onPress={onPress}>
      <BillLine name={name} detail={detail} amount={left} />
    </OpenerCard>
  );
}
