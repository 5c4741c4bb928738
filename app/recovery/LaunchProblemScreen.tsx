import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ProgressDialog } from '@/components/ProgressDialog';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import type { Phase } from '@/stores/launchStore';

import { RecoveryChoices, TryAgain } from './RecoveryChoices';

type Problem = Exclude<Phase, { name: 'opening' | 'ready' }>;

const EXPLANATIONS = {
  openElsewhere: {
    title: 'Open in another tab',
    line: 'Only one tab can use the records. Close the other one, and this tab takes over.',
  },
  storageUnavailable: {
    title: 'Storage is not available',
    line: 'Free some space on this device. In a browser, open the app at localhost or over https.',
  },
  unreadable: {
    title: 'Your records could not be read',
    line: 'Part of the stored data is damaged or out of reach. Nothing has been changed.',
  },
  wiped: {
    title: 'Your records are missing',
    line: 'The app has been used before, but its storage is now empty. A phone’s own backup does not hold these records, so on a new or restored phone, import a file that you exported.',
  },
  newer: {
    title: 'These records need a newer app',
    line: 'A newer version of the app saved them. Install it to open them. Nothing has been changed.',
  },
};

/** Shown in place of the app when the shop cannot be opened. It writes nothing by itself. */
export function LaunchProblemScreen({ phase }: { phase: Problem }): ReactElement {
  if (phase.name === 'checking') {
    return (
      <Screen title="Garment Shop Records">
        <ProgressDialog title="Checking your records" percent={phase.percent} />
      </Screen>
    );
  }
  return (
    <Screen title="Garment Shop Records">
      <Scroller>
        <EmptyState
          icon="problem"
          {...EXPLANATIONS[phase.name === 'recovery' ? phase.problem : phase.name]}
        />
        {phase.name === 'storageUnavailable' && <TryAgain />}
        {phase.name === 'recovery' && <RecoveryChoices damage={phase.damage} />}
      </Scroller>
    </Screen>
  );
}
