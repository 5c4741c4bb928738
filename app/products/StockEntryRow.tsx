import { memo, type ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { BillLine } from '@/components/Figure';
import type { Product, StockEntry } from '@/domain/schema/records';
import { formatStock } from '@/domain/stock/products';
import type { StockStep } from '@/domain/stock/replay';
import { formatDay } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';

const VERBS = { in: 'In', out: 'Out', adjust: 'Adjusted to' } as const;

interface Props extends StockStep {
  unit: Product['unit'];
  onEdit: (entry: StockEntry) => void;
}

export const StockEntryRow = memo(function StockEntryRow({
  entry,
  level,
  unit,
  onEdit,
}: Props): ReactElement {
  const name = `${VERBS[entry.type]} ${formatStock(entry.quantity, unit)}`;
  const detail = joinPresent([formatDay(entry.date), entry.note]);
  const left = `${formatStock(level, unit)} left`;
  return (
    <OpenerCard label={[name, detail, left].join(', ')} onPress={() => onEdit(entry)}>
      <BillLine name={name} detail={detail} amount={left} />
    </OpenerCard>
  );
});
