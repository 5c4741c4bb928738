import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { useStores } from '@/hooks/useStores';

import { DraftButtons, DraftSummary } from '../bookings/editor/DraftOffer';
import { useRoutes } from '../routes';

export function DraftCard(): ReactElement | null {
  const routes = useRoutes();
  // Under an open editor the draft changes at every keystroke, and nobody can see this card.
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
