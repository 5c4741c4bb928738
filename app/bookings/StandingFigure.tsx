import type { ReactElement } from 'react';

import { Figure } from '@/components/Figure';
import { STANDING_LABELS, type Standing } from '@/domain/money/bill';
import { useMoney } from '@/hooks/useStores';
import type { Tone } from '@/theme/palette';

export function standingWords(
  { kind, amount }: Standing,
  money: (paise: number) => string,
): string {
  return `${STANDING_LABELS[kind]} ${money(amount)}`;
}

export function standingTone({ kind, amount }: Standing): Tone {
  if (kind === 'balance') return amount === 0 ? 'green' : 'bronze';
  return kind === 'excess' ? 'amber' : 'softInk';
}

/** Said beside an amount that is being typed, before it is saved. */
export function excessNotice(
  standing: Standing | undefined,
  money: (paise: number) => string,
): string | false {
  return (
    standing?.kind === 'excess' &&
    `That is ${money(standing.amount)} more than is due. You can still save.`
  );
}

export function StandingFigure({ standing }: { standing: Standing }): ReactElement {
  const money = useMoney();
  return (
    <Figure
      large
      label={STANDING_LABELS[standing.kind]}
      value={money(standing.amount)}
      tone={standingTone(standing)}
    />
  );
}
