import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import type { HeaderProps } from '@/components/Header';
import { useIsShort } from '@/components/KeyboardSpace';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/Notice';
import { Scroller } from '@/components/Scroller';
import { HeldFields } from '@/components/Writing';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import type { Saving } from '@/hooks/useSaveForm';

import { PushedScreen } from './PushedScreen';

interface Props extends Omit<HeaderProps, 'onBack'> {
  saveTitle: string;
  saving: Saving;
  guard: LeaveGuard;
  /** Adds "Keep as draft" to the question on leaving. The screen closes after it. */
  onKeepDraft?: () => void;
  /** Pinned above the Save button, or beside it on a short screen. */
  summary?: ReactNode;
  /** A second button beside Save, which a short screen has no room for. */
  shortcut?: ReactNode;
  children: ReactNode;
}

/** A screen that is one form: Save is pinned, and leaving with changes asks first. */
export function FormScreen(props: Props): ReactElement {
  const { saveTitle, saving, guard, onKeepDraft, summary, shortcut, children, ...header } = props;
  const isOneRow = useIsShort() && Boolean(summary);
  const save = <Button title={saveTitle} onPress={saving.save} />;

  function keepDraft(): void {
    onKeepDraft?.();
    guard.leave();
  }

  return (
    <PushedScreen
      {...header}
      footer={
        <>
          <ErrorText message={saving.failure} />
          {isOneRow ? (
            <Row>
              <Column fill>{summary}</Column>
              <Column style={styles.besideSummary}>{save}</Column>
            </Row>
          ) : (
            <>
              {summary}
              <ButtonRow oneLine>
                {shortcut && <Column>{shortcut}</Column>}
                {save}
              </ButtonRow>
            </>
          )}
        </>
      }
    >
      <HeldFields writing={saving.saving} style={styles.fields}>
        <Scroller>{children}</Scroller>
      </HeldFields>
      {guard.asking && (
        <DiscardDialog
          onDiscard={guard.discard}
          onStay={guard.stay}
          onKeepDraft={onKeepDraft && keepDraft}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  besideSummary: { maxWidth: '36%' },
});
