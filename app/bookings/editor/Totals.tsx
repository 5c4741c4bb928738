import type { ReactElement } from 'react';

import { Figure } from '@/components/Figure';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { useMoney } from '@/hooks/useStores';

import { StandingFigure } from '../StandingFigure';
import { useEditorState } from './editorContext';

export function Totals(): ReactElement {
  const money = useMoney();
  const total = useEditorState(({ estimate }) => estimate.total);
  const standing = useEditorState(({ estimate }) => estimate.standing);
  const incomplete = useEditorState(({ estimate }) => estimate.incomplete);
  return (
    <>
      <Row spread wrap>
        <Figure large stacked="left" label="Estimated total" value={money(total)} />
        <StandingFigure stacked="right" standing={standing} />
      </Row>
      <Warning message={incomplete && 'Incomplete: not all is counted yet'} />
    </>
  );
}
