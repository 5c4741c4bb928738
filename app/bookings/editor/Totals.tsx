import type { ReactElement } from 'react';

import { Figure } from '@/components/Figure';
import { useIsShort } from '@/components/KeyboardSpace';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { backDatedTo } from '@/domain/editor/dueDate';
import { STANDING_LABELS } from '@/domain/money/bill';
import { formatDay } from '@/domain/values/dates';
import { useMoney } from '@/hooks/useStores';

import { standingTone } from '../StandingFigure';
import { useDates, useEditorState } from './editorContext';

/** Booked on carries over to the next form, far below the fold, and the next customer may be today's. */
function BackDated(): ReactElement {
  const day = backDatedTo(useDates());
  return <Warning message={day && `Old order of ${formatDay(day)}`} />;
}

/** On a short screen it shares one row with Save, so it is smaller and leaves the discount out. */
export function Totals(): ReactElement {
  const money = useMoney();
  const isShort = useIsShort();
  const standing = useEditorState(({ estimate }) => estimate.standing);
  const [total, discount, incomplete, allGiven] = useEditorState(
    ({ estimate }) =>
      [estimate.total, estimate.discount, estimate.incomplete, estimate.allGiven] as const,
  );
  const totalFigure = { label: 'Estimated total', value: money(total) };
  const standingFigure = {
    label: STANDING_LABELS[standing.kind],
    value: money(standing.amount),
    tone: standingTone(standing),
  };
  return (
    <>
      {isShort ? (
        <>
          <Figure narrow {...totalFigure} />
          <Figure narrow {...standingFigure} />
        </>
      ) : (
        <Row spread wrap>
          <Figure large stacked="left" {...totalFigure} />
          {discount > 0 && (
            <Figure large stacked="right" label="Discount" value={money(discount)} />
          )}
          <Figure large stacked="right" {...standingFigure} />
        </Row>
      )}
      <Warning
        message={incomplete && (isShort ? 'Incomplete' : 'Incomplete: not all is counted yet')}
      />
      <BackDated />
      <Warning message={allGiven && 'Every piece has been given, so saving marks it Collected.'} />
    </>
  );
}
