import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { reportProblem } from '@/hooks/notify';
import { useStores } from '@/hooks/useStores';
import type { Recovery } from '@/stores/launchStore';

import { SalvageCard } from './SalvageCard';
import { EraseData } from '../settings/EraseData';
import { ImportData } from '../settings/ImportData';

export function TryAgain(): ReactElement {
  const { launch } = useStores();
  async function retry(): Promise<void> {
    await launch.open();
    if (launch.getState().phase.name !== 'ready') reportProblem('That did not work either');
  }
  return <Button kind="outlined" title="Try again" onPress={retry} />;
}

export function RecoveryChoices({ damage }: Pick<Recovery, 'damage'>): ReactElement {
  return (
    <>
      {damage?.kept && <SalvageCard damage={damage} kept={damage.kept} />}
      <TryAgain />
      <ImportData current={damage?.kept?.shop} />
      <EraseData title="Start afresh" />
    </>
  );
}
