import type { ReactElement } from 'react';

import { Column } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { BookingLines } from '@/domain/editor/values';
import { useMoney } from '@/hooks/useStores';

import { useEditorState } from './editorContext';

interface Props {
  list: keyof BookingLines;
  lineId: string;
  /** For a line whose own fields are not there to say why it has no amount. */
  explains?: boolean;
}

/** "2 × ₹400 = ₹800", and the old price if the line has just been re-priced. */
export function LineAmount({ list, lineId, explains }: Props): ReactElement | null {
  const money = useMoney();
  const line = useEditorState(({ estimate }) => estimate.lines[list][lineId]);
  if (!line) return null;
  if ('problem' in line) return <Warning message={explains && line.problem} />;
  const { quantity, price, amount = 0, priceWas } = line;
  return (
    <Column style={{ flexShrink: 1 }}>
      <Text as="amount">{`${quantity} × ${money(price)} = ${money(amount)}`}</Text>
      <Warning message={priceWas !== undefined && `was ${money(priceWas)}, now ${money(price)}`} />
    </Column>
  );
}
