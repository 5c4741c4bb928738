import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout';
import { Label } from '@/components/Text';
import { paperAsText } from '@/domain/papers/asText';
import type { Paper } from '@/domain/papers/paper';
import { paperFor } from '@/domain/papers/request';
import { chooseSlipSize, SHEETS, sizeInUse, type PaperSize } from '@/domain/papers/sizes';
import { reportProblem } from '@/hooks/notify';
import { useApply } from '@/hooks/useApply';
import { useShop, useStores, useToday } from '@/hooks/useStores';

import { NoShareSheet } from './NoShareSheet';
import { PaperPreview } from './PaperPreview';
import type { RouteProps } from '../routes';
import { DeletedScreen, PushedScreen } from '../shared/PushedScreen';

function SizeChoice({ paper, size }: { paper: Paper; size: PaperSize }): ReactElement {
  const apply = useApply();
  return (
    <Column gap="close">
      <Label>Paper size</Label>
      <Row wrap role="group" aria-label="Paper size">
        {paper.sizes.map((option) => (
          <Chip
            key={option}
            title={SHEETS[option].title}
            selected={option === size}
            onPress={() => apply(chooseSlipSize(option))}
          />
        ))}
      </Row>
    </Column>
  );
}

function PaperWithOutlets({ paper }: { paper: Paper }): ReactElement {
  const { shareText, composeSms, print, sharePdf } = useStores().outlets;
  const size = sizeInUse(paper.sizes, useShop().settings);
  const [busy, setBusy] = useState(false);
  const [copying, setCopying] = useState(false);
  const { phone } = paper;

  /** Making a page takes a moment, in which a second tap would open a second dialog. */
  function open(outlet: () => Promise<void>, failure: string): void {
    if (busy) return;
    setBusy(true);
    void Promise.resolve()
      .then(outlet)
      .catch(() => reportProblem(failure))
      .finally(() => setBusy(false));
  }

  const asPdf =
    sharePdf && size && ((): void => open(() => sharePdf(paper, size), 'Could not make the PDF'));

  function share(): void {
    if (paper.long && asPdf) asPdf();
    else if (shareText) open(() => shareText(paperAsText(paper)), 'Could not open the share sheet');
    else setCopying(true);
  }

  return (
    <PushedScreen
      title={paper.name}
      subtitle="Preview"
      footer={
        <ButtonRow>
          {size && (
            <Button
              kind="outlined"
              title="Print"
              onPress={() => open(() => print(paper, size), 'Could not open printing')}
            />
          )}
          {phone !== undefined && (
            <Button
              kind="outlined"
              title="SMS"
              onPress={() =>
                open(() => composeSms(phone, paperAsText(paper)), 'This device has no app for SMS')
              }
            />
          )}
          <Button icon="share" title="Share" onPress={share} />
        </ButtonRow>
      }
    >
      <PaperPreview
        paper={paper}
        choices={
          <>
            {size && <SizeChoice paper={paper} size={size} />}
            {asPdf && <Button kind="secondary" title="Share as PDF" onPress={asPdf} />}
          </>
        }
      />
      {copying && <NoShareSheet paper={paper} onClose={() => setCopying(false)} />}
    </PushedScreen>
  );
}

/** Previews a slip, a job ticket, the open orders or a message, and offers its ways out. */
export function PaperScreen({ route: { params } }: RouteProps<'Paper'>): ReactElement {
  const shop = useShop();
  const today = useToday();
  const paper = useMemo(() => paperFor(shop, params, today), [shop, params, today]);
  return paper ? (
    <PaperWithOutlets paper={paper} />
  ) : (
    <DeletedScreen title="This record has been deleted" />
  );
}
