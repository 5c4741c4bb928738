import type { ReactElement } from 'react';

import { ErrorText } from '@/components/Notice';
import { ProgressDialog } from '@/components/ProgressDialog';
import type { LongTask } from '@/hooks/useLongTask';

/** A long task's progress while it runs, and its reason if it failed. */
export function TaskStatus({ task: { progress, failure } }: { task: LongTask }): ReactElement {
  return progress ? <ProgressDialog {...progress} /> : <ErrorText message={failure} />;
}
