import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useStores } from '@/hooks/useStores';

import { CrashScreen } from './CrashScreen';

export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  const { log } = useStores();
  return (
    <ErrorBoundary
      onError={(error) => log.record('A screen stopped working', error)}
      fallback={(retry) => <CrashScreen onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}
