import type { ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { BehindDialogs } from '@/components/BehindDialogs';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Text } from '@/components/Text';
import { useHistory } from '@/hooks/useHistory';
import { useIsWhole, useShop } from '@/hooks/useStores';
import { paperTheme } from '@/theme/libraryThemes';

import { ExportData } from '../settings/ExportData';
import { ImportData } from '../settings/ImportData';
import { ProblemLog } from '../settings/ProblemLog';

/** It has a host for dialogs of its own, since what crashed may have been a dialog. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const shop = useShop();
  const isWhole = useIsWhole();
  useHistory();
  return (
    <PaperProvider theme={paperTheme}>
      <BehindDialogs>
        <Screen title="Garment Shop Records">
          <Scroller>
            <EmptyState
              icon="problem"
              title="This screen stopped working"
              line="Go to Home, and check whether your last change was saved."
            >
              <Button title="Go to Home" onPress={onRetry} />
            </EmptyState>
            <Card title="If it keeps happening">
              <Text tone="softInk">
                Export your records first. Then you can import that file, or an earlier one.
              </Text>
              <ExportData />
              <ImportData current={isWhole ? shop : undefined} />
            </Card>
            <ProblemLog />
          </Scroller>
        </Screen>
      </BehindDialogs>
    </PaperProvider>
  );
}
