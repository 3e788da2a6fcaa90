import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { BackupPrompt } from '../backup/components/BackupPrompt';
import { UpcomingBills } from '../reminders/components/UpcomingBills';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('app.tabs.Wallet')} />
      <ScrollContent>
        <BackupPrompt />
        <UpcomingBills />
      </ScrollContent>
    </Screen>
  );
}
