import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/Notice';
import { Scroller } from '@/components/Scroller';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import type { Saving } from '@/hooks/useSaveForm';

import { PushedScreen } from './PushedScreen';

interface Props {
  title: string;
  subtitle?: string;
  saveTitle: string;
  saving: Saving;
  guard: LeaveGuard;
  /** Pinned above the Save button. */
  summary?: ReactNode;
  /** A second button, beside Save. */
  shortcut?: ReactNode;
  children: ReactNode;
}

/** A screen that is one form: Save is pinned, and leaving with changes asks first. */
export function FormScreen({
  title,
  subtitle,
  saveTitle,
  saving,
  guard,
  summary,
  shortcut,
  children,
}: Props): ReactElement {
  return (
    <PushedScreen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <ErrorText message={saving.failure} />
          {summary}
          <ButtonRow oneLine>
            {shortcut && <Column>{shortcut}</Column>}
            <Button title={saveTitle} disabled={saving.saving} onPress={saving.save} />
          </ButtonRow>
        </>
      }
    >
      <Scroller>{children}</Scroller>
      {guard.asking && <DiscardDialog onDiscard={guard.discard} onStay={guard.stay} />}
    </PushedScreen>
  );
}
