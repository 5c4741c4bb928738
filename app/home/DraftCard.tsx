import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { useStores } from '@/hooks/useStores';

import { DraftButtons, DraftSummary } from '../bookings/editor/DraftOffer';
import { useRoutes } from '../routes';

export function DraftCard(): ReactElement | null {
  const routes = useRoutes();
  // A phone does not freeze the screen just under the editor, where each key changes the draft.
  const isShowing = useIsFocused();
  const draft = useStore(useStores().draft, (state) => (isShowing ? state.draft : undefined));
  if (!draft) return null;
  return (
    <Card title="Unsaved booking">
      <DraftSummary draft={draft} />
      <DraftButtons onResume={() => routes.navigate('NewBooking', { resumeDraft: true })} />
    </Card>
  );
}
