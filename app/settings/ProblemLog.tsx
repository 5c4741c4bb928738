import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { formatInstant } from '@/domain/values/dates';
import { groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useStores } from '@/hooks/useStores';
import type { AppStores } from '@/stores/appStores';

type Problems = Awaited<ReturnType<AppStores['log']['read']>>;

function ProblemLine({ at, what, cause, times }: Problems[number]): ReactElement {
  const repeats = times > 1 && `${groupDigits(times)} times`;
  return (
    <Column gap="tight">
      <Text selectable>{what}</Text>
      <Caption selectable>{joinPresent([formatInstant(at), cause, repeats], ' · ')}</Caption>
    </Column>
  );
}

export function ProblemLog(): ReactElement {
  const { log } = useStores();
  const [problems, setProblems] = useState<Problems>();
  const close = (): void => setProblems(undefined);
  return (
    <Card title="Problems">
      <Text tone="softInk">
        The app notes here what went wrong in the background. It notes no customer details.
      </Text>
      <Button kind="outlined" title="Problem log" onPress={() => log.read().then(setProblems)} />
      {problems && (
        <Dialog
          title="Problem log"
          onDismiss={close}
          actions={<Button kind="secondary" title="Close" onPress={close} />}
        >
          {problems.length === 0 && <Text tone="softInk">No problems have been noted.</Text>}
          <Divided>
            {problems.map((problem) => (
              <ProblemLine key={`${problem.what} ${problem.cause}`} {...problem} />
            ))}
          </Divided>
        </Dialog>
      )}
    </Card>
  );
}
