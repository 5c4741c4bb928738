import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Warning } from '@/components/Notice';
import { Scroller } from '@/components/Scroller';
import { Text } from '@/components/Text';
import { sizeWarning } from '@/domain/backup/size';
import { settingsValues } from '@/domain/settings/form';
import { useShop, useStores } from '@/hooks/useStores';

import { DailyBackupCard } from './DailyBackupCard';
import { EraseData } from './EraseData';
import { ExportData } from './ExportData';
import { ImportData } from './ImportData';
import { LastBackup } from './LastBackup';
import { ProblemLog } from './ProblemLog';
import { ShopDetailsCard } from './ShopDetailsCard';
import { PushedScreen } from '../shared/PushedScreen';

export function SettingsScreen(): ReactElement {
  const shop = useShop();
  const { folders } = useStores().wholeShop.backups;
  return (
    <PushedScreen title="Settings" subtitle="Shop details and backup">
      <Scroller>
        <Card title="Backup">
          <Text tone="softInk">
            Your records live only on this phone. An exported file is the only way to move them to
            another, or to get them back if this one is lost. Export often, and keep the file
            somewhere else.
          </Text>
          <Warning message={sizeWarning(shop)} />
          <LastBackup />
          <ExportData />
          <ImportData current={shop} />
        </Card>
        {folders && <DailyBackupCard folders={folders} />}
        {/* Starts afresh when a save, an import or an erase changes what is stored. */}
        <ShopDetailsCard
          key={JSON.stringify(settingsValues(shop.settings))}
          settings={shop.settings}
        />
        <ProblemLog />
        <Card title="Start again">
          <EraseData title="Erase all data" />
        </Card>
      </Scroller>
    </PushedScreen>
  );
}
