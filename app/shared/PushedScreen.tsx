import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen, type ScreenProps } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';

import { useRoutes } from '../routes';

export function PushedScreen(props: Omit<ScreenProps, 'onBack'>): ReactElement {
  const routes = useRoutes();
  return <Screen {...props} onBack={() => routes.goBack()} />;
}

/** What Back leads to when a screen's record was deleted from a screen above it. */
export function DeletedScreen({ title }: { title: string }): ReactElement {
  return (
    <PushedScreen title="Deleted">
      <Scroller>
        <EmptyState icon="clear" title={title} line="Go back to carry on." />
      </Scroller>
    </PushedScreen>
  );
}
